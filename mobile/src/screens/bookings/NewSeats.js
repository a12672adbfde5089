import maxBy from 'lodash/maxBy.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { holdsOn, seatsToSell, seatsWithin } from '#domain/bookings/holds.js';
import { boatOn, splitParty } from '#domain/bookings/seats.js';
import { count } from '#domain/words.js';
import { Option, Section } from '@/components';
import { askIfAboard } from '@/hooks/booking-checks';
import { useSession } from '@/hooks/device';
import { useBoatObstacles } from '@/hooks/fleet';
import { HeldSeatsNotice, SeatPicker } from './SeatPicker';

/**
 * Where a new party will sit, as `seats`: the boat or hold that was `picked`, or else the suggested
 * boat, or else a split over several. There are none if every boat has left.
 */
export function useSeatChoice(departure, partySize, { picked, setPicked, boatId }) {
  const { company, deviceId } = useSession();
  const obstacleOf = useBoatObstacles(departure);

  const atJetty = departure.boats.filter((boat) => !hasLeft(boat));
  const untroubled = atJetty.filter((boat) => !obstacleOf(boat.boatId));
  const roomOn = (boat) => seatsToSell(boat, deviceId);
  const preferred = atJetty.filter((boat) => boat.boatId === boatId);
  const suggested = [preferred, untroubled, atJetty]
    .map((boats) => splitParty(boats, partySize, roomOn))
    .find(Boolean);

  const choice = picked?.departureId === departure.id ? picked : {};
  const hold = holdsOn(departure).find(({ id }) => id === choice.holdId);
  // A party that fits nowhere is tried on the boat that comes nearest, so that it is told why not.
  const boat =
    boatOn(departure, (hold ?? choice).boatId) ??
    (!suggested && maxBy(atJetty, (one) => roomOn(one) + one.seatsHeld));

  return {
    suggested,
    hold,
    choose: (wanted) => setPicked({ ...wanted, departureId: departure.id }),
    seats: boat ? [{ boatId: boat.boatId, partySize, holdId: hold?.id }] : (suggested ?? []),
    fits: !boat || partySize <= seatsWithin(boat, { holdId: hold?.id, deviceId }),
    aboard: Boolean(boat) && hasLeft(boat),
    /** Asks about a boat that has left since it was chosen. */
    confirm: () => !boat || choice.aboard || askIfAboard(boat, company),
  };
}

export function NewSeats({ departure, partySize, choice }) {
  const { deviceId } = useSession();
  const { seats, suggested, hold, choose } = choice;
  const boatOf = ({ boatId }) => boatOn(departure, boatId);
  const offered = holdsOn(departure).filter(({ forDevice }) => !forDevice);
  return (
    <>
      {offered.length > 0 && (
        <Section title="From held seats">
          {offered.map((one) => (
            <Option
              several
              key={one.id}
              label={one.label}
              detail={`${count(one.seatsLeft, 'seat')} left on ${boatOf(one).name}`}
              tone="blue"
              chosen={one === hold}
              onPress={() => choose(one === hold ? {} : { holdId: one.id })}
            />
          ))}
        </Section>
      )}
      <SeatPicker
        {...{ departure, deviceId }}
        partySize={partySize - (hold?.seatsLeft ?? 0)}
        value={seats.length === 1 && seats[0].boatId}
        onChange={({ boatId, lastLeg }) =>
          choose({ boatId, holdId: boatId === hold?.boatId && hold.id, aboard: Boolean(lastLeg) })
        }
      >
        {suggested?.length > 1 && (
          <Option
            label={`Split over ${suggested.length} boats`}
            detail={suggested.map((part) => `${part.partySize} on ${boatOf(part).name}`).join(', ')}
            chosen={seats.length > 1}
            onPress={() => choose({})}
          />
        )}
      </SeatPicker>
      {seats.length === 1 && (
        <HeldSeatsNotice boats={seats.map(boatOf)} wanted={{ ...seats[0], deviceId }} />
      )}
    </>
  );
}
