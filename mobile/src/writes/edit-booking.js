import { withCheckins } from '#domain/boarding/aboard.js';

function verbFor({ status, boatId }) {
  if (status) return status === 'cancelled' ? 'Cancel' : 'Restore';
  return boatId ? 'Move' : 'Edit';
}

/** Takes `{ booking, edits }`. */
export const editBooking = {
  request: ({ booking, edits }) => ({ call: `PATCH /bookings/${booking.id}`, body: edits }),

  invalidates: ({ booking, edits }) =>
    [...new Set([booking.departureId, edits?.departureId ?? booking.departureId])].map(
      (departureId) => ({ topic: 'booking', departureId }),
    ),

  described: ({ booking, edits }) => `${verbFor(edits)} ${booking.guestName}`,

  applied: {
    manifest(draft, { booking, edits }, { state }) {
      const here = draft.bookings.get(booking.id);
      const arrives = edits.departureId === draft.departure.id;
      if (edits.departureId && !arrives) draft.bookings.delete(booking.id);
      else if (here || arrives) {
        draft.bookings.set(booking.id, {
          ...(here ?? withCheckins(booking, [])),
          ...edits,
          pending: state === 'waiting',
        });
      }
    },
  },
};
