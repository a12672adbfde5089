import { z } from 'zod';
import { guestName, partySize } from '../bookings/schemas.js';
import { explained, id, ids, instant, whole } from '../fields.js';
import { isUsableCode, LONGEST_CODE } from './tickets.js';

export const newCheckin = z
  .object({
    id: id.optional(),
    code: explained(z.string(), 'A ticket code, a booking’s reference or a linked voucher'),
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

export const leg = z.enum(['out', 'back']);

export const newHeadCount = headCount.extend({
  id: id.optional(),
  leg,
  countedAt: instant.optional(),
  corrects: explained(id, 'For a recount, the count that it corrects'),
});

export const takenBackLeg = z.object({
  leg,
  countIds: explained(ids(200), 'The counts that were seen; by default all of the sailing’s'),
  takenBackAt: instant.optional(),
});

export const uncountedReturn = z.object({
  closedAt: instant.optional(),
  reopenedAt: explained(
    instant.nullable(),
    'The cast-off’s, as last seen. If it differs, nothing is closed',
  ),
});

export const voucher = z.object({
  code: z
    .string('Scan or type the code')
    .trim()
    .refine(isUsableCode, `Use a readable code of at most ${LONGEST_CODE} characters`)
    .meta({ example: 'GYG-48213' }),
});
