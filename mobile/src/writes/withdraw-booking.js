import { count } from '#domain/words.js';
import { changeHolds } from './draft-holds';
import { editBooking } from './edit-booking';

function refill(holds, { hold, seats }) {
  // An unlisted hold was either used up by this booking, and comes back, or has been released.
  if (!holds.some(({ id }) => id === hold.id))
    return seats === hold.seatsLeft ? [hold, ...holds] : holds;
  return holds.map((one) =>
    one.id === hold.id ? { ...one, seatsLeft: one.seatsLeft + seats } : one,
  );
}

/** Undoes a walk-up. Takes `{ booking, drawn }`, with `{ hold, seats }` for each hold it drew on. */
export const withdrawBooking = {
  request: ({ booking }) => ({ call: `POST /bookings/${booking.id}/withdraw` }),
  invalidates: editBooking.invalidates,
  subjects: editBooking.subjects,
  described: ({ booking }) => `Undo a walk-up of ${count(booking.partySize, 'guest')}`,
  applied: {
    manifest(draft, { booking, drawn }, write) {
      if (draft.bookings.get(booking.id)?.status !== 'confirmed') return;
      editBooking.applied.manifest(draft, { booking, edits: { status: 'cancelled' } }, write);
      changeHolds(draft, (holds, boatId) =>
        drawn.filter(({ hold }) => hold.boatId === boatId).reduce(refill, holds),
      );
    },
  },
};
