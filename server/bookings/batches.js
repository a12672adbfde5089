// Bookings that arrive while earlier ones are being saved share a statement, and so a commit.
import DataLoader from 'dataloader';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { asRefusal } from '#server/http/refusals.js';
import { insertRowsAs } from './queries.js';
import { prepareBooking } from './saving.js';

// While one waits for the disk, the other can run.
const STATEMENTS_AT_ONCE = 2;

// PostgreSQL's classes of error for bad data, a broken constraint, a deadlock and a lock's time-out.
const ROLLED_BACK = /^(22|23|40|55)/;

export function createBookingBatches(deps) {
  const running = new Set();

  function save(entries) {
    const statement = insertRowsAs(deps, map(entries, 'row'), uniq(map(entries, 'session')))
      .catch((error) => {
        // After any other failure the bookings may have been saved, so they must not be tried again.
        if (!asRefusal(error) && !ROLLED_BACK.test(error.code)) throw error;
        return entries.map(() => false);
      })
      .finally(() => running.delete(statement));
    running.add(statement);
    return statement;
  }

  async function batchScheduleFn(dispatch) {
    if (running.size >= STATEMENTS_AT_ONCE) await Promise.allSettled([Promise.race(running)]);
    setImmediate(dispatch);
  }
  return new DataLoader(save, { cache: false, maxBatchSize: 32, batchScheduleFn });
}

/**
 * Gives the booking, or nothing if it was not saved now: it is a repeat, or its batch met a full or
 * locked boat, or a sign-in that has changed.
 */
export async function bookInBatch(ctx, party) {
  const { booking, row } = prepareBooking(ctx, party, ctx.writeKey);
  if (!(await ctx.deps.bookingBatches.load({ row, session: ctx.session }))) return;
  ctx.announce('booking', { id: booking.id, departureId: booking.departureId });
  return booking;
}
