export const findPublishedCompany = (db, slug) =>
  db.row(
    `select id, name, time_zone, plan_active as active, plan_expires_at as expires_at
     from companies where public_slug = $1 and public_enabled`,
    [slug],
  );

/** A boat gives no seats while it is out of service, or once it has cast off. */
export const listSlots = ({ db, company }, { from, to }) =>
  db.rows(
    `select d.date, d.time, d.activity_name,
       (select coalesce(sum(s.capacity - s.seats_booked), 0) from departure_boats s
        where s.departure_id = d.id
          and not exists (select from downtime_during(s.boat_id, s.during))
          and (d.date > $2 or not exists (select from head_counts h where h.departure_id = d.id
            and h.boat_id = s.boat_id and h.counted_at >= d.boarding_from))) as seats_left
     from departures d
     where d.company_id = $1 and d.date between $2 and $3
       and not d.cancelled and d.start_at > now() and d.closes_at > now()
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
