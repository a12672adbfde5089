// Module hooks with which plain Node imports the app's code, as Metro does.
const ROOT = new URL('..', import.meta.url).href;
const APP = `${ROOT}mobile/src/`;

export async function resolve(specifier, context, next) {
  const inApp = context.parentURL?.startsWith(APP);
  if (inApp && specifier.startsWith('#')) return next(ROOT + specifier.slice(1));
  if (!specifier.startsWith('@/') && !(inApp && specifier.startsWith('.'))) return next(specifier);
  const stem = specifier.replace('@/', APP);
  const found = await next(`${stem}.js`).catch(() => next(`${stem}/index.js`));
  return { ...found, format: 'module' };
}
