export const insertCheckin = ({ db, company }, checkin, { result, reason }) =>
  db.rows(
    `insert into checkins (company_id, result, reason, id, departure_id, boat_id, booking_id,
       guest_name, guests, checked_in_at, member_id)
     select $1, $2, $3, * from json_to_record($4) as t(id uuid, "departureId" uuid, "boatId" uuid,
       "bookingId" uuid, "guestName" text, guests integer, "checkedInAt" timestamptz, "memberId" uuid)`,
    [company.id, result, reason, JSON.stringify(checkin)],
  );

export const markUndone = ({ db, company }, id) =>
  db.rows('update checkins set undone = true where company_id = $1 and id = $2', [company.id, id]);
