// A Booking as the API gives it.
import snakeCase from 'lodash/snakeCase.js';
import { BOOKING_FIELDS } from '#domain/bookings/booking.js';
import { PARTY_LOG, withPartyLog } from '#server/boarding/log.js';
import { found } from '#server/http/refusals.js';

export const BOOKING_COLUMNS = BOOKING_FIELDS.map((field) => `b.${snakeCase(field)}`).join(', ');

// No index serves `is not distinct from`, so the planner cannot start from all of a company's rows.
const SELECT = `
  select ${BOOKING_COLUMNS}, ${PARTY_LOG}
  from bookings b where b.company_id is not distinct from $1`;

async function selectBookings({ db, company }, rest, value) {
  const rows = await db.rows(`${SELECT} and ${rest}`, [company.id, value]);
  return rows.map(withPartyLog);
}

export const findBooking = async (ctx, id) => (await selectBookings(ctx, 'b.id = $2', id))[0];
export const getBooking = async (ctx, id) => found(await findBooking(ctx, id));
export const getBookings = (ctx, ids) => selectBookings(ctx, 'b.id = any($2)', ids);

export const findByTicket = async (ctx, code) =>
  (await selectBookings(ctx, 'b.ticket_code = $2', code))[0];

export const listBookingsOn = (ctx, departureIds) =>
  selectBookings(ctx, 'b.departure_id = any($2) order by b.search_text, b.id', departureIds);

export const listParts = (ctx, partyId) =>
  selectBookings(
    ctx,
    'b.party_id = $2 order by (select start_at from departures where id = b.departure_id), b.id',
    partyId,
  );
