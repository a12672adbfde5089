import groupBy from 'lodash/groupBy.js';
import { formatDay, formatTime } from '../time.js';
import { tripName } from '../words.js';

const MOST_LISTED_SINGLY = 7;

const runOf = ({ trip, text }) => `${trip.time} ${trip.activityName} ${text}`;

/**
 * A line for each `{ trip, text }`, given in time order. Where the same is said of one activity and
 * time on many days, those share a line, so that a whole season can still be read.
 */
export function tripLines(entries, company) {
  const runs = groupBy(entries, runOf);
  return entries.flatMap((entry) => {
    const { trip, text } = entry;
    const run = runs[runOf(entry)];
    if (run.length <= MOST_LISTED_SINGLY) return `${tripName(trip, company)}: ${text}`;
    if (entry !== run[0]) return [];
    const dates = `from ${formatDay(trip.date)} to ${formatDay(run.at(-1).trip.date)}`;
    return `${trip.activityName}, ${formatTime(trip.time, company)}, on ${run.length} days ${dates}: ${text}`;
  });
}
