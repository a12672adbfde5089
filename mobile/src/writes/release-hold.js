import { changeHolds } from './draft-holds';

/**
 * Takes `{ hold, later }`. It is queued so that it reaches the server after this device's own
 * sales from the hold. With `later`, the rest of its series is released too.
 */
export const releaseHold = {
  request: ({ hold, later }) => ({ call: `DELETE /holds/${hold.id}${later ? '?later=true' : ''}` }),
  invalidates: ({ hold }) => [{ topic: 'departure', departureId: hold.departureId }],
  subjects: ({ hold }) => [hold.id],
  described: ({ hold }) => `Release the seats held for ${hold.label}`,
  applied: {
    manifest: (draft, { hold }) =>
      changeHolds(draft, (holds) => holds.filter(({ id }) => id !== hold.id)),
  },
};
