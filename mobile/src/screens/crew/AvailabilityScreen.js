import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { absentDuring } from '#domain/crew/warnings.js';
import { absencesOn } from '#domain/crew/roster.js';
import { newDaysOff } from '#domain/crew/schemas.js';
import { datesBetween, monthOf, runsOn, weekdayOf, weekdaysOf } from '#domain/time.js';
import { count, tripName } from '#domain/words.js';
import {
  Button,
  Chips,
  ClockField,
  DayGrid,
  Field,
  FormPage,
  Option,
  LoadedPage,
  Pager,
  Section,
  TextField,
} from '@/components';
import { together } from '@/hooks/behaviours';
import {
  clearDaysOff,
  markDaysOff,
  setWeeklyDaysOff,
  useDaysOff,
  useMember,
  useRosteredTrips,
} from '@/hooks/crew';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';

const WAYS = [
  { value: false, label: 'Single days' },
  { value: true, label: 'A range' },
];

function afterTap(dates, date, asRange) {
  if (!asRange) return xor(dates, [date]);
  return dates.length === 1 ? datesBetween(...[dates[0], date].sort()) : [date];
}

function Availability({ person, daysOff, trips }) {
  const { today, owner, company } = useSession();
  const [month, setMonth] = useState(today);
  const [asRange, setAsRange] = useState(false);
  const memberId = person.id;

  function agreesToClashes(absences) {
    const clashes = trips.filter((trip) => absences.some((absence) => absentDuring(trip, absence)));
    const outcome = owner ? 'The trips will show a crew warning.' : 'The Owner will be told.';
    const body = [outcome, '', ...clashes.map((trip) => tripName(trip, company))].join('\n');
    return (
      clashes.length === 0 ||
      ask({ title: `Rostered on ${count(clashes.length, 'trip')} then`, body, yes: 'Mark anyway' })
    );
  }

  const form = useSchemaForm({
    schema: newDaysOff,
    values: { memberId, dates: [], fromTime: null, toTime: null, note: '' },
    async save(values) {
      if (!(await agreesToClashes(values.dates.map((date) => ({ ...values, date }))))) return;
      await markDaysOff(values);
      form.reset();
    },
  });
  const { dates, fromTime } = useWatch({ control: form.control });
  const partial = fromTime !== null;

  function togglePartial() {
    form.setValue('fromTime', partial ? null : '08:00');
    form.setValue('toTime', partial ? null : '12:00');
  }

  async function changeWeekly(weekdays) {
    const added = (date) =>
      weekdays.includes(weekdayOf(date)) && !person.weeklyDaysOff.includes(weekdayOf(date));
    const absences = trips
      .flatMap((trip) => [trip.date, trip.endDate])
      .filter(added)
      .map((date) => ({ date }));
    if (await agreesToClashes(absences)) await setWeeklyDaysOff({ memberId, weekdays });
  }

  function describe(date) {
    const absences = absencesOn({ ...person, daysOff }, date);
    const look = { chosen: dates.includes(date), disabled: date < today };
    if (absences.some((absence) => !absence.fromTime))
      return { ...look, tone: 'amber', note: 'off', spoken: 'unavailable' };
    if (absences.length)
      return { ...look, tone: 'amber', note: 'part', spoken: 'partly unavailable' };
    return trips.some((trip) => runsOn(trip, date))
      ? { ...look, tone: 'blue', note: 'trip', spoken: 'rostered' }
      : look;
  }

  return (
    <FormPage
      form={form}
      title="Availability"
      subtitle={person.name}
      saveLabel={
        dates.length ? `Mark ${count(dates.length, 'day')} unavailable` : 'Mark unavailable'
      }
    >
      <Pager period="month" date={month} onChange={setMonth} />
      <Field
        form={form}
        name="dates"
        label={asRange ? 'Tap the first and the last day' : 'Tap the days'}
      >
        {({ onChange }) => (
          <DayGrid
            range={monthOf(month)}
            today={today}
            describe={describe}
            onPress={(date) => onChange(afterTap(dates, date, asRange))}
          />
        )}
      </Field>
      <Chips label="Choose" options={WAYS} value={asRange} onChange={setAsRange} />
      {daysOff.some(({ date }) => dates.includes(date)) && (
        <Button
          icon="checkmark"
          label="Mark available again"
          onPress={() => clearDaysOff({ memberId, dates }).then(() => form.reset())}
        />
      )}
      <Option several label="Only part of the day" chosen={partial} onPress={togglePartial} />
      {partial && <ClockField form={form} name="fromTime" label="From" mode="time" />}
      {partial && <ClockField form={form} name="toTime" label="To" mode="time" />}
      <TextField form={form} name="note" label="Note (optional)" hint="Other crew do not see it." />
      <Section title="Regular days off">
        <Chips
          label="Regular days off"
          options={weekdaysOf(company)}
          value={person.weeklyDaysOff}
          onChange={changeWeekly}
        />
      </Section>
    </FormPage>
  );
}

export function AvailabilityScreen({ route }) {
  const { id } = route.params;
  const loaded = together({
    person: useMember(id),
    daysOff: useDaysOff(id),
    trips: useRosteredTrips(id),
  });
  return (
    <LoadedPage loaded={loaded} title="Availability">
      {(data) => <Availability {...data} />}
    </LoadedPage>
  );
}
