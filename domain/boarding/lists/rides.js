import difference from 'lodash/difference.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { isOpen } from '../../bookings/seats.js';
import { hasLeft } from '../sailings.js';

/** @typedef {{departure: object, boat: object}} Ride One boat's part in one departure. */

const MOST_NEAR = 4;

/** @returns {Ride[]} in the order of the departures */
export const ridesOf = (departures) =>
  departures
    .filter(({ status }) => status !== 'cancelled')
    .flatMap((departure) => departure.boats.map((boat) => ({ departure, boat })));

const isAtJetty = ({ departure, boat }) => isOpen(departure) && !hasLeft(boat);

/** The few rides that board nearest to `now`, the others still to board, and those that have gone. */
export function byBoardingTime(rides, now) {
  const [waiting, gone] = partition(rides, (ride) => isAtJetty(ride) && ride.departure.endAt > now);
  const distance = ({ departure }) => Math.abs(Date.parse(departure.startAt) - Date.parse(now));
  const near = sortBy(sortBy(waiting, distance).slice(0, MOST_NEAR), 'departure.startAt');
  return { near, others: difference(waiting, near), gone: gone.reverse() };
}

/** The departure that a boat takes after this one, if any. */
export const nextDeparture = (departures, { departure, boat }) =>
  minBy(
    ridesOf(departures).filter(
      (ride) =>
        ride.boat.boatId === boat.boatId &&
        ride.departure.startAt > departure.startAt &&
        isAtJetty(ride),
    ),
    'departure.startAt',
  )?.departure;
