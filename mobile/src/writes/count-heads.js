import { LEG_NAMES } from '#domain/boarding/manifest-text.js';

/** Takes `{ departureId, boatId, boatName, memberName, leg, guests, crew, countedAt }`. */
export const countHeads = {
  request: ({ departureId, boatId, leg, guests, crew, countedAt }) => ({
    call: `POST /departures/${departureId}/boats/${boatId}/head-counts`,
    body: { leg, guests, crew, countedAt },
  }),
  invalidates: ({ departureId }) => [{ topic: 'departure', departureId }],
  described: ({ leg, boatName }) => `${LEG_NAMES[leg]}: ${boatName}`,
  applied: {
    manifest(draft, { boatName, ...headCount }, { state }) {
      draft.headCounts.push({ ...headCount, pending: state === 'waiting' });
    },
  },
};
