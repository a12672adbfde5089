// Puts whole parties into gaps: as many guests as can be seated, and then as near to their time as
// can be. Reseating and rebooking both come down to this.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { searchAll } from './exact.js';
import { searchNearby } from './local-search.js';

/**
 * @typedef {{size: number, at: number}} Party `at` is the time that it had, in minutes.
 * @typedef {{free: number, at: number}} Gap The free seats on one boat of one trip.
 * @typedef {Map<Party, Gap>} Seating A party that is left out has no entry.
 */

// Packing is NP-hard. Beyond this, the local search's answer stands.
const MOST_FOR_EXACT = 14;

/** Parties of one size can trade places at no cost, so whoever was to sail first still does. */
function inTheirOldOrder(seating) {
  const pairs = Object.values(groupBy([...seating.keys()], 'size')).flatMap((parties) => {
    const gaps = sortBy(
      parties.map((party) => seating.get(party)),
      'at',
    );
    return sortBy(parties, 'at').map((party, index) => [party, gaps[index]]);
  });
  return new Map(pairs);
}

/** The same input always gives the same Seating. */
export function pack(parties, allGaps) {
  const gaps = sortBy(
    allGaps.filter(({ free }) => free > 0),
    'at',
  );
  const largest = gaps.reduce((most, { free }) => Math.max(most, free), 0);
  const largestFirst = sortBy(
    parties.filter(({ size }) => size <= largest),
    ({ size }) => -size,
  );
  const good = searchNearby(largestFirst, gaps);
  const best = largestFirst.length > MOST_FOR_EXACT ? good : searchAll(largestFirst, gaps, good);
  return inTheirOldOrder(best);
}
