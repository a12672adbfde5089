import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { boatConcerns, tripsOf } from '#domain/fleet/boats.js';
import { boatOn } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import {
  AddButton,
  Age,
  Button,
  Card,
  Chips,
  EmptyList,
  Fact,
  Meter,
  Page,
  Rows,
} from '@/components';
import { useRota } from '@/hooks/crew';
import { useNow, useSession } from '@/hooks/device';
import { useFleet } from '@/hooks/fleet';
import { usePlan } from '@/hooks/plan';
import { BoatHeadline, TYPE_OPTIONS } from './BoatHeadline';

// Up to this many, a filter would take more room than it saves.
const FEW_BOATS = 8;

function BoatCard({ boat, fleet, weekAhead, onPress }) {
  const { today, company } = useSession();
  const now = useNow();
  const next = weekAhead && tripsOf(boat.id, weekAhead).find((trip) => trip.startAt > now);
  const seats = tripsOf(boat.id, fleet.departures).map((trip) => boatOn(trip, boat.id));
  return (
    <Card testID="boat-card" onPress={onPress}>
      <BoatHeadline boat={boat} fleet={fleet} />
      {weekAhead && (
        <Fact icon="time-outline">
          {next ? `Next: ${tripName(next, company)}` : 'No trips in the week ahead'}
        </Fact>
      )}
      {boatConcerns(boat.id, fleet, today).map(({ id, tone, text }) => (
        <Fact key={id} tone={tone}>
          {text}
        </Fact>
      ))}
      {seats.length > 0 && (
        <Meter label="Today" value={sumBy(seats, 'seatsBooked')} of={sumBy(seats, 'capacity')} />
      )}
    </Card>
  );
}

export function BoatList({ frame, navigation: { navigate } }) {
  const { today, owner } = useSession();
  const [type, setType] = useState();
  const plan = usePlan();
  const fleet = useFleet({ from: today, to: today });
  const weekAhead = useRota({ from: today, to: today }).data?.departures;
  const boats = fleet.data?.boats ?? [];
  const types = TYPE_OPTIONS.filter(
    ({ value }) => value === type || boats.some((boat) => boat.type === value),
  );

  const add = () =>
    plan.within('boats', boats.filter(({ active }) => active).length + 1, () =>
      navigate('BoatForm'),
    );
  const actions = (
    <>
      {boats.length > 0 && <Button label="Day board" onPress={() => navigate('DayBoard')} />}
      {owner && <AddButton label="Add boat" onPress={add} />}
    </>
  );
  const header = (
    <>
      {((types.length > 1 && boats.length > FEW_BOATS) || type) && (
        <Chips
          scroll
          label="Type"
          options={[{ label: 'All' }, ...types]}
          value={type}
          onChange={setType}
        />
      )}
      <Age of={fleet} />
    </>
  );

  return (
    <Page {...frame} actions={actions}>
      <Rows
        items={boats.filter((boat) => !type || boat.type === type)}
        header={header}
        empty={
          <EmptyList
            of={fleet}
            icon="boat-outline"
            title="No boats yet"
            detail={owner && 'Add your first with the + above.'}
          />
        }
        render={(boat) => (
          <BoatCard
            boat={boat}
            fleet={fleet.data}
            weekAhead={weekAhead}
            onPress={() => navigate('Boat', { id: boat.id })}
          />
        )}
      />
    </Page>
  );
}
