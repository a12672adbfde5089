// Calls that arrive inside another request, and run through their routes' own handlers.
import { parse as parseQuery, unescape } from 'node:querystring';
import { requireRole, runCall } from '#server/http/calls.js';
import { asRefusal, notFound } from '#server/http/refusals.js';

// The resources that devices queue writes to. Their handlers touch nothing but the database, and
// none of them changes who may do what.
const QUEUED = [
  ...['bookings', 'split-bookings', 'holds', 'checkins', 'head-counts', 'sailings', 'faults'],
  ...['unavailability', 'weekly-days-off', 'guests-to-tell', 'notices'],
];

const canBeInner = ({ method, path, access, produces }) =>
  method === 'get'
    ? access !== 'anyone' && !produces
    : path.split('/').some((part) => QUEUED.includes(part));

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

/** Turns `{ call, body, key }` into the Call that `ctx.session` would make with it, or refuses. */
export function innerCall(ctx, { call, body, key }) {
  const address = resolveCall(ctx, call);
  if (!address) throw notFound('There is no such call, or it must be a request of its own.');
  requireRole(address.route, ctx.session);
  return { ...address, session: ctx.session, body, key };
}

function resultOfError({ deps }, err) {
  const refusal = asRefusal(err);
  if (refusal) return { status: refusal.status, reply: refusal.body };
  deps.log.error({ err }, 'An inner call failed');
  return { status: 500, reply: { code: 'server_error', message: 'The server could not do that.' } };
}

/** Gives what runCall does, also when the call is refused or fails. */
export async function runInnerCall(ctx, request) {
  try {
    return await runCall(innerCall(ctx, request), ctx.deps);
  } catch (error) {
    return resultOfError(ctx, error);
  }
}
