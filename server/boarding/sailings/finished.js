// A trip can be cancelled after one of its boats has done it. These take a departure `d`.

/** The twin of hasFinished in domain/boarding/sailings.js. */
export const hasFinishedSql = (boatId) => `coalesce((
  select own.back_at >= own.cast_off_at + (d.end_at - d.start_at) from departure_boats own
  where own.departure_id = d.id and own.boat_id = ${boatId}), false)`;

/** A cancellation logs everyone off, so any check-in on another boat shows that the party stayed. */
export const hasHadTripSql = (booking) => `(${hasFinishedSql(`${booking}.boat_id`)} and (
  select true from checkins c where c.departure_id = d.id and c.booking_id = ${booking}.id
    and c.boat_id <> ${booking}.boat_id and not c.undone limit 1) is null)`;

export const isCancelledSql = (booking) =>
  `(${booking}.status = 'cancelled' or (d.cancelled and not ${hasHadTripSql(booking)}))`;
