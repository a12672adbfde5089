import { expect, test } from 'vitest';
import { partyStatus, tally } from './aboard.js';

const party = (guestsAboard, fields) => ({
  status: 'confirmed',
  partySize: 5,
  boatId: 'a',
  guestsAboard,
  aboard: guestsAboard ? [{ boatId: 'a', guests: guestsAboard }] : [],
  ...fields,
});

test.each([
  ['Expected', party(0), 'scheduled'],
  ['Trip cancelled', party(0, { noShow: true }), 'cancelled'],
  ['Cancelled', party(0, { status: 'cancelled' }), 'cancelled'],
  ['Not checked in', party(0), 'completed'],
  ['No-show', party(0, { noShow: true }), 'completed'],
  ['Not saved', party(0, { refusal: {} }), 'scheduled'],
  ['3 of 5 aboard', party(3), 'scheduled'],
  ['3 of 5 aboard, 2 no-shows', party(3, { noShow: true }), 'scheduled'],
  ['Checked in', party(5, { status: 'cancelled' }), 'cancelled'],
  ['8 aboard', party(8), 'scheduled'],
])('a party reads “%s”', (label, one, status) => {
  expect(partyStatus(one, { status }).label).toBe(label);
});

test('a tally counts children on the boat that they boarded, and none who will not come', () => {
  const manifest = {
    departure: { status: 'scheduled' },
    bookings: [
      party(0, { children: 1 }),
      party(3, { children: 2, noShow: true }),
      party(5, { infants: 1, boatId: 'b' }),
      party(0, { children: 4, noShow: true }),
      party(0, { children: 4, status: 'cancelled' }),
    ],
    unlisted: [],
  };
  expect([tally(manifest, 'a'), tally(manifest, 'b')]).toEqual([
    { expected: 15, aboard: 8, toCome: 5, children: 3, infants: 1 },
    { expected: 5, aboard: 0, toCome: 0, children: 0, infants: 0 },
  ]);
});
