// Taking one party's booking.
import { randomUUID } from 'node:crypto';
import { freshBooking } from '#domain/bookings/booking.js';
import { filledDetails } from '#domain/bookings/details.js';
import { shareOut } from '#domain/bookings/parties.js';
import { count } from '#domain/words.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import { raiseFlag } from '#server/boarding/flags/queries.js';
import { getDeparture } from '#server/departures/view.js';
import { asRefusal, invalid } from '#server/http/refusals.js';
import { drawSeats, withHold } from './holds/drawing.js';
import { clearPromise, findIdByKey } from './queries.js';
import { insertBookings } from './saving.js';
import { findBooking } from './view.js';

/** A repeated key is answered as it was the first time, and a repeated id with 200. */
async function findSaved(ctx, part) {
  const idOfKey = part.writeKey && (await findIdByKey(ctx));
  const booking = await findBooking(ctx, idOfKey ?? part.id);
  if (booking && !idOfKey) ctx.status = 200;
  return booking;
}

/** A sale that waited on a device while its trip moved was not among the guests who were told. */
async function flagIfRetimed(ctx, { id, departureId, guestName, createdAt }) {
  const { retimedAt } = await getDeparture(ctx, departureId);
  if (!(createdAt < retimedAt)) return;
  await raiseFlag(ctx, departureId, id, {
    kind: 'promised_old_time',
    detail: `${ctx.member.name} sold ${guestName} a ticket for this trip’s old time. Tell them the new one`,
  });
}

async function saveParts(ctx, parts) {
  for (const part of parts) {
    if (part.hold && !(await findSaved(ctx, part))) part.seatsFromHold = await drawSeats(ctx, part);
  }
  const saved = await insertBookings(ctx, parts);
  const fresh = parts.filter((_, index) => saved[index]);
  // Holds are honoured after a subscription lapses.
  if (fresh.some((part) => part.seatsFromHold !== part.partySize))
    await requirePlan(ctx, 'bookings');
  for (const part of fresh) {
    if (part.ticketCode) await clearPromise(ctx, part.id);
    if (part.promised) await flagIfRetimed(ctx, part);
    ctx.announce('booking', { id: part.id, departureId: part.departureId });
  }

  for (const [index, part] of parts.entries()) saved[index] ??= await findSaved(ctx, part);
  if (!saved.every(Boolean)) throw invalid({ ticketCode: 'Another booking has that code' });
  return saved;
}

/** The guest was told that they have a seat, so a refusal is committed together with a flag. */
async function savePromisedParts(ctx, parts) {
  await ctx.db.run('savepoint promised');
  try {
    return await saveParts(ctx, parts);
  } catch (error) {
    const refusal = asRefusal(error);
    if (!refusal || refusal.status >= 500) throw error;
    await ctx.db.run('rollback to promised');
    for (const part of parts) {
      const promise = `${ctx.member.name} promised ${part.guestName} ${count(part.partySize, 'seat')}`;
      const typed = filledDetails(part).map((detail) => detail.join(': '));
      await raiseFlag(ctx, part.departureId, part.id, {
        kind: 'promised_seat',
        detail: [`${promise}. Not saved: ${refusal.message}`, ...typed].join('\n'),
        booking: freshBooking(part),
      });
    }
    ctx.status = refusal.status;
    return refusal.body;
  }
}

/** Books a party on one boat for each of `seats`. Gives a booking for each, or else a refusal. */
export async function bookParty(ctx, party, seats) {
  const withIds = seats.map((part) => ({ ...part, id: part.id ?? randomUUID() }));
  const parts = [];
  for (const part of shareOut(party, withIds))
    parts.push(part.holdId ? await withHold(ctx, part) : part);
  return parts.every((part) => part.promised)
    ? savePromisedParts(ctx, parts)
    : saveParts(ctx, parts);
}
