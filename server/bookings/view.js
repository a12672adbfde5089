// A Booking as the API gives it.
import snakeCase from 'lodash/snakeCase.js';
import { withCheckins } from '#domain/boarding/aboard.js';
import { BOOKING_FIELDS } from '#domain/bookings/booking.js';
import { found } from '#server/http/refusals.js';

export const BOOKING_COLUMNS = BOOKING_FIELDS.map((field) => `b.${snakeCase(field)}`).join(', ');

/** The check-ins `c` that stand on a departure `d`, and how they are listed. */
export const ACTIVE_CHECKINS = `checkins c
  where c.departure_id = d.id and not c.undone and c.checked_in_at >= d.boarding_from`;
export const CHECKIN_LIST = `json_agg(json_build_object('id', c.id, 'guests', c.guests,
  'checkedInAt', iso(c.checked_in_at), 'memberId', c.member_id,
  'memberName', (select name from members where id = c.member_id)))`;

// The company is checked on the departure, or the planner reads the index of all its bookings.
const SELECT = `
  select ${BOOKING_COLUMNS},
    (select ${CHECKIN_LIST} from ${ACTIVE_CHECKINS} and c.booking_id = b.id) as checkins
  from bookings b join departures d on d.id = b.departure_id
  where d.company_id = $1`;

async function selectBookings({ db, company }, rest, value) {
  const rows = await db.rows(`${SELECT} and ${rest}`, [company.id, value]);
  return rows.map((booking) => withCheckins(booking, booking.checkins));
}

export const findBooking = async (ctx, id) => (await selectBookings(ctx, 'b.id = $2', id))[0];
export const getBooking = async (ctx, id) => found(await findBooking(ctx, id));
export const getBookings = (ctx, ids) => selectBookings(ctx, 'b.id = any($2)', ids);

export const findByTicket = async (ctx, code) =>
  (await selectBookings(ctx, 'b.ticket_code = $2', code))[0];

export const listBookingsOn = (ctx, departureIds) =>
  selectBookings(ctx, 'b.departure_id = any($2) order by b.search_text, b.id', departureIds);

export const listBookings = (ctx, departureId) => listBookingsOn(ctx, [departureId]);

export const listParts = (ctx, partyId) =>
  selectBookings(ctx, 'b.party_id = $2 order by d.start_at, b.id', partyId);
