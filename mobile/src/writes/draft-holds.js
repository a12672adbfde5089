// What queued writes do to the holds in a draft of a manifest.
import { drawOnHolds, holdsOn, underHold } from '#domain/bookings/holds.js';
import { boatOn } from '#domain/bookings/seats.js';

/** `change(holds, boatId)` gives each boat's new list. */
export function changeHolds(draft, change) {
  const boats = draft.departure.boats.map((boat) => ({
    ...boat,
    holds: change(boat.holds ?? [], boat.boatId),
  }));
  draft.departure = { ...draft.departure, boats };
}

/** Takes a new booking's seats out of the hold that it names. Gives it as the server will save it. */
export function drawFromHold(draft, booking) {
  const named = holdsOn(draft.departure).find(({ id }) => id === booking.holdId);
  if (!named) return booking;
  const draws = drawOnHolds(boatOn(draft.departure, named.boatId).holds, named, booking.partySize);
  const drawn = (hold) => draws.find(({ id }) => id === hold.id)?.seats ?? 0;
  changeHolds(draft, (holds) =>
    holds.map((hold) => ({ ...hold, seatsLeft: hold.seatsLeft - drawn(hold) })),
  );
  return underHold(booking, named);
}
