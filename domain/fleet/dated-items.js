import { addMonths, daysBetween, formatDate } from '../time.js';
import { count } from '../words.js';

const WARN_DAYS = 30;

/** An item is good through its date, and lapsed on any later one. */
export const isLapsedOn = (item, date) => !item.doneOn && item.dueOn < date;

/** A warning for an item that is lapsed or soon due, or null. */
export function dueWarning(item, today) {
  if (isLapsedOn(item, today)) {
    return { tone: 'red', text: `${item.title} was due ${formatDate(item.dueOn)}` };
  }
  const days = daysBetween(today, item.dueOn);
  if (item.doneOn || days > WARN_DAYS) return null;
  const when = days === 0 ? 'today' : `in ${count(days, 'day')}`;
  return { tone: 'amber', text: `${item.title} is due ${when}` };
}

/** Papers renewed early run on from their old date; anything done late starts afresh. */
export const nextDueOn = ({ dueOn, repeatMonths }, doneOn) =>
  repeatMonths ? addMonths(doneOn > dueOn ? doneOn : dueOn, repeatMonths) : null;
