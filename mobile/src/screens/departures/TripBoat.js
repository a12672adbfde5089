import { useNavigation } from '@react-navigation/native';
import { isLapsedOn } from '#domain/fleet/dated-items.js';
import { groundsBoat } from '#domain/fleet/boats.js';
import { freeSeats, isOpen } from '#domain/bookings/seats.js';
import { formatDate } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Badge, Button, Card, Fact, Headline, Meter, Row } from '@/components';
import { useSession } from '@/hooks/device';
import { useDatedItems, useFaults } from '@/hooks/fleet';
import { CrewFacts } from '@/components/crew/CrewFacts';

function Troubles({ departure, boat }) {
  const own = ({ data = [] }) => data.filter(({ boatId }) => boatId === boat.boatId);
  const faults = own(useFaults()).filter(groundsBoat);
  const lapsed = own(useDatedItems()).filter((item) => isLapsedOn(item, departure.endDate));
  return (
    <>
      <Fact tone="red">{boat.outOfService}</Fact>
      {faults.map(({ id, description }) => (
        <Fact key={id} tone="red">{`Reported unfit to sail: ${description}`}</Fact>
      ))}
      {lapsed.map(({ id, title, dueOn }) => (
        <Fact
          key={id}
          tone="amber"
        >{`${title} is due before this trip, on ${formatDate(dueOn)}`}</Fact>
      ))}
    </>
  );
}

export function TripBoat({ departure, boat, roster }) {
  const { navigate } = useNavigation();
  const { owner } = useSession();
  const place = { departureId: departure.id, boatId: boat.boatId };
  return (
    <Card testID="trip-boat">
      <Headline over={`${count(freeSeats(boat), 'seat')} free`} name={boat.name}>
        {boat.outOfService && <Badge tone="red" label="Out of service" />}
        {!boat.active && <Badge label="Inactive" />}
      </Headline>
      <Meter value={boat.seatsBooked} of={boat.capacity} />
      <CrewFacts trip={departure} boat={boat} roster={roster} />
      {isOpen(departure) && <Troubles departure={departure} boat={boat} />}
      {isOpen(departure) && owner && (
        <Row wrap>
          <Button grow label="Assign crew" onPress={() => navigate('AssignCrew', place)} />
          <Button grow label="Swap or empty" onPress={() => navigate('Reseat', place)} />
        </Row>
      )}
    </Card>
  );
}
