// While mail cannot go, one message at a time finds out whether it can again, ever more rarely.
// This is kept in memory, so that a restart with mended settings tries at once.
import { MINUTE, toIso } from '#domain/time.js';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 4 * MINUTE;
const SERVER = 'server';

export function createBackoff() {
  const troubles = new Map();
  const flowing = new Set();
  const troubleOf = (companyId) => troubles.get(SERVER) ?? troubles.get(companyId);

  return {
    /** The Failure that holds up a company's mail, and as `at` when it was last met. */
    troubleOf,
    isWaiting: (companyId) =>
      [SERVER, companyId].some((key) => troubles.get(key)?.until > Date.now()),
    /** Whether the company's last message was taken, so that several may go at once. */
    isFlowing: (companyId) => flowing.has(companyId),

    succeeded(companyId) {
      troubles.delete(SERVER);
      troubles.delete(companyId);
      flowing.add(companyId);
    },

    failed(companyId, failure) {
      if (failure.scope === SERVER) flowing.clear();
      else if (failure.answer) troubles.delete(SERVER);
      if (failure.scope === 'message') return;

      flowing.delete(companyId);
      const key = failure.scope === SERVER ? SERVER : companyId;
      const earlier = troubles.get(key);
      // Messages that were on their way together count as one try.
      const growth = earlier?.until > Date.now() ? 1 : 2;
      const waitMs = earlier ? Math.min(growth * earlier.waitMs, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
      troubles.set(key, { ...failure, waitMs, at: toIso(Date.now()), until: Date.now() + waitMs });
    },
  };
}
