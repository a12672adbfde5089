import { keepPreviousData } from '@tanstack/react-query';
import max from 'lodash/max.js';
import pick from 'lodash/pick.js';
import unionBy from 'lodash/unionBy.js';
import { useEffect, useState } from 'react';
import { guestsOn, lastCheckin, whyNotChange } from '#domain/boarding/aboard.js';
import { WALK_UP } from '#domain/bookings/details.js';
import { drawOnHolds, ownHolds } from '#domain/bookings/holds.js';
import { boatOn } from '#domain/bookings/seats.js';
import * as bookings from '@/services/bookings';
import * as departures from '@/services/departures';
import { submit, useRead, useWrites, workspace } from './behaviours';
import { setAboard } from './boarding';
import { askIfAshore, askIfPrivate, BOAT_FULL, requireSeats, whoIsAboard } from './booking-checks';
import { device, useWorkspace } from './device';

const TYPING_PAUSE_MS = 150;

const thisDevice = () => ({
  deviceId: device.state.getState().identity.deviceId,
  newId: device.newId,
});

export function useGuestSearch(typed) {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return useRead(bookings.search(settled), {
    enabled: settled !== '',
    placeholderData: keepPreviousData,
  });
}

export const useHistory = (booking) => useRead(bookings.history(booking));
export const useSuggestions = () => useRead(bookings.suggestions()).data;

/** Asks the server which trip a booking is on, if `wanted`. */
export const useTripIdOf = (id, wanted) =>
  useRead(bookings.parts(id), { enabled: wanted }).data?.find((part) => part.id === id)
    ?.departureId;

export const isOnServer = ({ ticketCode, promised, refusal }) =>
  Boolean(ticketCode) && !promised && !refusal;

/** The rest of a split party, each with its `departure` and `boatName`. Other trips need signal. */
export function useOtherParts(booking, { departure, bookings: listed }) {
  const known = useRead(bookings.parts(booking.id), {
    enabled: isOnServer(booking) && Boolean(booking.partyId),
  });
  if (!booking.partyId) return [];
  const here = listed
    .filter(({ partyId }) => partyId === booking.partyId)
    .map((part) => ({ ...part, departure, boatName: boatOn(departure, part.boatId)?.name }));
  const elsewhere = (known.data ?? []).filter(({ departureId }) => departureId !== departure.id);
  return unionBy(here, elsewhere, 'id').filter(({ id }) => id !== booking.id);
}

const refusedWriteOf = (writes, bookingId) =>
  writes.find(
    ({ kind, args, refusal }) =>
      kind === 'book' && refusal && args.parts.some(({ id }) => id === bookingId),
  );

/** The refused write that would have made this booking. */
export const useRefusedBooking = (bookingId) => refusedWriteOf(useWrites(), bookingId);

const errorFrom = (refusal) =>
  Object.assign(new Error(), refusal, refusal.code === 'boat_full' && { message: BOAT_FULL });

export const setNoShow = (booking, noShow) => submit(bookings.setNoShow(booking, noShow));
export const releaseSeats = (booking) => submit(bookings.releaseSeats(booking));

/**
 * Changes a booking, or several parts of one party; each change is `{ booking, edits, to? }`. Guests
 * aboard are asked about first. Gives the write's state, or null if the person went back.
 */
export async function editBookings(changes, aboard = whoIsAboard(changes)) {
  if (aboard && !(await askIfAshore(aboard))) return null;
  // The server may yet refuse a booking that is waiting, and its edits with it, but not a check-in.
  for (const { booking, edits } of changes.filter((one) => !isOnServer(one.booking))) {
    const leaving = whyNotChange(booking, { ...booking, ...edits })?.guests;
    if (leaving) await setAboard(booking, booking.guestsAboard - leaving);
  }
  // This clock may be behind that of the device that checked them in.
  const boardedAt = changes.map(({ booking }) => lastCheckin(booking)?.checkedInAt);
  const steppedOff = aboard && { ashore: true, ashoreAt: max([device.now(), ...boardedAt]) };
  const { id, state, refusal } = await submit(
    bookings.edit(changes.map((one) => ({ ...one, edits: { ...one.edits, ...steppedOff } }))),
  );
  if (!refusal) return state;
  await workspace().queue.remove(id);
  // Another device boarded them a moment ago.
  if (refusal.code === 'guests_aboard') return editBookings(changes, refusal);
  throw errorFrom(refusal);
}

