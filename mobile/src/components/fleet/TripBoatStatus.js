import { useNavigation } from '@react-navigation/native';
import { hasLeft } from '#domain/boarding/sailings.js';
import { isOpen } from '#domain/bookings/seats.js';
import { boatObstacles } from '#domain/fleet/obstacles.js';
import { Button, Fact, Row } from '@/components';
import { CrewFacts } from '@/components/crew/CrewFacts';
import { useRotaFor, useWorksAlone } from '@/hooks/crew';
import { useSession } from '@/hooks/device';
import { useFleetFor, useHasOtherBoats } from '@/hooks/fleet';

/** One boat of a trip: its crew, what keeps it from sailing, and what an Owner can do about that. */
export function TripBoatStatus({ departure, boat }) {
  const { navigate } = useNavigation();
  const { owner } = useSession();
  const fleet = useFleetFor(departure).data;
  const roster = useRotaFor(departure).data?.roster;
  const hasCrew = !useWorksAlone();
  const hasOtherBoats = useHasOtherBoats(boat.boatId);

  const place = { departureId: departure.id, boatId: boat.boatId };
  const toSail = isOpen(departure) && !hasLeft(boat);
  const canSwap = toSail && hasOtherBoats;
  const obstacles = toSail && fleet ? boatObstacles(boat.boatId, departure, fleet) : [];
  return (
    <>
      <CrewFacts trip={departure} boat={boat} roster={roster} />
      {obstacles.map(({ code, message, blocks }, index) => (
        <Fact key={index} tone={blocks || code === 'cannot_sail' ? 'red' : 'amber'}>
          {message}
        </Fact>
      ))}
      {owner && isOpen(departure) && (hasCrew || canSwap) && (
        <Row wrap>
          {hasCrew && (
            <Button grow label="Assign crew" onPress={() => navigate('AssignCrew', place)} />
          )}
          {canSwap && (
            <Button grow label="Swap or empty" onPress={() => navigate('Reseat', place)} />
          )}
        </Row>
      )}
    </>
  );
}
