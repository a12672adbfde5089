import { postponement } from '#domain/departures/schemas.js';
import { addDays, formatWhen } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { ChipsField, ClockField, FormPage, optionsFrom, Text } from '@/components';
import { postponeDeparture } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { whoIsTold } from './TripActions';
import { departureScreen } from '@/components/departures/with-manifest';

const REASONS = optionsFrom({ weather: 'Weather', other: 'Other' });

function Postpone({ departure, navigation }) {
  const { server } = useSession();
  const form = useSchemaForm({
    schema: postponement,
    values: { date: addDays(departure.date, 1), time: departure.time, reason: 'weather' },
    async save(values) {
      const agreed = await ask({
        title: `Postpone to ${formatWhen(values)}?`,
        body: whoIsTold(server),
        yes: 'Confirm',
      });
      if (!agreed) return;
      await postponeDeparture(departure.id, values);
      navigation.replace('Messages', { id: departure.id });
    },
  });
  return (
    <FormPage form={form} title="Postpone" subtitle={tripName(departure)} saveLabel="Postpone">
      <ClockField form={form} name="date" label="New date" mode="date" />
      <ClockField form={form} name="time" label="New time" mode="time" />
      <ChipsField form={form} name="reason" label="Reason" options={REASONS} />
      <Text kind="aside">Bookings carry over and tickets stay valid.</Text>
    </FormPage>
  );
}

export const PostponeScreen = departureScreen('Postpone', Postpone);
