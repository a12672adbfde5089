import uniqBy from 'lodash/uniqBy.js';
import { editBooking } from './edit-booking';

/** Takes `{ parts }`, each of them as editBooking does. All are changed, or none. */
export const editParty = {
  request({ parts }) {
    const { ashore, ashoreAt } = parts[0].edits;
    const changes = parts.map(({ booking, edits }) => ({ ...edits, id: booking.id }));
    return { call: 'PATCH /split-bookings', body: { parts: changes, ashore, ashoreAt } };
  },

  invalidates: ({ parts }) => uniqBy(parts.flatMap(editBooking.invalidates), 'departureId'),

  subjects: ({ parts }) => parts.flatMap(editBooking.subjects),

  described: ({ parts }) => `${editBooking.described(parts[0])}, the whole party`,

  applied: {
    manifest(draft, { parts }, write) {
      for (const part of parts) editBooking.applied.manifest(draft, part, write);
    },
  },
};
