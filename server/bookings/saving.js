import { randomUUID } from 'node:crypto';
import map from 'lodash/map.js';
import { withBoarding } from '#domain/boarding/manifest.js';
import { freshBooking } from '#domain/bookings/booking.js';
import { TICKET_CODE_LENGTH } from '#domain/codes.js';
import { noLaterThan } from '#domain/time.js';
import { randomCode } from '#server/accounts/secrets.js';
import { insertRows, toRow } from './queries.js';

/** Gives the `row` to insert, and the `booking` that the API gives once it is in. */
export function prepareBooking({ company, member, now }, wanted, writeKey) {
  const booking = Object.assign(freshBooking(wanted), { vouchers: [] });
  booking.id ??= randomUUID();
  booking.ticketCode ??= randomCode(TICKET_CODE_LENGTH);
  const row = toRow(booking, {
    company_id: company.id,
    created_by: member.id,
    created_at: wanted.createdAt ? noLaterThan(now, wanted.createdAt) : now,
    seats_from_hold: wanted.seatsFromHold ?? 0,
    write_key: writeKey,
  });
  return { row, booking: withBoarding(booking) };
}

/**
 * Saves any number of bookings, all or none, and gives them in the same order. One that was saved
 * before is given as undefined. With `mail: false`, no ticket is emailed.
 */
export async function insertBookings(ctx, wanted, options) {
  const prepared = wanted.map((one) => prepareBooking(ctx, one, one.writeKey));
  const saved = await insertRows(ctx, map(prepared, 'row'), options);
  return prepared.map(({ booking }, index) => (saved[index] ? booking : undefined));
}
