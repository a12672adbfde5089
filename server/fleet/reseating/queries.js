import { TRIPS_AROUND } from '#server/crew/queries.js';

/** What every boat is doing during some trips: of each departure, only what boatObstacle reads. */
export const listBoatsInUse = ({ db, company }, departureIds) =>
  db.rows(
    `select d.id, d.activity_name, d.time, d.end_time, iso(d.start_at) as start_at,
       iso(d.end_at) as end_at, json_agg(json_build_object('boatId', s.boat_id)) as boats
     from departures d join departure_boats s on s.departure_id = d.id
     where d.id = any(${TRIPS_AROUND}) and not d.cancelled
     group by d.id order by d.start_at, d.id`,
    [company.id, departureIds],
  );
