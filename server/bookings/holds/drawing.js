// Bookings that name a hold.
import sumBy from 'lodash/sumBy.js';
import { drawOnHolds, underHold } from '#domain/bookings/holds.js';
import { boatOn } from '#domain/bookings/seats.js';
import { findRecord } from '#server/db/records.js';
import { getDeparture } from '#server/departures/view.js';
import { forbidden, invalid, notFound } from '#server/http/refusals.js';
import { isSignedIn, takeHeldSeats } from './queries.js';

/** A phone whose sign-in ended sends its queue under the next one, so its member inherits the hold. */
export const isOwnHold = async (ctx, hold) =>
  Boolean(hold.deviceId) &&
  hold.memberId === ctx.member.id &&
  (hold.deviceId === ctx.deviceId || !(await isSignedIn(ctx, hold)));

/**
 * A booking with the `hold` that it names, on the boat that this is on now. `promised` says that a
 * device sold it from seats of its own, whether or not they are still held.
 */
export async function withHold(ctx, booking) {
  const hold = await findRecord(ctx, 'holds', booking.holdId);
  // A restore can lose a hold that a device has sold from.
  if (!hold && booking.ticketCode) return { ...booking, holdId: null, promised: true };
  if (!hold) throw notFound('That hold does not exist.');
  if (hold.deviceId && !(await isOwnHold(ctx, hold)))
    throw forbidden('Those seats are held for another device.');

  const boatIds = [hold.boatId, ...hold.formerBoatIds];
  if (hold.departureId !== booking.departureId || !boatIds.includes(booking.boatId))
    throw invalid({ holdId: 'That hold is on another boat or trip' });
  return {
    ...underHold(booking, hold),
    hold,
    promised:
      Boolean(hold.deviceId) &&
      (Boolean(booking.ticketCode) || booking.partySize <= hold.seats - hold.seatsTaken),
  };
}

/** Takes a booking's seats out of its hold, as far as they go, and gives how many that was. */
export async function drawSeats(ctx, { hold, partySize }) {
  const boat = boatOn(await getDeparture(ctx, hold.departureId), hold.boatId);
  const draws = drawOnHolds(boat?.holds, hold, partySize);
  await takeHeldSeats(ctx, draws);
  return sumBy(draws, 'seats');
}
