import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newDeparture, newSeries } from '#domain/departures/schemas.js';
import { addDays, minutesOf, repeatDates, tripSpan, weekdayOf, WEEKDAYS } from '#domain/time.js';
import { count } from '#domain/words.js';
import {
  Button,
  Callout,
  ChipsField,
  ClockField,
  Field,
  FormPage,
  Option,
  LoadedPage,
} from '@/components';
import { useActivities } from '@/hooks/activities';
import { together } from '@/hooks/behaviours';
import { addDeparture, editDeparture, useManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';
import { useBoats } from '@/hooks/fleet';
import { useSchemaForm } from '@/hooks/form';
import { BoatsField } from '@/components/fleet/BoatsField';
import { whoIsTold } from './TripActions';

const start = newDeparture.pick({ date: true, time: true });

function DepartureForm({ departure, activities, boats, preset, navigation }) {
  const { today, timeZone, server } = useSession();
  const [repeats, setRepeats] = useState(false);
  const boatsFor = (activity) =>
    preset.boatId
      ? [preset.boatId]
      : boats
          .filter(({ id, active }) => active && activity?.defaultBoatIds.includes(id))
          .map(({ id }) => id);

  const {
    activityId = activities[0]?.id ?? '',
    date = today,
    time = '09:00',
  } = departure ?? preset;
  const boatIds = departure?.boats.map(({ boatId }) => boatId) ?? boatsFor(activities[0]);
  const form = useSchemaForm({
    schema: repeats ? newSeries : newDeparture,
    values: { activityId, date, time, boatIds, weekdays: [], until: date },
    async save(values, changed) {
      const saved = await (departure ? editDeparture(departure.id, changed) : addDeparture(values));
      toast(`${count([saved].flat().length, 'departure')} saved`);
      navigation.goBack();
    },
  });

  const draft = useWatch({ control: form.control });
  const durationMin = departure
    ? minutesOf(departure)
    : activities.find(({ id }) => id === draft.activityId)?.durationMin;
  const timed = start.safeParse(draft).success;
  const span = timed && durationMin && tripSpan({ ...draft, durationMin }, timeZone);
  const series = repeats && newSeries.safeParse(draft).success && repeatDates(draft);
  const postpones = departure?.seatsBooked > 0 && (draft.date !== date || draft.time !== time);

  function chooseActivity(activity) {
    form.setValue('activityId', activity.id, { shouldDirty: true, shouldValidate: true });
    if (boatsFor(activity).length) form.setValue('boatIds', boatsFor(activity));
  }

  function toggleRepeats() {
    const first = timed ? draft.date : today;
    form.setValue('weekdays', [weekdayOf(first)]);
    form.setValue('until', addDays(first, 28));
    setRepeats(!repeats);
  }

  return (
    <FormPage
      form={form}
      title={departure ? 'Edit departure' : 'New departure'}
      subtitle={departure?.activityName}
      saveLabel={series ? `Save ${count(series.length, 'departure')}` : 'Save'}
    >
      {!departure && (
        <Field form={form} name="activityId" label="Activity">
          {({ value }) =>
            activities.map((activity) => (
              <Option
                key={activity.id}
                label={activity.name}
                detail={`${activity.durationMin} min`}
                chosen={activity.id === value}
                onPress={() => chooseActivity(activity)}
              />
            ))
          }
        </Field>
      )}
      {!departure && activities.length === 0 && (
        <Button label="Add an activity first" onPress={() => navigation.navigate('ActivityForm')} />
      )}
      <ClockField form={form} name="date" label="Date" mode="date" />
      <ClockField
        form={form}
        name="time"
        label="Time"
        mode="time"
        hint={span && `Back at ${span.endTime}`}
      />
      {postpones && <Callout title="This postpones the trip" detail={whoIsTold(server)} />}
      <BoatsField
        form={form}
        name="boatIds"
        label="Boats"
        trip={span ? { ...span, id: departure?.id } : undefined}
      />
      {!departure && (
        <Option
          several
          label="Repeat"
          detail="On chosen weekdays, until a date"
          chosen={repeats}
          onPress={toggleRepeats}
        />
      )}
      {repeats && (
        <>
          <ChipsField form={form} name="weekdays" label="On these weekdays" options={WEEKDAYS} />
          <ClockField form={form} name="until" label="Until" mode="date" />
        </>
      )}
    </FormPage>
  );
}

export function DepartureFormScreen({ route, navigation }) {
  const { id, ...preset } = route.params ?? {};
  const manifest = useManifest(id);
  const loaded = together({
    activities: useActivities(),
    boats: useBoats(),
    ...(id && { manifest }),
  });
  return (
    <LoadedPage loaded={loaded} title="Departure">
      {({ activities, boats }) => (
        <DepartureForm
          departure={manifest.data?.departure}
          activities={activities.filter(({ retired }) => !retired)}
          {...{ boats, preset, navigation }}
        />
      )}
    </LoadedPage>
  );
}
