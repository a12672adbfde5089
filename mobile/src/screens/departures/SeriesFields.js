import { z } from 'zod';
import { newSeries } from '#domain/departures/schemas.js';
import { timesEvery } from '#domain/departures/timetable.js';
import { time, whole } from '#domain/fields.js';
import { weekdaysOf } from '#domain/time.js';
import { Button, ChipsField, ClockField, Option, StepperField } from '@/components';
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

export function SeriesFields({ form, severalTimes, onToggleTimes }) {
  const weekdays = weekdaysOf(useSession().company);
  const everyDay = weekdays.map(({ value }) => value);
  return (
    <>
      <ChipsField form={form} name="weekdays" label="On these weekdays" options={weekdays} />
      <Button
        label="Every day"
        onPress={() => form.setValue('weekdays', everyDay, { shouldValidate: true })}
      />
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
