import { z } from 'zod';
import { skippedTimeMessage } from '#domain/departures/changes.js';
import { isOver } from '#domain/fleet/obstacles.js';
import { newDowntime, strandedFilter } from '#domain/fleet/schemas.js';
import { toInstant } from '#domain/time.js';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '#server/db/records.js';
import { departures } from '#server/departures/replies.js';
import { announceDepartures, getDepartures } from '#server/departures/view.js';
import { invalid } from '#server/http/refusals.js';
import * as replies from '../replies.js';
import * as queries from './queries.js';

function instantOf({ body, company }, field) {
  const local = body[field];
  const instant = local && toInstant(local.date, local.time, company.timeZone);
  if (local && !instant) throw invalid({ [field]: skippedTimeMessage(local, company) });
  return instant;
}

async function lockAndAnnounceTrips(ctx, downtime) {
  const ids = (await queries.lockOverlappedTrips(ctx, downtime)).map(({ id }) => id);
  announceDepartures(ctx, ids);
  ctx.announce('boat', { id: downtime.boatId });
  return ids;
}

export const routes = [
  {
    call: 'GET /downtimes',
    operation: 'listDowntimes',
    summary: 'Coming and recent times out of service',
    access: 'member',
    reply: z.array(replies.downtime),
    handle: queries.listDowntimes,
  },
  {
    call: 'GET /stranded-trips',
    operation: 'listStrandedTrips',
    summary: 'The coming departures with a boat, or the given one, out of service',
    access: 'member',
    query: strandedFilter,
    reply: departures,
    async handle(ctx) {
      const boat = ctx.query.boatId && (await getRecord(ctx, 'boats', ctx.query.boatId));
      return getDepartures(ctx, await queries.listStrandedIds(ctx, boat?.id));
    },
  },
  {
    call: 'GET /stranded-boats',
    operation: 'listStrandedBoats',
    summary: 'For each boat out of service, how many coming trips and guests that affects',
    access: 'member',
    reply: replies.strandedBoats,
    handle: queries.listStrandedBoats,
  },
  {
    call: 'POST /downtimes',
    operation: 'createDowntime',
    summary: 'Take a boat out of service, whatever is booked on it',
    access: 'owner',
    body: newDowntime,
    status: 201,
    reply: replies.newDowntime,
    async handle(ctx) {
      const { boatId, reason } = ctx.body;
      const span = { startAt: instantOf(ctx, 'from') ?? ctx.now, endAt: instantOf(ctx, 'until') };
      const wanted = { boatId, reason, ...span };
      const downtime =
        (await queries.findRepeat(ctx, wanted)) ?? (await insertRecord(ctx, 'downtimes', wanted));
      return { ...downtime, departureIds: await lockAndAnnounceTrips(ctx, downtime) };
    },
  },
  {
    call: 'POST /downtimes/:id/end',
    operation: 'endDowntime',
    summary: 'Put a boat back in service now, or call off downtime that has not begun',
    access: 'owner',
    reply: z.object({}),
    async handle(ctx) {
      const downtime = await getRecord(ctx, 'downtimes', ctx.params.id);
      if (isOver(downtime, ctx.now)) return;
      await lockAndAnnounceTrips(ctx, downtime);
      const begun = downtime.startAt < ctx.now;
      if (begun) await updateRecord(ctx, 'downtimes', downtime.id, { endAt: ctx.now });
      else await deleteRecord(ctx, 'downtimes', downtime.id);
    },
  },
];
