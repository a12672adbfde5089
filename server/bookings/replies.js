import { z } from 'zod';
import mapValues from 'lodash/mapValues.js';
import { DETAILS } from '#domain/bookings/details.js';
import { partyLog } from '#server/boarding/shapes.js';

const id = z.guid();
const instant = z.iso.datetime();

// What was stored under an earlier release's rules is still given, so only the type is stated.
function typeOf({ blank }) {
  if (Array.isArray(blank)) return z.array(z.string());
  if (blank === 0) return z.int();
  return blank === null ? z.string().nullable() : z.string();
}

export const booking = z
  .object({
    id,
    departureId: id,
    boatId: id,
    ticketCode: z.string(),
    partySize: z.int(),
    partyId: id.nullable(),
    holdId: id.nullable(),
    status: z.enum(['confirmed', 'cancelled']),
    noShow: z.boolean(),
    lastReminderAt: instant.nullable(),
    ...mapValues(DETAILS, typeOf),
    ...partyLog,
  })
  .meta({ id: 'Booking' });

export const bookingWithTrip = booking
  .extend({
    boatName: z.string(),
    departure: z.object({
      activityName: z.string(),
      date: z.iso.date(),
      time: z.string(),
      startAt: instant,
      cancelled: z.boolean(),
      status: z.enum(['scheduled', 'cancelled', 'completed']),
    }),
  })
  .meta({ id: 'BookingWithTrip' });

export const history = z.array(
  z.object({
    changedAt: instant,
    memberId: id,
    memberName: z.string(),
    changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })).nullable(),
  }),
);

export const suggestions = z.object({ source: z.array(z.string()), pickup: z.array(z.string()) });
