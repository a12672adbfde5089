// What the Owner is told when a device has admitted someone whom the server would not have.
import { getRecord } from '#server/db/records.js';
import { raiseFlag } from '../flags/queries.js';

// Not `boat_left`: if that guest was not in the head count, the sailing's own flag says so.
const DISAGREEMENTS = {
  unknown: 'boarded on a booking that was not saved',
  booking_cancelled: 'boarded on a cancelled ticket',
  departure_cancelled: 'boarded a cancelled trip',
  other_date: 'boarded on a ticket for another date',
  other_departure: 'boarded, but is booked on another trip',
  other_boat: 'boarded, but is booked on another boat',
  trip_over: 'was checked in after the trip came back',
};

/** `aboard` is where the party was before this check-in. */
export async function flagDisagreement(ctx, checkin, { reason, aboard, knewOfOthers }) {
  const { departureId, bookingId, guestName } = checkin;
  const raise = (kind, what) =>
    raiseFlag(ctx, departureId, bookingId, { kind, detail: `${guestName} ${what}` });
  const describe = async ({ boatId, guests }) =>
    `${guests} on ${(await getRecord(ctx, 'boats', boatId)).name}`;

  const twice = aboard.find(({ boatId, lastLeg }) =>
    boatId === checkin.boatId ? !knewOfOthers : lastLeg !== 'back' || reason !== 'valid',
  );
  if (twice) {
    const counts = `${await describe(twice)}, and ${await describe(checkin)}`;
    const kind = reason === 'partly_aboard' ? reason : 'already_aboard';
    await raise(kind, `was admitted twice on one ticket: ${counts}`);
  }
  if (DISAGREEMENTS[reason] && !(twice && reason === 'other_boat'))
    await raise(reason, DISAGREEMENTS[reason]);
}
