// Taking one party's booking.
import { randomUUID } from 'node:crypto';
import { shareOut } from '#domain/bookings/parties.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import { invalid } from '#server/http/refusals.js';
import { findIdByKey } from './queries.js';
import { insertBookings } from './saving.js';
import { findBooking } from './view.js';

/** A repeated key is answered as it was the first time, and a repeated id with 200. */
async function savedBefore(ctx, part) {
  const idOfKey = part.writeKey && (await findIdByKey(ctx));
  const booking = await findBooking(ctx, idOfKey ?? part.id);
  if (!booking) throw invalid({ ticketCode: 'Another booking has that code' });
  if (!idOfKey) ctx.status = 200;
  return booking;
}

/** Books a party on one boat for each of `seats`, and gives a booking for each. */
export async function bookParty(ctx, party, seats) {
  const parts = shareOut(
    party,
    seats.map((part) => ({ ...part, id: part.id ?? randomUUID() })),
  );
  const saved = await insertBookings(ctx, parts);
  if (saved.some(Boolean)) await requirePlan(ctx, 'bookings');

  const bookings = [];
  for (const [index, part] of parts.entries()) {
    if (saved[index]) ctx.announce('booking', { id: part.id, departureId: part.departureId });
    bookings.push(saved[index] ?? (await savedBefore(ctx, part)));
  }
  return bookings;
}
