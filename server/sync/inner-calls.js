// Calls that arrive inside another request, and run through their routes' own handlers.
import { parse as parseQuery, unescape } from 'node:querystring';
import { requireAccess, runCall } from '#server/http/calls.js';
import { asRefusal, notFound } from '#server/http/refusals.js';

// These change the sign-in, which a batch looks up only once.
const ONLY_ALONE = /^(?!GET)\w+ \/(auth|account|me|company|entitlement)(\/|$)/;

const canBeInner = ({ call, access, rawBody, produces, holdsCalls }) =>
  !(access === 'anyone' || rawBody || produces || holdsCalls || ONLY_ALONE.test(call));

function paramsIn(pattern, parts) {
  const names = pattern.split('/');
  if (names.length !== parts.length) return;
  if (names.some((name, at) => name[0] !== ':' && name !== parts[at])) return;
  return Object.fromEntries(
    names.flatMap((name, at) => (name[0] === ':' ? [[name.slice(1), unescape(parts[at])]] : [])),
  );
}

/** Gives `{ route, path, params, query }` for a call such as `GET /boats`, if it has a route. */
export function resolveCall({ req }, call) {
  const [, method, path, search] = /^(\S*) ?([^?]*)\??(.*)$/s.exec(call);
  const parts = path.split('/');
  for (const route of req.app.locals.routes) {
    const params = route.call.startsWith(`${method} /${parts[1]}`) && paramsIn(route.path, parts);
    if (params) return canBeInner(route) && { route, path, params, query: parseQuery(search) };
  }
}

/** Gives `{ status, reply, publish }`, also when the call is refused or fails. */
export async function runInnerCall(ctx, { call, body, key }, session = ctx.session) {
  const { route, ...address } = resolveCall(ctx, call) || {};
  try {
    if (!route) throw notFound('There is no such call, or it must be a request of its own.');
    await requireAccess(route, session, ctx.deps);
    return await runCall(route, { ...address, session, body, key }, ctx.deps);
  } catch (err) {
    const refusal = asRefusal(err);
    if (!refusal) ctx.deps.log.error({ err, route: route.call }, 'Request failed');
    const reply = refusal?.body ?? { code: 'server_error', message: 'The server could not do that.' };
    return { status: refusal?.status ?? 500, reply, publish() {} };
  }
}
