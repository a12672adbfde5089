import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { canKeepSeats } from '#domain/bookings/holds.js';
import { holdRelease, newHold, newHoldSeries } from '#domain/bookings/schemas.js';
import { boatOn, isOpen, sameBoatOrSuggested } from '#domain/bookings/seats.js';
import { isOwner } from '#domain/crew/roster.js';
import { LIMITS } from '#domain/fields.js';
import { addDays, addMinutes } from '#domain/time.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import {
  announceDepartures,
  getDeparture,
  selectDepartures,
  today,
} from '#server/departures/view.js';
import { conflict, forbidden, found, invalid } from '#server/http/refusals.js';
import { isOwnHold } from './drawing.js';
import { findHold, insertHolds, releaseHolds, releaseLaterHolds } from './queries.js';
import * as replies from './replies.js';

/** A party can be written down after its boat has left, but nothing can be set aside on it. */
async function departureToHold(ctx) {
  const departure = await getDeparture(ctx, ctx.body.departureId);
  const boat = boatOn(departure, ctx.body.boatId);
  if (isOpen(departure) && boat?.lastLeg) throw conflict('boat_full', `${boat.name} has left.`);
  return departure;
}

/** Open trips of the same activity at the same time of day, for a year after this one. */
async function laterTrips(ctx, { activityId, date, time }) {
  const trips = await selectDepartures(
    ctx,
    'd.date > $2 and d.date <= $3 and d.time = $4 and d.activity_id = $5 order by d.start_at, d.id',
    [date, addDays(date, LIMITS.rangeDays), time, activityId],
  );
  return trips.filter((trip) => isOpen(trip) && !trip.private);
}

async function holdSeries(ctx) {
  const { boatId, seats, label, releaseMinutesBefore: before = null } = ctx.body;
  await requirePlan(ctx, 'holds');
  const seriesId = randomUUID();
  const holdOn = (trip, boat) => ({
    id: randomUUID(),
    departureId: trip.id,
    boatId: boat.boatId,
    releaseAt: before === null ? null : addMinutes(trip.startAt, -before),
    seats,
    label,
    seriesId,
  });

  const first = await departureToHold(ctx);
  const [holds, skipped] = [[holdOn(first, { boatId })], []];
  for (const trip of await laterTrips(ctx, first)) {
    const boat = sameBoatOrSuggested(trip, boatId, seats);
    if (boat) holds.push(holdOn(trip, boat));
    else skipped.push({ departureId: trip.id, date: trip.date });
  }
  announceDepartures(
    ctx,
    holds.map((hold) => hold.departureId),
  );
  return { holds: await insertHolds(ctx, holds), skipped };
}

export const routes = [
  {
    call: 'POST /holds',
    operation: 'createHold',
    summary: 'Set seats aside: an Owner for anyone, or any member for their own device',
    access: 'member',
    body: newHold,
    status: 201,
    reply: replies.hold,
    async handle(ctx) {
      const { id = randomUUID(), forDevice, ...wanted } = ctx.body;
      if (!forDevice && !isOwner(ctx.member)) throw forbidden();
      const earlier = await findHold(ctx, id);
      if (earlier) {
        ctx.status = 200;
        return earlier;
      }
      const departure = await departureToHold(ctx);
      await requirePlan(ctx, 'holds');
      if (forDevice && !canKeepSeats(departure, today(ctx)))
        throw invalid({ departureId: 'A device can hold seats only for today and tomorrow' });

      const deviceId = forDevice ? ctx.deviceId : null;
      const [hold] = await insertHolds(ctx, [{ ...wanted, id, deviceId }]);
      ctx.announce('departure', { id: departure.id });
      return hold;
    },
  },
  {
    call: 'POST /hold-series',
    operation: 'createHoldSeries',
    summary: 'Hold seats on a trip, and on each later one of its activity and time that has room',
    access: 'owner',
    body: newHoldSeries,
    status: 201,
    reply: replies.holdSeries,
    handle: holdSeries,
  },
  {
    call: 'DELETE /holds/:id',
    operation: 'releaseHold',
    summary: 'Free what is left of a hold. Staff can release only their own device’s',
    access: 'member',
    query: holdRelease,
    reply: z.object({}),
    async handle(ctx) {
      const hold = found(await findHold(ctx, ctx.params.id));
      if (!isOwner(ctx.member) && !(await isOwnHold(ctx, hold))) throw forbidden();
      await releaseHolds(ctx, [hold.id]);
      if (ctx.query.later) await releaseLaterHolds(ctx, hold);
    },
  },
];
