// A party that fits no single boat is several bookings, which share a `partyId`.
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { detailsOf, isWalkUp } from './details.js';
import { nationalNumber } from './phones.js';
import { fold } from './search.js';

export const partyKey = (booking) => booking.partyId ?? booking.id;

/** Shares `total` people out in proportion to `places`, with no more in one than it has room for. */
function inProportion(total, places) {
  const all = sum(places) || 1;
  let placesSoFar = 0;
  return places.map((room) => {
    const before = Math.round((total * placesSoFar) / all);
    placesSoFar += room;
    return Math.round((total * placesSoFar) / all) - before;
  });
}

/**
 * One booking for each of `parts`, which are `{ id, boatId, partySize }`. Children, infants and
 * names are shared out, so that the boats' lists count each guest once.
 */
export function shareOut(party, parts) {
  if (parts.length === 1) return [{ ...party, ...parts[0] }];
  const whole = detailsOf(party);
  const sizes = parts.map((part) => part.partySize);
  const minors = inProportion(whole.children + whole.infants, sizes);
  const infants = inProportion(whole.infants, minors);
  const names = [...whole.guestNames];
  // The lead guest has one of the first part's seats.
  const roomForNames = (index) =>
    index === parts.length - 1 ? Infinity : sizes[index] - (index === 0 ? 1 : 0);
  return parts.map((part, index) => ({
    ...party,
    ...part,
    partyId: parts[0].id,
    children: minors[index] - infants[index],
    infants: infants[index],
    guestNames: names.splice(0, roomForNames(index)),
  }));
}

/** The party as it was typed, from its parts. */
export const wholeParty = (parts) => ({
  ...detailsOf(parts[0]),
  partySize: sumBy(parts, 'partySize'),
  children: sumBy(parts, (part) => part.children ?? 0),
  infants: sumBy(parts, (part) => part.infants ?? 0),
  guestNames: parts.flatMap((part) => part.guestNames ?? []),
});

const nameOf = ({ guestName }) => fold(guestName).trim().split(' ').sort().join(' ');
const contactsOf = ({ guestEmail, guestPhone }) =>
  [guestEmail, guestPhone && nationalNumber(guestPhone)].filter(Boolean);

/** The same name, with an email or a phone in common or with neither having any. */
export function isSameGuest(one, other) {
  if (isWalkUp(one) || nameOf(one) !== nameOf(other)) return false;
  const [ours, theirs] = [contactsOf(one), contactsOf(other)];
  return ours.length + theirs.length === 0 || ours.some((contact) => theirs.includes(contact));
}
