import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { z } from 'zod';
import { boatChanges, comingPage, logbookPage, newBoat } from '#domain/fleet/schemas.js';
import { addDays, datesBetween } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import { listLogbook } from '#server/boarding/sailings/queries.js';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '#server/db/records.js';
import { departures } from '#server/departures/replies.js';
import { announceDepartures, today } from '#server/departures/view.js';
import { conflict } from '#server/http/refusals.js';
import * as replies from '../replies.js';
import * as queries from './queries.js';

/** Ended trips keep the capacity that they ran with. */
async function resizeComingTrips(ctx, boat, before) {
  const trips = await queries.lockComingTrips(ctx, boat.id);
  const stranded = trips.filter(
    (trip) => trip.seatsBooked + trip.seatsHeld + trip.guestsUnseated > boat.seats,
  );
  if (stranded.length && boat.seats < before.seats) {
    const where =
      stranded.length === 1 ? tripName(stranded[0], ctx.company) : `${stranded.length} trips`;
    throw conflict(
      'has_bookings',
      `Seats that are taken would be lost on ${where}. Move or release them first.`,
      {
        departures: stranded,
      },
    );
  }
  const ids = trips.map(({ id }) => id);
  await queries.setTripCapacity(ctx, boat, ids);
  announceDepartures(ctx, ids);
}

async function readLogbook(ctx, boatId) {
  const trips = await queries.listLogbookTrips(ctx, boatId, ctx.query.before);
  const log = await listLogbook(
    ctx,
    boatId,
    trips.map(({ id }) => id),
  );
  const [headCounts, sailings] = [log.headCounts, log.sailings].map((list) =>
    groupBy(list, 'departureId'),
  );
  return trips.map((trip) => ({
    ...trip,
    headCounts: headCounts[trip.id] ?? [],
    sailings: sailings[trip.id] ?? [],
  }));
}

const boatInPath = (ctx) => getRecord(ctx, 'boats', ctx.params.id);

export const routes = [
  {
    call: 'GET /boats',
    operation: 'listBoats',
    summary: 'List boats',
    access: 'member',
    reply: z.array(replies.boat),
    handle: queries.listBoats,
  },
  {
    call: 'GET /boats/:id',
    operation: 'getBoat',
    summary: 'A boat with its coming trips and its use on each of the last 30 days',
    access: 'member',
    reply: replies.boatWithUse,
    async handle(ctx) {
      const boat = await boatInPath(ctx);
      const range = { from: addDays(today(ctx), -29), to: today(ctx) };
      const used = keyBy(await queries.dailyUse(ctx, boat.id, range), 'date');
      return {
        ...boat,
        comingTrips: await queries.listComingTrips(ctx, boat.id, ctx.now),
        ...(await queries.countComingTrips(ctx, boat.id)),
        days: datesBetween(range.from, range.to).map(
          (date) => used[date] ?? { date, trips: 0, guests: 0, seats: 0 },
        ),
      };
    },
  },
  {
    call: 'GET /boats/:id/coming-trips',
    operation: 'listComingTrips',
    summary: 'Twenty coming trips; for more, give the last endAt as `after`',
    access: 'member',
    query: comingPage,
    reply: departures,
    handle: async (ctx) =>
      queries.listComingTrips(ctx, (await boatInPath(ctx)).id, ctx.query.after ?? ctx.now),
  },
  {
    call: 'GET /boats/:id/logbook',
    operation: 'getLogbook',
    summary: 'Twenty past trips with their sailings; for more, give the last endAt as `before`',
    access: 'member',
    query: logbookPage,
    snapshot: true,
    reply: replies.logbook,
    handle: async (ctx) => readLogbook(ctx, (await boatInPath(ctx)).id),
  },
  {
    call: 'POST /boats',
    operation: 'createBoat',
    summary: 'Add a boat',
    access: 'owner',
    body: newBoat,
    status: 201,
    reply: replies.boat,
    async handle(ctx) {
      const boat = await insertRecord(ctx, 'boats', ctx.body);
      await requirePlan(ctx, 'boats');
      ctx.announce('boat', { id: boat.id });
      return boat;
    },
  },
  {
    call: 'PATCH /boats/:id',
    operation: 'editBoat',
    summary: 'Edit a boat. Its seats change on every trip that has not ended',
    access: 'owner',
    body: boatChanges,
    reply: replies.boat,
    async handle(ctx) {
      const before = await boatInPath(ctx);
      const boat = await updateRecord(ctx, 'boats', before.id, ctx.body);
      if (boat.active && !before.active) await requirePlan(ctx, 'boats');
      if (boat.seats !== before.seats) await resizeComingTrips(ctx, boat, before);
      ctx.announce('boat', { id: boat.id });
      return boat;
    },
  },
  {
    call: 'DELETE /boats/:id',
    operation: 'deleteBoat',
    summary: 'Delete a boat that has no history',
    access: 'owner',
    reply: z.object({}),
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
