import { isOpen } from '#domain/bookings/seats.js';
import { ExpandableList, Fact, Section, Text } from '@/components';
import { useNow, useSession } from '@/hooks/device';
import { TripCard } from '@/components/departures/TripCard';
import { CrewFacts } from './CrewFacts';

export const comingDuties = (person, now) =>
  (person?.duties ?? []).filter(
    ({ trip, boat }) => isOpen(trip) && (trip.endAt > now || boat.lastLeg === 'out'),
  );

export function Duties({ duties, most }) {
  const card = ({ trip, boat }) => (
    <TripCard key={trip.id + boat.boatId} trip={trip} dated seatless>
      <Fact icon="boat-outline">{boat.name}</Fact>
      <CrewFacts trip={trip} boat={boat} />
      <Fact icon="location-outline">{trip.meetingPoint}</Fact>
    </TripCard>
  );
  return duties.length ? (
    <ExpandableList items={duties} most={most} render={card} />
  ) : (
    <Text kind="aside">No trips in the week ahead.</Text>
  );
}

export function MyTrips({ roster }) {
  const { member, owner } = useSession();
  const duties = comingDuties(roster.get(member.id), useNow());
  if (owner && duties.length === 0) return null;
  return (
    <Section title="My trips" testID="my-trips">
      <Duties duties={duties} most={2} />
    </Section>
  );
}
