import pick from 'lodash/pick.js';
import { keptSeats, ownHolds } from '#domain/bookings/holds.js';
import { boatOn } from '#domain/bookings/seats.js';
import { ticketCodeFrom } from '#domain/codes.js';
import { tripFacts } from '@/writes/book';
import { read } from './requests';

const TOPICS = ['booking', 'departure'];

export const search = (typed) =>
  read(`/bookings?q=${encodeURIComponent(typed)}`, TOPICS, { memoryOnly: true });

export const parts = (id) => read(`/bookings/${id}/parts`, TOPICS, { memoryOnly: true });

export const history = ({ id, departureId }) =>
  read(`/bookings/${id}/history`, ['booking'], { departureId, memoryOnly: true });

export const suggestions = () => read('/booking-suggestions', ['booking']);

/**
 * The write that books `guest` on `seats`, each `{ boatId, partySize, id?, holdId?, ticketCode? }`.
 * Those that name no hold draw on this device's own, and within that have their tickets at once.
 */
export function book({ departure, guest, seats, createdAt }, { deviceId, newId }) {
  const boatOf = ({ boatId }) => boatOn(departure, boatId);
  const promised = seats.every(
    (part) => !part.holdId && part.partySize <= keptSeats(boatOf(part), deviceId),
  );
  const parts = seats.map((part) => ({
    ...part,
    id: part.id ?? newId(),
    holdId: part.holdId ?? ownHolds(boatOf(part), deviceId)[0]?.id,
    ...(promised && { promised, ticketCode: part.ticketCode ?? ticketCodeFrom(newId()) }),
  }));
  return { kind: 'book', args: { departure: tripFacts(departure), guest, parts, createdAt } };
}

/** The write for one change, or for several to a split party. Each is `{ booking, edits, to? }`. */
export function edit(changes) {
  const stored = changes.map(({ to, ...change }) => ({ ...change, to: to && tripFacts(to) }));
  return stored.length === 1
    ? { kind: 'editBooking', args: stored[0] }
    : { kind: 'editParty', args: { parts: stored } };
}

export const setNoShow = (booking, noShow) => ({ kind: 'noShow', args: { booking, noShow } });

export const releaseSeats = (booking) => ({ kind: 'releaseSeats', args: { booking } });

export const withdraw = (booking, drawn = []) => ({
  kind: 'withdrawBooking',
  args: { booking: pick(booking, 'id', 'departureId', 'partySize'), drawn },
});
