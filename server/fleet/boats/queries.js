import { TRIPS_A_PAGE } from '#domain/fleet/boats.js';
import { selectDepartures } from '#server/departures/view.js';

export const listBoats = ({ db, company }) =>
  db.rows('select * from boats where company_id = $1 order by not active, lower(name), id', [
    company.id,
  ]);

/** The boat's trips that have not ended, which take no bookings until this transaction does. */
export const lockComingTrips = ({ db }, boatId) =>
  db.rows(
    `select d.id, d.activity_name, d.date, d.time, s.seats_booked, s.seats_held, seats.guests_unseated
     from departure_boats s join departures d on d.id = s.departure_id, seats_of(s) seats
     where s.boat_id = $1 and upper(s.during) > now() and d.closes_at > now()
     order by d.start_at for no key update of s`,
    [boatId],
  );

export const setTripCapacity = ({ db }, boat, departureIds) =>
  db.rows(
    'update departure_boats set capacity = $2 where boat_id = $1 and departure_id = any($3)',
    [boat.id, boat.seats, departureIds],
  );

export const findHistory = ({ db, company }, boatId) =>
  db.row(
    ['departure_boats', 'faults', 'downtimes', 'dated_items', 'head_counts', 'checkins', 'bookings']
      .map((table) => `select 1 from ${table} where company_id = $1 and boat_id = $2`)
      .join(' union all ') + ' limit 1',
    [company.id, boatId],
  );

export const dropFromActivities = ({ db, company }, boatId) =>
  db.rows(
    'update activities set default_boat_ids = array_remove(default_boat_ids, $2) where company_id = $1',
    [company.id, boatId],
  );

// A trip is in the logbook once its time is up or its boat has left, and until then it is coming.
const COMING =
  'from departure_boats where boat_id = $2 and upper(during) > $3 and last_leg is null';

export const listComingTrips = (ctx, boatId, after) =>
  selectDepartures(
    ctx,
    `d.id = any(array(select departure_id ${COMING} order by upper(during) limit ${TRIPS_A_PAGE}))
     order by d.start_at`,
    [boatId, after],
  );

export const countComingTrips = ({ db, company, now }, boatId) =>
  db.row(`select count(*) as coming_count ${COMING} and company_id = $1`, [
    company.id,
    boatId,
    now,
  ]);

/** A trip that the boat sailed is there even if it was since moved, cancelled or reseated. */
export const listLogbookTrips = (ctx, boatId, before = 'infinity') =>
  selectDepartures(
    ctx,
    `d.id = any(array(select id from (
       select sailed.* from sailings g,
         lateral (select id, end_at from departures where id = g.departure_id limit 1) sailed
       where g.boat_id = $2 and sailed.end_at < $3
       union
       (select departure_id, upper(during) from departure_boats
        where boat_id = $2 and upper(during) < least($3, now())
        order by upper(during) desc limit ${TRIPS_A_PAGE})
       order by end_at desc fetch first ${TRIPS_A_PAGE} rows with ties) page))
     order by d.end_at desc, d.id`,
    [boatId, before],
  );

export const dailyUse = ({ db, company }, boatId, { from, to }) =>
  db.rows(
    `select d.date, count(*) as trips, sum(s.seats_booked) as guests, sum(s.capacity) as seats
     from departures d join departure_boats s on s.departure_id = d.id and s.boat_id = $2
     where d.company_id = $1 and d.date between $3 and $4 and d.start_at <= now()
       and upper(s.during) > $3::date - 1
     group by d.date`,
    [company.id, boatId, from, to],
  );
