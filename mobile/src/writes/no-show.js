import { editBooking } from './edit-booking';

/** Takes `{ booking, noShow }`. */
export const noShow = {
  request: ({ booking, ...body }) => ({ call: `PUT /bookings/${booking.id}/no-show`, body }),
  invalidates: editBooking.invalidates,
  subjects: editBooking.subjects,
  described: (args) => `${args.noShow ? 'Mark as no-show:' : 'Expect'} ${args.booking.guestName}`,
  applied: {
    manifest: (draft, { booking, ...edits }, write) =>
      editBooking.applied.manifest(draft, { booking, edits }, write),
  },
};
