import { keepPreviousData } from '@tanstack/react-query';
import pick from 'lodash/pick.js';
import { useEffect, useState } from 'react';
import { boatOn, freeSeats } from '#domain/bookings/seats.js';
import * as bookings from '@/services/bookings';
import { submit, useRead, useWrites } from './behaviours';
import { device, useWorkspace } from './device';

const BOAT_FULL = 'Boat full — choose another boat';
const TYPING_PAUSE_MS = 150;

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

/** The refused write that would have made this booking. */
export const useRefusedBooking = (bookingId) =>
  useWrites().find(
    (write) => write.refusal && write.args.parts?.some(({ id }) => id === bookingId),
  );

export const editBooking = (booking, edits) =>
  submit({ kind: 'editBooking', args: { booking, edits } });
export const setNoShow = (booking, noShow) => submit({ kind: 'noShow', args: { booking, noShow } });
export const releaseSeats = (booking) => submit({ kind: 'releaseSeats', args: { booking } });

/** Spares a wait, and with no signal a promise that cannot be kept. The server has the last word. */
export function requireSeats(departure, boatId, seats) {
  const boat = boatOn(departure, boatId);
  if (seats > 0 && !(boat && freeSeats(boat) >= seats)) throw new Error(BOAT_FULL);
}

/**
 * For a form that makes one queued write. Each try takes the place of the last, as the first does
 * of `refused`, a write that is being put right. A refusal is thrown, for the form to show.
 */
export function useBookingWrite(refused) {
  const { queue } = useWorkspace();
  const [writeId] = useState(() => refused?.id ?? device.newId());

  async function attempt(draft) {
    const { refusal, state } = await submit(draft, writeId);
    if (!refusal) return state;
    const message = refusal.code === 'boat_full' ? BOAT_FULL : refusal.message;
    throw Object.assign(new Error(message), { code: refusal.code, limit: 'bookings' });
  }

  return {
    edit: (booking, edits) => attempt({ kind: 'editBooking', args: { booking, edits } }),

    book(departure, guest, seats) {
      for (const { boatId, partySize } of seats) requireSeats(departure, boatId, partySize);
      // Ids are kept, so that a party that has boarded stays checked in.
      const earlier = queue.find(writeId)?.args;
      const parts = seats.map((part, index) => ({
        ...part,
        id: earlier?.parts[index]?.id ?? device.newId(),
      }));
      return attempt({
        kind: 'book',
        args: {
          departure: pick(departure, 'id', 'activityName', 'date', 'time'),
          guest,
          parts,
          createdAt: earlier?.createdAt ?? device.now(),
        },
      });
    },

    /** Leaving the form dismisses a refusal that was seen in it, but not one that came before. */
    discard: () => !refused && queue.find(writeId)?.refusal && queue.remove(writeId),
  };
}
