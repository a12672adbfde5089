import { overlappingIdsSql } from '#server/departures/queries.js';
import { selectDepartures } from '#server/departures/view.js';

export const insertPlaces = ({ db, company }, assignments) =>
  db.rows(
    `insert into crew_places (company_id, departure_id, boat_id, member_id, post)
     select $1, * from json_to_recordset($2)
       as place("departureId" uuid, "boatId" uuid, "memberId" uuid, post text)`,
    [company.id, JSON.stringify(assignments)],
  );

export const deletePlaces = ({ db, company }, assignments) =>
  db.rows(
    `delete from crew_places using json_to_recordset($2)
       as place("departureId" uuid, "boatId" uuid, "memberId" uuid)
     where (company_id, departure_id, boat_id, member_id) = ($1, "departureId", "boatId", "memberId")`,
    [company.id, JSON.stringify(assignments)],
  );

/** The ids of company $1's departures $2, and of every other that overlaps one of them. */
export const TRIPS_AROUND = `array(${overlappingIdsSql('select * from departures where company_id = $1 and id = any($2)')})`;

/** Given `memberIds`, of the other trips only those that any of them is on. */
export const listTripsAround = (ctx, departureIds, memberIds = null) =>
  selectDepartures(
    ctx,
    `d.id = any(${TRIPS_AROUND}) and ($3::uuid[] is null or d.id in (select unnest($2::uuid[]))
       or $3 && array(select member_id from crew_places where departure_id = d.id))
     order by d.start_at, d.id`,
    [departureIds, memberIds],
  );
