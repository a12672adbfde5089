import fc from 'fast-check';
import sum from 'lodash/sum.js';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { isSameGuest, shareOut, wholeParty } from './parties.js';

test('a split counts every child, infant and name once, and none on a boat with no seat for it', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 2, maxLength: 5 });
  const property = fc.property(sizes, fc.nat(), fc.nat(), fc.nat(), (partySizes, a, b, c) => {
    const partySize = sum(partySizes);
    const children = a % (partySize + 1);
    const infants = b % (partySize - children + 1);
    const party = { partySize, children, infants, guestNames: times(c % partySize, String) };
    const parts = shareOut(
      party,
      partySizes.map((size, id) => ({ id, partySize: size })),
    );
    expect(wholeParty(parts)).toMatchObject(party);
    for (const part of parts) {
      expect(Math.min(part.children, part.infants)).toBeGreaterThanOrEqual(0);
      expect(part.children + part.infants).toBeLessThanOrEqual(part.partySize);
      expect(part.guestNames.length).toBeLessThanOrEqual(part.partySize);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

const ANA = { guestName: 'Ana Díaz', guestPhone: '07700 900123', guestEmail: 'ana@example.com' };

test.each([
  [true, ANA, { guestName: 'diaz, ana', guestPhone: '+44 7700 900123' }],
  [true, ANA, { guestName: 'Ana Diaz', guestEmail: 'ana@example.com' }],
  [true, { guestName: 'Bo' }, { guestName: 'bo' }],
  [false, ANA, { guestName: 'Ana Díaz', guestEmail: 'other@example.com' }],
  [false, ANA, { ...ANA, guestName: 'Luis Díaz' }],
  [false, { guestName: 'Walk-up' }, { guestName: 'Walk-up' }],
])('the same guest is %s of %j and %j', (expected, one, other) => {
  expect(isSameGuest(one, other)).toBe(expected);
});
