import pick from 'lodash/pick.js';
import unionBy from 'lodash/unionBy.js';
import { withCheckins } from '#domain/boarding/aboard.js';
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

  described: ({ guestName, guests }) => `Check in ${guestName}, ${count(guests, 'guest')}`,

  applied: {
    manifest(draft, args) {
      if (args.checkedInAt < draft.departure.boardingFrom) return;
      const { bookingId: id, departureId, boatId, guestName, guests } = args;
      const parties = draft.listOf(id);
      const party = parties.get(id) ?? {
        id,
        departureId,
        boatId,
        guestName,
        partySize: guests,
        checkins: [],
      };
      const others = party.checkins.filter((checkin) => checkin.id !== args.replaces);
      const checkin = pick(args, 'id', 'guests', 'checkedInAt', 'memberId', 'memberName');
      parties.set(id, withCheckins(party, unionBy(others, [checkin], 'id')));
    },
  },
};
