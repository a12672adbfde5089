import { useController } from 'react-hook-form';
import { newDowntime } from '#domain/fleet/schemas.js';
import { Chips, ClockField, FormPage, Section, Text, TextField } from '@/components';
import { useSession } from '@/hooks/device';
import { addDowntime, useBoat, useHasOtherBoats } from '@/hooks/fleet';
import { useSchemaForm } from '@/hooks/form';

/** A local date and time, or null for what `unset` says. */
function Moment({ form, name, label, unset, time }) {
  const { today } = useSession();
  const { field } = useController({ control: form.control, name });
  const options = [
    { value: false, label: unset },
    { value: true, label: 'A set time' },
  ];
  return (
    <Section title={label}>
      <Chips
        label={label}
        options={options}
        value={Boolean(field.value)}
        onChange={(set) => field.onChange(set ? { date: today, time } : null)}
      />
      {field.value && (
        <>
          <ClockField form={form} name={`${name}.date`} label={`${label} date`} mode="date" />
          <ClockField form={form} name={`${name}.time`} label={`${label} time`} mode="time" />
        </>
      )}
    </Section>
  );
}

export function DowntimeScreen({ route, navigation }) {
  const { boatId, reason = '' } = route.params;
  const hasOtherBoats = useHasOtherBoats(boatId);
  const form = useSchemaForm({
    schema: newDowntime,
    values: { boatId, reason, from: null, until: null },
    async save(values) {
      const { departureIds } = await addDowntime(values);
      if (hasOtherBoats && departureIds.length > 0) navigation.replace('ReseatTrips', { boatId });
      else navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title="Take out of service" subtitle={useBoat(boatId).data?.name}>
      <TextField form={form} name="reason" label="Reason" />
      <Moment form={form} name="from" label="From" unset="Now" time="08:00" />
      <Moment form={form} name="until" label="Until" unset="Further notice" time="18:00" />
      <Text kind="aside">
        Trips in this time take no new bookings on this boat. Their guests keep their bookings until
        you move them.
      </Text>
    </FormPage>
  );
}
