import { z } from 'zod';
import { ROLES, STAFF_ROLES } from './roster.js';
import {
  date,
  id,
  ids,
  LIMITS,
  optionalPhone,
  requiredText,
  text,
  time,
  weekdays,
} from '../fields.js';

const memberDetails = z.object({
  name: requiredText('Enter a name'),
  phone: optionalPhone.optional(),
});
export const newMember = memberDetails.extend({ role: z.enum(STAFF_ROLES) });
export const memberChanges = memberDetails.extend({ role: z.enum(ROLES) }).partial();
export const ownChanges = memberDetails.extend({ pushToken: text(300).nullable() }).partial();

export const newInvite = z.object({
  role: z.enum(STAFF_ROLES),
  memberId: id.optional().meta({ description: 'Casual crew whose record the invite claims' }),
});

const absence = (days) =>
  z
    .object({
      memberId: id,
      ...days,
      fromTime: time.nullish(),
      toTime: time.nullish(),
      note: text(300).optional(),
    })
    .refine(({ fromTime, toTime }) => (fromTime || toTime ? fromTime < toTime : true), {
      path: ['toTime'],
      error: 'Give a start, and an end after it',
    });

const dates = z
  .array(date)
  .min(1, 'Choose at least one date')
  .max(LIMITS.rangeDays, `Choose at most ${LIMITS.rangeDays} dates`);

export const newDayOff = absence({ date });
export const newDaysOff = absence({ dates });
export const clearedDays = z.object({ memberId: id, dates });
export const weeklyDaysOff = z.object({ weekdays });

export const boatCrew = z
  .object({
    captainId: id.nullable(),
    deckhandIds: ids(LIMITS.crew),
    confirm: z.boolean().optional(),
  })
  .refine((crew) => !crew.deckhandIds.includes(crew.captainId), {
    path: ['deckhandIds'],
    error: 'Nobody can hold two places on one boat',
  });

export const assignments = z.object({
  assignments: z
    .array(
      z.object({
        departureId: id,
        boatId: id,
        memberId: id,
        post: z.enum(['captain', 'deckhand']),
      }),
    )
    .min(1)
    .max(5000),
});
