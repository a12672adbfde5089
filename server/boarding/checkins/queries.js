export const undoCheckinsOf = ({ db }, booking) =>
  db.rows('update checkins set undone = true where departure_id = $1 and booking_id = $2', [
    booking.departureId,
    booking.id,
  ]);

export const undoCheckin = ({ db, company }, id) =>
  db.row(
    `update checkins set undone = true where company_id = $1 and id = $2
     returning booking_id, departure_id`,
    [company.id, id],
  );
