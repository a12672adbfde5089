import upperFirst from 'lodash/upperFirst.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { holdsInTheWay, keptSeats } from '#domain/bookings/holds.js';
import { freeSeats } from '#domain/bookings/seats.js';
import { count } from '#domain/words.js';
import { Callout, Option, Section } from '@/components';
import { ReleaseHoldButton } from '@/components/bookings/ReleaseHoldButton';
import { askIfAboard, heldFor, whenItLeft } from '@/hooks/booking-checks';
import { useSession } from '@/hooks/device';
import { useBoatObstacles } from '@/hooks/fleet';

function describeRoom(boat, { partySize, deviceId, obstacle, company }) {
  if (boat.outOfService) return { detail: `Out of service: ${boat.outOfService}`, tone: 'red' };
  if (hasLeft(boat)) return { detail: upperFirst(whenItLeft(boat, company)), tone: 'amber' };
  const [free, kept] = [freeSeats(boat), keptSeats(boat, deviceId)];
  const held = boat.seatsHeld - kept;
  const facts = [
    `${count(free, 'seat')} free`,
    kept > 0 && `${kept} kept on this phone`,
    held > 0 && `${held} held`,
    obstacle?.message,
  ];
  const toneIfRoom = obstacle ? 'amber' : 'green';
  return {
    detail: facts.filter(Boolean).join(' · '),
    tone: free + kept >= partySize ? toneIfRoom : 'red',
  };
}

/** Says when held seats are all that keeps a party off these boats, and lets an Owner free them. */
export function HeldSeatsNotice({ boats, wanted }) {
  const { owner } = useSession();
  const holds = boats.flatMap((boat) => holdsInTheWay(boat, wanted));
  if (holds.length === 0) return null;
  return (
    <Callout
      tone="blue"
      icon="bookmark-outline"
      title={heldFor(holds)}
      detail={owner ? 'The party fits if you release them.' : 'An Owner can release them.'}
    >
      {owner &&
        holds.map((hold) => (
          <ReleaseHoldButton key={hold.id} hold={hold} label={`Release: ${hold.label}`} />
        ))}
    </Callout>
  );
}

/**
 * `ownBoatId` is where the party sits now, if it is on this departure. With a `deviceId`, that
 * device's held seats count as room. `children` are more options.
 */
export function SeatPicker(props) {
  const { departure, partySize, value, onChange, ownBoatId, deviceId, children } = props;
  const { company } = useSession();
  const obstacleOf = useBoatObstacles(departure);
  return (
    <Section title="Boat">
      {departure.boats.map((boat) => (
        <Option
          key={boat.boatId}
          label={boat.name}
          chosen={boat.boatId === value}
          onPress={async () =>
            (boat.boatId === ownBoatId || (await askIfAboard(boat, company))) && onChange(boat)
          }
          {...(boat.boatId === ownBoatId
            ? { detail: 'Booked on this boat now' }
            : describeRoom(boat, {
                partySize,
                deviceId,
                company,
                obstacle: obstacleOf(boat.boatId),
              }))}
        />
      ))}
      {children}
    </Section>
  );
}
