import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatTime,
  MINUTE,
  noLaterThan,
  overlaps,
  repeatDates,
  startOfDay,
  toInstant,
  toIso,
  tripSpan,
  wallClock,
  weekdaysOf,
  weekOf,
} from './time.js';
import { isTimeZone, learnZone } from './zones.js';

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

test('a series falls only on the chosen weekdays', () => {
  expect(repeatDates({ date: '2027-01-06', weekdays: [0, 1], until: '2027-01-11' })).toEqual([
    '2027-01-10',
    '2027-01-11',
  ]);
});

test.each([
  [1, 'Mon', '2027-01-04', '2027-01-10'],
  [0, 'Sun', '2027-01-10', '2027-01-16'],
  [6, 'Sat', '2027-01-09', '2027-01-15'],
])('a week can start on day %i, %s', (weekStartsOn, label, from, to) => {
  expect(weekOf('2027-01-10', { weekStartsOn })).toEqual({ from, to });
  expect(weekdaysOf({ weekStartsOn })[0]).toEqual({ label, value: weekStartsOn });
});

test('a 12-hour clock has noon and midnight the right way round', () => {
  const times = ['00:05', '09:00', '12:00', '17:30', '24:00'];
  expect(times.map((time) => formatTime(time, { clockHours: 12 })).join()).toBe(
    '12:05 am,9:00 am,12:00 pm,5:30 pm,12:00 am',
  );
  expect(times.map((time) => formatTime(time, { clockHours: 24 }))).toEqual(times);
});

test('a device follows the table that it was sent, even for a name that it does not know', () => {
  const timeZone = 'Atlantic/Newly_Named';
  expect(wallClock('2027-07-01T12:00:00Z', timeZone).date).toMatch(/^2027-07-0[12]$/);
  const changes = [Date.parse('2027-07-01T02:00Z') / MINUTE];
  learnZone({ timeZone, zoneRules: { changes, offsets: [-60, 0] } });
  expect(
    ['00:59', '01:00', '02:00'].map((time) => toInstant('2027-07-01', time, timeZone)),
  ).toEqual(['2027-07-01T01:59:00.000Z', null, '2027-07-01T02:00:00.000Z']);
  expect(isTimeZone(timeZone)).toBe(true);
});

test('a time in the future becomes now', () => {
  expect([noLaterThan(toIso(5), toIso(9)), noLaterThan(toIso(5), toIso(3))]).toEqual([
    toIso(5),
    toIso(3),
  ]);
});
