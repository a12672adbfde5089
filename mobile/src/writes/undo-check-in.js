import { withCheckins } from '#domain/boarding/aboard.js';

/** Takes `{ checkinId, bookingId, departureId, guestName }`. */
export const undoCheckIn = {
  request: ({ checkinId }) => ({ call: `DELETE /checkins/${checkinId}` }),
  invalidates: ({ departureId }) => [{ topic: 'booking', departureId }],
  described: ({ guestName }) => `Undo the check-in of ${guestName}`,
  applied: {
    manifest(draft, { bookingId, checkinId }) {
      const parties = draft.listOf(bookingId);
      const party = parties.get(bookingId);
      const others = party?.checkins.filter(({ id }) => id !== checkinId);
      if (party) parties.set(bookingId, withCheckins(party, others));
    },
  },
};
