import { count } from '#domain/words.js';

/**
 * Takes `{ id, bookingId, departureId, boatId, guestName, guests, checkedInAt, topUp, replaces,
 * memberId, memberName }`.
 */
export const checkIn = {
  request: ({ memberId, memberName, ...body }) => ({
    call: 'POST /checkins',
    body: { ...body, admitted: true },
  }),
  invalidates: ({ departureId }) => [{ topic: 'booking', departureId }],
  subjects: ({ bookingId }) => [bookingId],
  described: ({ guestName, guests }) => `Check in ${guestName}, ${count(guests, 'guest')}`,
  applied: {
    manifest(draft, { departureId, topUp, replaces, ...checkin }) {
      draft.checkins.delete(replaces);
      if (!draft.checkins.has(checkin.id)) draft.checkins.set(checkin.id, checkin);
    },
  },
};
