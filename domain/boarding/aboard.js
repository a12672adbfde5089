import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { holdsSeats } from '../bookings/seats.js';

/**
 * A party with what follows from its active check-ins. Each check-in says how many of the party
 * are aboard in all, so the result is the same in any order and a ticket admitted twice counts once.
 */
export function withCheckins(party, active) {
  const checkins = sortBy(active, 'checkedInAt', 'id');
  return {
    ...party,
    checkins,
    checkedInAt: checkins[0]?.checkedInAt ?? null,
    checkedInBy: checkins[0]?.memberId ?? null,
    guestsAboard: maxBy(checkins, 'guests')?.guests ?? 0,
  };
}

/** Bookings, and people aboard whose booking was refused or is now on another trip. */
export const partiesOf = (manifest) => [...manifest.bookings, ...manifest.unlisted];

export const isNoShow = (party) => Boolean(party.noShow) && party.guestsAboard === 0;

export const stillToCome = (party) =>
  holdsSeats(party) && !isNoShow(party) ? Math.max(0, party.partySize - party.guestsAboard) : 0;

/** For one boat, or without a boatId for the whole departure. */
export function tally(manifest, boatId) {
  const parties = partiesOf(manifest).filter((party) => !boatId || party.boatId === boatId);
  return {
    expected: sumBy(parties.filter(holdsSeats), 'partySize'),
    aboard: sumBy(parties, 'guestsAboard'),
    toCome: sumBy(parties, stillToCome),
  };
}

/** A recount replaces the count before it. `leg` is "out" or "back". */
export const latestCount = (headCounts, boatId, leg) =>
  maxBy(
    headCounts.filter((headCount) => headCount.boatId === boatId && headCount.leg === leg),
    'countedAt',
  );

/** What is wrong with a head count, given its boat and the count at cast-off, or null. */
export function countProblem({ leg, guests, crew }, boat, castOff) {
  if (leg === 'out' && guests > boat.capacity) {
    const detail = `${guests} guests on ${boat.name}, which has ${boat.capacity} seats`;
    return { kind: 'over_capacity', detail };
  }
  if (leg === 'back' && castOff && (guests !== castOff.guests || crew !== castOff.crew)) {
    const detail =
      `${boat.name} left with ${castOff.guests} guests and ${castOff.crew} crew, ` +
      `and came back with ${guests} and ${crew}`;
    return { kind: 'count_differs', detail };
  }
  return null;
}
