import { routes } from '#server/areas.js';

/** Holds each reply of this process's servers to its route's schema. Gives the set of mismatches. */
export function checkReplies() {
  const mismatches = new Set();
  function check(route, ctx, reply) {
    if (ctx.status >= 400 || ctx.res?.headersSent) return reply;
    const { error } = route.reply.safeParse(JSON.parse(JSON.stringify(reply ?? {})));
    for (const { path, message } of error?.issues ?? [])
      mismatches.add(`${route.call}: ${path.join('.').replace(/\b\d+\b/g, '*')}: ${message}`);
    return reply;
  }
  for (const route of routes.filter(({ reply }) => reply)) {
    const { handle, shortcut } = route;
    route.handle = async (ctx) => check(route, ctx, await handle(ctx));
    route.shortcut &&= async (ctx) => {
      const reply = await shortcut(ctx);
      return reply && check(route, ctx, reply);
    };
  }
  return mismatches;
}
