import without from 'lodash/without.js';
import { z } from 'zod';
import { newSeries } from '#domain/departures/schemas.js';
import { timesEvery } from '#domain/departures/timetable.js';
import { time, whole } from '#domain/fields.js';
import { weekdaysOf } from '#domain/time.js';
import { Chips, ClockField, Field, Option, StepperField } from '@/components';
import { useSession } from '@/hooks/device';

const INTERVAL = { least: 15, most: 720 };

/** Turns a first and last time, and the minutes between, into a series' `times`. */
export const severalTimesADay = z
  .looseObject({ time, lastTime: time, everyMinutes: whole(INTERVAL.least, INTERVAL.most) })
  .refine((draft) => draft.lastTime >= draft.time, {
    path: ['lastTime'],
    error: 'Must not be before the first departure',
  })
  .transform(({ time: first, lastTime, everyMinutes, ...series }) => ({
    ...series,
    times: timesEvery(everyMinutes, first, lastTime),
  }))
  .pipe(newSeries);

const EVERY_DAY = { label: 'Every day', value: 'all' };

function WeekdayChips({ label, value: ticked, onChange }) {
  const weekdays = weekdaysOf(useSession().company);
  const all = ticked.length === weekdays.length;
  function change(next) {
    if (next.includes(EVERY_DAY.value) === all) onChange(without(next, EVERY_DAY.value));
    else onChange(all ? [] : weekdays.map(({ value }) => value));
  }
  const value = all ? [...ticked, EVERY_DAY.value] : ticked;
  return <Chips label={label} options={[...weekdays, EVERY_DAY]} value={value} onChange={change} />;
}

export function SeriesFields({ form, severalTimes, onToggleTimes }) {
  const label = 'On these weekdays';
  return (
    <>
      <Field form={form} name="weekdays" label={label}>
        {({ value, onChange }) => <WeekdayChips {...{ label, value, onChange }} />}
      </Field>
      <ClockField form={form} name="until" label="Until" mode="date" />
      <Option several label="Several times a day" chosen={severalTimes} onPress={onToggleTimes} />
      {severalTimes && (
        <>
          <StepperField
            form={form}
            name="everyMinutes"
            label="Minutes between departures"
            step={15}
            {...INTERVAL}
          />
          <ClockField form={form} name="lastTime" label="Last departure" mode="time" />
        </>
      )}
    </>
  );
}
