import { z } from 'zod';
import { BOAT_TYPES } from './boats.js';
import { date, id, instant, LIMITS, requiredText, text, time, whole } from '../fields.js';

export const newBoat = z.object({
  name: requiredText('Enter the boat’s name'),
  type: z.enum(BOAT_TYPES),
  capacity: whole(1, LIMITS.capacity),
  minCrew: whole(1, 10),
  active: z.boolean().optional(),
  registration: text(60).optional(),
  notes: text(LIMITS.notes).optional(),
});
export const boatChanges = newBoat.partial();

const localTime = z.object({ date, time }).nullish();

export const newDowntime = z.object({
  boatId: id,
  reason: requiredText('Say what is wrong', 500),
  from: localTime.meta({ description: 'By default now' }),
  until: localTime.meta({ description: 'By default until further notice' }),
});

export const reseatingChoice = z.object({ replacementId: id.optional() });
const fingerprint = requiredText('Give the fingerprint of the preview');
export const reseatingConfirmation = reseatingChoice.extend({ fingerprint });

export const MOST_RESEATED = 1000;
export const boatReseating = z.object({
  trips: z
    .array(z.object({ departureId: id, fingerprint }))
    .min(1, 'Choose at least one trip')
    .max(MOST_RESEATED, `Choose at most ${MOST_RESEATED} trips`),
});

export const newFault = z.object({
  id: id.optional(),
  boatId: id,
  description: requiredText('Say what is wrong', 500),
  canSail: z.boolean('Say whether the boat can sail'),
  reportedAt: instant.optional(),
});

export const datedItem = z.object({
  title: requiredText('Say what it is'),
  dueOn: date,
  repeatMonths: whole(1, 120).nullish(),
});
export const newDatedItem = datedItem
  .extend({ boatId: id.optional(), memberId: id.optional() })
  .refine((item) => Boolean(item.boatId) !== Boolean(item.memberId), {
    path: ['boatId'],
    error: 'Give either a boatId or a memberId',
  });
export const datedItemChanges = datedItem.partial();

export const strandedFilter = z.object({ boatId: id.optional() });
export const comingPage = z.object({ after: instant.optional() });
export const logbookPage = z.object({ before: instant.optional() });
