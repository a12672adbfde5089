import { newDowntime } from '#domain/fleet/schemas.js';
import { toInstant } from '#domain/time.js';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '#server/db/records.js';
import { skippedTime } from '#server/departures/scheduling.js';
import { getDepartures } from '#server/departures/view.js';
import { listDowntimes, listStrandedTrips, lockOverlappedTrips } from './queries.js';

function instantOf({ body, company }, field) {
  const local = body[field];
  const instant = local && toInstant(local.date, local.time, company.timeZone);
  if (local && !instant) throw skippedTime(local, field);
  return instant;
}

async function announceTrips(ctx, downtime) {
  const ids = (await lockOverlappedTrips(ctx, downtime)).map(({ id }) => id);
  for (const id of ids) ctx.announce('departure', { id });
  ctx.announce('boat', { id: downtime.boatId });
  return ids;
}

export const routes = [
  {
    call: 'GET /downtimes',
    summary: 'Coming and recent times out of service',
    access: 'member',
    handle: listDowntimes,
  },
  {
    call: 'GET /stranded-trips',
    summary: 'The next 100 departures with a boat out of service',
    access: 'member',
    handle: listStrandedTrips,
  },
  {
    call: 'POST /downtimes',
    summary: 'Take a boat out of service, whatever is booked on it',
    access: 'owner',
    body: newDowntime,
    status: 201,
    async handle(ctx) {
      const { boatId, reason } = ctx.body;
      const span = { startAt: instantOf(ctx, 'from') ?? ctx.now, endAt: instantOf(ctx, 'until') };
      const downtime = await insertRecord(ctx, 'downtimes', { boatId, reason, ...span });
      return { ...downtime, departureIds: await announceTrips(ctx, downtime) };
    },
  },
  {
    call: 'POST /downtimes/:id/end',
    summary: 'Put a boat back in service now, or call off downtime that has not begun',
    access: 'owner',
    async handle(ctx) {
      const downtime = await getRecord(ctx, 'downtimes', ctx.params.id);
      if (downtime.endAt && downtime.endAt <= ctx.now) return;
      const trips = await getDepartures(ctx, await announceTrips(ctx, downtime));
      // A boat mended ten minutes after its trip was due can still sail that trip.
      const due = trips.find((trip) => trip.startAt < ctx.now && ctx.now < trip.endAt);
      const endAt = due?.startAt ?? ctx.now;
      if (endAt > downtime.startAt) await updateRecord(ctx, 'downtimes', downtime.id, { endAt });
      else await deleteRecord(ctx, 'downtimes', downtime.id);
    },
  },
];
