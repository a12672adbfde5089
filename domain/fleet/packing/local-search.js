// Seats each party in the nearest gap with room. Then, round after round, empties a few gaps,
// seats their parties and some of those left out in a random order, and keeps the result unless it
// is worse. The rounds grow in line with the parties.
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import sumBy from 'lodash/sumBy.js';
import { costOf, LEFT_OUT } from './cost.js';

const ROUNDS_A_PARTY = 80;
const MOST_TAKEN_FROM_A_GAP = 6;
const MOST_TAKEN_FROM_LEFT_OUT = 3;

/** Whole numbers below a limit, from a fixed seed (the Park–Miller generator). */
function createRandom() {
  let state = 1;
  return (limit) => (state = (state * 48271) % 2147483647) % limit;
}

function nearestWithRoom(bins, party, start = sortedIndexBy(bins, party, 'at')) {
  let [before, after] = [start - 1, start];
  while (after < bins.length && bins[after].free < party.size) after++;
  while (before >= 0 && bins[before].free < party.size) before--;
  return costOf(party, bins[before]) < costOf(party, bins[after]) ? bins[before] : bins[after];
}

/** `parties` come largest first, and `gaps` in time order. Gives a Seating. */
export function searchNearby(parties, gaps) {
  const random = createRandom();
  const bins = gaps.map((gap, index) => ({ gap, index, at: gap.at, free: gap.free, parties: [] }));
  const leftOut = [];
  const binOf = new Map();

  function seat(party, bin) {
    binOf.set(party, bin);
    (bin?.parties ?? leftOut).push(party);
    if (bin) bin.free -= party.size;
  }

  /** Takes up to `most` parties, chosen at random, out of a bin or of those left out. */
  function unseat(bin, most, into) {
    const list = bin?.parties ?? leftOut;
    for (let taken = 0; taken < most && list.length > 0; taken++) {
      const index = random(list.length);
      const party = list[index];
      list[index] = list.at(-1);
      list.pop();
      if (bin) bin.free += party.size;
      into.splice(random(into.length + 1), 0, { party, from: bin, to: undefined });
    }
  }

  /** A party's own bin, one with room, and one that is beside the first or any at all. */
  function chooseBins() {
    const own = binOf.get(parties[random(parties.length)]) ?? bins[random(bins.length)];
    const start = random(2) ? own : bins[random(bins.length)];
    const roomy = nearestWithRoom(bins, { at: start.at, size: 1 }, start.index);
    const other = bins[random(2) ? own.index + random(7) - 3 : random(bins.length)];
    return [...new Set([own, roomy ?? own, other ?? own])];
  }

  // Between seatings that cost the same, free seats are worth more side by side.
  const roominess = (chosen) => sumBy(chosen, ({ free }) => free * free);

  function round() {
    const chosen = chooseBins();
    const roomBefore = roominess(chosen);
    const trials = [];
    // Small rounds find the swaps that bring guests nearer, and large ones the tighter fits.
    const most = 1 + random(MOST_TAKEN_FROM_A_GAP);
    for (const bin of chosen) unseat(bin, most, trials);
    unseat(undefined, random(MOST_TAKEN_FROM_LEFT_OUT + 1), trials);

    let change = 0;
    for (const trial of trials) {
      const { party } = trial;
      for (const bin of chosen) {
        if (bin.free >= party.size && costOf(party, bin) < costOf(party, trial.to)) trial.to = bin;
      }
      if (trial.to) trial.to.free -= party.size;
      change += costOf(party, trial.to) - costOf(party, trial.from);
    }

    const keep = change < 0 || (change === 0 && roominess(chosen) >= roomBefore);
    for (const { party, from, to } of trials) {
      if (to) to.free += party.size;
      seat(party, keep ? to : from);
    }
    return keep ? change : 0;
  }

  const ideal = Math.max(
    sumBy(parties, (party) => costOf(party, nearestWithRoom(bins, party))),
    (sumBy(parties, 'size') - sumBy(gaps, 'free')) * LEFT_OUT,
  );
  for (const party of parties) seat(party, nearestWithRoom(bins, party));
  let cost = sumBy(parties, (party) => costOf(party, binOf.get(party)));
  for (let left = ROUNDS_A_PARTY * parties.length; left > 0 && cost > ideal; left--)
    cost += round();

  // Chance may have missed a plain improvement, which anyone reading the plan would see.
  const seating = new Map();
  for (const party of parties) {
    const own = binOf.get(party);
    const nearest = nearestWithRoom(bins, party);
    const bin = costOf(party, nearest) < costOf(party, own) ? nearest : own;
    if (own) own.free += party.size;
    if (bin) bin.free -= party.size;
    if (bin) seating.set(party, bin.gap);
  }
  return seating;
}
