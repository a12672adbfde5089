import { boatOn } from '../bookings/seats.js';
import { runsOn, wallClock } from '../time.js';

const red = (reason) => ({ result: 'red', reason });
const amber = (reason, details) => ({ result: 'amber', reason, ...details });

/**
 * Judges a ticket shown at the instant `at`, for the device and the server alike. `target` is the
 * departure, and perhaps the boat, that the person scanning has chosen. In place of one booking
 * there may be `matches`, the tickets that share a reference.
 */
export function judgeScan({ booking, departure, matches, at, timeZone, target = {} }) {
  if (matches) return amber('several_matches', { matches });
  if (!booking) return red('unknown');
  if (booking.refusal) return red('not_saved');
  if (booking.status === 'cancelled') return red('booking_cancelled');
  if (departure.status === 'cancelled') return red('departure_cancelled');

  if (!runsOn(departure, wallClock(at, timeZone).date)) return amber('other_date');
  if (target.departureId && target.departureId !== departure.id) return amber('other_departure');
  if (target.boatId && target.boatId !== booking.boatId) return amber('other_boat');
  if (booking.guestsAboard >= booking.partySize) return amber('already_aboard');

  const boat = boatOn(departure, booking.boatId);
  const leftAt = boat?.castOffAt ?? boat?.backAt;
  const gone = leftAt && leftAt <= at ? { leftAt } : null;
  if (at >= departure.closesAt) return amber('trip_over', gone);
  if (gone) return amber('boat_left', gone);
  if (booking.guestsAboard > 0) return amber('partly_aboard');

  return { result: 'green', reason: 'valid' };
}
