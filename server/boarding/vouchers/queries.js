import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import { codeMatcher, isUsableCode } from '#domain/boarding/tickets.js';
import { cleanCode } from '#domain/codes.js';
import { getBookings } from '#server/bookings/view.js';
import { getDepartures } from '#server/departures/view.js';

// A hotel may put one reference on a whole season's bookings. Those nearest to now are enough.
const MOST_MATCHES = 100;

/** Each `{ booking, departure }` whose ticket code, reference or linked voucher was scanned. */
export async function findTickets(ctx, text) {
  if (!isUsableCode(text)) return [];
  const candidates = await ctx.db.rows(
    `with matched as materialized (
       select id, company_id, departure_id from bookings where ticket_code = $3
       union select id, company_id, departure_id from bookings
         where reference is not null and code_key(reference) = code_key($2)
       union select b.id, b.company_id, b.departure_id
         from vouchers v join bookings b on (b.id, b.company_id) = (v.booking_id, v.company_id)
         where code_key(v.code) = code_key($2)
     )
     select id from matched where company_id = $1
     order by (select abs(extract(epoch from start_at - now())) from departures where id = departure_id)
     limit ${MOST_MATCHES}`,
    [ctx.company.id, text, cleanCode(text)],
  );
  if (candidates.length === 0) return [];
  const bookings = (await getBookings(ctx, map(candidates, 'id'))).filter(codeMatcher(text));
  const departures = keyBy(await getDepartures(ctx, map(bookings, 'departureId')), 'id');
  return sortBy(
    bookings.map((booking) => ({ booking, departure: departures[booking.departureId] })),
    'departure.startAt',
    'booking.id',
  );
}

export const insertVoucher = ({ db, company }, bookingId, code) =>
  db.rows('insert into vouchers (company_id, booking_id, code) values ($1, $2, $3)', [
    company.id,
    bookingId,
    code,
  ]);

export const keepVouchers = ({ db, company }, bookingId, codes) =>
  db.rows('delete from vouchers where company_id = $1 and booking_id = $2 and code <> all($3)', [
    company.id,
    bookingId,
    codes,
  ]);
