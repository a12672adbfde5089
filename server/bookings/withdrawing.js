import { isWalkUp } from '#domain/bookings/details.js';
import { boatOn, spareSeats } from '#domain/bookings/seats.js';
import { findRecord, getRecord } from '#server/db/records.js';
import { getDeparture } from '#server/departures/view.js';
import { forbidden } from '#server/http/refusals.js';
import { changeBookings } from './editing.js';
import { listDrawnHolds, takeHeldSeats } from './holds/queries.js';

/** Gives seats back to the holds that they were drawn from, as far as the boat still has them. */
async function refillHolds(ctx, booking) {
  const departure = await getDeparture(ctx, booking.departureId);
  const hold = await findRecord(ctx, 'holds', booking.holdId);
  const boat = hold.departureId === departure.id && boatOn(departure, hold.boatId);
  if (!boat) return;

  const justFreed = booking.boatId === boat.boatId ? booking.partySize : 0;
  let owed = Math.min(booking.seatsFromHold, Math.max(justFreed, spareSeats(boat)));
  const refills = (await listDrawnHolds(ctx, hold)).map(({ id, seatsTaken }) => {
    const seats = Math.min(owed, seatsTaken);
    owed -= seats;
    return { id, seats: -seats };
  });
  await takeHeldSeats(ctx, refills);
}

/** Takes back a walk-up that was tapped by mistake. Unlike cancelling, it refills the hold. */
export async function withdrawWalkUp(ctx, id) {
  const booking = await getRecord(ctx, 'bookings', id);
  if (!isWalkUp(booking) || booking.createdBy !== ctx.member.id)
    throw forbidden('Only the person who took a walk-up can undo it.');
  if (booking.status === 'cancelled') return;
  await changeBookings(ctx, [{ id, status: 'cancelled' }], { mail: false });
  if (booking.seatsFromHold > 0) await refillHolds(ctx, booking);
}
