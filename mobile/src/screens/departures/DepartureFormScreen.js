import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newDeparture, newSeries } from '#domain/departures/schemas.js';
import { minutesApart, seriesStarts } from '#domain/departures/timetable.js';
import { addDays, formatWhen, wallClock, weekdayOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Field, FormPage, LoadedPage, Option } from '@/components';
import { BoatsField } from '@/components/fleet/BoatsField';
import { useActivities } from '@/hooks/activities';
import { together } from '@/hooks/behaviours';
import { addDeparture, addSeries } from '@/hooks/departures';
import { useNow, useSession } from '@/hooks/device';
import { ask, toast } from '@/hooks/feedback';
import { useBoatObstacles, useBoats } from '@/hooks/fleet';
import { useSchemaForm } from '@/hooks/form';
import { PrivateField, StartFields, useTypedSpan } from './form-parts';
import { SeriesFields, severalTimesADay } from './SeriesFields';

const SCHEMAS = { once: newDeparture, daily: newSeries, severalTimes: severalTimesADay };

/** An activity's default boats, or the only boat that there is. */
function usualBoatIds(activity, boats) {
  const ids = boats.filter(({ active }) => active).map(({ id }) => id);
  return ids.length === 1 ? ids : ids.filter((id) => activity?.defaultBoatIds.includes(id));
}

/** Keeps those of the boats ticked that are fit to sail, until the person ticks or saves. */
function useSuggestedBoats(form, boatIds, span) {
  const obstacleOf = useBoatObstacles(span);
  // A boat that is only busy stays ticked, since the time is the likelier thing to be wrong.
  const fit = boatIds
    .filter((id) => [undefined, 'boat_busy'].includes(obstacleOf(id)?.code))
    .join();
  const suggested = useRef(boatIds.join());
  const { getValues, resetField } = form;
  const tried = form.formState.isSubmitting || form.formState.isSubmitted;
  useEffect(() => {
    if (tried || getValues('boatIds').join() !== suggested.current) return;
    suggested.current = fit;
    resetField('boatIds', { defaultValue: fit.split(',').filter(Boolean) });
  }, [fit, tried, getValues, resetField]);
}

function agreeToPast(starts, clock, company) {
  const past = starts.filter((start) => minutesApart(clock, start) < 0);
  return (
    past.length === 0 ||
    ask({
      title: `Add ${count(past.length, 'departure')} in the past?`,
      body: `${formatWhen(past.at(-1), company)} has already gone by.`,
      yes: 'Add anyway',
    })
  );
}

function DepartureForm({ activities, boats, preset, navigation }) {
  const { today, company, timeZone } = useSession();
  const clock = wallClock(useNow(), timeZone);
  const [pattern, setPattern] = useState('once');
  const repeats = pattern !== 'once';
  const boatsFor = (activity) => (preset.boatId ? [preset.boatId] : usualBoatIds(activity, boats));

  const { date = today, time = '09:00' } = preset;
  const form = useSchemaForm({
    schema: SCHEMAS[pattern],
    values: {
      activityId: activities[0]?.id ?? '',
      date,
      time,
      boatIds: boatsFor(activities[0]),
      private: false,
      weekdays: [],
      until: date,
      everyMinutes: 60,
      lastTime: '17:00',
    },
    async save(values) {
      const starts = repeats ? seriesStarts(values) : [values];
      if (!(await agreeToPast(starts, clock, company))) return;
      await (repeats ? addSeries : addDeparture)(values);
      toast(`${count(starts.length, 'departure')} saved`);
      navigation.goBack();
    },
    dependsOn: pattern,
  });

  const draft = useWatch({ control: form.control });
  const activity = activities.find(({ id }) => id === draft.activityId);
  const span = useTypedSpan(draft, activity?.durationMin);
  const series = repeats && SCHEMAS[pattern].safeParse(draft).data;
  useSuggestedBoats(form, boatsFor(activity), span);

  function toggleRepeats() {
    const first = span?.date ?? today;
    form.setValue('weekdays', [weekdayOf(first)]);
    form.setValue('until', addDays(first, 28));
    setPattern(repeats ? 'once' : 'daily');
  }

  function toggleTimes() {
    if (activity) form.setValue('everyMinutes', activity.durationMin);
    setPattern(pattern === 'daily' ? 'severalTimes' : 'daily');
  }

  return (
    <FormPage
      form={form}
      title="New departure"
      saveLabel={series ? `Save ${count(seriesStarts(series).length, 'departure')}` : 'Save'}
    >
      <Field form={form} name="activityId" label="Activity">
        {({ value, onChange }) =>
          activities.map(({ id, name, durationMin }) => (
            <Option
              key={id}
              label={name}
              detail={`${durationMin} min`}
              chosen={id === value}
              onPress={() => onChange(id)}
            />
          ))
        }
      </Field>
      {activities.length === 0 && (
        <Button label="Add an activity first" onPress={() => navigation.navigate('ActivityForm')} />
      )}
      <StartFields form={form} span={span} />
      <BoatsField form={form} name="boatIds" label="Boats" trip={span} />
      <PrivateField form={form} />
      <Option
        several
        label="Repeat"
        detail="On chosen weekdays, once or several times a day"
        chosen={repeats}
        onPress={toggleRepeats}
      />
      {repeats && (
        <SeriesFields
          form={form}
          severalTimes={pattern === 'severalTimes'}
          onToggleTimes={toggleTimes}
        />
      )}
    </FormPage>
  );
}

export function DepartureFormScreen({ route, navigation }) {
  const loaded = together({ activities: useActivities(), boats: useBoats() });
  return (
    <LoadedPage loaded={loaded} title="New departure">
      {({ activities, boats }) => (
        <DepartureForm
          activities={activities.filter(({ retired }) => !retired)}
          preset={route.params ?? {}}
          {...{ boats, navigation }}
        />
      )}
    </LoadedPage>
  );
}
