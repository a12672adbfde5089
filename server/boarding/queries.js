/** A step that starts a new round of boarding for a whole trip also sets that on its departure. */
export const insertStepsAshore = ({ db, company, member }, steps) =>
  db.rows(
    `with steps as (
       insert into steps_ashore (company_id, member_id, departure_id, boat_id, booking_id,
         still_aboard, stepped_at, boarding_from)
       select $1, $2, * from json_to_recordset($3) as t("departureId" uuid, "boatId" uuid,
         "bookingId" uuid, "stillAboard" integer, "steppedAt" timestamptz, "boardingFrom" timestamptz)
       returning departure_id, boat_id, boarding_from
     )
     update departures d set boarding_from = steps.boarding_from from steps
     where d.id = steps.departure_id and steps.boat_id is null and steps.boarding_from is not null`,
    [company.id, member.id, JSON.stringify(steps)],
  );
