import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { count } from '#domain/words.js';

const keyOf = ({ memberId, date, fromTime, toTime }) => [memberId, date, fromTime, toTime].join();

/** Takes `{ memberId, dates, fromTime, toTime, note }`. */
export const markDaysOff = {
  request: (body) => ({ call: 'POST /unavailability/mark', body }),
  invalidates: () => [{ topic: 'member' }],
  subjects: ({ memberId }) => [memberId],
  described: ({ dates }) => `Mark ${count(dates.length, 'day')} unavailable`,
  applied: {
    daysOff(daysOff, { dates, ...absence }) {
      const marked = dates.map((date) => ({ ...absence, date }));
      return sortBy(unionBy(marked, daysOff, keyOf), 'date');
    },
  },
};
