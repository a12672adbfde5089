// A repeated Idempotency-Key is answered as it was the first time.
import { digest } from './digest.js';
import { asRefusal } from './refusals.js';

const KEEP = `insert into applied_writes (company_id, member_id, key, status, reply)
  select $1, $2, * from unnest($3::text[], $4::integer[], $5::json[])`;

const valuesOf = ({ company, member }, answers) => [
  company.id,
  member.id,
  answers.map(({ key }) => key),
  answers.map(({ status }) => status),
  answers.map(({ reply }) => JSON.stringify(reply ?? {})),
];

/** Takes `{ key, status, reply }` for each write, and fails if a key has been used before. */
export const keepAnswers = (db, session, answers) => db.rows(KEEP, valuesOf(session, answers));

export const writeKeyOf = ({ method, snapshot }, { key, session, path }) =>
  key && session && method !== 'get' && !snapshot
    ? digest(`${method.toUpperCase()} ${path} ${key}`)
    : null;

/** Runs in the write's own transaction. */
export async function onlyOnce(ctx, write) {
  if (!ctx.writeKey) return write();
  const earlier = await ctx.db.row(
    'select status, reply from applied_writes where member_id = $1 and key = $2',
    [ctx.member.id, ctx.writeKey],
  );
  if (earlier) return earlier;

  const answer = await write();
  await keepAnswers(ctx.db, ctx, [{ key: ctx.writeKey, ...answer }]);
  return answer;
}

/**
 * Runs after the rollback. Without it, a copy of a refused write that the network had delayed could
 * succeed after its maker had been told no. If a copy got in first, that one's answer is given.
 */
export function keepRefusal(ctx, error) {
  const refusal = ctx.writeKey && asRefusal(error);
  if (!refusal || refusal.status === 429 || refusal.status >= 500) throw error;
  return ctx.deps.db.row(
    `${KEEP} on conflict (member_id, key) do update set key = excluded.key returning status, reply`,
    valuesOf(ctx, [{ key: ctx.writeKey, status: refusal.status, reply: refusal.body }]),
  );
}
