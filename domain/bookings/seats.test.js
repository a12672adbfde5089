import { expect, test } from 'vitest';
import { splitParty } from './seats.js';

const boats = [
  { boatId: 'a', capacity: 24, seatsBooked: 14 },
  { boatId: 'b', capacity: 12, seatsBooked: 8 },
  { boatId: 'c', capacity: 8, seatsBooked: 2 },
  { boatId: 'd', capacity: 50, seatsBooked: 0, outOfService: 'Engine' },
];

test.each([
  [3, ['3 on b']],
  [5, ['5 on c']],
  [13, ['10 on a', '3 on b']],
  [20, ['10 on a', '6 on c', '4 on b']],
  [21, undefined],
])('a party of %i goes on the fullest boats that fit: %j', (partySize, expected) => {
  expect(
    splitParty(boats, partySize)?.map((part) => `${part.partySize} on ${part.boatId}`),
  ).toEqual(expected);
});
