import { z } from 'zod';
import { BOAT_TYPES } from '#domain/fleet/boats.js';
import { headCount, sailing } from '#server/boarding/shapes.js';
import { departure, departures } from '#server/departures/replies.js';

const id = z.guid();
const instant = z.iso.datetime();
const date = z.iso.date();

export const boat = z
  .object({
    id,
    name: z.string(),
    type: z.enum(BOAT_TYPES),
    capacity: z.int(),
    minCrew: z.int(),
    active: z.boolean(),
    registration: z.string(),
    notes: z.string(),
    usualCaptainId: id.nullable(),
    usualDeckhandIds: z.array(id),
  })
  .meta({ id: 'Boat' });

export const boatWithUse = boat.extend({
  comingTrips: departures.meta({ description: 'The first 20' }),
  comingCount: z.int(),
  days: z.array(z.object({ date, trips: z.int(), guests: z.int(), seats: z.int() })),
});

export const logbook = z.array(
  departure.extend({ headCounts: z.array(headCount), sailings: z.array(sailing) }),
);

export const downtime = z
  .object({ id, boatId: id, reason: z.string(), startAt: instant, endAt: instant.nullable() })
  .meta({ id: 'Downtime' });
export const newDowntime = downtime.extend({ departureIds: z.array(id) });

export const strandedBoats = z.array(
  z.object({
    id,
    name: z.string(),
    trips: z.int(),
    guests: z.int(),
  }),
);

export const fault = z
  .object({
    id,
    boatId: id,
    description: z.string(),
    canSail: z.boolean(),
    memberId: id,
    reportedAt: instant,
    resolvedAt: instant.nullable(),
  })
  .meta({ id: 'Fault' });
export const faults = z.array(fault.extend({ memberName: z.string() }));

export const datedItem = z
  .object({
    id,
    boatId: id.nullable(),
    memberId: id.nullable(),
    title: z.string(),
    dueOn: date,
    repeatMonths: z.int().nullable(),
    doneOn: date.nullable(),
  })
  .meta({ id: 'DatedItem' });
