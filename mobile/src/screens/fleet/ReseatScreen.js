import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { boatOn, holdsSeats } from '#domain/bookings/seats.js';
import { boatObstacle } from '#domain/fleet/obstacles.js';
import { guestsIn, planTrip } from '#domain/fleet/reseating.js';
import { count, tripName } from '#domain/words.js';
import {
  Badge,
  Button,
  CallButton,
  Callout,
  Card,
  ExpandableList,
  Fact,
  Headline,
  Loaded,
  LoadedPage,
  Meter,
  Option,
  Page,
  Row,
  Section,
  Stack,
  Text,
} from '@/components';
import { tripBoatScreen } from '@/components/departures/with-manifest';
import { BoatOption } from '@/components/fleet/BoatsField';
import { useNames, useWorksAlone } from '@/hooks/crew';
import { reseat, useFleetFor, useReseating } from '@/hooks/fleet';
import { arrivalsOf, confirmReseating, heldSeats } from './reseating';

function Arrival({ boat, parties, holds, crew, hasCaptain }) {
  const nameOf = useNames();
  const alone = useWorksAlone();
  return (
    <Card testID="arrival">
      <Headline over={`Takes ${count(guestsIn(parties), 'guest')}`} name={boat.name}>
        {boat.spare && <Badge tone="blue" label="Joins the trip" />}
      </Headline>
      <Fact icon="ticket-outline">
        {parties.map((party) => `${party.guestName} (${party.partySize})`).join(', ')}
      </Fact>
      <Fact icon="bookmark-outline">
        {holds.map((hold) => `${hold.seatsLeft} held for ${hold.label}`).join(', ')}
      </Fact>
      <Fact icon="people-outline">
        {crew.map(({ memberId, post }) => `${nameOf(memberId)} (${post})`).join(', ')}
      </Fact>
      {!hasCaptain && !alone && <Fact tone="amber">No captain comes with them</Fact>}
      <Meter
        value={boat.seatsBooked + guestsIn(parties)}
        held={boat.seatsHeld + sumBy(holds, 'seatsLeft')}
        of={boat.capacity}
      />
    </Card>
  );
}

function Preview({ plan, replacement, onMove }) {
  const { unseated, holdsLeft } = plan;
  const leftOver = (party) => (
    <Card key={party.id} testID="unseated">
      <Row>
        <Stack grow gap="none">
          <Text kind="strong">{party.guestName}</Text>
          <Text kind="aside">{`${count(party.partySize, 'guest')} · ${party.guestPhone ?? 'no phone'}`}</Text>
        </Stack>
        <CallButton name={party.guestName} phone={party.guestPhone} />
        <Button label="Move" onPress={() => onMove(party.id)} />
      </Row>
    </Card>
  );
  return (
    <>
      {unseated.length === 0 ? (
        <Callout tone="green" title="Everyone has a seat" detail="Tickets stay valid." />
      ) : (
        <Callout
          tone="red"
          title={`No seats for ${count(guestsIn(unseated), 'guest')}`}
          detail="They stay booked where they are until you move or call them."
        />
      )}
      <ExpandableList items={unseated} render={leftOver} />
      {holdsLeft.length > 0 && (
        <Fact tone="amber">{`No room for ${heldSeats(holdsLeft)}. The boat stays on the trip until you release them.`}</Fact>
      )}
      {replacement && !boatOn(plan, replacement.id) && (
        <Fact>{`${replacement.name} would seat nobody more, so it stays off the trip.`}</Fact>
      )}
      {arrivalsOf(plan).map((arrival) => (
        <Arrival key={arrival.boat.boatId} {...arrival} />
      ))}
    </>
  );
}

function suggestedSpare({ departure: trip, bookings }, leaving, fleet) {
  const parties = bookings.filter(
    (booking) => booking.boatId === leaving.boatId && holdsSeats(booking),
  );
  const { boats } = planTrip({ trip, leaving, parties, findSpare: true }, fleet);
  return boats.find(({ spare }) => spare)?.boatId;
}

function Reseating({ manifest, departure, boat, fleet, navigation }) {
  const place = { departureId: departure.id, boatId: boat.boatId };
  const [replacementId, setReplacementId] = useState(() => suggestedSpare(manifest, boat, fleet));
  const preview = useReseating(place, replacementId);
  const others = fleet.boats
    .filter(({ id, active }) => active && !boatOn(departure, id))
    .map((each) => ({ ...each, obstacle: boatObstacle(each.id, departure, fleet) }));
  const freeFirst = sortBy(others, ({ obstacle }) => (obstacle ? 1 + obstacle.blocks : 0));
  const toTrip = (tab) => navigation.popTo('Departure', { id: departure.id, tab });

  async function confirm() {
    const body = { replacementId, fingerprint: preview.data.fingerprint };
    if (await confirmReseating([preview.data], preview, () => reseat(place, body)))
      toTrip('manifest');
  }

  const option = (each) => (
    <BoatOption
      key={each.id}
      {...{ boat: each, trip: departure, fleet }}
      disabled={each.obstacle?.blocks}
      chosen={each.id === replacementId}
      onPress={() => setReplacementId(each.id)}
    />
  );
  const shown = (plan) =>
    plan.boats.length > 0 || replacementId ? (
      <Preview
        plan={plan}
        replacement={others.find(({ id }) => id === replacementId)}
        onMove={(id) => navigation.navigate('MoveBooking', { id, departureId: departure.id })}
      />
    ) : (
      <Callout
        title="No other boat is ready for this trip"
        detail="Postpone it, or move its guests to other trips."
      >
        <Button label="Open the departure" onPress={() => toTrip()} />
      </Callout>
    );

  return (
    <Page
      title={`Reseat ${boat.name}`}
      subtitle={tripName(departure, fleet.company)}
      footer={
        <Button
          kind="main"
          label="Confirm reseating"
          disabled={!preview.data?.changes}
          onPress={confirm}
        />
      }
    >
      <Loaded of={preview}>{shown}</Loaded>
      <Section title="Replace it with">
        {departure.boats.length > 1 && (
          <Option
            label="No other boat"
            detail="Use the free seats on this trip’s other boats"
            chosen={!replacementId}
            onPress={() => setReplacementId(undefined)}
          />
        )}
        <ExpandableList items={freeFirst} most={8} render={option} />
        {others.length === 0 && <Fact>The fleet has no other active boat.</Fact>}
      </Section>
    </Page>
  );
}

const Reseat = (props) => (
  <LoadedPage loaded={useFleetFor(props.departure)} title="Reseat">
    {(fleet) => <Reseating {...props} fleet={fleet} />}
  </LoadedPage>
);

export const ReseatScreen = tripBoatScreen('Reseat', Reseat);
