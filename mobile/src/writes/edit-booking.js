import omit from 'lodash/omit.js';
import { edited } from '#domain/bookings/booking.js';
import { logAshore } from './manifest-draft';

function verbFor({ status, boatId }) {
  if (status) return status === 'cancelled' ? 'Cancel' : 'Restore';
  return boatId ? 'Move' : 'Edit';
}

/** Takes `{ booking, edits, to? }`, where `to` names the trip that it moves to. */
export const editBooking = {
  request: ({ booking, edits }) => ({ call: `PATCH /bookings/${booking.id}`, body: edits }),

  invalidates: ({ booking, edits }) =>
    [...new Set([booking.departureId, edits?.departureId ?? booking.departureId])].map(
      (departureId) => ({ topic: 'booking', departureId }),
    ),

  subjects: ({ booking }) => [booking.id],

  described: ({ booking, edits }) => `${verbFor(edits)} ${booking.guestName}`,

  applied: {
    manifest(draft, { booking, edits }, { state }) {
      const fields = omit(edits, 'ashore', 'ashoreAt');
      const here = draft.bookings.get(booking.id);
      const arrives = edits.departureId === draft.departure.id;
      if (!logAshore(draft, booking.id, edits)) return;

      if (edits.departureId && !arrives) draft.bookings.delete(booking.id);
      else if (here || arrives) {
        draft.bookings.set(booking.id, {
          ...edited(here ?? booking, fields),
          pending: state === 'waiting',
        });
      }
    },
  },
};
