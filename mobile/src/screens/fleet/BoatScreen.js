import sumBy from 'lodash/sumBy.js';
import { tripsOf } from '#domain/fleet/boats.js';
import {
  Age,
  Button,
  Card,
  FactRow,
  Figures,
  LinkRow,
  Loaded,
  Page,
  LoadedPage,
  Section,
  Text,
} from '@/components';
import { together } from '@/hooks/behaviours';
import { useNames, useRota, useWorksAlone } from '@/hooks/crew';
import { useNow, useSession } from '@/hooks/device';
import { useBoat, useBoatUse, useFleet } from '@/hooks/fleet';
import { DatedItems } from '@/components/fleet/DatedItems';
import { BoatCondition } from './BoatCondition';
import { BoatHeadline } from './BoatHeadline';
import { BoatTrip } from './BoatTrips';
import { SeatChart } from './SeatChart';

const NEXT_TRIPS = 3;

function Use({ days }) {
  const [trips, guests, seats] = ['trips', 'guests', 'seats'].map((figure) => sumBy(days, figure));
  return (
    <Card>
      <Figures
        inset
        figures={{
          Trips: trips,
          Guests: guests,
          Filled: `${Math.round((100 * guests) / (seats || 1))}%`,
        }}
      />
      <SeatChart days={days} />
    </Card>
  );
}

function Boat({ boat, fleet, loaded, navigate }) {
  const { id } = boat;
  const { owner, today } = useSession();
  const now = useNow();
  const nameOf = useNames();
  const alone = useWorksAlone();
  const usage = useBoatUse(id);
  const weekAhead = useRota({ from: today, to: today }).data?.departures ?? [];
  const coming =
    usage.data?.comingTrips ?? tripsOf(id, weekAhead).filter((trip) => trip.endAt > now);
  const usualCrew = [boat.usualCaptainId, ...boat.usualDeckhandIds]
    .filter(Boolean)
    .map(nameOf)
    .join(', ');

  return (
    <Page
      title={boat.name}
      actions={
        owner && (
          <Button
            iconOnly
            icon="create-outline"
            label="Edit boat"
            onPress={() => navigate('BoatForm', { id })}
          />
        )
      }
    >
      <Age of={loaded} />
      <Card testID="boat-state">
        <BoatHeadline boat={boat} fleet={fleet} />
        <FactRow label="Crew">{`At least ${boat.minCrew}`}</FactRow>
        <FactRow label="Usual crew">{usualCrew}</FactRow>
        <FactRow label="Registration">{boat.registration}</FactRow>
        <FactRow label="Notes">{boat.notes}</FactRow>
      </Card>
      <BoatCondition boat={boat} fleet={fleet} />
      <Section title="Coming trips">
        {coming.slice(0, NEXT_TRIPS).map((trip) => (
          <BoatTrip key={trip.id} trip={trip} boatId={id} />
        ))}
        {coming.length > NEXT_TRIPS && (
          <Button
            kind="bare"
            label={
              usage.data?.comingCount
                ? `All ${usage.data.comingCount} coming trips`
                : 'All coming trips'
            }
            onPress={() => navigate('ComingTrips', { id })}
          />
        )}
        {coming.length === 0 && <Text kind="aside">None are scheduled.</Text>}
      </Section>
      <Section title="Last 30 days">
        <Loaded of={usage}>{({ days }) => <Use days={days} />}</Loaded>
      </Section>
      <DatedItems
        title="Services and papers"
        holder={{ boatId: id }}
        addLabel="Add a service or paper"
      />
      <LinkRow
        icon="book-outline"
        label="Logbook"
        detail="Past sailings, with their counts and corrections"
        onPress={() => navigate('Logbook', { id })}
      />
      {owner && !alone && (
        <LinkRow
          icon="people-outline"
          label="Set the usual crew"
          detail="Put on new trips when free"
          onPress={() => navigate('UsualCrew', { id })}
        />
      )}
    </Page>
  );
}

export function BoatScreen({ route, navigation }) {
  const { today } = useSession();
  const loaded = together({
    boat: useBoat(route.params.id),
    fleet: useFleet({ from: today, to: today }),
  });
  return (
    <LoadedPage loaded={loaded} title="Boat">
      {(data) => <Boat {...data} loaded={loaded} navigate={navigation.navigate} />}
    </LoadedPage>
  );
}
