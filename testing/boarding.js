import { MINUTE, toIso } from '#domain/time.js';
import { boatPath } from './company.js';

export const minutesAgo = (minutes) => toIso(Date.now() - minutes * MINUTE);

/** Short ways for a deckhand to keep the boat's log over HTTP, and for the Owner to read it. */
export async function atTheJetty(owner) {
  const deckhand = await owner.addStaff('deckhand');
  const onTrip = async (call, trip) =>
    (await owner.call(call)).filter(({ departureId }) => departureId === trip.id);
  const scan = (booking, fields, who = deckhand) =>
    who.call('POST /checkins', { bookingId: booking.id, ...fields });
  const count =
    (leg) =>
    (trip, guests, { boat, ...fields } = {}) =>
      deckhand.call(`POST ${boatPath(trip, boat)}/head-counts`, {
        leg,
        guests,
        crew: 2,
        ...fields,
      });

  return {
    deckhand,
    scan,
    /** As a device sends a check-in, which may have waited while the booking changed. */
    admit: ({ id, departureId, boatId, guestName, partySize: guests }, fields) =>
      scan({ id }, { departureId, boatId, guestName, guests, admitted: true, ...fields }),
    board: async (...args) => (await scan(await owner.book(...args))).booking,
    castOff: count('out'),
    backAshore: count('back'),
    aboard: async (trip) => (await owner.reload(trip)).boats.map((boat) => boat.guestsAboard),
    atSea: (trip) => onTrip('GET /at-sea', trip),
    flagsOn: (trip) => onTrip('GET /flags', trip),
    noticesOn: (trip) => onTrip('GET /notices', trip),
  };
}
