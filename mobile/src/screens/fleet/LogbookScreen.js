import { useNavigation } from '@react-navigation/native';
import { heads } from '#domain/boarding/problems.js';
import { isOverdue, LEG_NAMES } from '#domain/boarding/sailings.js';
import { boatOn } from '#domain/bookings/seats.js';
import { formatInstant, formatTimeOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Card, Fact, Stack, Text, Touch } from '@/components';
import { CrewFacts } from '@/components/crew/CrewFacts';
import { TripHeadline } from '@/components/departures/TripCard';
import { useNow, useSession } from '@/hooks/device';
import { useLogbook } from '@/hooks/fleet';
import { PagedTrips } from './BoatTrips';

/** A figure that no longer stands. */
function Correction({ entry }) {
  const { company } = useSession();
  const fate = entry.takenBackAt ? `taken back by ${entry.takenBackBy}` : 'recounted since';
  const logged = `${entry.memberName} at ${formatTimeOf(entry.countedAt, company)}`;
  return (
    <Fact icon="create-outline">{`${LEG_NAMES[entry.leg]} with ${heads(entry)} (${logged}), ${fate}`}</Fact>
  );
}

function Leg({ sailing, leg, at }) {
  const { company } = useSession();
  const figure = sailing[leg];
  if (!figure) return null;
  const earlier = sailing.counts.filter(
    (each) => each.leg === leg && each.superseded && !each.takenBackAt,
  );
  return (
    <Stack gap="hair">
      <Text kind="label">{`${LEG_NAMES[leg]} ${formatInstant(at, company)}`}</Text>
      {figure.guests !== null && <Text>{`${heads(figure)}, counted by ${figure.memberName}`}</Text>}
      {earlier.map((entry) => (
        <Correction key={entry.id} entry={entry} />
      ))}
    </Stack>
  );
}

function Sailing({ sailing }) {
  const { navigate } = useNavigation();
  const { id: sailingId, departureId, boatId, back } = sailing;
  const overdue = isOverdue(sailing, useNow());
  return (
    <>
      <Leg sailing={sailing} leg="out" at={sailing.castOffAt} />
      {back?.guests !== null && <Leg sailing={sailing} leg="back" at={sailing.backAt} />}
      {sailing.open && (
        <Fact tone={overdue ? 'red' : 'blue'}>{overdue ? 'Overdue' : 'Still at sea'}</Fact>
      )}
      {sailing.problems.map(({ kind, tone, detail }) => (
        <Fact key={kind} tone={tone}>
          {detail}
        </Fact>
      ))}
      <Button
        icon="list-outline"
        label="Who sailed"
        onPress={() => navigate('PassengerList', { departureId, boatId, sailingId })}
      />
    </>
  );
}

/** The boat may since have been taken off the trip, and the trip moved or cancelled. */
function Entry({ trip, boat }) {
  const { navigate } = useNavigation();
  return (
    <Card testID="logbook-entry">
      <Touch onPress={() => navigate('Departure', { id: trip.id })}>
        <TripHeadline trip={trip} dated />
      </Touch>
      {boat && <CrewFacts trip={trip} boat={boat} />}
      {trip.sailings.length === 0 && (
        <Fact icon="clipboard-outline">{`${count(boat.seatsBooked, 'guest')} booked. No sailing was logged`}</Fact>
      )}
      {trip.headCounts
        .filter(({ takenBackAt }) => takenBackAt)
        .map((entry) => (
          <Correction key={entry.id} entry={entry} />
        ))}
      {trip.sailings.map((sailing) => (
        <Sailing key={sailing.id} sailing={sailing} />
      ))}
    </Card>
  );
}

export const LogbookScreen = ({ route: { params } }) => (
  <PagedTrips
    boatId={params.id}
    title="Logbook"
    usePage={useLogbook}
    words={{ on: 'Earlier trips', back: 'Later trips', none: 'No past trips yet' }}
    render={(trip) => <Entry trip={trip} boat={boatOn(trip, params.id)} />}
  />
);
