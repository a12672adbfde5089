import { selectDepartures } from '#server/departures/view.js';

export const listDowntimes = ({ db, company }) =>
  db.rows(
    `select * from downtimes
     where company_id = $1 and (end_at is null or end_at > now() - interval '90 days')
     order by start_at, id`,
    [company.id],
  );

/** Waits for bookings under way on the overlapped trips, so that none lands after the downtime. */
export const lockOverlappedTrips = ({ db }, { boatId, startAt, endAt }) =>
  db.rows(
    `select departure_id as id from departure_boats
     where boat_id = $1 and during && tstzrange($2, $3)
     order by during for no key update`,
    [boatId, startAt, endAt],
  );

export const listStrandedTrips = (ctx) =>
  selectDepartures(
    ctx,
    `d.id = any(array(
       select s.departure_id from downtimes t
       join departure_boats s on s.boat_id = t.boat_id and s.during && tstzrange(t.start_at, t.end_at)
       where t.company_id = $1 and (t.end_at is null or t.end_at > now() - interval '1 day')
         and upper(s.during) > now()
       order by s.during limit 100))
     and d.closes_at > now() order by d.start_at, d.id`,
  );
