import { reportError } from './report-error';

/** Calls back with each storage key that another tab changes. */
export function onOtherTabWrite(callback) {
  const listener = (event) => callback(event.key ?? '');
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** Calls back once a release newer than the running one is stored. */
export function onNewRelease(callback) {
  const workers = navigator.serviceWorker;
  let running = workers?.controller;
  function listener() {
    if (running) callback();
    running = workers.controller;
  }
  workers?.addEventListener('controllerchange', listener);
  return () => workers?.removeEventListener('controllerchange', listener);
}

export const restartApp = () => location.reload();

/** Stores the app, or its new release. Browsers offer this only to HTTPS and localhost. */
export const keepAppOffline = () =>
  Promise.all([
    navigator.serviceWorker
      ?.register('/app/service-worker.js', { scope: '/' })
      .then((registration) => registration.update()),
    // Asks the browser not to evict unsent work when space is short.
    navigator.storage?.persist?.(),
  ]).catch(reportError);

export const describeStorage = async () => ({
  secure: window.isSecureContext,
  appStored: Boolean((await navigator.serviceWorker?.getRegistration())?.active),
  persistent: Boolean(await navigator.storage?.persisted?.()),
});

/** How to add the app to the Home Screen, if this is a phone's browser. */
export function homeScreenSteps() {
  if (!matchMedia('(pointer: coarse) and (display-mode: browser)').matches) return null;
  // Only Apple's browsers have this property. Their Home Screen apps start with empty storage.
  return 'standalone' in navigator
    ? 'Tap Share, then Add to Home Screen. Open it from there and sign in once more.'
    : 'Open the browser’s menu, then tap Add to Home screen or Install app.';
}
