import { closeUncounted } from '#domain/boarding/head-counts.js';
import { countChange, setCounts } from './count-changes';

/** Takes the args of countChange, and `{ sailingId, reopenedAt, closedAt, closedBy }`. */
export const closeSailing = {
  ...countChange,
  request: ({ sailingId, reopenedAt, closedAt }) => ({
    call: `POST /sailings/${sailingId}/close`,
    body: { reopenedAt, closedAt },
  }),
  described: ({ boatName }) => `Return not counted: ${boatName}`,
  applied: {
    manifest: (draft, args) => setCounts(draft, closeUncounted(draft, args), args, args.closedAt),
  },
};
