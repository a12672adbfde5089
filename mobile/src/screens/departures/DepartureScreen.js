import { useState } from 'react';
import { isOpen } from '#domain/bookings/seats.js';
import { movedLabel } from '#domain/departures/moved.js';
import { formatWhen } from '#domain/time.js';
import { Age, Button, Chips, LoadedPage, optionsFrom, Page, Row } from '@/components';
import { useManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { Manifest } from '@/screens/boarding/Manifest';
import { TripOverview } from './TripOverview';

const TABS = optionsFrom({ trip: 'Trip', manifest: 'Manifest' });

function Departure({ manifest, route, navigation }) {
  const { departure } = manifest.data;
  const { id } = departure;
  const { owner, today, company } = useSession();
  // Before its day a trip is a plan. From then on, what matters is its guests.
  const [firstTab] = useState(departure.date > today ? 'trip' : 'manifest');
  const { tab = firstTab } = route.params;
  const state = departure.status === 'cancelled' ? 'Cancelled' : movedLabel(departure);

  const frame = {
    title: departure.activityName,
    subtitle: [formatWhen(departure, company), state].filter(Boolean).join(' · '),
    actions: owner && isOpen(departure) && (
      <Button
        iconOnly
        icon="create-outline"
        label="Edit departure"
        onPress={() => navigation.navigate('EditDeparture', { id })}
      />
    ),
    pinned: (
      <Chips
        fill
        label="View"
        options={TABS}
        value={tab}
        onChange={(next) => navigation.setParams({ tab: next })}
      />
    ),
  };
  if (tab === 'manifest') {
    return (
      <Page list wide {...frame}>
        <Manifest of={manifest} />
      </Page>
    );
  }

  const footer = isOpen(departure) && (
    <Row>
      <Button
        grow
        icon="qr-code-outline"
        label="Scan"
        onPress={() => navigation.navigate('Scanner', { departureId: id })}
      />
      <Button
        grow
        kind="main"
        icon="add"
        label="Add booking"
        onPress={() => navigation.navigate('BookingForm', { departureId: id })}
      />
    </Row>
  );
  return (
    <Page footer={footer} {...frame}>
      <Age of={manifest} />
      <TripOverview departure={departure} />
    </Page>
  );
}

export function DepartureScreen({ route, navigation }) {
  const manifest = useManifest(route.params.id);
  return (
    <LoadedPage loaded={manifest} title="Departure">
      {() => <Departure key={route.params.id} {...{ manifest, route, navigation }} />}
    </LoadedPage>
  );
}
