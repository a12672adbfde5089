import difference from 'lodash/difference.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, KEPT_DAYS } from '../time.js';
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

/** A device holds seats only on the trips whose manifests it keeps. */
export const canKeepSeats = (departure, today) =>
  departure.date < addDays(today, KEPT_DAYS.manifests);

export const holdsOn = (departure) => departure.boats.flatMap((boat) => boat.holds ?? []);

export const ownHolds = ({ holds = [] }, deviceId) =>
  holds.filter((hold) => hold.deviceId && hold.deviceId === deviceId);

/** The seats on a boat that this device can promise with no signal. */
export const keptSeats = (boat, deviceId) => sumBy(ownHolds(boat, deviceId), 'seatsLeft');

/** The holds that a party draws on: the one that it names, or else those of the device that sells. */
const holdsFor = (boat, { holdId, deviceId }) =>
  holdId ? boat.holds.filter(({ id }) => id === holdId) : ownHolds(boat, deviceId);

export const seatsWithin = (boat, wanted) =>
  boat.outOfService ? 0 : spareSeats(boat) + sumBy(holdsFor(boat, wanted), 'seatsLeft');

export const seatsToSell = (boat, deviceId) => seatsWithin(boat, { deviceId });

/** Other people's holds on a boat, if they are all that keeps a party of `wanted.partySize` off it. */
export function holdsInTheWay(boat, wanted) {
  const others = difference(boat.holds, holdsFor(boat, wanted));
  const lacking = wanted.partySize - seatsWithin(boat, wanted);
  return !boat.outOfService && lacking > 0 && lacking <= sumBy(others, 'seatsLeft') ? others : [];
}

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

/** A booking goes on the boat that its hold is on now, and an Owner's hold names its source. */
export const underHold = (booking, hold) => ({
  ...booking,
  boatId: hold.boatId,
  source: booking.source ?? (hold.deviceId ? null : hold.label),
});
