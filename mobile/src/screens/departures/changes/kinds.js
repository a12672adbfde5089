// The things that can be done to chosen trips. Each has its form, and the change that this asks for.
import min from 'lodash/min.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { MOST_REBOOKED, newDeparture, reason } from '#domain/departures/schemas.js';
import { shifted } from '#domain/departures/timetable.js';
import { date, whole, withinDays } from '#domain/fields.js';
import { addDays, formatTime } from '#domain/time.js';
import {
  CheckField,
  ChipsField,
  ClockField,
  optionsFrom,
  StepperField,
  TextField,
} from '@/components';
import { BoatsField } from '@/components/fleet/BoatsField';
import { useSession } from '@/hooks/device';
import { PrivateField, SideBySide } from '../form-parts';
import { REASONS } from './outcome';

const { time, boatIds, meetingPoint } = newDeparture.shape;
const delay = whole(1, 1440);
const DIRECTIONS = optionsFrom({ later: 'Later', earlier: 'Earlier', at: 'At a set time' });

const Reason = ({ form }) => (
  <ChipsField form={form} name="reason" label="Reason" options={REASONS} />
);

function TimeFields({ form }) {
  const { company } = useSession();
  const { direction, minutes } = useWatch({ control: form.control });
  const first = form.formState.defaultValues;
  const moved =
    delay.safeParse(minutes).success &&
    shifted(first, direction === 'earlier' ? -minutes : minutes);
  const example =
    moved && `${formatTime(first.time, company)} becomes ${formatTime(moved.time, company)}`;
  return (
    <>
      <ChipsField form={form} name="direction" label="Leave" options={DIRECTIONS} />
      {direction === 'at' ? (
        <ClockField form={form} name="time" label="New time" mode="time" />
      ) : (
        <StepperField
          form={form}
          name="minutes"
          label="Minutes"
          hint={example}
          least={5}
          most={1440}
          step={5}
        />
      )}
      <Reason form={form} />
    </>
  );
}

const RebookFields = ({ form }) => (
  <>
    <SideBySide>
      <ClockField form={form} name="from" label="Onto trips from" mode="date" />
      <ClockField form={form} name="to" label="Until" mode="date" />
    </SideBySide>
    <Reason form={form} />
  </>
);

const edit = (fields) => ({ action: 'edit', ...fields });

/**
 * `values` gives the form's first values from the screen's params, which have the `date` and `time`
 * of the first trip chosen. `verb` begins the button that confirms, and `done` is said afterwards.
 */
export const KINDS = {
  retime: {
    label: 'New time',
    verb: 'Move',
    done: 'moved',
    Fields: TimeFields,
    schema: z.object({ direction: z.string(), minutes: delay, time, reason }),
    values: ({ time = '09:00', byMinutes = 15, reason = 'other' }) => ({
      direction: byMinutes < 0 ? 'earlier' : 'later',
      minutes: Math.abs(byMinutes),
      time,
      reason,
    }),
    change: ({ direction, minutes, time, reason }) => ({
      action: 'retime',
      ...{ at: { time }, later: { byMinutes: minutes }, earlier: { byMinutes: -minutes } }[
        direction
      ],
      // With no reason given, only the trips that have guests are marked as moved.
      ...(reason === 'weather' && { reason }),
    }),
  },
  rebook: {
    label: 'Call off and rebook',
    verb: 'Call off',
    done: 'called off',
    danger: true,
    Fields: RebookFields,
    schema: withinDays(z.object({ from: date, to: date, reason }), MOST_REBOOKED.days),
    values: ({
      date,
      lastDate = date,
      from = addDays(date, 1),
      to = min([addDays(lastDate, 2), addDays(from, MOST_REBOOKED.days)]),
      reason = 'weather',
    }) => ({
      from,
      to,
      reason,
    }),
    // One trip can be named to take the guests, for as long as the dates are left on its own.
    change: (values, { targetId, from }) => ({
      action: 'rebook',
      ...values,
      ...(targetId && values.from === from && values.to === from && { targetIds: [targetId] }),
    }),
  },
  cancel: {
    label: 'Cancel trips',
    verb: 'Cancel',
    done: 'cancelled',
    danger: true,
    Fields: Reason,
    schema: z.object({ reason }),
    values: () => ({ reason: 'other' }),
    change: (values) => ({ action: 'cancel', ...values }),
  },
  'meeting-point': {
    label: 'Meeting point',
    Fields: ({ form }) => <TextField form={form} name="meetingPoint" label="New meeting point" />,
    schema: z.object({ meetingPoint: meetingPoint.refine(Boolean, 'Enter the meeting point') }),
    values: ({ meetingPoint = '' }) => ({ meetingPoint }),
    change: edit,
  },
  boats: {
    label: 'Boats',
    Fields: ({ form }) => <BoatsField form={form} name="boatIds" label="Boats for each trip" />,
    schema: z.object({ boatIds }),
    values: () => ({ boatIds: [] }),
    change: edit,
  },
  weather: {
    label: 'Weather flag',
    Fields: ({ form }) => (
      <CheckField
        form={form}
        name="weatherFlag"
        label="Flag for weather"
        detail="Crew see the flag. Guests are not told"
      />
    ),
    schema: z.object({ weatherFlag: z.boolean() }),
    values: () => ({ weatherFlag: true }),
    change: edit,
  },
  private: {
    label: 'Private or public',
    Fields: PrivateField,
    schema: z.object({ private: z.boolean() }),
    values: () => ({ private: true }),
    change: edit,
  },
};
