import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { hasLeft } from '#domain/boarding/sailings.js';
import { keptSeats, seatsToSell } from '#domain/bookings/holds.js';
import { boatOn } from '#domain/bookings/seats.js';
import { crewOf } from '#domain/crew/roster.js';
import { count } from '#domain/words.js';
import { Button, Callout, Chips, Fact, Sheet } from '@/components';
import { NumberKeys } from '@/components/boarding/NumberKeys';
import { setAboard } from '@/hooks/boarding';
import { askIfAboard, leftText } from '@/hooks/booking-checks';
import { bookWalkUp } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';

const FIRST_KEYS = 12;

/** Of the boats at the jetty, one with seats to sell, and of those the member's own. */
const likeliestBoat = ({ boats }, { member, deviceId }) =>
  sortBy(
    boats,
    hasLeft,
    (boat) => seatsToSell(boat, deviceId) === 0,
    (boat) => !crewOf(boat).includes(member.id),
    (boat) => -keptSeats(boat, deviceId),
  )[0];

/** A boat that has left has no seats for sale, though a party that is on it can be written down. */
function BoatRoom({ boat, seats }) {
  const { company, deviceId } = useSession();
  if (seats === 0) {
    const whyFull = boat.seatsHeld
      ? `${count(boat.seatsHeld, 'seat')} held for someone else.`
      : null;
    return (
      <Callout
        title={`${boat.name} is ${boat.outOfService ? 'out of service' : 'full'}`}
        detail={boat.outOfService ?? whyFull}
      />
    );
  }
  if (hasLeft(boat))
    return (
      <Callout title={leftText(boat, company)} detail="Add only a party that sailed with it." />
    );
  const kept = keptSeats(boat, deviceId);
  return (
    <Fact icon="boat-outline">
      {`${boat.name}: ${count(seats, 'seat')} free${kept ? `, ${kept} of them kept on this phone` : ''}`}
    </Fact>
  );
}

function WalkUpSheet({ departure, boatId, onSell, onClose }) {
  const session = useSession();
  // Chosen once, so that a sale elsewhere does not change the boat under the thumb.
  const [chosenId, setChosenId] = useState(
    () => boatId ?? likeliestBoat(departure, session).boatId,
  );
  const [most, setMost] = useState(FIRST_KEYS);
  const boat = boatOn(departure, chosenId) ?? departure.boats[0];
  const seats = seatsToSell(boat, session.deviceId);
  const options = departure.boats.map((each) => ({ value: each.boatId, label: each.name }));

  return (
    <Sheet title="Walk-up: how many?" onClose={onClose}>
      {options.length > 1 && !boatId && (
        <Chips label="Boat" options={options} value={boat.boatId} onChange={setChosenId} />
      )}
      <BoatRoom boat={boat} seats={seats} />
      <NumberKeys
        keys={range(1, Math.min(seats, most) + 1)}
        columns={4}
        spoken={(size) => count(size, 'guest')}
        onPress={(size) => onSell(boat, size)}
      />
      {seats > most && (
        <Button kind="bare" label="A larger party" onPress={() => setMost(Infinity)} />
      )}
    </Sheet>
  );
}

/** Books and boards a party with no name. Without a `boatId` the person can choose the boat. */
export function WalkUpButton({ departure, boatId, onBoarded, ...button }) {
  const { company } = useSession();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  async function sell(boat, partySize) {
    close();
    if (!(await askIfAboard(boat, company))) return;
    const party = await bookWalkUp(departure, boat.boatId, partySize);
    if (!party) return;
    await setAboard(party, partySize);
    onBoarded(party);
  }

  return (
    <>
      <Button label="Walk-up" onPress={() => setOpen(true)} {...button} />
      {open && <WalkUpSheet {...{ departure, boatId }} onSell={sell} onClose={close} />}
    </>
  );
}
