import { getCalendars } from 'expo-localization';

/** What a new company is offered, from the phone's own settings. */
export function phoneHabits() {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    timeZone: timeZone ?? '',
    clockHours: uses24hourClock === false ? 12 : 24,
    // Phones count from 1 for Sunday.
    weekStartsOn: firstWeekday ? firstWeekday - 1 : 1,
  };
}
