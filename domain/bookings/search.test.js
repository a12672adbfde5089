import { expect, test } from 'vitest';
import { bookingMatcher, typedTicketCode } from './search.js';

test.each([
  ['diaz', { guestName: 'Ana Díaz' }],
  ['DÍAZ, ana', { guestName: 'Ana Di\u0301az' }],
  ['soren', { guestName: 'Søren' }],
  ['lukasz', { guestName: 'Łukasz' }],
  ['strauss', { guestName: 'Strauß' }],
  ["o'brien", { guestName: 'Tom O’Brien' }],
  ['ΝΙΚΟΣ', { guestName: 'Νίκος' }],
  ['李', { guestName: '李明' }],
  ['07700 900123', { guestName: 'A', guestPhone: '+44 7700-900123' }],
  ['+44 7700 900456', { guestName: 'A', guestPhone: '07700 900456' }],
  ['447700900456', { guestName: 'A', guestPhone: '07700 900456' }],
  ['0044 (0)7700 900456', { guestName: 'A', guestPhone: '7700900456' }],
  ['+447700', { guestName: 'A', guestPhone: '+44 (0)7700 900456' }],
  ['+960 777 1234', { guestName: 'A', guestPhone: '777-1234' }],
  ['+1 (202) 555-0100', { guestName: 'A', guestPhone: '202.555.0100' }],
  ['0501234567', { guestName: 'A', guestPhone: '+٩٧١ ٥٠ ١٢٣ ٤٥٦٧' }],
  ['۰۵۰۱۲۳', { guestName: 'A', guestPhone: '050 123 4567' }],
  ['09012345678', { guestName: 'A', guestPhone: '０９０－１２３４－５６７８' }],
  ['98765', { guestName: 'A', guestPhone: '९८७६५ ४३२१०' }],
  ['محمد', { guestName: 'مُحَمَّد' }],
  ['احمد', { guestName: 'أَحْمَد' }],
  ['שרה', { guestName: 'שָׂרָה' }],
  ['gyg7kx', { guestName: 'A', reference: 'GYG-7KX' }],
  ['ANA@example', { guestName: 'B', guestEmail: 'ana@example.com' }],
  ['@hotel-azul', { guestName: 'B', guestEmail: 'desk@hotel-azul.example' }],
  ['\u202a+44 7700 900123\u202c', { guestName: 'A', guestPhone: '+447700900123' }],
  ['@hilton', { guestName: 'Wedding party @Hilton' }],
  ['lu', { guestName: 'Jean-Luc' }],
  ['abcd-ef', { guestName: 'C', ticketCode: 'ABCDEFGH23456789' }],
])('%s finds %j and nobody else', (typed, booking) => {
  expect([booking, { guestName: 'Bo Lind' }].filter(bookingMatcher(typed))).toEqual([booking]);
});

test.each([
  ['mai', { guestName: 'Bo Lind', guestEmail: 'bo@gmail.com' }],
  ['bo@example.com', { guestName: 'Bo Lind', guestEmail: 'bo@example.org' }],
  ['+44 7700 900456', { guestName: 'A', guestPhone: '01700 900456' }],
  ['li', { guestName: 'Olivia Williams' }],
])('%s does not find %j', (typed, booking) => {
  expect(bookingMatcher(typed)(booking)).toBe(false);
});

test('a typed code ignores case, spaces and dashes, and nothing else', () => {
  expect(typedTicketCode(' abcd–efgh 2345-6789\r\n')).toBe('ABCDEFGH23456789');
  expect(typedTicketCode('\u200eＡＢＣＤEFGH\u200b23456789')).toBe('ABCDEFGH23456789');
  expect(typedTicketCode('ABCDEFGH2345678O')).toBeNull();
  expect(typedTicketCode('ABCDEFGH234567892')).toBeNull();
});
