// What the kinds of write change when they are applied to a manifest. Who is aboard, where each boat
// is and how many seats are free are then worked out afresh, by the functions that the server uses.
import { partiesOf, placesAboard, stepsAshoreFor, whyNotChange } from '#domain/boarding/aboard.js';
import { closingTime, endOfLastDay } from '#domain/boarding/head-counts.js';
import { checkinsOf, manifestFrom, withBoarding } from '#domain/boarding/manifest.js';
import { countSeats, withTotals } from '#domain/bookings/seats.js';

/**
 * @typedef {object} ManifestDraft
 * @property {object} departure
 * @property {Map<string, object>} bookings
 * @property {Map<string, object>} checkins
 * @property {object[]} stepsAshore
 * @property {object[]} headCounts
 * @property {{at: string, timeZone?: string}} [counted] Set once a write has changed the counts.
 */

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** @returns {ManifestDraft} */
export const draftOf = (manifest) => ({
  departure: manifest.departure,
  bookings: byId(manifest.bookings),
  checkins: byId(checkinsOf(manifest)),
  stepsAshore: manifest.stepsAshore,
  headCounts: manifest.headCounts,
});

function withStatus(departure, { at, timeZone }) {
  // A count that release 0.1.0 queued has no zone.
  const dayEndsAt = timeZone ? endOfLastDay(departure, timeZone) : departure.closesAt;
  const closesAt = closingTime(departure, dayEndsAt);
  if (departure.status === 'cancelled') return { ...departure, closesAt };
  const over = closesAt < dayEndsAt || closesAt <= at;
  return { ...departure, closesAt, status: over ? 'completed' : 'scheduled' };
}

const withVouchers = (booking) => (booking.vouchers ? booking : { vouchers: [], ...booking });

export function manifestOf({ counted, ...draft }) {
  const manifest = manifestFrom({
    ...draft,
    bookings: [...draft.bookings.values()].map(withVouchers),
    checkins: [...draft.checkins.values()],
  });
  const aboard = placesAboard(partiesOf(manifest));
  const boats = manifest.departure.boats.map((boat) => countSeats(boat, manifest.bookings, aboard));
  const departure = withTotals({ ...manifest.departure, boats });
  return { ...manifest, departure: counted ? withStatus(departure, counted) : departure };
}

/** Logs who steps off for an edit to a booking. Gives false if the log would refuse that edit. */
export function logAshore(draft, bookingId, edits) {
  if (!draft.bookings.has(bookingId)) return true;
  const checkins = [...draft.checkins.values()].filter((each) => each.bookingId === bookingId);
  const booking = withBoarding(draft.bookings.get(bookingId), { ...draft, checkins });
  const changed = { ...booking, ...edits };
  if (whyNotChange(booking, changed, edits.ashoreAt)) return false;
  draft.stepsAshore = [...draft.stepsAshore, ...stepsAshoreFor(booking, changed, edits.ashoreAt)];
  return true;
}
