import keyBy from 'lodash/keyBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { extended } from '../records.js';

/**
 * @typedef {object} BoatSeats The seats of one boat on one departure.
 * @property {number} capacity
 * @property {number} seatsBooked
 * @property {number} seatsHeld
 * @property {number} guestsUnseated People aboard who have no seat on this boat.
 * @property {number} seatsFree
 * @property {import('./holds.js').Hold[]} holds Those that have seats left.
 */

/** The seats that a booking can still take. This and freeSeats are the twins of seats_of in SQL. */
export const spareSeats = ({
  capacity,
  seatsBooked,
  seatsHeld = 0,
  guestsUnseated = 0,
  outOfService,
}) => (outOfService ? 0 : Math.max(0, capacity - seatsBooked - seatsHeld - guestsUnseated));

/** The seats for sale. A boat that has left has none, though a party aboard can be written down. */
export const freeSeats = (boat) => (boat.lastLeg ? 0 : spareSeats(boat));

export const seatsLeft = (departure) => sumBy(departure.boats, freeSeats);

export const boatOn = (departure, boatId) => departure.boats.find((boat) => boat.boatId === boatId);

export const isOpen = (departure) => departure.status === 'scheduled';

/** A booking that the server refused stays on its device, but has no seats. */
export const holdsSeats = (booking) => booking.status === 'confirmed' && !booking.refusal;

/**
 * Counts a boat's seats from its holds, the trip's bookings, and who is aboard, which is given as
 * `{ bookingId, boatId, guests }` for each party.
 * @returns {BoatSeats}
 */
export function countSeats(boat, bookings, aboard) {
  const isHere = ({ boatId }) => boatId === boat.boatId;
  const seated = bookings.filter(isHere).filter(holdsSeats);
  const seatedById = keyBy(seated, 'id');
  const holds = (boat.holds ?? []).filter((hold) => hold.seatsLeft > 0);
  const counted = {
    ...boat,
    holds,
    seatsBooked: sumBy(seated, 'partySize'),
    seatsHeld: sumBy(holds, 'seatsLeft'),
    guestsUnseated: sumBy(aboard.filter(isHere), ({ bookingId, guests }) =>
      Math.max(0, guests - (seatedById[bookingId]?.partySize ?? 0)),
    ),
  };
  return { ...counted, seatsFree: freeSeats(counted) };
}

export const withTotals = (departure) =>
  extended(departure, {
    capacity: sumBy(departure.boats, 'capacity'),
    seatsBooked: sumBy(departure.boats, 'seatsBooked'),
    seatsHeld: sumBy(departure.boats, 'seatsHeld') ?? 0,
  });

/** The fullest boat that fits, which keeps the big gaps for big parties. */
export const suggestBoat = (boats, partySize, roomOn = freeSeats) =>
  minBy(
    boats.filter((boat) => roomOn(boat) >= partySize),
    roomOn,
  );

export function sameBoatOrSuggested(departure, boatId, seats) {
  const same = boatOn(departure, boatId);
  return same && freeSeats(same) >= seats ? same : suggestBoat(departure.boats, seats);
}

/** A party in as few parts as will fit, or null if the boats together are too small. */
export function splitParty(boats, partySize, roomOn = freeSeats) {
  const whole = suggestBoat(boats, partySize, roomOn);
  if (whole) return [{ boatId: whole.boatId, partySize }];
  const [emptiest, ...others] = sortBy(boats, (boat) => -roomOn(boat));
  const rest = emptiest && splitParty(others, partySize - roomOn(emptiest), roomOn);
  return rest ? [{ boatId: emptiest.boatId, partySize: roomOn(emptiest) }, ...rest] : null;
}
