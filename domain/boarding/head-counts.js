// What each write does to a trip's head counts, for the server and for a device that predicts it.
// Each takes the trip's `{ departure, headCounts, stepsAshore }` and gives the new head counts.
import max from 'lodash/max.js';
import unionBy from 'lodash/unionBy.js';
import { endOfDay, noLaterThan } from '../time.js';
import { hasLeft, sailingsFrom } from './sailings.js';

const NOT_CLOSED = { closedAt: null, closedBy: null, nextCastOffId: null };
const UNMARKED = { takenBackAt: null, takenBackBy: null, ...NOT_CLOSED };

export const addCount = ({ headCounts }, count) =>
  unionBy(headCounts, [{ ...count, corrects: count.corrects ?? null, ...UNMARKED }], 'id');

function close(log, isChosen, closure) {
  const ids = sailingsFrom(log)
    .filter((sailing) => sailing.open && isChosen(sailing))
    .map(({ id }) => id);
  return log.headCounts.map((count) => (ids.includes(count.id) ? { ...count, ...closure } : count));
}

const hasCount = (sailing, countId) => sailing.counts.some(({ id }) => id === countId);

export const closeUncounted = (log, { sailingId, closedAt, closedBy }) =>
  close(log, (sailing) => hasCount(sailing, sailingId), { closedAt, closedBy });

/** A boat that casts off has come back from wherever it was, on this trip or another. */
export const closeBefore = (log, { id, boatId, countedAt }) =>
  close(
    log,
    (sailing) =>
      sailing.boatId === boatId && sailing.castOffAt < countedAt && !hasCount(sailing, id),
    { closedAt: countedAt, nextCastOffId: id },
  );

/**
 * Only the counts that it names go, so a colleague's true cast-off outlives a late take-back.
 * A cast-off takes its return with it, and reopens any sailing that it had closed.
 */
export function takeBack({ headCounts }, { leg, countIds, takenBackAt, takenBackBy }) {
  return headCounts.map((count) => {
    const named = countIds.includes(count.id) && !count.takenBackAt;
    if (named && (leg === 'out' || count.leg === 'back'))
      return { ...count, takenBackAt, takenBackBy };
    const reopens = leg === 'out' ? countIds.includes(count.nextCastOffId) : named;
    return reopens && count.closedAt ? { ...count, ...NOT_CLOSED } : count;
  });
}

export const endOfLastDay = (departure, timeZone) => endOfDay(departure.endDate, timeZone);

/** When the last boat came back, or else the end of the trip's last day. */
export function closingTime(departure, dayEnd) {
  const sailing = departure.boats.filter(
    (boat) => hasLeft(boat) || (boat.active && !boat.outOfService),
  );
  const returns = sailing.map((boat) => boat.backAt);
  return returns.length > 0 && returns.every(Boolean) ? noLaterThan(dayEnd, max(returns)) : dayEnd;
}
