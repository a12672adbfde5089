import { useWatch } from 'react-hook-form';
import { whyTooEarly } from '#domain/departures/changes.js';
import { postponement, SAME_TIME } from '#domain/departures/schemas.js';
import { minutesApart, shifted } from '#domain/departures/timetable.js';
import { formatWhen, wallClock } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { Chips, ChipsField, ClockField, FormPage, Text } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { postponeDeparture } from '@/hooks/departures';
import { useNow, useSession } from '@/hooks/device';
import { useSchemaForm } from '@/hooks/form';
import { agreeToEdits, EditChecks } from './changes/one-trip';
import { finishChange, REASONS } from './changes/outcome';
import { SideBySide } from './form-parts';

const DELAYS = [
  { label: '15 min', value: 15 },
  { label: '30 min', value: 30 },
  { label: '1 hour', value: 60 },
  { label: '1 day', value: 1440 },
];

const schemaFor = (departure, clock) =>
  postponement.superRefine((start, ctx) => {
    if (ctx.issues.length) return;
    const wrong = minutesApart(departure, start)
      ? whyTooEarly(start, clock)
      : { field: 'time', message: SAME_TIME };
    if (wrong) ctx.addIssue({ code: 'custom', path: [wrong.field], message: wrong.message });
  });

function Postpone({ departure, navigation }) {
  const { server, company, timeZone } = useSession();
  const schema = schemaFor(departure, wallClock(useNow(), timeZone));
  const verbFor = (start) => (minutesApart(departure, start) < 0 ? 'Bring forward' : 'Postpone');
  const form = useSchemaForm({
    schema,
    values: { ...shifted(departure, 1440), reason: 'weather' },
    async save(values) {
      const when = formatWhen(values, company);
      const title = `${verbFor(values)} to ${when}?`;
      if (!(await agreeToEdits(departure, values, { title, server, always: true }))) return;
      finishChange(navigation, await postponeDeparture(departure.id, values), `Now leaves ${when}`);
    },
  });
  const draft = useWatch({ control: form.control });

  function delayBy(minutes) {
    for (const [name, value] of Object.entries(shifted(departure, minutes)))
      form.setValue(name, value);
    form.clearErrors();
  }

  return (
    <FormPage
      form={form}
      title="Postpone"
      subtitle={tripName(departure, company)}
      saveLabel={verbFor(draft)}
    >
      <Chips
        fill
        label="Postpone by"
        options={DELAYS}
        value={minutesApart(departure, draft)}
        onChange={delayBy}
      />
      <SideBySide>
        <ClockField form={form} name="date" label="New date" mode="date" />
        <ClockField form={form} name="time" label="New time" mode="time" />
      </SideBySide>
      <ChipsField form={form} name="reason" label="Reason" options={REASONS} />
      <Text kind="aside">Bookings carry over and tickets stay valid.</Text>
      <EditChecks form={form} departure={departure} edits={schema.safeParse(draft).data} />
    </FormPage>
  );
}

export const PostponeScreen = departureScreen('Postpone', Postpone);
