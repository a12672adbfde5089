import { z } from 'zod';
import { STAFF_ROLES } from '#domain/crew/roster.js';
import { departure, departures } from '#server/departures/replies.js';
import { datedItem } from '#server/fleet/replies.js';
import { member } from './members/replies.js';

const id = z.guid();
const post = z.enum(STAFF_ROLES);

export const invite = z
  .object({
    id,
    code: z.string(),
    role: z.enum(STAFF_ROLES),
    memberId: id.nullable(),
    expiresAt: z.iso.datetime(),
    used: z.boolean(),
  })
  .meta({ id: 'InviteCode' });

export const dayOff = z
  .object({
    id,
    memberId: id,
    date: z.iso.date(),
    fromTime: z.string().nullable(),
    toTime: z.string().nullable(),
    note: z.string(),
  })
  .meta({ id: 'Unavailability' });
export const daysOff = z.array(dayOff);

const { activityName, date, time, endDate, endTime } = departure.shape;
export const rosteredTrips = z.array(
  z.object({ id, activityName, date, time, endDate, endTime, boatName: z.string() }),
);

export const rota = z.object({
  from: date,
  to: date,
  departures,
  members: z.array(member),
  unavailability: daysOff,
  certificates: z.array(datedItem),
});

const place = z.object({ departureId: id, boatId: id, post });
export const proposal = z.object({
  assignments: z.array(place.extend({ memberId: id })),
  gaps: z.array(place.extend({ places: z.int(), reason: z.string() })),
});

export const assigned = z.object({ assigned: z.int() });
