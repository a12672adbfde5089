import { runsOn, wallClock } from '../time.js';

const red = (reason) => ({ result: 'red', reason });
const amber = (reason) => ({ result: 'amber', reason });

/**
 * Judges a ticket shown at the instant `at`, for the device and the server alike.
 * `target` is the departure, and perhaps the boat, that the person scanning has chosen.
 */
export function judgeScan({ booking, departure, at, timeZone, target = {} }) {
  if (!booking) return red('unknown');
  if (booking.refusal) return red('not_saved');
  if (booking.status === 'cancelled') return red('booking_cancelled');
  if (departure.status === 'cancelled') return red('departure_cancelled');

  if (!runsOn(departure, wallClock(at, timeZone).date)) return amber('other_date');
  if (target.departureId && target.departureId !== departure.id) return amber('other_departure');
  if (target.boatId && target.boatId !== booking.boatId) return amber('other_boat');
  if (booking.guestsAboard >= booking.partySize) return amber('already_aboard');
  if (at >= departure.closesAt) return amber('trip_over');
  if (booking.guestsAboard > 0) return amber('partly_aboard');

  return { result: 'green', reason: 'valid' };
}
