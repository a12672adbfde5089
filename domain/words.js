import { DAY, formatWhen, HOUR, MINUTE } from './time.js';

export const count = (number, one, many = `${one}s`) => `${number} ${number === 1 ? one : many}`;

export const tripName = (trip, company) => `${trip.activityName}, ${formatWhen(trip, company)}`;

export function age(millis) {
  if (millis < MINUTE) return 'just now';
  if (millis < HOUR) return `${Math.floor(millis / MINUTE)} min ago`;
  if (millis < DAY) return `${count(Math.floor(millis / HOUR), 'hour')} ago`;
  return `${count(Math.floor(millis / DAY), 'day')} ago`;
}

/** The first few lines of a list that may be long, and how many more there are. */
export const firstFew = (lines, most = 5) =>
  lines.length > most ? [...lines.slice(0, most), `and ${lines.length - most} more`] : lines;
