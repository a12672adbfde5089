import { HANDOVER_DAYS } from '#domain/sync/limits.js';

/** Nothing if the company is gone. `canHandOver` holds for a recently removed member's own token. */
export const findEndedSession = (db, { companyId, memberId, tokenHash }) =>
  db.row(
    `select c.restored_at, m.active, m.name, s.device_id, s.token_hash is not null as can_hand_over
     from companies c
     left join members m on m.company_id = c.id and m.id = $2
     left join removed_sessions s on s.token_hash = $3 and s.member_id = m.id
       and s.removed_at > now() - interval '${HANDOVER_DAYS} days'
     where c.id = $1`,
    [companyId, memberId, tokenHash],
  );

/** Gives those that were not there before. */
export const insertWrites = ({ db, company, member, deviceId }, writes) =>
  db.rows(
    `insert into handovers (company_id, member_id, device_id, key, call, body, description, summary)
     select $1, $2, $3, * from unnest($4::text[], $5::text[], $6::json[], $7::text[], $8::text[])
     on conflict (member_id, key) do nothing returning id`,
    [
      company.id,
      member.id,
      deviceId,
      writes.map(({ key }) => key),
      writes.map(({ call }) => call),
      writes.map(({ body }) => JSON.stringify(body)),
      writes.map(({ description }) => description),
      writes.map(({ summary }) => summary),
    ],
  );

export const countWrites = async ({ db, member }) =>
  (await db.row('select count(*) from handovers where member_id = $1', [member.id])).count;

const UNDECIDED = `
  select h.id, h.member_id, m.name as member_name, m.role, h.device_id, h.call, h.body,
    coalesce(h.retry_key, h.key) as key, h.description, h.summary, h.received_at, h.refusal
  from handovers h join members m on m.id = h.member_id
  where h.company_id = $1 and not h.decided`;

export const listWrites = ({ db, company }) =>
  db.rows(`${UNDECIDED} order by h.position`, [company.id]);

export const findWrite = ({ db, company }, id) =>
  db.row(`${UNDECIDED} and h.id = $2`, [company.id, id]);

export const forgetExpired = (db) =>
  db.run(`
    delete from removed_sessions where removed_at < now() - interval '${HANDOVER_DAYS} days';
    delete from handovers where decided and received_at < now() - interval '${HANDOVER_DAYS} days'`);
