import { hasLeft, isAtSea } from '#domain/boarding/sailings.js';
import { freeSeats, isOpen, seatsLeft } from '#domain/bookings/seats.js';
import { leavesEarlier } from '#domain/departures/moved.js';
import { because } from '#domain/messages/wording.js';
import { formatInstant } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Badge, Card, Fact, Figures, Headline, Meter, Section } from '@/components';
import { TripHolds } from '@/components/bookings/TripHolds';
import { TripHeadline } from '@/components/departures/TripCard';
import { TripBoatStatus } from '@/components/fleet/TripBoatStatus';
import { useSession } from '@/hooks/device';
import { TripActions } from './TripActions';

function Identity({ departure }) {
  const { company, server } = useSession();
  const { postponedFrom, postponeReason, cancelReason, weatherFlag } = departure;
  const moved = leavesEarlier(departure) ? 'Leaves earlier: moved from' : 'Postponed from';
  return (
    <Card>
      <TripHeadline trip={departure} dated />
      <Fact icon="location-outline">{departure.meetingPoint}</Fact>
      {postponedFrom && (
        <Fact tone="blue">{`${moved} ${formatInstant(postponedFrom, company)}${because(postponeReason)}`}</Fact>
      )}
      {cancelReason === 'weather' && <Fact tone="red">{`Cancelled${because(cancelReason)}`}</Fact>}
      {isOpen(departure) && weatherFlag && (
        <Fact tone="amber">Flagged for rough weather. This is advice only.</Fact>
      )}
      {isOpen(departure) && !server.liveForecast && (
        <Fact icon="cloud-outline">No live forecast. Check the weather yourself.</Fact>
      )}
    </Card>
  );
}

const TripBoat = ({ departure, boat }) => (
  <Card testID="trip-boat">
    <Headline
      over={
        isOpen(departure) ? `${count(freeSeats(boat), 'seat')} free` : count(boat.capacity, 'seat')
      }
      name={boat.name}
    >
      {boat.outOfService && <Badge tone="red" label="Out of service" />}
      {!boat.active && <Badge label="Inactive" />}
      {hasLeft(boat) &&
        (isAtSea(boat) ? <Badge tone="blue" label="At sea" /> : <Badge label="Back ashore" />)}
    </Headline>
    <Meter value={boat.seatsBooked} held={boat.seatsHeld} of={boat.capacity} />
    <TripBoatStatus departure={departure} boat={boat} />
  </Card>
);

export const TripOverview = ({ departure }) => (
  <>
    <Identity departure={departure} />
    <Figures
      figures={{
        Capacity: departure.capacity,
        Booked: departure.seatsBooked,
        ...(departure.seatsHeld > 0 && { Held: departure.seatsHeld }),
        ...(isOpen(departure) && { Free: seatsLeft(departure) }),
      }}
    />
    <Section title={departure.boats.length > 1 ? 'Boats' : 'Boat'}>
      {departure.boats.map((boat) => (
        <TripBoat key={boat.boatId} departure={departure} boat={boat} />
      ))}
    </Section>
    <TripHolds departure={departure} />
    <TripActions departure={departure} />
  </>
);
