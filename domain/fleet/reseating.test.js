import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';
import { planReseating } from './reseating.js';

const plan = (sizes, gaps) =>
  planReseating(
    sizes.map((partySize, id) => ({ id, partySize })),
    gaps.map((gap, index) => ({ boatId: `boat ${index}`, capacity: gap + 2, seatsBooked: 2 })),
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
