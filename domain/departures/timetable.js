// Sums on local dates and times as a timetable prints them, whatever the clocks do that night.
import range from 'lodash/range.js';
import { MINUTE, repeatDates, toIso } from '../time.js';

const ANY_DATE = '2000-01-01';
const millisOf = ({ date = ANY_DATE, time }) => Date.parse(`${date}T${time}Z`);

export const minutesApart = (from, to) => (millisOf(to) - millisOf(from)) / MINUTE;

export function shifted(start, minutes) {
  const text = toIso(millisOf(start) + minutes * MINUTE);
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Both ends count, if the steps land on the last. */
export const timesEvery = (minutes, first, last) =>
  range(0, minutesApart({ time: first }, { time: last }) + 1, minutes).map(
    (step) => shifted({ time: first }, step).time,
  );

/** The `{ date, time }` of each departure of a series. */
export const seriesStarts = ({ time, times = [time], ...days }) =>
  repeatDates(days).flatMap((date) => [...times].sort().map((time) => ({ date, time })));
