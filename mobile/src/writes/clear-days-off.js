import { count } from '#domain/words.js';

/** Takes `{ memberId, dates }`. */
export const clearDaysOff = {
  request: (body) => ({ call: 'POST /unavailability/clear', body }),
  invalidates: () => [{ topic: 'member' }],
  subjects: ({ memberId }) => [memberId],
  described: ({ dates }) => `Mark ${count(dates.length, 'day')} available`,
  applied: {
    daysOff: (daysOff, { memberId, dates }) =>
      daysOff.filter((absence) => absence.memberId !== memberId || !dates.includes(absence.date)),
  },
};
