import { isOpen, seatsLeft } from '#domain/bookings/seats.js';
import { formatInstant, formatWhen } from '#domain/time.js';
import { ROUGH } from '#domain/departures/weather.js';
import {
  Age,
  Button,
  Card,
  Chips,
  Fact,
  Figures,
  optionsFrom,
  Page,
  LoadedPage,
  Row,
  Section,
} from '@/components';
import { useRotaFor } from '@/hooks/crew';
import { useManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { Manifest } from '@/screens/boarding/Manifest';
import { TripActions } from './TripActions';
import { TripBoat } from './TripBoat';
import { TripHeadline } from '@/components/departures/TripCard';

const TABS = optionsFrom({ trip: 'Boats and crew', manifest: 'Manifest' });

function Overview({ departure }) {
  const { company, server } = useSession();
  const roster = useRotaFor(departure).data?.roster;
  const { postponedFrom, postponeReason, weatherFlag } = departure;
  return (
    <>
      <Card>
        <TripHeadline trip={departure} roster={roster} dated />
        <Fact icon="location-outline">{departure.meetingPoint}</Fact>
        {postponedFrom && (
          <Fact tone="blue">{`Postponed from ${formatInstant(postponedFrom, company)} (${postponeReason})`}</Fact>
        )}
        {weatherFlag && (
          <Fact tone="amber">{`Gusts over ${ROUGH.gustKmh} km/h or waves over ${ROUGH.waveM} m. This is advice only.`}</Fact>
        )}
        {isOpen(departure) && !server.liveForecast && (
          <Fact icon="cloud-outline">No live forecast. Check the weather yourself.</Fact>
        )}
      </Card>
      <Figures
        figures={{
          Capacity: departure.capacity,
          Booked: departure.seatsBooked,
          Free: seatsLeft(departure),
        }}
      />
      <Section title="Boats">
        {departure.boats.map((boat) => (
          <TripBoat key={boat.boatId} {...{ departure, boat, roster }} />
        ))}
      </Section>
      <TripActions departure={departure} />
    </>
  );
}

export function DepartureScreen({ route, navigation }) {
  const { id, tab = 'trip' } = route.params;
  const { owner } = useSession();
  const manifest = useManifest(id);

  const edit = owner && (
    <Button
      iconOnly
      icon="create-outline"
      label="Edit departure"
      onPress={() => navigation.navigate('DepartureForm', { id })}
    />
  );
  const footer = (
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
    <LoadedPage loaded={manifest} title="Departure">
      {({ departure }) => (
        <Page
          title={departure.activityName}
          subtitle={formatWhen(departure)}
          actions={isOpen(departure) && edit}
          footer={isOpen(departure) && footer}
          pinned={
            <Chips
              fill
              label="View"
              options={TABS}
              value={tab}
              onChange={(next) => navigation.setParams({ tab: next })}
            />
          }
          list={tab === 'manifest'}
        >
          {tab === 'manifest' ? (
            <Manifest of={manifest} />
          ) : (
            <>
              <Age of={manifest} />
              <Overview departure={departure} />
            </>
          )}
        </Page>
      )}
    </LoadedPage>
  );
}
