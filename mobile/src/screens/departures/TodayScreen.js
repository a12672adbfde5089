import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { formatDay } from '#domain/time.js';
import {
  AddButton,
  Age,
  Awaiting,
  Button,
  Callout,
  ExpandableList,
  Empty,
  Figures,
  Page,
  Rows,
  Section,
  Text,
} from '@/components';
import { useActivities } from '@/hooks/activities';
import { useRota } from '@/hooks/crew';
import { useAboard, useDeparturesOn } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { useBoats } from '@/hooks/fleet';
import { MyTrips } from '@/components/crew/MyTrips';
import { TripCard } from '@/components/departures/TripCard';
import { InboxButton } from '@/components/messages/InboxButton';
import { useAlerts } from './use-alerts';

/** Leads a new Owner through a boat, an activity and a departure. */
function NextStep({ navigation }) {
  const boats = useBoats().data;
  const activities = useActivities().data;
  let [label, screen] = ['Add a departure', 'DepartureForm'];
  if (activities?.length === 0) [label, screen] = ['Add an activity', 'ActivityForm'];
  if (boats?.length === 0) [label, screen] = ['Start with a boat', 'BoatForm'];
  return <Button kind="main" label={label} onPress={() => navigation.navigate(screen)} />;
}

const renderAlert = ({ id, onClear, ...alert }) => (
  <Callout
    key={id}
    {...alert}
    aside={
      onClear && (
        <Button
          kind="bare"
          iconOnly
          icon="checkmark"
          label={`Clear: ${alert.title}`}
          onPress={onClear}
        />
      )
    }
  />
);

export function TodayScreen({ navigation }) {
  const { today, owner } = useSession();
  const trips = useDeparturesOn(today);
  const rota = useRota({ from: today, to: today }).data;
  const alerts = useAlerts(rota);
  // Only what is urgent may push the day's trips down.
  const alertsShown = clamp(alerts.filter(({ tone }) => tone === 'red').length, 1, 3);
  const sailing = (trips.data ?? []).filter(({ status }) => status !== 'cancelled');
  const figures = {
    Trips: sailing.length,
    Guests: sumBy(sailing, 'seatsBooked'),
    Aboard: useAboard(sailing),
    Attention: alerts.length,
  };

  const actions = (
    <>
      <Button
        iconOnly
        icon="search"
        label="Find a guest"
        onPress={() => navigation.navigate('GuestSearch')}
      />
      <InboxButton />
      {owner && (
        <AddButton label="Add departure" onPress={() => navigation.navigate('DepartureForm')} />
      )}
    </>
  );
  const header = trips.data && (
    <>
      <Age of={trips} />
      {rota && <MyTrips roster={rota.roster} />}
      <Figures figures={figures} toneOf={alerts.length ? { Attention: 'red' } : {}} />
      {alerts.length > 0 && (
        <Section title="Needs attention" testID="needs-attention">
          <ExpandableList items={alerts} most={alertsShown} render={renderAlert} />
        </Section>
      )}
      {trips.data.length > 0 && <Text kind="caption">Departures</Text>}
    </>
  );
  const empty = trips.data ? (
    <Empty icon="boat-outline" title="No departures today — add an activity">
      {owner && <NextStep navigation={navigation} />}
    </Empty>
  ) : (
    <Awaiting of={trips} />
  );

  return (
    <Page list caption={formatDay(today)} title="Today" actions={actions}>
      <Rows
        items={trips.data}
        header={header}
        empty={empty}
        render={(trip) => (
          <TripCard trip={trip} roster={rota?.roster} dated={trip.date !== today} />
        )}
      />
    </Page>
  );
}