/**
 * For a form that makes one booking. Each try takes the place of the last, as the first does of
 * `earlier`: a refused write, or just its `args`. A refusal is thrown, for the form to show.
 */
export function useBookingWrite(earlier) {
  const { queue } = useWorkspace();
  const [writeId] = useState(() => earlier?.id ?? device.newId());
  const lastTry = () => (queue.find(writeId) ?? earlier)?.args;

  return {
    /** Gives the write. Ids and tickets are kept, so that a party that has boarded stays aboard. */
    async book(departure, guest, wanted) {
      const seats = wanted.map((part, index) => ({
        ...part,
        ...pick(lastTry()?.parts[index], 'id', 'ticketCode'),
      }));
      for (const part of seats) {
        const boarded = viewBooking(departure.id, part.id);
        const partySize = part.partySize - (boarded ? guestsOn(boarded, part.boatId) : 0);
        requireSeats(departure, { ...part, partySize, ...thisDevice() });
      }
      const createdAt = lastTry()?.createdAt ?? device.now();
      const draft = bookings.book({ departure, guest, seats, createdAt }, thisDevice());
      const write = await submit(draft, writeId);
      if (write.refusal) throw errorFrom(write.refusal);
      return { ...write, ...draft };
    },

    /** Leaving the form dismisses a refusal that was seen in it, but not one that came before. */
    discard: () => !earlier?.id && queue.find(writeId)?.refusal && queue.remove(writeId),
  };
}

/** A booking as this device's manifest shows it just now. */
const viewBooking = (departureId, id) =>
  workspace()
    .view(departures.manifest(departureId))
    ?.bookings.find((booking) => booking.id === id);

/** Checks in a party that was just put on a boat that has left, on the word that it is aboard. */
export async function markAsSailed(departureId, id) {
  const booking = viewBooking(departureId, id);
  if (booking?.guestsAboard === 0) await setAboard(booking, booking.partySize);
}

// What each walk-up took from this device's holds, so that Undo can show those seats again at once.
const drawnByWalkUp = new Map();

/**
 * Books an unnamed party without waiting for the server. Gives it as the manifest shows it, or null
 * if the person thought better of adding it to a private trip.
 */
export async function bookWalkUp(departure, boatId, partySize) {
  const seats = [{ boatId, partySize }];
  requireSeats(departure, { ...seats[0], ...thisDevice() });
  if (!(await askIfPrivate(departure))) return null;

  const guest = { guestName: WALK_UP, partySize };
  const draft = bookings.book({ departure, guest, seats, createdAt: device.now() }, thisDevice());
  await workspace().queue.add(draft);

  const own = ownHolds(boatOn(departure, boatId), thisDevice().deviceId);
  const draws = own.length ? drawOnHolds(own, own[0], partySize) : [];
  const [{ id }] = draft.args.parts;
  drawnByWalkUp.set(
    id,
    draws.map((draw, index) => ({ hold: own[index], seats: draw.seats })),
  );
  return viewBooking(departure.id, id);
}

/** For an Owner, on a colleague's sale whose check-in has just been undone. */
export const cancelWalkUp = (booking) =>
  workspace().queue.add(bookings.edit([{ booking, edits: { status: 'cancelled' } }]));

/** For the person who sold it. Its seats return to the holds that they came from. */
export function withdrawWalkUp(party) {
  const { queue } = workspace();
  const refused = refusedWriteOf(queue.state.getState().writes, party.id);
  return refused
    ? queue.remove(refused.id)
    : queue.add(bookings.withdraw(party, drawnByWalkUp.get(party.id)));
}
