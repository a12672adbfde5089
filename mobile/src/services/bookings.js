// The writes here are queued, so their shapes are stored on devices and later releases must read them.
import { count, tripName } from '#domain/words.js';
import { invalidating, read } from './requests';

const change = invalidating('booking');

export const search = (typed) =>
  read(`/bookings?q=${encodeURIComponent(typed)}`, ['booking', 'departure'], { memoryOnly: true });

export const history = ({ id, departureId }) =>
  read(`/bookings/${id}/history`, ['booking'], { departureId, memoryOnly: true });

/** `parts` has one `{ id, boatId, partySize }` for each boat that the party is on. */
export function book({ departure, guest, parts, createdAt }) {
  const shared = { ...guest, departureId: departure.id, createdAt };
  const request =
    parts.length === 1
      ? change('POST /bookings', { ...shared, ...parts[0] }, departure.id)
      : change('POST /split-bookings', { ...shared, parts }, departure.id);
  return {
    ...request,
    kind: 'book',
    label: `Book ${guest.guestName}, ${count(guest.partySize, 'guest')}: ${tripName(departure)}`,
    bookings: parts.map((part) => ({ ...shared, ...part, status: 'confirmed' })),
  };
}

function editing(booking, verb, call, edits) {
  const trips = new Set([booking.departureId, edits.departureId ?? booking.departureId]);
  const changes = [...trips].map((departureId) => ({ topic: 'booking', departureId }));
  return {
    kind: 'edit',
    label: `${verb} ${booking.guestName}`,
    call,
    body: edits,
    changes,
    booking,
    edits,
  };
}

function verbFor({ status, boatId }) {
  if (status) return status === 'cancelled' ? 'Cancel' : 'Restore';
  return boatId ? 'Move' : 'Edit';
}

export const edit = (booking, edits) =>
  editing(booking, verbFor(edits), `PATCH /bookings/${booking.id}`, edits);

export const setNoShow = (booking, noShow) =>
  editing(booking, noShow ? 'Mark as no-show:' : 'Expect', `PUT /bookings/${booking.id}/no-show`, {
    noShow,
  });

export const release = (booking) =>
  editing(booking, 'Release the seats of', `POST /bookings/${booking.id}/release`, {
    status: 'cancelled',
  });
