import { withCheckins } from '#domain/boarding/aboard.js';
import { count, tripName } from '#domain/words.js';

const sharedFields = ({ departure, guest, createdAt }) => ({
  ...guest,
  departureId: departure.id,
  createdAt,
});

/**
 * Takes `{ departure: { id, activityName, date, time }, guest, parts, createdAt }`, where `parts`
 * has one `{ id, boatId, partySize }` for each boat that the party is on.
 */
export const book = {
  request: (args) =>
    args.parts.length === 1
      ? { call: 'POST /bookings', body: { ...sharedFields(args), ...args.parts[0] } }
      : { call: 'POST /split-bookings', body: { ...sharedFields(args), parts: args.parts } },

  invalidates: ({ departure }) => [{ topic: 'booking', departureId: departure.id }],

  described: ({ departure, guest }, company) =>
    `Book ${guest.guestName}, ${count(guest.partySize, 'guest')}` +
    (departure.date ? `: ${tripName(departure, company)}` : ''),

  appliedWhenRefused: true,
  applied: {
    manifest(draft, args, { reply, refusal, state }) {
      const wanted = args.parts.map((part) => ({
        ...sharedFields(args),
        ...part,
        status: 'confirmed',
      }));
      for (const booking of reply ? [reply].flat() : wanted) {
        if (draft.bookings.has(booking.id) || booking.departureId !== draft.departure.id) continue;
        const boarded = draft.unlisted.get(booking.id)?.checkins ?? [];
        draft.unlisted.delete(booking.id);
        draft.bookings.set(
          booking.id,
          withCheckins({ ...booking, pending: state === 'waiting', refusal }, boarded),
        );
      }
    },
  },

  // Two copies of a booking can reach the server together, just as a seat comes free.
  isSaved: ({ parts }, body) =>
    Array.isArray(body.bookings) &&
    parts.every(({ id }) => body.bookings.some((booking) => booking.id === id)),
};
