import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit.js';
import * as schemas from '#domain/departures/schemas.js';
import { minutesApart, seriesStarts } from '#domain/departures/timetable.js';
import { dateRange, LIMITS, optionalRange } from '#domain/fields.js';
import { KEPT_DAYS } from '#domain/time.js';
import { invalid } from '#server/http/refusals.js';
import { refusalFor } from './boat-checks.js';
import { applyPlan } from './changes/applying.js';
import { planChange } from './changes/planning.js';
import { summariseDays } from './queries.js';
import * as replies from './replies.js';
import { createDepartures, lockDepartures } from './scheduling.js';
import { comingDays, getDeparture, listDepartures } from './view.js';

/** A change to one departure needs no preview: its first problem is the answer. */
async function changeOne(ctx, change) {
  const plan = await planChange(ctx, await lockDepartures(ctx, [ctx.params.id]), change);
  if (plan.problems.length) throw refusalFor(plan.problems[0]);
  const changeId = await applyPlan(ctx, plan);
  return { ...(await getDeparture(ctx, ctx.params.id)), changeId };
}

async function postpone(ctx) {
  const departure = await getDeparture(ctx, ctx.params.id);
  // A trip that was already postponed to this time is getting the same request again.
  if (!minutesApart(departure, ctx.body) && !departure.postponedFrom)
    throw invalid({ time: schemas.SAME_TIME });
  return changeOne(ctx, ctx.body);
}

function createSeries(ctx) {
  const shared = { ...omit(ctx.body, 'times', 'weekdays', 'until'), seriesId: randomUUID() };
  return createDepartures(
    ctx,
    seriesStarts(ctx.body).map((start) => ({ ...shared, ...start })),
  );
}

export const routes = [
  {
    call: 'GET /departures',
    operation: 'listDepartures',
    summary: 'List the departures that run on a range of dates; by default today and tomorrow',
    access: 'member',
    query: optionalRange(LIMITS.rangeDays),
    reply: replies.departures,
    handle: (ctx) =>
      listDepartures(ctx, ctx.query.from ? ctx.query : comingDays(ctx, KEPT_DAYS.manifests)),
  },
  {
    call: 'GET /departures/:id',
    operation: 'getDeparture',
    summary: 'Read a departure',
    access: 'member',
    reply: replies.departure,
    handle: (ctx) => getDeparture(ctx, ctx.params.id),
  },
  {
    call: 'GET /calendar',
    operation: 'getCalendar',
    summary: 'Count the trips and seats of each day',
    access: 'member',
    query: dateRange(LIMITS.rangeDays),
    reply: replies.calendar,
    handle: (ctx) => summariseDays(ctx, ctx.query),
  },
  {
    call: 'POST /departures',
    operation: 'createDeparture',
    summary: 'Add a departure on one or several boats',
    access: 'owner',
    body: schemas.newDeparture,
    status: 201,
    reply: replies.departure,
    handle: async (ctx) => (await createDepartures(ctx, [ctx.body]))[0],
  },
  {
    call: 'POST /departure-series',
    operation: 'createDepartureSeries',
    summary: 'Add departures at one or several times on chosen weekdays, all or none',
    access: 'owner',
    body: schemas.newSeries,
    status: 201,
    reply: replies.departures,
    handle: createSeries,
  },
  {
    call: 'PATCH /departures/:id',
    operation: 'editDeparture',
    summary: 'Change a departure’s time, boats, meeting point, privacy or weather flag',
    access: 'owner',
    body: schemas.departureChanges,
    reply: replies.changedDeparture,
    handle: (ctx) => changeOne(ctx, ctx.body),
  },
  {
    call: 'POST /departures/:id/postpone',
    operation: 'postponeDeparture',
    summary: 'Postpone a departure and tell its guests and crew',
    access: 'owner',
    body: schemas.postponement,
    reply: replies.changedDeparture,
    handle: postpone,
  },
  {
    call: 'POST /departures/:id/cancel',
    operation: 'cancelDeparture',
    summary: 'Cancel a departure and tell its guests and crew',
    access: 'owner',
    reply: replies.changedDeparture,
    handle: (ctx) => changeOne(ctx, { action: 'cancel' }),
  },
];
