import { useNavigation } from '@react-navigation/native';
import { isAtSea } from '#domain/boarding/sailings.js';
import { isOpen } from '#domain/bookings/seats.js';
import { Card, ExpandableList, Fact, Headline, Section, Text } from '@/components';
import { datedHours, TripCard } from '@/components/departures/TripCard';
import { useRosteredTrips, useRota, useWorksAlone } from '@/hooks/crew';
import { useNow, useSession } from '@/hooks/device';
import { CrewFacts } from './CrewFacts';

export const comingDuties = (person, now) =>
  (person?.duties ?? []).filter(
    ({ trip, boat }) => isOpen(trip) && (trip.endAt > now || isAtSea(boat)),
  );

/** All of a member's coming trips: in full for the days of the rota, and in brief after them. */
export function useDuties(memberId) {
  const { today } = useSession();
  const rota = useRota({ from: today, to: today }).data;
  const near = comingDuties(rota?.roster.get(memberId), useNow());
  const inRota = new Set(rota?.departures.map(({ id }) => id));
  const later = (useRosteredTrips(memberId).data ?? []).filter(
    (trip) => trip.date > today && !inRota.has(trip.id),
  );
  return [...near, ...later.map((trip) => ({ trip }))];
}

const Duty = ({ trip, boat }) => (
  <TripCard trip={trip} dated seatless>
    <Fact icon="boat-outline">{boat.name}</Fact>
    <CrewFacts trip={trip} boat={boat} />
    <Fact icon="location-outline">{trip.meetingPoint}</Fact>
  </TripCard>
);

function LaterDuty({ trip }) {
  const { navigate } = useNavigation();
  const { company } = useSession();
  return (
    <Card testID="trip-card" onPress={() => navigate('Departure', { id: trip.id })}>
      <Headline over={datedHours(trip, company)} name={trip.activityName} />
      <Fact icon="boat-outline">{trip.boatName}</Fact>
    </Card>
  );
}

export function Duties({ duties, most }) {
  if (duties.length === 0) return <Text kind="aside">No trips ahead.</Text>;
  const card = ({ trip, boat }) =>
    boat ? (
      <Duty key={trip.id + boat.boatId} {...{ trip, boat }} />
    ) : (
      <LaterDuty key={trip.id} trip={trip} />
    );
  return <ExpandableList items={duties} most={most} render={card} />;
}

export function MyTrips() {
  const { member, owner } = useSession();
  const duties = useDuties(member.id);
  if (useWorksAlone() || (owner && duties.length === 0)) return null;
  return (
    <Section title="My trips" testID="my-trips">
      <Duties duties={duties} most={2} />
    </Section>
  );
}
