import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MINUTE,
  noLaterThan,
  overlaps,
  repeatDates,
  startOfDay,
  toInstant,
  toIso,
  tripSpan,
  wallClock,
  weekOf,
} from './time.js';

test.each([
  ['an ordinary time', '2027-07-01', '09:00', 'Europe/Lisbon', '2027-07-01T08:00:00.000Z'],
  ['a skipped time', '2027-03-28', '01:30', 'Europe/Lisbon', null],
  ['a repeated time', '2027-10-31', '01:30', 'Europe/Lisbon', '2027-10-31T00:30:00.000Z'],
  [
    'a repeated half hour',
    '2027-04-04',
    '01:45',
    'Australia/Lord_Howe',
    '2027-04-03T14:45:00.000Z',
  ],
  [
    'the far side of the date line',
    '2027-01-01',
    '00:00',
    'Pacific/Kiritimati',
    '2026-12-31T10:00:00.000Z',
  ],
])('%s', (_name, date, time, zone, instant) => {
  expect(toInstant(date, time, zone)).toBe(instant);
});

test('every wall clock agrees with Intl, and leads back to its first instant', () => {
  const minutes = fc.integer({ min: Date.UTC(2027) / MINUTE, max: Date.UTC(2030) / MINUTE });
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      minutes,
      (timeZone, minute) => {
        const instant = toIso(minute * MINUTE);
        const { date, time } = wallClock(instant, timeZone);
        expect(`${date} ${time}:00`).toBe(new Date(instant).toLocaleString('sv', { timeZone }));
        const first = toInstant(date, time, timeZone);
        expect(first <= instant).toBe(true);
        expect(wallClock(first, timeZone)).toEqual({ date, time });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(startOfDay('2027-09-05', 'America/Santiago')).toBe('2027-09-05T04:00:00.000Z');
});

test('a trip counts on the next date only if it runs past midnight', () => {
  const lasting = (durationMin) =>
    tripSpan({ date: '2027-07-01', time: '22:00', durationMin }, 'UTC');
  expect(lasting(120)).toMatchObject({ endDate: '2027-07-01', endTime: '24:00' });
  expect(lasting(121)).toMatchObject({
    endDate: '2027-07-02',
    closesAt: '2027-07-03T00:00:00.000Z',
  });
});

test('back-to-back spans do not overlap, and an open end overlaps all that is later', () => {
  const span = (startAt, endAt) => ({ startAt, endAt });
  expect(overlaps(span('1', '2'), span('2', '3'))).toBe(false);
  expect(overlaps(span('1', null), span('8', '9'))).toBe(true);
  expect(overlaps(span('3', null), span('2', '3'))).toBe(false);
});

test('a series has its first date and then the chosen weekdays', () => {
  expect(repeatDates({ date: '2027-01-06', weekdays: [0, 1], until: '2027-01-11' })).toEqual([
    '2027-01-06',
    '2027-01-10',
    '2027-01-11',
  ]);
});

test('a Sunday ends its week', () => {
  expect(weekOf('2027-01-10')).toEqual({ from: '2027-01-04', to: '2027-01-10' });
});

test('a time in the future becomes now', () => {
  expect([noLaterThan(toIso(5), toIso(9)), noLaterThan(toIso(5), toIso(3))]).toEqual([
    toIso(5),
    toIso(3),
  ]);
});
