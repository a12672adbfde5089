import { z } from 'zod';
import {
  choice,
  date,
  id,
  ids,
  LIMITS,
  requiredText,
  text,
  time,
  weekdays,
  whole,
  withinDays,
} from '../fields.js';
import { repeatDates } from '../time.js';

/** The most that one series makes or one change touches, and the most that one rebooking moves. */
export const MOST_TRIPS = 10_000;
export const MOST_REBOOKED = { parties: 5000, days: 31 };

const activity = z.object({
  name: requiredText('Enter the activity’s name'),
  durationMin: whole(15, 1440),
  defaultBoatIds: ids(LIMITS.tripBoats).optional(),
  meetingPoint: text(300).optional(),
});

export const newActivity = activity;
export const activityChanges = activity.extend({ retired: z.boolean() }).partial();

export const reason = z.enum(['weather', 'other']);

const details = z.object({
  boatIds: ids(LIMITS.tripBoats).min(1, 'Choose at least one boat'),
  meetingPoint: activity.shape.meetingPoint,
  private: z.boolean().optional(),
});

export const newDeparture = details.extend({
  activityId: choice('Choose an activity'),
  date,
  time,
});

function checkSeries(series, ctx) {
  if (ctx.issues.length) return;
  const refuse = (field, message) => ctx.addIssue({ code: 'custom', path: [field], message });
  const days = repeatDates(series).length;
  if (Boolean(series.time) === Boolean(series.times)) refuse('time', 'Give either time or times');
  if (days === 0) refuse('weekdays', 'None of these weekdays falls between the two dates');
  if (days * series.times?.length > MOST_TRIPS)
    refuse('until', `That makes over ${MOST_TRIPS} departures. Choose an earlier date`);
}

export const newSeries = withinDays(
  newDeparture.extend({
    time: time.optional(),
    times: z
      .array(time)
      .min(1, 'Give at least one time')
      .max(96, 'Give at most 96 times')
      .refine((list) => new Set(list).size === list.length, 'Give each time only once')
      .optional(),
    weekdays: weekdays
      .min(1, 'Choose at least one weekday')
      .meta({ example: [0, 1, 2, 3, 4, 5, 6] }),
    until: date,
  }),
  LIMITS.rangeDays,
  'date',
  'until',
)
  .superRefine(checkSeries)
  .meta({ needs: ['time'] });

export const departureChanges = details.extend({ date, time, weatherFlag: z.boolean() }).partial();
export const postponement = z.object({ date, time, reason });
export const SAME_TIME = 'That is when it leaves now. Choose another time';

/** Which of the trips that can still change to list. Each field narrows the list. */
export const tripSelection = z
  .object({ from: date, to: date, activityId: id, time, seriesId: id, downtimeId: id })
  .partial();

function changeWith(more) {
  const action = (name, fields) =>
    z.object({
      action: z.literal(name).meta({ example: name }),
      departureIds: ids(MOST_TRIPS).min(1, 'Choose at least one trip'),
      ...fields,
      ...more,
    });
  const retime = action('retime', {
    time: time.optional(),
    byMinutes: whole(-1440, 1440).refine(Boolean, 'Must not be 0').optional(),
    reason: reason.optional(),
  });
  const rebook = action('rebook', {
    from: date,
    to: date,
    reason,
    targetIds: ids(MOST_TRIPS).optional().meta({ description: 'Only these trips may take guests' }),
    choices: z
      .array(z.object({ bookingId: id, departureId: id.nullable() }))
      .max(MOST_REBOOKED.parties)
      .optional()
      .meta({ description: 'The trip that a party must go on, or null to leave it off' }),
  });
  return z.discriminatedUnion(
    'action',
    [
      action('cancel', { reason: reason.optional() }),
      retime.refine((change) => Boolean(change.byMinutes) !== Boolean(change.time ?? change.date), {
        path: ['time'],
        error: 'Give either time or byMinutes',
      }),
      action('edit', departureChanges.shape).refine(
        (change) =>
          Object.keys(departureChanges.shape).some((field) => change[field] !== undefined),
        { path: ['action'], error: 'Give boatIds, meetingPoint, private or weatherFlag' },
      ),
      withinDays(rebook, MOST_REBOOKED.days),
    ],
    'Must be retime, edit, cancel or rebook',
  );
}

export const tripChange = changeWith({});
export const confirmedChange = changeWith({
  fingerprint: requiredText('Give the preview’s fingerprint', 50_000),
});
