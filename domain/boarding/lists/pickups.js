import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { partyKey, wholeParty } from '../../bookings/parties.js';
import { holdsSeats } from '../../bookings/seats.js';
import { formatDate, formatTime } from '../../time.js';
import { count } from '../../words.js';
import { youngGuests } from './passengers.js';

/**
 * @typedef {object} TripPickups
 * @property {object} departure
 * @property {{place: string, guests: number, parties: object[]}[]} places
 */

const groupsOf = (items, keyOf) => Object.values(groupBy(items, keyOf));

// A party that is split over boats still waits at one door.
const joinParts = (parts) => ({ ...parts[0], ...wholeParty(parts) });

const placeKey = ({ pickup }) => pickup.toLowerCase().replace(/\s+/g, ' ');

function placesOf(bookings) {
  const collected = bookings.filter((booking) => booking.pickup && holdsSeats(booking));
  return groupsOf(sortBy(collected, placeKey), placeKey).map((waiting) => ({
    place: waiting[0].pickup,
    guests: sumBy(waiting, 'partySize'),
    parties: groupsOf(waiting, partyKey).map(joinParts),
  }));
}

/** @returns {TripPickups[]} the trips that have any, in time order */
export const pickupsOf = (manifests) =>
  sortBy(manifests, 'departure.startAt')
    .filter(({ departure }) => departure.status !== 'cancelled')
    .map(({ departure, bookings }) => ({ departure, places: placesOf(bookings) }))
    .filter(({ places }) => places.length > 0);

const partyLine = (party) =>
  [`- ${party.guestName} (${party.partySize})`, ...youngGuests(party), party.guestPhone]
    .filter(Boolean)
    .join(', ');

/** For a driver, who may have to ring a guest. */
export function pickupsText(pickups, date, company) {
  const trips = pickups.map(({ departure: { time, activityName, meetingPoint }, places }) =>
    [
      `${formatTime(time, company)} ${activityName}${meetingPoint && `, from ${meetingPoint}`}`,
      ...places.flatMap(({ place, guests, parties }) => [
        `${place}: ${count(guests, 'guest')}`,
        ...parties.map(partyLine),
      ]),
    ].join('\n'),
  );
  return [`${company.name}: pickups, ${formatDate(date)}`, ...trips].join('\n\n');
}
