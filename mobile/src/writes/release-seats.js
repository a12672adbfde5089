import { editBooking } from './edit-booking';

/** Takes `{ booking }`, a no-show. */
export const releaseSeats = {
  request: ({ booking }) => ({ call: `POST /bookings/${booking.id}/release` }),
  invalidates: editBooking.invalidates,
  subjects: editBooking.subjects,
  described: ({ booking }) => `Release the seats of ${booking.guestName}`,
  applied: {
    manifest: (draft, { booking }, write) =>
      editBooking.applied.manifest(draft, { booking, edits: { status: 'cancelled' } }, write),
  },
};
