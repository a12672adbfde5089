import DataLoader from 'dataloader';
import keyBy from 'lodash/keyBy.js';
import { withCheckins } from '#domain/boarding/aboard.js';
import { TICKET_CODE_LENGTH } from '#domain/codes.js';
import { searchText } from '#domain/bookings/search.js';
import { randomCode } from '#server/accounts/secrets.js';
import { insertBookings } from './queries.js';

const saveAlone = async (deps, row) => (await insertBookings(deps, [row]))[0];

/** Bookings that arrive together share one statement, and so one wait for the disk. */
export function createBookingBatches(deps) {
  async function save(rows) {
    try {
      const saved = keyBy(await insertBookings(deps, rows), 'ticketCode');
      return rows.map((row) => saved[row.ticket_code]);
    } catch (error) {
      // One full boat fails the whole statement, so each is then given an answer of its own.
      return rows.length === 1 ? [error] : rows.map((row) => saveAlone(deps, row));
    }
  }
  return new DataLoader(save, { cache: false, maxBatchSize: 16 });
}

/** Gives nothing for a repeated request. */
export async function saveBooking({ db, company, member, deps, writeKey }, booking) {
  const row = {
    id: booking.id,
    company_id: company.id,
    departure_id: booking.departureId,
    boat_id: booking.boatId,
    ticket_code: randomCode(TICKET_CODE_LENGTH),
    guest_name: booking.guestName,
    guest_email: booking.guestEmail,
    guest_phone: booking.guestPhone,
    search_text: searchText(booking),
    party_size: booking.partySize,
    notes: booking.notes ?? '',
    created_by: member.id,
    created_at: booking.createdAt,
    write_key: writeKey,
  };
  const inTransaction = db !== deps.db;
  const saved = await (inTransaction
    ? saveAlone({ ...deps, db }, row)
    : deps.bookingBatches.load(row));
  return saved && withCheckins(saved, []);
}
