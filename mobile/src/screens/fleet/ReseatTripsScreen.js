import pick from 'lodash/pick.js';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { guestsIn } from '#domain/fleet/reseating.js';
import { count, tripName } from '#domain/words.js';
import {
  Button,
  Card,
  EmptyList,
  Fact,
  Figures,
  Option,
  Page,
  Row,
  Rows,
  Stack,
  Text,
} from '@/components';
import { useNames, useWorksAlone } from '@/hooks/crew';
import { useSession } from '@/hooks/device';
import { reseatBoat, useBoat, useBoatReseating } from '@/hooks/fleet';
import { arrivalsOf, confirmReseating, heldSeats } from './reseating';

function Arrival({ boat, parties, holds, crew, hasCaptain }) {
  const nameOf = useNames();
  const uncrewed = !useWorksAlone() && !hasCaptain;
  const takes = [
    count(guestsIn(parties), 'guest'),
    holds.length > 0 && heldSeats(holds),
    ...crew.map(({ memberId }) => nameOf(memberId)),
    uncrewed && 'no captain',
  ];
  return (
    <Fact icon="boat-outline" tone={uncrewed ? 'amber' : 'grey'}>
      {`${boat.name}${boat.spare ? ' steps in' : ''}: ${takes.filter(Boolean).join(', ')}`}
    </Fact>
  );
}

function TripPlan({ plan, chosen, onToggle, onOpen }) {
  const name = tripName(plan, useSession().company);
  const left = plan.unseated.map((party) => `${party.guestName} (${party.partySize})`);
  return (
    <Card testID="trip-plan">
      <Row>
        <Stack grow>
          <Option
            several
            label={name}
            chosen={chosen}
            disabled={!plan.changes}
            onPress={onToggle}
          />
        </Stack>
        <Button
          iconOnly
          icon="create-outline"
          label={`Choose boats for ${name}`}
          onPress={onOpen}
        />
      </Row>
      {arrivalsOf(plan).map((arrival) => (
        <Arrival key={arrival.boat.boatId} {...arrival} />
      ))}
      {plan.boats.length === 0 && <Fact tone="red">No other boat is ready for this trip</Fact>}
      {left.length > 0 && <Fact tone="red">{`No seats for ${left.join(', ')}`}</Fact>}
      {plan.holdsLeft.length > 0 && (
        <Fact tone="amber">{`No room for ${heldSeats(plan.holdsLeft)}`}</Fact>
      )}
    </Card>
  );
}

/** Every trip that a boat is out of service for: one preview and one confirmation. */
export function ReseatTripsScreen({ route, navigation }) {
  const { boatId, departureIds } = route.params;
  const preview = useBoatReseating(boatId);
  const [toggled, setToggled] = useState([]);
  const { trips = [], later } = preview.data ?? {};

  const isWanted = ({ departureId }) =>
    (departureIds?.includes(departureId) ?? true) !== toggled.includes(departureId);
  const chosen = trips.filter((plan) => plan.changes && isWanted(plan));
  const unseated = guestsIn(trips.filter(isWanted).flatMap((plan) => plan.unseated));

  async function confirm() {
    const agreed = chosen.map((plan) => pick(plan, 'departureId', 'fingerprint'));
    if (await confirmReseating(chosen, preview, () => reseatBoat(boatId, agreed)))
      navigation.popTo('Boat', { id: boatId });
  }

  const header = trips.length > 0 && (
    <>
      <Figures
        figures={{
          Trips: chosen.length,
          Reseated: guestsIn(chosen.flatMap(({ moves }) => moves)),
          'No seat': unseated,
        }}
        toneOf={{ 'No seat': unseated ? 'red' : undefined }}
      />
      <Text kind="aside">
        Times and tickets stay as they are, and crew go with their guests.
        {unseated > 0 && ' Those with no seat stay booked, and listed on the boat’s page.'}
        {later > 0 && ` Come back here for the ${count(later, 'later trip')}.`}
      </Text>
    </>
  );
  const footer = trips.length > 0 && (
    <Button
      kind="main"
      label={`Reseat ${count(chosen.length, 'trip')}`}
      disabled={chosen.length === 0}
      onPress={confirm}
    />
  );
  const empty = (
    <EmptyList
      of={preview}
      icon="checkmark-done"
      title="No trips are affected"
      detail="This boat is in service for all of its coming trips."
    />
  );

  return (
    <Page list title="Move to other boats" subtitle={useBoat(boatId).data?.name} footer={footer}>
      <Rows
        items={trips}
        keyExtractor={({ departureId }) => departureId}
        header={header}
        empty={empty}
        render={(plan) => (
          <TripPlan
            plan={plan}
            chosen={chosen.includes(plan)}
            onToggle={() => setToggled(xor(toggled, [plan.departureId]))}
            onOpen={() => navigation.navigate('Reseat', { departureId: plan.departureId, boatId })}
          />
        )}
      />
    </Page>
  );
}
