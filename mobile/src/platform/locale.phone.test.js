import { expect, jest, test } from '@jest/globals';
import { getCalendars } from 'expo-localization';
import { phoneHabits } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  [{ timeZone: 'America/Vancouver', uses24hourClock: false, firstWeekday: 1 }, 12, 0],
  [{ timeZone: 'Africa/Cairo', uses24hourClock: true, firstWeekday: 7 }, 24, 6],
  [{ timeZone: 'UTC', uses24hourClock: null, firstWeekday: null }, 24, 1],
])(
  'a phone set to %j offers a %i-hour clock and weeks from day %i',
  (calendar, clockHours, weekStartsOn) => {
    getCalendars.mockReturnValue([calendar]);
    expect(phoneHabits()).toEqual({ timeZone: calendar.timeZone, clockHours, weekStartsOn });
  },
);
