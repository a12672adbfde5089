import { closeBefore, takeBack } from '#domain/boarding/head-counts.js';
import { LEG_NAMES } from '#domain/boarding/sailings.js';
import { countChange, setCounts } from './count-changes';

/**
 * Takes the args of countChange, and `{ sailingId, leg, countIds, takenBackAt, takenBackBy,
 * nextCastOff }`. A sailing that it would reopen stays closed if the boat has a `nextCastOff`.
 */
export const takeBackLeg = {
  ...countChange,
  request: ({ sailingId, leg, countIds, takenBackAt }) => ({
    call: `POST /sailings/${sailingId}/take-back`,
    body: { leg, countIds, takenBackAt },
  }),
  described: ({ leg, boatName }) => `Take back “${LEG_NAMES[leg]}”: ${boatName}`,
  applied: {
    manifest(draft, args) {
      const change = (headCounts) => setCounts(draft, headCounts, args, args.takenBackAt);
      change(takeBack(draft, args));
      if (args.nextCastOff) change(closeBefore(draft, args.nextCastOff));
    },
  },
};
