// What each write does to a trip's head counts, for the server and for a device that predicts it.
// Each takes the trip's `{ departure, headCounts, stepsAshore }` and gives the new head counts.
import max from 'lodash/max.js';
import unionBy from 'lodash/unionBy.js';
import { endOfDay, noLaterThan } from '../time.js';
import { hasLeft, sailingsFrom } from './sailings.js';

const NOT_CLOSED = { closedAt: null, closedBy: null, nextCastOffId: null };
const UNMARKED = { takenBackAt: null, takenBackBy: null, reopenedAt: null, ...NOT_CLOSED };

export const addCount = ({ headCounts }, count) =>
  unionBy(headCounts, [{ ...count, corrects: count.corrects ?? null, ...UNMARKED }], 'id');

const openSailings = (log) => sailingsFrom(log).filter((sailing) => sailing.open);

const close = ({ headCounts }, chosen, closure) =>
  headCounts.map((count) =>
    chosen.some(({ id }) => id === count.id) ? { ...count, ...closure } : count,
  );

/**
 * Closes the cast-off that the Owner saw, with the `reopenedAt` that it had then. So a closing that
 * arrives late hides neither a later cast-off, nor a boat that its crew have since said is still out.
 */
export function closeUncounted(log, { sailingId, reopenedAt, closedAt, closedBy }) {
  const isAsSeen = (count) =>
    count.id === sailingId &&
    !count.takenBackAt &&
    (reopenedAt === undefined || reopenedAt === (count.reopenedAt ?? null));
  const counts = openSailings(log).flatMap((sailing) => sailing.counts);
  return close(log, counts.filter(isAsSeen), { closedAt, closedBy });
}

/** A boat that casts off has come back from wherever it was, on this trip or another. */
export function closeBefore(log, { id, boatId, countedAt }) {
  const earlier = openSailings(log).filter(
    (sailing) =>
      sailing.boatId === boatId &&
      sailing.castOffAt < countedAt &&
      !sailing.counts.some((count) => count.id === id),
  );
  return close(log, earlier, { closedAt: countedAt, nextCastOffId: id });
}

/**
 * Only the counts that it names go, so a colleague's true cast-off outlives a late take-back.
 * A cast-off takes its return with it, and reopens any sailing that it had closed.
 */
export function takeBack({ headCounts }, mark) {
  const { leg, countIds, takenBackAt, takenBackBy, reopenedAt = takenBackAt } = mark;
  return headCounts.map((count) => {
    const named = countIds.includes(count.id) && !count.takenBackAt;
    if (named && (leg === 'out' || count.leg === 'back'))
      return { ...count, takenBackAt, takenBackBy };
    if (named) return { ...count, ...NOT_CLOSED, reopenedAt };
    const reopens = leg === 'out' && countIds.includes(count.nextCastOffId);
    return reopens ? { ...count, ...NOT_CLOSED } : count;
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
