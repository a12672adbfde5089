import keyBy from 'lodash/keyBy.js';
import { boatChanges, logbookPage, newBoat } from '#domain/fleet/schemas.js';
import { addDays, datesBetween } from '#domain/time.js';
import { firstFew, tripName } from '#domain/words.js';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '#server/db/records.js';
import { today } from '#server/departures/view.js';
import { listHeadCounts } from '#server/boarding/head-counts/queries.js';
import { conflict } from '#server/http/refusals.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import * as queries from './queries.js';

/** Ended trips keep the capacity that they ran with. */
async function resizeComingTrips(ctx, boat) {
  const trips = await queries.lockComingTrips(ctx, boat.id);
  const stranded = trips.filter((trip) => trip.seatsBooked > boat.seats);
  if (stranded.length) {
    const names = firstFew(
      stranded.map((trip) => `${tripName(trip)} (${trip.seatsBooked} booked)`),
    );
    throw conflict(
      'has_bookings',
      `Guests would lose their seats on ${names.join('; ')}. Move them first.`,
      { departures: stranded },
    );
  }
  await queries.setTripCapacity(
    ctx,
    boat,
    trips.map(({ id }) => id),
  );
  for (const { id } of trips) ctx.announce('departure', { id });
}

const boatInPath = (ctx) => getRecord(ctx, 'boats', ctx.params.id);

export const routes = [
  { call: 'GET /boats', summary: 'List boats', access: 'member', handle: queries.listBoats },
  {
    call: 'GET /boats/:id',
    summary: 'A boat with its coming trips and its use on each of the last 30 days',
    access: 'member',
    async handle(ctx) {
      const boat = await boatInPath(ctx);
      const range = { from: addDays(today(ctx), -29), to: today(ctx) };
      const used = keyBy(await queries.dailyUse(ctx, boat.id, range), 'date');
      return {
        ...boat,
        comingTrips: await queries.listTripsAfter(ctx, boat.id, ctx.now),
        days: datesBetween(range.from, range.to).map(
          (date) => used[date] ?? { date, trips: 0, guests: 0, seats: 0 },
        ),
      };
    },
  },
  {
    call: 'GET /boats/:id/logbook',
    summary: 'Twenty past trips with their head counts; for more, give the last endAt as `before`',
    access: 'member',
    query: logbookPage,
    async handle(ctx) {
      const { id } = await boatInPath(ctx);
      const trips = await queries.listTripsBefore(ctx, id, ctx.query.before ?? ctx.now);
      const counts = await listHeadCounts(
        ctx,
        trips.map((trip) => trip.id),
      );
      return trips.map((trip) => ({
        ...trip,
        headCounts: counts.filter(({ departureId }) => departureId === trip.id),
      }));
    },
  },
  {
    call: 'POST /boats',
    summary: 'Add a boat',
    access: 'owner',
    body: newBoat,
    status: 201,
    async handle(ctx) {
      const boat = await insertRecord(ctx, 'boats', ctx.body);
      await requirePlan(ctx, 'boats');
      ctx.announce('boat', { id: boat.id });
      return boat;
    },
  },
  {
    call: 'PATCH /boats/:id',
    summary: 'Edit a boat. Its seats change on every trip that has not ended',
    access: 'owner',
    body: boatChanges,
    async handle(ctx) {
      const before = await boatInPath(ctx);
      const boat = await updateRecord(ctx, 'boats', before.id, ctx.body);
      if (boat.active && !before.active) await requirePlan(ctx, 'boats');
      if (boat.seats !== before.seats) await resizeComingTrips(ctx, boat);
      ctx.announce('boat', { id: boat.id });
      return boat;
    },
  },
  {
    call: 'DELETE /boats/:id',
    summary: 'Delete a boat that has no history',
    access: 'owner',
    async handle(ctx) {
      const { id, name } = await boatInPath(ctx);
      if (await queries.findHistory(ctx, id)) {
        throw conflict('has_history', `${name} has history to keep. Make it inactive instead.`);
      }
      await deleteRecord(ctx, 'boats', id);
      await queries.dropFromActivities(ctx, id);
      ctx.announce('boat', { id });
    },
  },
];
