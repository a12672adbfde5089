/** Takes `{ checkinId, bookingId, departureId, guestName }`. */
export const undoCheckIn = {
  request: ({ checkinId }) => ({ call: `DELETE /checkins/${checkinId}` }),
  invalidates: ({ departureId }) => [{ topic: 'booking', departureId }],
  subjects: ({ bookingId }) => [bookingId],
  described: ({ guestName }) => `Undo the check-in of ${guestName}`,
  applied: {
    manifest(draft, { checkinId }) {
      draft.checkins.delete(checkinId);
    },
  },
};
