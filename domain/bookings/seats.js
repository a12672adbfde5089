import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

export const freeSeats = (boat) =>
  boat.outOfService ? 0 : Math.max(0, boat.capacity - boat.seatsBooked);

export const seatsLeft = (departure) => sumBy(departure.boats, freeSeats);

export const boatOn = (departure, boatId) => departure.boats.find((boat) => boat.boatId === boatId);

export const isOpen = (departure) => departure.status === 'scheduled';

/** A booking that the server refused stays on its device, but has no seats. */
export const holdsSeats = (booking) => booking.status === 'confirmed' && !booking.refusal;

export const withTotals = (departure) => ({
  ...departure,
  capacity: sumBy(departure.boats, 'capacity'),
  seatsBooked: sumBy(departure.boats, 'seatsBooked'),
});

/** The fullest boat that fits, which keeps the big gaps for big parties. */
export const suggestBoat = (boats, partySize) =>
  minBy(
    boats.filter((boat) => freeSeats(boat) >= partySize),
    freeSeats,
  );

/** A party in as few parts as will fit, or null if the boats together are too small. */
export function splitParty(boats, partySize) {
  const whole = suggestBoat(boats, partySize);
  if (whole) return [{ boatId: whole.boatId, partySize }];
  const [emptiest, ...others] = sortBy(boats, (boat) => -freeSeats(boat));
  const rest = emptiest && splitParty(others, partySize - freeSeats(emptiest));
  return rest ? [{ boatId: emptiest.boatId, partySize: freeSeats(emptiest) }, ...rest] : null;
}
