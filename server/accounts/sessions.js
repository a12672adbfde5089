import DataLoader from 'dataloader';
import keyBy from 'lodash/keyBy.js';
import { digest } from '#server/http/digest.js';
import { randomToken } from './secrets.js';

const MOST_REMEMBERED = 10_000;

// The subquery hides how many tokens there are, or PostgreSQL would plan this afresh each time.
const findSql = (tokenHashes) => `
  select *, md5(found::text) as version from (
    select s.token_hash, s.device_id, s.used_at < now() - interval '1 day' as stale,
      json_build_object('id', m.id, 'name', m.name, 'role', m.role) as member,
      json_build_object('id', c.id, 'name', c.name, 'timeZone', c.time_zone,
        'clockHours', c.clock_hours, 'weekStartsOn', c.week_starts_on,
        'restoredAt', iso(c.restored_at), 'entitlement',
        json_build_object('active', c.plan_active, 'expiresAt', iso(c.plan_expires_at))) as company
    from sessions s
    join members m on m.id = s.member_id
    join companies c on c.id = s.company_id
    where s.token_hash = any(array(select unnest(${tokenHashes}::text[])))
      and m.active and s.used_at > now() - interval '90 days') found`;

const FIND = findSql('$1');

/** Holds if a look-up of those sessions would still give just what it gave as those `versions`. */
export const sessionsUnchangedSql = (tokenHashes, versions) =>
  `${versions}::text[] <@ array(select version from (${findSql(tokenHashes)}) current)`;

export function createSessions(db) {
  const lastFound = new Map();
  // Requests that arrive together share one look-up.
  const loader = new DataLoader(
    async (hashes) => {
      const sessions = await db.rows(FIND, [[...new Set(hashes)]]);
      for (const { tokenHash } of sessions.filter(({ stale }) => stale && db.hasRoom())) {
        await db.rows('update sessions set used_at = now() where token_hash = $1', [tokenHash]);
      }
      const byHash = keyBy(sessions, 'tokenHash');
      if (lastFound.size > MOST_REMEMBERED) lastFound.clear();
      for (const hash of hashes) lastFound.set(hash, byHash[hash]);
      return hashes.map((hash) => byHash[hash]);
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return {
    /** Always asks the database, so a removal or a change of role holds from the next request. */
    find: async (token) => (typeof token === 'string' ? loader.load(digest(token)) : undefined),
    /** What `find` last gave. Only a statement under `sessionsUnchangedSql` may act on it. */
    recall: (token) => token && lastFound.get(digest(token)),
  };
}

export async function openSession(db, member) {
  const token = randomToken();
  const { deviceId } = await db.row(
    'insert into sessions (token_hash, company_id, member_id) values ($1, $2, $3) returning device_id',
    [digest(token), member.companyId, member.id],
  );
  return { token, deviceId };
}

export const endSession = (db, tokenHash) =>
  db.rows('delete from sessions where token_hash = $1', [tokenHash]);
