import { z } from 'zod';
import {
  choice,
  date,
  ids,
  LIMITS,
  requiredText,
  text,
  time,
  weekdays,
  whole,
  withinDays,
} from '../fields.js';

const activity = z.object({
  name: requiredText('Enter the activity’s name'),
  durationMin: whole(15, 1440),
  defaultBoatIds: ids(LIMITS.tripBoats).optional(),
  meetingPoint: text(300).optional(),
});

export const newActivity = activity;
export const activityChanges = activity.extend({ retired: z.boolean() }).partial();

export const newDeparture = z.object({
  activityId: choice('Choose an activity'),
  date,
  time,
  boatIds: ids(LIMITS.tripBoats).min(1, 'Choose at least one boat'),
});

export const newSeries = withinDays(
  newDeparture.extend({ weekdays: weekdays.min(1, 'Choose at least one weekday'), until: date }),
  LIMITS.rangeDays,
  'date',
  'until',
);

export const departureChanges = newDeparture.omit({ activityId: true }).partial();

export const postponement = z.object({ date, time, reason: z.enum(['weather', 'other']) });
