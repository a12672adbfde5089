import { z } from 'zod';
import { canReschedule } from '#domain/boarding/sailings.js';
import * as schemas from '#domain/departures/schemas.js';
import { id } from '#domain/fields.js';
import { getRecord } from '#server/db/records.js';
import { conflict, invalid } from '#server/http/refusals.js';
import { lockDepartures, requireDepartures } from '../scheduling.js';
import { today } from '../view.js';
import { applyPlan } from './applying.js';
import { planChange } from './planning.js';
import { deleteUnseated, listSelected, listUnseated } from './queries.js';
import * as replies from './replies.js';
import { describeChoice, describePlan } from './view.js';

async function listChoices(ctx) {
  const first = today(ctx);
  const from = ctx.query.from > first ? ctx.query.from : first;
  const trips = await listSelected(ctx, { ...ctx.query, from }, schemas.MOST_TRIPS + 1);
  if (trips.length > schemas.MOST_TRIPS)
    throw invalid({ to: `More than ${schemas.MOST_TRIPS} departures match. Choose fewer` });
  return trips
    .filter((trip) => canReschedule(trip, first))
    .map((trip) => describeChoice(trip, ctx.now));
}

async function preview(ctx) {
  const trips = await requireDepartures(ctx, ctx.body.departureIds);
  return describePlan(await planChange(ctx, trips, ctx.body));
}

async function confirm(ctx) {
  const plan = await planChange(ctx, await lockDepartures(ctx, ctx.body.departureIds), ctx.body);
  const described = describePlan(plan);
  const { problems, fingerprint } = described;
  if (problems.length) throw conflict(problems[0].code, problems[0].message, { problems });
  if (fingerprint !== ctx.body.fingerprint) {
    throw conflict(
      'bookings_changed',
      'Trips or bookings have changed since the preview. Check the new one.',
    );
  }
  return { ...described, changeId: await applyPlan(ctx, plan) };
}

export const routes = [
  {
    call: 'GET /departure-choices',
    operation: 'listDepartureChoices',
    summary: 'List in brief the departures that can still be changed, to choose among them',
    access: 'owner',
    query: schemas.tripSelection,
    reply: z.array(replies.choice),
    handle: listChoices,
  },
  {
    call: 'POST /departure-changes/preview',
    operation: 'previewDepartureChange',
    summary: 'See what retiming, editing, cancelling or rebooking some departures would do',
    access: 'owner',
    body: schemas.tripChange,
    bodyLimit: '1mb',
    snapshot: true,
    reply: replies.preview,
    handle: preview,
  },
  {
    call: 'POST /departure-changes',
    operation: 'changeDepartures',
    summary: 'Carry out a preview, whole or not at all, and tell each guest and crew member once',
    access: 'owner',
    body: schemas.confirmedChange,
    bodyLimit: '1mb',
    reply: replies.change,
    handle: confirm,
  },
  {
    call: 'GET /unseated-bookings',
    operation: 'listUnseatedBookings',
    summary: 'List the parties that rebooking could not seat, until each is moved or dismissed',
    access: 'owner',
    reply: replies.unseatedBookings,
    handle: listUnseated,
  },
  {
    call: 'DELETE /unseated-bookings/:id',
    operation: 'dismissUnseatedBooking',
    summary: 'Take a booking’s party off that list',
    access: 'owner',
    params: z.object({ id: id.meta({ table: 'bookings' }) }),
    reply: z.object({}),
    async handle(ctx) {
      const booking = await getRecord(ctx, 'bookings', ctx.params.id);
      const party = (await listUnseated(ctx)).find(({ bookingIds }) =>
        bookingIds.includes(booking.id),
      );
      await deleteUnseated(ctx, party?.bookingIds ?? []);
      ctx.announce('booking', { id: booking.id, departureId: booking.departureId });
    },
  },
];
