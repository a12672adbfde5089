import * as schemas from '#domain/departures/schemas.js';
import { dateRange, LIMITS, optionalRange } from '#domain/fields.js';
import { KEPT_DAYS, repeatDates } from '#domain/time.js';
import { beginMove, cancelDeparture, finishMove } from './postponing.js';
import { summariseDays } from './queries.js';
import { changeBoats, createDepartures, lockDeparture, requireOpen } from './scheduling.js';
import { comingDays, getDeparture, listDepartures } from './view.js';

const editHandler = (change) => async (ctx) => {
  const { id } = ctx.params;
  await change(ctx, await lockDeparture(ctx, id));
  ctx.announce('departure', { id });
  return getDeparture(ctx, id);
};

// Boats change between the two halves of a move, so that only the final boats must be free at the
// final time. A repeated request finds nothing to move, and so tells nobody twice.
const editDeparture = editHandler(async (ctx, departure) => {
  // Guests hold tickets for the old time, so moving their trip is always a postponement.
  const implied = departure.seatsBooked > 0 ? 'other' : undefined;
  const { date = departure.date, time = departure.time, reason = implied, boatIds } = ctx.body;
  const moves = date !== departure.date || time !== departure.time;
  requireOpen(departure);
  if (moves) await beginMove(ctx, departure, { date, time, reason });
  if (boatIds) await changeBoats(ctx, departure, boatIds);
  if (moves) await finishMove(ctx, departure);
});

export const routes = [
  {
    call: 'GET /departures',
    summary: 'List the departures that run on a range of dates; by default today and tomorrow',
    access: 'member',
    query: optionalRange(LIMITS.rangeDays),
    handle: (ctx) =>
      listDepartures(ctx, ctx.query.from ? ctx.query : comingDays(ctx, KEPT_DAYS.manifests)),
  },
  {
    call: 'GET /departures/:id',
    summary: 'Read a departure',
    access: 'member',
    handle: (ctx) => getDeparture(ctx, ctx.params.id),
  },
  {
    call: 'GET /calendar',
    summary: 'Count the trips and seats of each day',
    access: 'member',
    query: dateRange(LIMITS.rangeDays),
    handle: (ctx) => summariseDays(ctx, ctx.query),
  },
  {
    call: 'POST /departures',
    summary: 'Add a departure on one or several boats',
    access: 'owner',
    body: schemas.newDeparture,
    status: 201,
    handle: async (ctx) => (await createDepartures(ctx, ctx.body, [ctx.body.date]))[0],
  },
  {
    call: 'POST /departure-series',
    summary: 'Add a departure and its repeats, all or none',
    access: 'owner',
    body: schemas.newSeries,
    status: 201,
    handle: (ctx) => createDepartures(ctx, ctx.body, repeatDates(ctx.body)),
  },
  {
    call: 'PATCH /departures/:id',
    summary: 'Change a departure’s time or boats',
    access: 'owner',
    body: schemas.departureChanges,
    handle: editDeparture,
  },
  {
    call: 'POST /departures/:id/postpone',
    summary: 'Postpone a departure and tell its guests and crew',
    access: 'owner',
    body: schemas.postponement,
    handle: editDeparture,
  },
  {
    call: 'POST /departures/:id/cancel',
    summary: 'Cancel a departure and tell its guests and crew',
    access: 'owner',
    handle: editHandler(cancelDeparture),
  },
];
