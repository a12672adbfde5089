import { expect, test } from 'vitest';
import { currentScan } from './current-scan';

const party = (...counts) => ({
  id: 'ana',
  status: 'confirmed',
  partySize: 5,
  guestsAboard: counts.at(-1) ?? 0,
  checkins: counts.map((guests) => ({ id: guests })),
});
const withoutBooking = { ...party(3), status: undefined, partySize: 3 };

test.each([
  ['an undone scan', { reason: 'valid' }, [party()], 'undone'],
  ['a party that was since moved away', { reason: 'valid' }, [], 'undone'],
  ['the rest of a party', { reason: 'partly_aboard', booking: party(3) }, [party(3, 5)], 'valid'],
  [
    'a second showing',
    { reason: 'already_aboard', booking: party(5) },
    [party(5)],
    'already_aboard',
  ],
  [
    'the same, newer than the list',
    { reason: 'already_aboard', booking: party(5) },
    [],
    'already_aboard',
  ],
  ['part of a party newer than the list', { reason: 'valid' }, [withoutBooking], 'partly_aboard'],
  ['a late guest who had sailed', { reason: 'boat_left', leftAt: '09:00' }, [party(5)], 'valid'],
  ['a guest who found their own boat', { reason: 'other_boat' }, [party(5)], 'other_boat'],
])('the card of %s', (_, scan, bookings, reason) => {
  const given = { booking: party(), ...scan };
  expect(currentScan(given, { bookings, unlisted: [] }).reason).toBe(reason);
});
