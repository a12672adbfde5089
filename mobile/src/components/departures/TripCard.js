import { useNavigation } from '@react-navigation/native';
import { crewWarnings } from '#domain/crew/warnings.js';
import { isOpen } from '#domain/bookings/seats.js';
import { formatDay } from '#domain/time.js';
import { Badge, Card, Fact, Headline, Meter } from '@/components';

const CREW_BADGES = { no_captain: 'No captain', short_crew: 'Short of crew' };

function badgesOf(trip, roster) {
  if (!isOpen(trip))
    return [trip.status === 'cancelled' ? ['red', 'Cancelled'] : ['grey', 'Completed']];
  const [crewWarning] = roster
    ? trip.boats.flatMap((boat) => crewWarnings(roster, trip, boat))
    : [];
  return [
    trip.boats.some((boat) => boat.outOfService) && ['red', 'Out of service'],
    crewWarning && ['amber', CREW_BADGES[crewWarning.kind] ?? 'Crew conflict'],
    trip.weatherFlag && ['amber', 'Weather'],
    trip.postponedFrom && ['blue', 'Postponed'],
    trip.boats.some((boat) => boat.lastLeg === 'out') && ['blue', 'At sea'],
  ].filter(Boolean);
}

export const tripHours = (trip, dated) =>
  `${dated ? `${formatDay(trip.date)} ` : ''}${trip.time}–${trip.endTime}`;

export const TripHeadline = ({ trip, roster, dated }) => (
  <Headline over={tripHours(trip, dated)} name={trip.activityName}>
    {badgesOf(trip, roster).map(([tone, label]) => (
      <Badge key={label} tone={tone} label={label} />
    ))}
  </Headline>
);

/** A departure in a list. With a `boat` it shows that boat's seats, and `children` as its facts. */
export function TripCard({ trip, boat, seatless, children, ...headline }) {
  const navigation = useNavigation();
  const { seatsBooked, capacity } = boat ?? trip;
  return (
    <Card testID="trip-card" onPress={() => navigation.navigate('Departure', { id: trip.id })}>
      <TripHeadline trip={trip} {...headline} />
      {children ?? <Fact icon="boat-outline">{trip.boats.map(({ name }) => name).join(', ')}</Fact>}
      {!seatless && <Meter value={seatsBooked} of={capacity} />}
    </Card>
  );
}
