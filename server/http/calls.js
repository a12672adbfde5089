// Runs a route's handler: role, validation, one transaction, and events after the commit. A call
// comes here the same way whether it is a request of its own or one of a batch.
import { isOwner } from '#domain/crew/roster.js';
import { keepAnswers, keepRefusal, onlyOnce, writeKeyOf } from './idempotency.js';
import { forbidden, invalid, Refusal } from './refusals.js';

/**
 * @typedef {object} Call With `req` and `res` too, if it is a request of its own.
 * @property {object} route
 * @property {object} [session] As `sessions.find` gives it. A visitor has none.
 * @property {string} path
 * @property {string} [key] Its Idempotency-Key.
 * @property {object} params
 * @property {object} query
 * @property {*} [body]
 */

function validate(schema, input) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues.slice(0, 20))
    fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}

export function requireRole(route, { member }) {
  if (route.access !== 'member' && !isOwner(member)) throw forbidden();
}

const inFairShare = ({ deps, company }, lane, work) => deps.limits.share(company.id, lane, work);

const answerWith = (ctx, work) => async (db) => {
  ctx.db = db;
  const reply = await work(ctx);
  return { status: ctx.status, reply };
};

/** A company's writes run one at a time, so that what one reads still holds when it commits. */
const withCompanyLock = (ctx, work) =>
  inFairShare(ctx, 'locked', () =>
    ctx.deps.db.transaction(async (db) => {
      await db.rows('select pg_advisory_xact_lock(hashtextextended($1, 0))', [ctx.company.id]);
      return work(db);
    }),
  );

/** Gives `work(ctx)`, or for a repeated Idempotency-Key the first answer. */
export async function inCompanyTransaction(ctx, work) {
  const { status, reply } = await withCompanyLock(ctx, (db) =>
    onlyOnce({ ...ctx, db }, () => answerWith(ctx, work)(db)),
  );
  Object.assign(ctx, { status, db: ctx.deps.db });
  return reply;
}

async function perform(route, ctx) {
  const answer = answerWith(ctx, route.handle);
  const unlocked = () => (route.snapshot ? ctx.db.snapshot(answer) : answer(ctx.db));
  if (!ctx.company || route.holdsCalls) return unlocked();
  if (route.method === 'get' || route.snapshot) return inFairShare(ctx, 'read', unlocked);
  if (route.unlocked?.(ctx)) return inFairShare(ctx, 'unlocked', unlocked);
  const reply = await inCompanyTransaction(ctx, route.handle);
  return { status: ctx.status, reply };
}

function prepare(call, deps) {
  const { route, session, req, res } = call;
  const changes = [];
  const ctx = {
    deps,
    db: deps.db,
    session,
    member: session?.member,
    company: session?.company,
    deviceId: session?.deviceId,
    now: new Date().toISOString(),
    params: validate(route.params, call.params),
    query: validate(route.query, call.query),
    body: route.rawBody ? (call.body ?? Buffer.alloc(0)) : validate(route.body, call.body),
    status: route.status,
    writeKey: writeKeyOf(route, call),
    announce: (topic, payload = {}) => changes.push({ topic, payload }),
    req,
    res,
  };
  const publish = () => changes.length && deps.live.publish(ctx.company.id, changes);
  return { ctx, resultOf: ({ status, reply }) => ({ status, reply: reply ?? {}, publish }) };
}

/**
 * @param {Call} call
 * @returns {Promise<{status: number, reply: *, publish?: () => void}>} `publish` sends its events.
 */
export function runCall(call, deps) {
  const { ctx, resultOf } = prepare(call, deps);
  return perform(call.route, ctx).then(resultOf, (error) => keepRefusal(ctx, error));
}

/**
 * Like runCall, by the route's `shortcut`. Its session may be out of date, so it refuses nothing:
 * where it gives no result it has changed nothing, and the call must be run in full.
 */
export async function tryShortcut(call, deps) {
  try {
    const { ctx, resultOf } = prepare(call, deps);
    const reply = await inFairShare(ctx, 'unlocked', () => call.route.shortcut(ctx));
    return reply && resultOf({ status: ctx.status, reply });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/**
 * Runs one member's writes in a single transaction, which waits for the disk once. It throws, and
 * makes none of them, if any is refused or has been made before.
 */
export const runAllOrNone = (calls, deps) =>
  withCompanyLock({ deps, company: calls[0].session.company }, async (db) => {
    const results = [];
    const toKeep = [];
    for (const call of calls) {
      const { ctx, resultOf } = prepare(call, deps);
      const answer = await answerWith(ctx, call.route.handle)(db);
      results.push(resultOf(answer));
      if (!call.route.unlocked?.(ctx)) toKeep.push({ key: ctx.writeKey, ...answer });
    }
    await keepAnswers(db, calls[0].session, toKeep);
    return results;
  });
