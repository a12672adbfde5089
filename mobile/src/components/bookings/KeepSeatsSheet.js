import chunk from 'lodash/chunk.js';
import maxBy from 'lodash/maxBy.js';
import { useState } from 'react';
import { boatOn, freeSeats, isOpen, seatsLeft } from '#domain/bookings/seats.js';
import { crewOf } from '#domain/crew/roster.js';
import { count } from '#domain/words.js';
import { Button, Callout, Chips, Row, Sheet, Stack, Text } from '@/components';
import { useDeparturesOn } from '@/hooks/departures';
import { useNow, useSession } from '@/hooks/device';
import { messageOf, toast } from '@/hooks/feedback';
import { keepSeats } from '@/hooks/holds';

const NUMBERS = [1, 2, 3, 4, 5, 6, 8, 10];

const withSeats = (trip) => trip.boats.filter(freeSeats);
const crewedBy = (member) => (boat) => crewOf(boat).includes(member.id);

/** The boat that the member is on, or else the emptiest. */
const usualBoat = (trip, member) =>
  withSeats(trip).find(crewedBy(member)) ?? maxBy(trip.boats, freeSeats);

/** Today's trips still to sail that the member crews. For someone on no rota, that is all of them. */
function useOwnTripsToday() {
  const { member, today } = useSession();
  const now = useNow();
  const trips = useDeparturesOn(today).data ?? [];
  const crewed = trips.filter((trip) => trip.boats.some(crewedBy(member)));
  return (crewed.length ? crewed : trips).filter(
    (trip) => isOpen(trip) && trip.endAt > now && seatsLeft(trip) > 0,
  );
}

export function KeepSeatsSheet({ departure, onClose, actions }) {
  const { member } = useSession();
  const ownTrips = useOwnTripsToday();
  const [allTrips, setAllTrips] = useState(false);
  const [boatId, setBoatId] = useState();
  const [problem, setProblem] = useState();

  const boat = boatOn(departure, boatId) ?? usualBoat(departure, member);
  const places = (allTrips ? ownTrips : [departure]).map((trip) => {
    const chosen = allTrips ? usualBoat(trip, member) : boat;
    return { departureId: trip.id, boatId: chosen.boatId, free: freeSeats(chosen) };
  });
  const most = maxBy(places, 'free')?.free ?? 0;

  async function keep(number) {
    const wanted = places.map(({ free, ...place }) => ({
      ...place,
      seats: Math.min(number, free),
    }));
    const { seats, trips } = await keepSeats(wanted, member);
    const spread = allTrips ? `, over ${trips} of ${count(places.length, 'trip')}` : '';
    onClose();
    toast(`${count(seats, 'seat')} kept on this phone${spread}`);
  }

  return (
    <Sheet title="Keep seats on this phone" onClose={onClose} actions={actions}>
      <Text kind="aside">Only this phone can sell them, so they are sure even with no signal.</Text>
      {ownTrips.length > 1 && ownTrips.some(({ id }) => id === departure.id) && (
        <Chips
          label="Trips"
          options={[
            { value: false, label: 'This trip' },
            { value: true, label: 'All my trips today' },
          ]}
          value={allTrips}
          onChange={setAllTrips}
        />
      )}
      {!allTrips && withSeats(departure).length > 1 && (
        <Chips
          label="Boat"
          options={withSeats(departure).map((one) => ({ value: one.boatId, label: one.name }))}
          value={boat.boatId}
          onChange={setBoatId}
        />
      )}
      <Text kind="caption">{allTrips ? 'Seats on each trip' : `Seats, of ${most} free`}</Text>
      {chunk(NUMBERS, 4).map((row) => (
        <Row key={row[0]}>
          {row.map((number) => (
            <Stack key={number} grow>
              <Button
                kind="main"
                label={String(number)}
                spoken={`Keep ${count(number, 'seat')}`}
                disabled={number > most}
                onPress={() => keep(number).catch((error) => setProblem(messageOf(error)))}
              />
            </Stack>
          ))}
        </Row>
      ))}
      {problem && <Callout tone="red" role="alert" title={problem} />}
    </Sheet>
  );
}
