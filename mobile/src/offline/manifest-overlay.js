import sumBy from 'lodash/sumBy.js';
import unionBy from 'lodash/unionBy.js';
import { withCheckins } from '#domain/boarding/aboard.js';
import { holdsSeats, withTotals } from '#domain/bookings/seats.js';

const checkinsWithout = (party, checkinId) => party.checkins.filter(({ id }) => id !== checkinId);

// Each changes a draft. Applying one that the server has applied already changes nothing, because a
// write whose reply was lost is still in the queue.
const STEPS = {
  book(draft, { bookings, reply, refusal, state }) {
    for (const booking of reply ? [reply].flat() : bookings) {
      if (draft.bookings.has(booking.id) || booking.departureId !== draft.departure.id) continue;
      const boarded = draft.unlisted.get(booking.id)?.checkins ?? [];
      draft.unlisted.delete(booking.id);
      draft.bookings.set(
        booking.id,
        withCheckins({ ...booking, pending: state === 'waiting', refusal }, boarded),
      );
    }
  },

  edit(draft, { booking, edits, state }) {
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

  checkin(draft, { body, checkin }) {
    if (checkin.checkedInAt < draft.departure.boardingFrom) return;
    const { bookingId: id, departureId, boatId, guestName, guests } = body;
    const parties = draft.listOf(id);
    const party = parties.get(id) ?? {
      id,
      departureId,
      boatId,
      guestName,
      partySize: guests,
      checkins: [],
    };
    parties.set(
      id,
      withCheckins(party, unionBy(checkinsWithout(party, body.replaces), [checkin], 'id')),
    );
  },

  undo(draft, { bookingId, checkinId }) {
    const parties = draft.listOf(bookingId);
    const party = parties.get(bookingId);
    if (party) parties.set(bookingId, withCheckins(party, checkinsWithout(party, checkinId)));
  },

  count(draft, { headCount, state }) {
    draft.headCounts.push({ ...headCount, pending: state === 'waiting' });
  },
};

/** A manifest as it will be once these queued writes have reached the server. */
export function overlayManifest({ departure, bookings, unlisted, headCounts }, writes) {
  const byId = (parties) => new Map(parties.map((party) => [party.id, party]));
  const draft = {
    departure,
    bookings: byId(bookings),
    unlisted: byId(unlisted),
    headCounts: [...headCounts],
    listOf: (id) => (draft.bookings.has(id) ? draft.bookings : draft.unlisted),
  };
  // Of what was refused, only a booking stays in view.
  for (const write of writes)
    if (!write.refusal || write.kind === 'book') STEPS[write.kind]?.(draft, write);

  const seated = [...draft.bookings.values()].filter(holdsSeats);
  const boats = departure.boats.map((boat) => ({
    ...boat,
    seatsBooked: sumBy(seated, (booking) =>
      booking.boatId === boat.boatId ? booking.partySize : 0,
    ),
  }));
  return {
    departure: withTotals({ ...departure, boats }),
    bookings: [...draft.bookings.values()],
    unlisted: [...draft.unlisted.values()].filter((party) => party.guestsAboard > 0),
    headCounts: draft.headCounts,
  };
}

/** Two copies of a booking can reach the server together, just as a seat comes free. */
export const savedAfterAll = (refused, manifest) =>
  refused.bookings?.every(({ id }) => manifest.bookings?.some((booking) => booking.id === id));
