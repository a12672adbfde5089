import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';
import { aBoat, aTrip } from '#testing/rotas.js';
import { planReseating, planTrip } from './reseating.js';

const plan = (sizes, gaps) =>
  planReseating(
    sizes.map((partySize, id) => ({ id, partySize })),
    gaps.map((gap, index) => ({
      boatId: `boat ${index}`,
      capacity: gap + 3,
      seatsBooked: 2,
      seatsHeld: 1,
    })),
  );

function mostSeated([size, ...rest], gaps) {
  if (!size) return 0;
  const onEachBoat = gaps.map((gap, index) =>
    gap < size ? 0 : size + mostSeated(rest, gaps.with(index, gap - size)),
  );
  return Math.max(mostSeated(rest, gaps), ...onEachBoat);
}

test('parties of 5, 4, 3, 3, 3 and 2 fit two boats of 10', () => {
  expect(plan([5, 4, 3, 3, 3, 2], [10, 10]).unseated).toEqual([]);
});

test('a replacement that takes everyone keeps them together', () => {
  expect(plan([4, 2], [10, 2]).moves).toMatchObject([{ boatId: 'boat 0' }, { boatId: 'boat 0' }]);
});

test('seats as many as brute force, with no boat over and no party split or lost', () => {
  const listOf = (min, max, maxLength) => fc.array(fc.integer({ min, max }), { maxLength });
  fc.assert(
    fc.property(listOf(1, 9, 8), listOf(0, 14, 3), (sizes, gaps) => {
      const { moves, unseated } = plan(sizes, gaps);
      expect(sortBy([...moves, ...unseated], 'id').map(({ partySize }) => partySize)).toEqual(
        sizes,
      );
      for (const [index, gap] of gaps.entries()) {
        const aboard = moves.filter(({ boatId }) => boatId === `boat ${index}`);
        expect(sumBy(aboard, 'partySize')).toBeLessThanOrEqual(gap);
      }
      expect(sumBy(moves, 'partySize')).toBe(mostSeated(sizes, gaps));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

const seats = (boatId, capacity, more) =>
  aBoat(boatId, { capacity, seatsBooked: 0, seatsHeld: 0, ...more });
const spare = (id, capacity) => ({ id, name: id, capacity, minCrew: 1, active: true });

/** Empties a broken boat, whose captain is Rui and whose deckhand is Eva. */
function empty(sizes, { others = [], spares = [], faults = [], holds, replacement }) {
  const leaving = seats('broken', 30, {
    captainId: 'rui',
    deckhandIds: ['eva'],
    holds,
    seatsHeld: sumBy(holds, 'seatsLeft'),
  });
  const trip = aTrip('09:00', [leaving, ...others]);
  const downtimes = [{ boatId: 'broken', startAt: trip.startAt, endAt: null }];
  const fleet = { boats: spares, departures: [trip], downtimes, faults, datedItems: [], atSea: [] };
  const parties = sizes.map((partySize, id) => ({ id, partySize }));
  const result = planTrip({ trip, leaving, parties, replacement, findSpare: !replacement }, fleet);
  return {
    ...result,
    spare: result.boats.find((boat) => boat.spare)?.boatId,
    crew: result.crew.map(({ memberId, post, boatId }) => `${memberId} ${post} ${boatId}`),
  };
}

test('no spare joins where the trip’s own boats take everyone, and the crew go with the guests', () => {
  const others = [seats('other', 10)];
  const together = {
    spare: undefined,
    boatLeaves: true,
    crew: ['rui captain other', 'eva deckhand other'],
  };
  expect(empty([8], { others, spares: [spare('large', 20)] })).toMatchObject(together);
  expect(empty([8], { others, replacement: spare('small', 4) })).toMatchObject(together);
  expect(empty([8, 12], { others, spares: [spare('small', 4)] }).spare).toBeUndefined();
});

test('the spare is the smallest that takes everyone, of those with no warning', () => {
  const spares = [spare('large', 20), spare('unfit', 8), spare('right', 10), spare('small', 6)];
  const faults = [{ boatId: 'unfit', canSail: false }];
  expect(empty([5, 3], { spares, faults })).toMatchObject({
    spare: 'right',
    crew: ['rui captain right', 'eva deckhand right'],
  });
});

test('a captain takes the helm that is empty, even if more guests go elsewhere', () => {
  const others = [seats('other', 8, { captainId: 'ana' })];
  expect(empty([8, 3], { others, spares: [spare('small', 4)] }).crew).toEqual([
    'rui captain small',
    'eva deckhand other',
  ]);
});

test('nobody is moved onto a boat that has left', () => {
  const others = [seats('gone', 10, { lastLeg: 'out' })];
  expect(empty([2], { others })).toMatchObject({ moves: [], crew: [], changes: false });
});

test('holds follow the guests, and never take a guest’s seat', () => {
  const holds = [{ id: 'hotel', seatsLeft: 4 }];
  expect(empty([6], { holds, others: [seats('small', 5), seats('large', 10)] })).toMatchObject({
    holdMoves: [{ boatId: 'large' }],
    boatLeaves: true,
  });
  expect(empty([3], { holds, others: [seats('small', 5)] })).toMatchObject({
    unseated: [],
    holdsLeft: [{ id: 'hotel' }],
    boatLeaves: false,
  });
});
