import { detailsOf } from './details.js';

/**
 * @typedef {object} Booking Every field of DETAILS, and these. The boat's log adds who is aboard.
 * @property {string} id
 * @property {string} departureId
 * @property {string} boatId
 * @property {string} [ticketCode] Missing only while a booking waits on a device.
 * @property {number} partySize
 * @property {string | null} partyId
 * @property {string | null} holdId
 * @property {'confirmed' | 'cancelled'} status
 * @property {boolean} noShow
 * @property {string | null} lastReminderAt
 */

/** @returns {Booking} A booking as it is first saved. */
export const freshBooking = (wanted) => ({
  id: wanted.id,
  departureId: wanted.departureId,
  boatId: wanted.boatId,
  ticketCode: wanted.ticketCode,
  partySize: wanted.partySize,
  partyId: wanted.partyId ?? null,
  holdId: wanted.holdId ?? null,
  status: 'confirmed',
  noShow: false,
  lastReminderAt: null,
  ...detailsOf(wanted),
});

export const BOOKING_FIELDS = Object.keys(freshBooking({}));

/** A booking after some edits. A party that is restored, or moved to another trip, is expected again. */
export function edited(booking, edits) {
  const changed = { ...booking, ...edits };
  const restored = booking.status === 'cancelled' && changed.status === 'confirmed';
  if (restored || changed.departureId !== booking.departureId) changed.noShow = false;
  return changed;
}
