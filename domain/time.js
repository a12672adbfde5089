// Company time. Instants are ISO strings in UTC, dates are YYYY-MM-DD and times are HH:mm,
// so that each kind compares as text.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { offsetAt } from './zones.js';

dayjs.extend(utc);

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How many days, from today, every device keeps for use with no signal. */
export const KEPT_DAYS = { manifests: 2, rota: 8 };

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

// A sign-in stored by 0.1.0 has no local habits until the server next answers.
const firstWeekday = (company) => company.weekStartsOn ?? 1;

/** In the order of the company's week, numbered as JavaScript numbers them. */
export const weekdaysOf = (company) =>
  WEEKDAY_NAMES.map((_, index) => (firstWeekday(company) + index) % 7).map((value) => ({
    label: WEEKDAY_NAMES[value],
    value,
  }));

function wallMillis(instant, timeZone) {
  const millis = new Date(instant).getTime();
  return millis + offsetAt(millis, timeZone) * MINUTE;
}

export const toIso = (instant) => new Date(instant).toISOString();
const asDate = (day) => day.format('YYYY-MM-DD');

export const addMinutes = (instant, minutes) => toIso(Date.parse(instant) + minutes * MINUTE);

export function wallClock(instant, timeZone) {
  const wall = toIso(wallMillis(instant, timeZone));
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

/** Null for a time that a clock change skips; the first for one that it repeats. */
export function toInstant(date, time, timeZone) {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const instant = [wall - DAY, wall + DAY]
    .map((nearby) => wall - (wallMillis(nearby, timeZone) - nearby))
    .find((candidate) => wallMillis(candidate, timeZone) === wall);
  return instant === undefined ? null : toIso(instant);
}

/** Like toInstant, but a skipped time becomes the first one that the clocks show after it. */
export function firstInstantFrom(date, time, timeZone) {
  const instant = toInstant(date, time, timeZone);
  if (instant) return instant;
  const next = addMinutes(`${date}T${time}:00Z`, 1);
  return firstInstantFrom(next.slice(0, 10), next.slice(11, 16), timeZone);
}

// Chile and Cuba change their clocks at midnight, so a day can begin at 01:00.
export const startOfDay = (date, timeZone) => firstInstantFrom(date, '00:00', timeZone);
export const endOfDay = (date, timeZone) => startOfDay(addDays(date, 1), timeZone);

/** Every time that follows from a local start and a duration, or null if the start is skipped. */
export function tripSpan({ date, time, durationMin }, timeZone) {
  const startAt = toInstant(date, time, timeZone);
  if (!startAt) return null;
  const end = Date.parse(startAt) + durationMin * MINUTE;
  const endDate = wallClock(end - MINUTE, timeZone).date;
  const endTime = wallClock(end, timeZone).time.replace('00:00', '24:00');
  const closesAt = endOfDay(endDate, timeZone);
  return { date, time, startAt, endAt: toIso(end), endDate, endTime, closesAt };
}

/** Back-to-back spans do not overlap. A null endAt means until further notice. */
export const overlaps = (a, b) =>
  (b.endAt === null || a.startAt < b.endAt) && (a.endAt === null || b.startAt < a.endAt);

export const runsBetween = (trip, from, to) => trip.date <= to && trip.endDate >= from;
export const runsOn = (trip, date) => runsBetween(trip, date, date);
export const minutesOf = (span) => (Date.parse(span.endAt) - Date.parse(span.startAt)) / MINUTE;

/** A device's clock may run ahead, but nothing has happened in the future. */
export const noLaterThan = (now, claimed = now) =>
  toIso(Math.min(new Date(now), new Date(claimed)));

export const addDays = (date, days) => asDate(dayjs.utc(date).add(days, 'day'));
export const addMonths = (date, months) => asDate(dayjs.utc(date).add(months, 'month'));
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));

export function weekOf(date, company) {
  const from = addDays(date, -((weekdayOf(date) + 7 - firstWeekday(company)) % 7));
  return { from, to: addDays(from, 6) };
}

export const monthOf = (date) => ({
  from: asDate(dayjs.utc(date).startOf('month')),
  to: asDate(dayjs.utc(date).endOf('month')),
});

/** Each chosen weekday from `date` to `until`. */
export const repeatDates = ({ date, weekdays, until }) =>
  datesBetween(date, until).filter((day) => weekdays.includes(weekdayOf(day)));

export const formatDay = (date) => dayjs.utc(date).format('ddd D MMM');
export const formatDate = (date) => dayjs.utc(date).format('ddd D MMM YYYY');
export const formatMonth = (date) => dayjs.utc(date).format('MMMM YYYY');

/** HH:mm on the company's own clock, as "17:30" or "5:30 pm". */
export function formatTime(time, company) {
  if (company.clockHours !== 12) return time;
  const hour = Number(time.slice(0, 2)) % 24;
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

export const formatHours = ({ time, endTime }, company) =>
  `${formatTime(time, company)}–${formatTime(endTime, company)}`;
export const formatWhen = ({ date, time }, company) =>
  `${formatDay(date)}, ${formatTime(time, company)}`;
export const formatTimeOf = (instant, company) =>
  formatTime(wallClock(instant, company.timeZone).time, company);
export const formatInstant = (instant, company) =>
  formatWhen(wallClock(instant, company.timeZone), company);
