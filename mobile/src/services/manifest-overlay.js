import sumBy from 'lodash/sumBy.js';
import { holdsSeats, withTotals } from '#domain/bookings/seats.js';
import { applyWrites } from '@/writes';

/** A manifest as it will be once these queued writes have reached the server. */
export function overlayManifest({ departure, bookings, unlisted, headCounts }, writes) {
  const byId = (parties) => new Map(parties.map((party) => [party.id, party]));
  const draft = {
    departure,
    bookings: byId(bookings),
    unlisted: byId(unlisted),
    headCounts: [...headCounts],
    listOf: (id) => (draft.bookings.has(id) ? draft.bookings : draft.unlisted),
  };
  applyWrites('manifest', draft, writes);

  const seated = [...draft.bookings.values()].filter(holdsSeats);
  const boats = departure.boats.map((boat) => ({
    ...boat,
    seatsBooked: sumBy(seated, (booking) =>
      booking.boatId === boat.boatId ? booking.partySize : 0,
    ),
  }));
  return {
    departure: withTotals({ ...departure, boats }),
    bookings: [...draft.bookings.values()],
    unlisted: [...draft.unlisted.values()].filter((party) => party.guestsAboard > 0),
    headCounts: draft.headCounts,
  };
}
