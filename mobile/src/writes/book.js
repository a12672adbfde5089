import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { freshBooking } from '#domain/bookings/booking.js';
import { shareOut, wholeParty } from '#domain/bookings/parties.js';
import { count, tripName } from '#domain/words.js';
import { drawFromHold } from './draft-holds';

/**
 * @typedef {object} BookArgs
 * @property {{ id, activityName?, date?, time? }} departure
 * @property {object} guest The party's details and `partySize`.
 * @property {{ id, boatId, partySize, holdId?, ticketCode?, promised? }[]} parts One for each boat.
 *   `promised` marks a sale within this device's own hold, which is sure before the server answers.
 * @property {string} [createdAt]
 */

export const tripFacts = (departure) => pick(departure, 'id', 'activityName', 'date', 'time');

const partyOf = ({ departure, guest, createdAt }) => ({
  ...guest,
  departureId: departure.id,
  createdAt,
});

// What each other kind of write changes, as `{ booking, edits }`.
const EDITS_OF = {
  editBooking: (args) => [args],
  editParty: ({ parts }) => parts,
  noShow: ({ booking }) => [{ booking, edits: {} }],
  releaseSeats: ({ booking }) => [{ booking, edits: { status: 'cancelled' } }],
  withdrawBooking: ({ booking }) => [{ booking, edits: { status: 'cancelled' } }],
};

function afterEdits(part, edits) {
  const changed = { ...part, ...edits };
  const stays = changed.departureId === part.departureId && changed.boatId === part.boatId;
  return stays ? changed : omit(changed, 'holdId');
}

export const book = {
  request(args) {
    const parts = args.parts.map((part) => omit(part, 'promised'));
    return parts.length === 1
      ? { call: 'POST /bookings', body: { ...partyOf(args), ...parts[0] } }
      : { call: 'POST /split-bookings', body: { ...partyOf(args), parts } };
  },

  invalidates: ({ departure }) => [{ topic: 'booking', departureId: departure.id }],

  subjects: ({ parts }) => parts.flatMap(({ id, holdId }) => (holdId ? [id, holdId] : id)),

  described: ({ departure, guest }, company) =>
    `Book ${guest.guestName}, ${count(guest.partySize, 'guest')}` +
    (departure.date ? `: ${tripName(departure, company)}` : ''),

  appliedWhenRefused: true,
  applied: {
    manifest(draft, args, { reply, refusal, state }) {
      if (args.departure.id !== draft.departure.id) return;
      for (const part of shareOut(partyOf(args), args.parts)) {
        if (draft.bookings.has(part.id)) continue;
        const predicted = freshBooking(refusal ? part : drawFromHold(draft, part));
        const saved = reply && [reply].flat().find(({ id }) => id === part.id);
        const promised = state === 'waiting' && Boolean(part.promised);
        const pending = state === 'waiting' && !promised;
        draft.bookings.set(part.id, { ...(saved ?? predicted), pending, promised, refusal });
      }
    },
  },

  // A resend can race the first try, so that one is refused as full and the other is saved.
  isSaved: ({ parts }, body) =>
    Array.isArray(body.bookings) &&
    parts.every(({ id }) => body.bookings.some((booking) => booking.id === id)),

  /** A refused booking takes in the edits that waited behind it, so that its latest draft is tried. */
  revised(args, laterWrites) {
    const drafts = new Map(shareOut(partyOf(args), args.parts).map((part) => [part.id, part]));
    const trips = [args.departure];
    const absorbed = new Set();
    for (const write of laterWrites) {
      for (const { booking, edits, to } of EDITS_OF[write.kind]?.(write.args) ?? []) {
        if (!drafts.has(booking.id)) continue;
        drafts.set(booking.id, afterEdits(drafts.get(booking.id), edits));
        if (to) trips.push(to);
        absorbed.add(write.id);
      }
    }
    if (absorbed.size === 0) return undefined;

    const parts = [...drafts.values()].filter(({ status }) => status !== 'cancelled');
    const id = parts[0]?.departureId;
    const latest = id && {
      departure: trips.find((trip) => trip.id === id) ?? { id },
      guest: wholeParty(parts),
      parts: parts.map((part) => pick(part, 'id', 'boatId', 'partySize', 'holdId', 'ticketCode')),
      createdAt: args.createdAt,
    };
    return { args: latest ?? null, absorbed: [...absorbed] };
  },
};

/** The write that saves a booking again, under its id and ticket code, after the server lost it. */
export const bookAgain = (booking, departure) => ({
  kind: 'book',
  args: {
    departure: tripFacts(departure),
    guest: wholeParty([booking]),
    parts: [pick(booking, 'id', 'boatId', 'partySize', 'ticketCode')],
    // Dated at the trip's start, because the server refuses a booking made after its trip has ended.
    createdAt: departure.startAt,
  },
});
