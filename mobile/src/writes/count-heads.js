import { addCount, closeBefore } from '#domain/boarding/head-counts.js';
import { LEG_NAMES } from '#domain/boarding/sailings.js';
import { countChange, setCounts } from './count-changes';

/** Takes the args of countChange, and `{ id, leg, guests, crew, countedAt, corrects, memberName }`. */
export const countHeads = {
  ...countChange,
  request: ({ departureId, boatId, id, leg, guests, crew, countedAt, corrects }) => ({
    call: `POST /departures/${departureId}/boats/${boatId}/head-counts`,
    body: { id, leg, guests, crew, countedAt, corrects },
  }),
  described: ({ leg, boatName, corrects }) =>
    `${LEG_NAMES[leg]}${corrects ? ', recounted' : ''}: ${boatName}`,
  applied: {
    manifest(draft, args, write) {
      const { timeZone, otherTripIds, ...fields } = args;
      const count = { id: write.id, ...fields, pending: write.state === 'waiting' };
      const change = (headCounts) => setCounts(draft, headCounts, args, count.countedAt);
      if (count.departureId === draft.departure.id) change(addCount(draft, count));
      if (otherTripIds?.includes(draft.departure.id)) change(closeBefore(draft, count));
    },
  },
};
