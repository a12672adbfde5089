import { z } from 'zod';
import { guestName, partySize } from '../bookings/schemas.js';
import { id, instant, whole } from '../fields.js';

const explained = (schema, description) => schema.optional().meta({ description });

export const newCheckin = z
  .object({
    id: id.optional(),
    code: explained(z.string(), 'Whatever was scanned or typed'),
    bookingId: id.optional(),
    checkedInAt: instant.optional(),
    guests: explained(partySize, 'How many of the party are aboard in all; by default everyone'),
    admitted: explained(z.boolean(), 'The party has already been let aboard'),
    topUp: explained(z.boolean(), 'Knowingly adds to an earlier check-in'),
    replaces: explained(id, 'A check-in that this one corrects and undoes'),
    departureId: explained(id, 'The departure that is boarding'),
    boatId: explained(id, 'The boat that is boarding'),
    guestName: explained(guestName, 'Names an admitted party whose booking was never saved'),
  })
  .refine((checkin) => checkin.code !== undefined || checkin.bookingId, {
    path: ['code'],
    error: 'Give a code or a bookingId',
  });

export const noShow = z.object({ noShow: z.boolean() });

export const headCount = z.object({ guests: whole(0, 999), crew: whole(0, 99) });

export const newHeadCount = headCount.extend({
  leg: z.enum(['out', 'back']),
  countedAt: instant.optional(),
});
