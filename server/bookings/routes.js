import { randomUUID } from 'node:crypto';
import { isNoShow } from '#domain/boarding/aboard.js';
import { noShow } from '#domain/boarding/schemas.js';
import * as schemas from '#domain/bookings/schemas.js';
import { noLaterThan } from '#domain/time.js';
import { conflict, found } from '#server/http/refusals.js';
import { requirePlan, subscribed } from '#server/accounts/plan/allowance.js';
import { changeBooking } from './editing.js';
import { listHistory } from './queries.js';
import { saveBooking } from './saving.js';
import { searchBookings } from './search.js';
import { getBooking } from './view.js';

async function book(ctx, wanted) {
  const { id = randomUUID() } = wanted;
  const createdAt = noLaterThan(ctx.now, wanted.createdAt);
  const booking = await saveBooking(ctx, { ...wanted, id, createdAt });
  if (!booking) {
    ctx.status = 200;
    return getBooking(ctx, id);
  }
  await requirePlan(ctx, 'bookings', createdAt);
  ctx.announce('booking', { id, departureId: booking.departureId });
  return booking;
}

const editHandler = (changesFor, options) => async (ctx) => {
  const booking = await getBooking(ctx, ctx.params.id);
  await changeBooking(ctx, booking, changesFor(ctx, booking), options);
  return getBooking(ctx, booking.id);
};

export const routes = [
  {
    call: 'POST /bookings',
    summary: 'Book a party on a boat. A repeated id answers 200 with the same booking',
    access: 'member',
    body: schemas.newBooking,
    status: 201,
    // One statement does it all, unless there is a monthly limit to count against.
    unlocked: subscribed,
    handle: (ctx) => book(ctx, ctx.body),
  },
  {
    call: 'POST /split-bookings',
    summary: 'Book one party over several boats, all or none',
    access: 'member',
    body: schemas.splitBooking,
    status: 201,
    async handle(ctx) {
      const bookings = [];
      for (const part of ctx.body.parts) bookings.push(await book(ctx, { ...ctx.body, ...part }));
      return bookings;
    },
  },
  {
    call: 'GET /bookings',
    summary: 'Find bookings by name, phone, email or ticket code',
    access: 'member',
    query: schemas.guestSearch,
    handle: (ctx) => searchBookings(ctx, ctx.query.q),
  },
  {
    call: 'GET /bookings/:id',
    summary: 'Read a booking',
    access: 'member',
    handle: (ctx) => getBooking(ctx, ctx.params.id),
  },
  {
    call: 'GET /bookings/:id/history',
    summary: 'Who made a booking and who changed what',
    access: 'member',
    async handle(ctx) {
      const history = await listHistory(ctx, ctx.params.id);
      return found(history.length > 0 && history);
    },
  },
  {
    call: 'PATCH /bookings/:id',
    summary: 'Edit, move, cancel or restore a booking',
    access: 'owner',
    body: schemas.bookingChanges,
    handle: editHandler((ctx) => ctx.body),
  },
  {
    call: 'PUT /bookings/:id/no-show',
    summary: 'Mark a party as not having come. It keeps its seats',
    access: 'member',
    body: noShow,
    handle: editHandler((ctx) => ctx.body),
  },
  {
    call: 'POST /bookings/:id/release',
    summary: 'Cancel a no-show without an email, to free its seats',
    access: 'owner',
    handle: editHandler(
      (_ctx, booking) => {
        if (isNoShow(booking)) return { status: 'cancelled' };
        throw conflict('not_no_show', 'That party has boarded or is no longer a no-show.');
      },
      { silent: true },
    ),
  },
];
