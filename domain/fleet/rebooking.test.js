import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { createRandom } from '#testing/random.js';
import { HOUR, toIso } from '../time.js';
import { planRebooking } from './rebooking.js';

const at = (hour) => ({
  hour,
  activityId: 'reef',
  startAt: toIso(Date.UTC(2027, 6) + hour * HOUR),
});
const party = (partySize, hour = 0, more) => ({ partySize, ...at(hour), ...more });
const trip = (hour, gaps, more) => ({
  ...at(hour),
  boats: gaps.map((free, boatId) => ({ boatId, free })),
  ...more,
});

/** Plans, checks that no boat is over and no party lost, and gives each party's trip or null. */
function rebook(parties, trips) {
  const { moves, unseated } = planRebooking(
    parties.map((each, id) => ({ ...each, id })),
    trips.map((each, index) => ({ ...each, id: String(index) })),
  );
  expect(new Set([...moves, ...unseated].map(({ bookingId }) => bookingId)).size).toBe(
    parties.length,
  );
  const left = trips.map(({ boats }) => boats.map(({ free }) => free));
  const chosen = parties.map(() => null);
  for (const { bookingId, departureId, boatId } of moves) {
    left[departureId][boatId] -= parties[bookingId].partySize;
    chosen[bookingId] = Number(departureId);
  }
  expect(left.flat().filter((free) => free < 0)).toEqual([]);
  return chosen;
}

// A guest left out costs more than all the hours by which these tests can move anyone.
const cost = ({ partySize, hour }, to) => partySize * (to ? Math.abs(to.hour - hour) : 1e6);

function leastCost([first, ...rest], gaps) {
  if (!first) return 0;
  const seated = gaps.map((gap, index) =>
    gap.free < first.partySize
      ? Infinity
      : cost(first, gap) +
        leastCost(rest, gaps.with(index, { ...gap, free: gap.free - first.partySize })),
  );
  return Math.min(cost(first) + leastCost(rest, gaps), ...seated);
}

test('parties of 4, 4, 3, 3, 3 and 3 all fit into two gaps of 10', () => {
  const parties = [4, 4, 3, 3, 3, 3].map((size) => party(size));
  expect(rebook(parties, [trip(24, [10]), trip(48, [10])])).not.toContain(null);
});

test('seats as many, and keeps them as near, as an exhaustive search', () => {
  const number = (min, max) => fc.integer({ min, max });
  const parties = fc.array(fc.tuple(number(1, 7), number(0, 60)), { minLength: 3, maxLength: 8 });
  const boats = fc.array(number(0, 11), { minLength: 1, maxLength: 2 });
  const trips = fc.array(fc.tuple(number(0, 72), boats), { maxLength: 3 });
  fc.assert(
    fc.property(parties, trips, (partyArgs, tripArgs) => {
      const waiting = partyArgs.map((args) => party(...args));
      const targets = tripArgs.map((args) => trip(...args));
      const costs = rebook(waiting, targets).map((to, index) => cost(waiting[index], targets[to]));
      const gaps = targets.flatMap(({ hour, boats: own }) =>
        own.map(({ free }) => ({ hour, free })),
      );
      expect(sumBy(costs)).toBe(leastCost(waiting, gaps));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([1, 2, 3])('300 parties that exactly fill 40 trips are all seated (seed %i)', (seed) => {
  const random = createRandom(seed);
  const parties = times(300, () => party(1 + random.upTo(6), random.upTo(10)));
  const trips = times(40, (index) =>
    trip(24 + index, [
      sumBy(
        parties.filter((_, id) => id % 40 === index),
        'partySize',
      ),
    ]),
  );
  const chosen = rebook(parties, trips);
  expect(chosen).not.toContain(null);
  expect(rebook(parties, trips)).toEqual(chosen);
});

test('a party keeps to its own activity', () => {
  const trips = [trip(1, [10], { activityId: 'sunset' }), trip(24, [2])];
  expect(rebook([party(2), party(3)], trips)).toEqual([1, null]);
});

test('whoever was to sail first still does', () => {
  expect(rebook([party(2, 17), party(2, 9)], [trip(33, [2]), trip(41, [2])])).toEqual([1, 0]);
});

test('the parts of a split party go on one trip, or on none', () => {
  const parts = [8, 4].map((size) => party(size, 0, { partyId: 'wedding' }));
  const apart = [trip(24, [8]), trip(25, [4])];
  expect(rebook(parts, [...apart, trip(48, [5, 8])])).toEqual([2, 2]);
  expect(rebook([...parts, party(3)], apart)).toEqual([null, null, 0]);
});
