import sumBy from 'lodash/sumBy.js';
import { spareSeats } from './seats.js';

/**
 * @typedef {object} Hold Seats set aside on one boat of a departure.
 * @property {string} id
 * @property {string} departureId
 * @property {string} boatId
 * @property {string} label
 * @property {number} seats
 * @property {number} seatsLeft
 * @property {string | null} releaseAt
 * @property {string | null} seriesId Shared by holds that were made together on many trips.
 * @property {string} memberId Who made it.
 * @property {string | null} deviceId The one device that may draw on it, or null for any.
 */

export const holdsOn = (departure) => departure.boats.flatMap((boat) => boat.holds ?? []);

export const ownHolds = ({ holds = [] }, deviceId) =>
  holds.filter((hold) => hold.deviceId && hold.deviceId === deviceId);

/** The seats on a boat that this device can promise with no signal. */
export const keptSeats = (boat, deviceId) => sumBy(ownHolds(boat, deviceId), 'seatsLeft');

export const seatsToSell = (boat, deviceId) => spareSeats(boat) + keptSeats(boat, deviceId);

/**
 * What a party that names one of a boat's holds takes from them, as `{ id, seats }`. A device's
 * holds on one boat are one stock, so naming one of them draws on the others too.
 */
export function drawOnHolds(holds, named, partySize) {
  const others = ownHolds({ holds }, named.deviceId).filter(({ id }) => id !== named.id);
  let wanted = partySize;
  return [named, ...others].flatMap(({ id, seatsLeft }) => {
    const seats = Math.min(wanted, seatsLeft);
    wanted -= seats;
    return seats > 0 ? [{ id, seats }] : [];
  });
}
