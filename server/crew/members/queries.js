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

export const vacateUsualPlaces = ({ db, company }, id) =>
  db.rows(
    `update boats b set usual_captain_id = nullif(usual_captain_id, m.id),
       usual_deckhand_ids = case when m.active then usual_deckhand_ids
         else array_remove(usual_deckhand_ids, m.id) end
     from members m
     where b.company_id = $1 and m.id = $2 and (not m.active or m.role = 'deckhand')`,
    [company.id, id],
  );

export const vacatePlaces = ({ db }, id) =>
  db.rows(
    `select p.member_id, json_build_object('name', b.name) as boat,
       json_build_object('id', d.id, 'activityName', d.activity_name, 'date', d.date, 'time', d.time)
         as trip
     from vacate_places(array[$1::uuid]) p
     join departures d on d.id = p.departure_id
     join boats b on b.id = p.boat_id`,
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
