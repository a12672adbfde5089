import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

export const VERSION = 2;

function editFrom1({ call, booking, edits }) {
  if (call.endsWith('/no-show')) return ['noShow', { booking, ...edits }];
  if (call.endsWith('/release')) return ['releaseSeats', { booking }];
  return ['editBooking', { booking, edits }];
}

// Release 0.1.0 stored each write's request and label, with no version. These give its kind and args.
const FROM_1 = {
  book: ({ body, bookings }) => [
    'book',
    {
      departure: { id: body.departureId },
      guest: pick(body, 'guestName', 'guestEmail', 'guestPhone', 'notes', 'partySize'),
      parts: bookings.map((booking) => pick(booking, 'id', 'boatId', 'partySize')),
      createdAt: body.createdAt,
    },
  ],
  edit: editFrom1,
  checkin: ({ body, checkin }) => [
    'checkIn',
    { ...omit(body, 'admitted'), ...pick(checkin, 'memberId', 'memberName') },
  ],
  undo: ({ bookingId, checkinId, changes, label }) => [
    'undoCheckIn',
    {
      checkinId,
      bookingId,
      departureId: changes[0].departureId,
      guestName: label.replace('Undo the check-in of ', ''),
    },
  ],
  count: ({ headCount, changes, label }) => [
    'countHeads',
    { ...headCount, departureId: changes[0].departureId, boatName: label.replace(/^.*?: /, '') },
  ],
  fault: ({ fault }) => ['reportFault', fault],
  'mark-days': ({ body }) => ['markDaysOff', body],
  'clear-days': ({ body }) => ['clearDaysOff', body],
  'weekly-days': ({ body, memberId }) => ['weeklyDaysOff', { ...body, memberId }],
};

/** A write of an earlier release, with the same idempotency key, place in the queue and answer. */
export function upgrade(stored) {
  const [kind, args] = FROM_1[stored.kind](stored);
  const kept = pick(stored, 'id', 'key', 'order', 'state', 'refusal', 'reply', 'acceptedAt');
  return { ...kept, version: VERSION, kind, args };
}
