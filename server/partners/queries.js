export const findPublishedCompany = (db, slug) =>
  db.row(
    `select id, name, time_zone, clock_hours, plan_active as active, plan_expires_at as expires_at
     from companies where public_slug = $1 and public_enabled`,
    [slug],
  );

/**
 * `onSale` is false if none of a trip's boats is at the jetty and in service. The trips are sorted
 * before their seats are looked up, so that the first rows are read here while the rest are made.
 */
export const listSlots = ({ db, company }, { from, to }) =>
  db.rows(
    `select d.date, d.time, d.activity_name, boats.*
     from (
       select id, date, time, start_at, activity_name from departures
       where company_id = $1 and date between $2 and $3
         and not cancelled and not private and start_at > now() and closes_at > now()
       order by start_at, activity_name, id) d
     cross join lateral (
       select coalesce(sum(seats.seats_free), 0) as seats_left,
         bool_or(seats.out_of_service is null and s.last_leg is null and s.capacity > 0) as on_sale
       from departure_boats s, seats_of(s) seats where s.departure_id = d.id) boats
     order by d.start_at, d.activity_name, d.id`,
    [company.id, from, to],
  );

const RETURNING = 'where id = $1 returning public_slug, public_enabled';

export const setPublished = ({ db, company }, enabled, firstSlug) =>
  db.row(
    `update companies set public_enabled = $2, public_slug = coalesce(public_slug, $3) ${RETURNING}`,
    [company.id, enabled, firstSlug],
  );

export const setSlug = ({ db, company }, slug) =>
  db.row(`update companies set public_slug = $2 ${RETURNING}`, [company.id, slug]);
