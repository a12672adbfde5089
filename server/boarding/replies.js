import { z } from 'zod';
import { booking } from '#server/bookings/replies.js';
import { departure } from '#server/departures/replies.js';
import { checkin, headCount, sailing, stepAshore, unlistedParty } from './shapes.js';

export const ticket = z.object({ booking, departure }).meta({ id: 'Ticket' });

export const scanResult = z.object({
  id: z.guid().nullable().meta({ description: 'Null if nothing was recorded' }),
  result: z.enum(['green', 'amber', 'red']),
  reason: z.string(),
  booking: booking.nullable(),
  leftAt: z.iso.datetime().optional().meta({ description: 'When its boat left, if it has' }),
  matches: z.array(ticket).optional().meta({ description: 'For `several_matches`' }),
});

export const manifest = z
  .object({
    departure,
    bookings: z.array(booking),
    unlisted: z.array(unlistedParty),
    pastCheckins: z.array(checkin),
    stepsAshore: z.array(stepAshore),
    headCounts: z.array(headCount),
    sailings: z.array(sailing),
  })
  .meta({ id: 'Manifest' });
