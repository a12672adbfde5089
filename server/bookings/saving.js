import { randomUUID } from 'node:crypto';
import DataLoader from 'dataloader';
import { freshBooking } from '#domain/bookings/booking.js';
import { TICKET_CODE_LENGTH } from '#domain/codes.js';
import { noLaterThan } from '#domain/time.js';
import { randomCode } from '#server/accounts/secrets.js';
import { withPartyLog } from '#server/boarding/log.js';
import { insertRows, toRow } from './queries.js';

const NOT_BOARDED = withPartyLog(freshBooking({}));

// While one waits for the disk, the other can run.
const STATEMENTS_AT_ONCE = 2;

/** Bookings that arrive while earlier ones are being saved share a statement, and so a commit. */
export function createBookingBatches(deps) {
  const running = new Set();
  const saveAlone = async (row) => (await insertRows(deps, [row]))[0];

  function save(rows) {
    const statement = insertRows(deps, rows, { impatient: true })
      // One full or locked boat fails the whole statement, so each is then tried by itself.
      .catch(() => rows.map(saveAlone))
      .finally(() => running.delete(statement));
    running.add(statement);
    return statement;
  }

  async function batchScheduleFn(dispatch) {
    await (running.size >= STATEMENTS_AT_ONCE && Promise.race(running));
    process.nextTick(dispatch);
  }
  return new DataLoader(save, { cache: false, maxBatchSize: 32, batchScheduleFn });
}

/**
 * Saves any number of bookings, all or none, and gives them in the same order. One that was saved
 * before is given as undefined. With `mail: false`, no ticket is emailed.
 */
export async function insertBookings({ db, company, member, deps, now }, wanted, options) {
  const bookings = wanted.map((one) => {
    const booking = freshBooking(one);
    booking.id ??= randomUUID();
    booking.ticketCode ??= randomCode(TICKET_CODE_LENGTH);
    return booking;
  });
  const rows = wanted.map(({ createdAt, seatsFromHold = 0, writeKey }, index) =>
    toRow(bookings[index], {
      company_id: company.id,
      created_by: member.id,
      created_at: createdAt ? noLaterThan(now, createdAt) : now,
      seats_from_hold: seatsFromHold,
      write_key: writeKey,
    }),
  );
  const canShareStatement = db === deps.db && rows.length === 1 && !options;
  const saved = canShareStatement
    ? [await deps.bookingBatches.load(rows[0])]
    : await insertRows({ db, mailer: deps.mailer }, rows, options);
  return bookings.map((booking, index) =>
    saved[index] ? Object.assign({ ...NOT_BOARDED }, booking) : undefined,
  );
}
