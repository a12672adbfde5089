import { found } from '#server/http/refusals.js';

const SELECT = `
  select id, id as uid, company_id, name, role, email, phone, weekly_days_off, active,
    case when id = $2 then push_token end as push_token
  from members where company_id = $1`;

/** Removed members are listed too, as inactive, since past trips still name them. */
export const listMembers = ({ db, company, member }) =>
  db.rows(`${SELECT} order by lower(name), id`, [company.id, member.id]);

export const getMember = async ({ db, company, member }, id) =>
  found(await db.row(`${SELECT} and id = $3`, [company.id, member.id, id]));

export async function listOwnerIds({ db, company }) {
  const owners = await db.rows(
    `select id from members where company_id = $1 and role = 'owner' and active`,
    [company.id],
  );
  return owners.map(({ id }) => id);
}

export const dropFromUsualCrews = ({ db, company }, id) =>
  db.rows(
    `update boats set usual_captain_id = nullif(usual_captain_id, $2),
       usual_deckhand_ids = array_remove(usual_deckhand_ids, $2)
     where company_id = $1`,
    [company.id, id],
  );

export const clearComingPlaces = ({ db }, id) =>
  db.rows(
    `delete from crew_places p using departures d
     where p.member_id = $1 and d.id = p.departure_id and d.start_at > now()
     returning d.id`,
    [id],
  );

const PERSONAL_TABLES = [
  'sessions',
  'password_resets',
  'invite_codes',
  'applied_writes',
  'notices',
  'unavailability',
  'dated_items',
];

export async function forgetPersonalRecords({ db }, id) {
  for (const table of PERSONAL_TABLES)
    await db.rows(`delete from ${table} where member_id = $1`, [id]);
}

export async function getActiveMember(ctx, id) {
  const member = await getMember(ctx, id);
  return found(member.active && member);
}
