import { isOwner } from '#domain/crew/roster.js';

/** A note may say why someone is ill, so only they and the Owners read it. */
export const listDaysOff = ({ db, company, member }, { from, to }, memberId = null) =>
  db.rows(
    `select id, member_id, date, from_time, to_time,
       case when $4 or member_id = $5 then note else '' end as note
     from unavailability
     where company_id = $1 and date between $2 and $3 and ($6::uuid is null or member_id = $6)
     order by date, from_time, id`,
    [company.id, from, to, isOwner(member), member.id, memberId],
  );

export const insertDaysOff = ({ db, company }, { memberId, dates, fromTime, toTime, note = '' }) =>
  db.rows(
    `insert into unavailability (company_id, member_id, date, from_time, to_time, note)
     select $1, $2, unnest($3::date[]), $4, $5, $6
     on conflict (member_id, date, from_time, to_time) do update set note = excluded.note
     returning *`,
    [company.id, memberId, [...new Set(dates)], fromTime, toTime, note],
  );

export const deleteDaysOff = ({ db }, { memberId, dates }) =>
  db.rows('delete from unavailability where member_id = $1 and date = any($2)', [memberId, dates]);

export const listRosteredTrips = ({ db, company }, memberId) =>
  db.rows(
    `select d.id, d.activity_name, d.date, d.time, d.end_date, d.end_time,
       string_agg(b.name, ', ' order by b.name) as boat_name
     from crew_places p
     join departures d on d.id = p.departure_id
     join boats b on b.id = p.boat_id
     where p.member_id = $1 and d.company_id = $2 and d.date >= current_date - 3
       and not d.cancelled and d.closes_at > now()
     group by d.id order by d.date, d.time, d.id`,
    [memberId, company.id],
  );
