import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import { z } from 'zod';
import { isNoShow } from '#domain/boarding/aboard.js';
import { noShow } from '#domain/boarding/schemas.js';
import * as schemas from '#domain/bookings/schemas.js';
import { sameBoatOrSuggested } from '#domain/bookings/seats.js';
import { subscribed } from '#server/accounts/plan/allowance.js';
import { getDeparture } from '#server/departures/view.js';
import { conflict, found } from '#server/http/refusals.js';
import { bookInBatch } from './batches.js';
import { bookParty } from './booking.js';
import { changeBookings } from './editing.js';
import { listHistory } from './queries.js';
import * as replies from './replies.js';
import { getBooking, getBookings } from './view.js';
import { withdrawWalkUp } from './withdrawing.js';

/** A party that moves with no boat named keeps its own if it can, or gets the suggested one. */
async function withBoat(ctx, edits) {
  if (!edits.departureId || edits.boatId) return edits;
  const booking = await getBooking(ctx, edits.id);
  if (booking.departureId === edits.departureId) return edits;
  const { partySize } = { ...booking, ...edits };
  const departure = await getDeparture(ctx, edits.departureId);
  const boat = sameBoatOrSuggested(departure, booking.boatId, partySize);
  return { ...edits, boatId: (boat ?? departure.boats[0]).boatId };
}

async function changeOne(ctx, edits, options) {
  await changeBookings(ctx, [await withBoat(ctx, { ...edits, id: ctx.params.id })], options);
  return getBooking(ctx, ctx.params.id);
}

/** One statement makes a booking, unless there is a monthly limit to count or a hold to draw on. */
const isOneStatement = (ctx) => subscribed(ctx) && !ctx.body.holdId && !ctx.body.ticketCode;

export const routes = [
  {
    call: 'POST /bookings',
    operation: 'createBooking',
    summary: 'Book a party on a boat. A repeated id answers 200 with the same booking',
    access: 'member',
    body: schemas.newBooking,
    status: 201,
    reply: replies.booking,
    unlocked: isOneStatement,
    shortcut: (ctx) => isOneStatement(ctx) && bookInBatch(ctx, ctx.body),
    async handle(ctx) {
      const answer = await bookParty(ctx, ctx.body, [{ id: ctx.body.id, writeKey: ctx.writeKey }]);
      return Array.isArray(answer) ? answer[0] : answer;
    },
  },
  {
    call: 'POST /split-bookings',
    operation: 'createSplitBooking',
    summary: 'Book one party over several boats, all or none',
    access: 'member',
    body: schemas.splitBooking,
    status: 201,
    reply: z.array(replies.booking),
    handle: (ctx) => bookParty(ctx, ctx.body, ctx.body.parts),
  },
  {
    call: 'GET /bookings/:id',
    operation: 'getBooking',
    summary: 'Read a booking',
    access: 'member',
    reply: replies.booking,
    handle: (ctx) => getBooking(ctx, ctx.params.id),
  },
  {
    call: 'GET /bookings/:id/history',
    operation: 'getBookingHistory',
    summary: 'Who made a booking and who changed what',
    access: 'member',
    reply: replies.history,
    async handle(ctx) {
      const history = await listHistory(ctx, ctx.params.id);
      return found(history.length > 0 && history);
    },
  },
  {
    call: 'PATCH /bookings/:id',
    operation: 'updateBooking',
    summary: 'Edit, move, cancel or restore a booking',
    access: 'owner',
    body: schemas.bookingChanges,
    reply: replies.booking,
    handle: (ctx) => changeOne(ctx, ctx.body, ctx.body),
  },
  {
    call: 'PATCH /split-bookings',
    operation: 'updateSplitBooking',
    summary: 'Change several parts of a split party, all or none. The party is told once',
    access: 'owner',
    body: schemas.partyChanges,
    reply: z.array(replies.booking),
    async handle(ctx) {
      const { parts } = ctx.body;
      const placed = [];
      for (const part of parts) placed.push(await withBoat(ctx, part));
      await changeBookings(ctx, placed, ctx.body);
      const changed = keyBy(await getBookings(ctx, map(parts, 'id')), 'id');
      return parts.map(({ id }) => changed[id]);
    },
  },
  {
    call: 'POST /bookings/:id/withdraw',
    operation: 'withdrawWalkUp',
    summary: 'Take back one’s own booking named "Walk-up". Its seats return to their hold',
    access: 'member',
    reply: replies.booking,
    async handle(ctx) {
      await withdrawWalkUp(ctx, ctx.params.id);
      return getBooking(ctx, ctx.params.id);
    },
  },
  {
    call: 'PUT /bookings/:id/no-show',
    operation: 'setNoShow',
    summary: 'Mark a party as not having come. It keeps its seats',
    access: 'member',
    body: noShow,
    reply: replies.booking,
    handle: (ctx) => changeOne(ctx, ctx.body),
  },
  {
    call: 'POST /bookings/:id/release',
    operation: 'releaseNoShow',
    summary: 'Cancel a no-show without an email, to free its seats',
    access: 'owner',
    reply: replies.booking,
    async handle(ctx) {
      if (!isNoShow(await getBooking(ctx, ctx.params.id)))
        throw conflict('not_no_show', 'That party has boarded or is no longer a no-show.');
      return changeOne(ctx, { status: 'cancelled' }, { mail: false });
    },
  },
];
