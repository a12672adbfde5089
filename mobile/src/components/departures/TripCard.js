import { useNavigation } from '@react-navigation/native';
import { isAtSea } from '#domain/boarding/sailings.js';
import { crewWarnings } from '#domain/crew/warnings.js';
import { isOpen } from '#domain/bookings/seats.js';
import { movedLabel } from '#domain/departures/moved.js';
import { formatDay, formatHours } from '#domain/time.js';
import { Badge, Card, Fact, Headline, Meter } from '@/components';
import { useSession } from '@/hooks/device';

const CREW_BADGES = { no_captain: 'No captain', short_crew: 'Short of crew' };

/** Each is `[tone, label]`, the most urgent first. */
export function badgesOf(trip, roster, company) {
  // A boat can be out on a trip that was cancelled meanwhile, or whose day is over.
  const atSea = trip.boats.some(isAtSea) && ['blue', 'At sea'];
  if (trip.status === 'cancelled') return [['red', 'Cancelled'], atSea].filter(Boolean);
  if (!isOpen(trip)) return [atSea || ['grey', 'Completed']];
  const [crewWarning] = roster
    ? trip.boats.flatMap((boat) => crewWarnings(roster, trip, boat, company))
    : [];
  return [
    trip.boats.some((boat) => boat.outOfService) && ['red', 'Out of service'],
    crewWarning && ['amber', CREW_BADGES[crewWarning.kind] ?? 'Crew conflict'],
    trip.weatherFlag && ['amber', 'Weather'],
    trip.postponedFrom && ['blue', movedLabel(trip)],
    atSea,
    trip.private && ['grey', 'Private'],
  ].filter(Boolean);
}

export const datedHours = (trip, company) =>
  `${formatDay(trip.date)} ${formatHours(trip, company)}`;

export function TripHeadline({ trip, roster, dated }) {
  const { company } = useSession();
  return (
    <Headline
      over={dated ? datedHours(trip, company) : formatHours(trip, company)}
      name={trip.activityName}
    >
      {badgesOf(trip, roster, company).map(([tone, label]) => (
        <Badge key={label} tone={tone} label={label} />
      ))}
    </Headline>
  );
}

/** A departure in a list. With a `boat` it shows that boat's seats, and `children` as its facts. */
export function TripCard({ trip, boat, seatless, children, ...headline }) {
  const navigation = useNavigation();
  const { seatsBooked, seatsHeld, capacity } = boat ?? trip;
  return (
    <Card testID="trip-card" onPress={() => navigation.navigate('Departure', { id: trip.id })}>
      <TripHeadline trip={trip} {...headline} />
      {children ?? <Fact icon="boat-outline">{trip.boats.map(({ name }) => name).join(', ')}</Fact>}
      {!seatless && <Meter value={seatsBooked} held={seatsHeld} of={capacity} />}
    </Card>
  );
}
