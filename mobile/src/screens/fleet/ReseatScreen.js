import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { groundsBoat, whyNotFree } from '#domain/fleet/boats.js';
import { boatOn } from '#domain/bookings/seats.js';
import { count, tripName } from '#domain/words.js';
import {
  Button,
  Callout,
  ExpandableList,
  Card,
  Fact,
  Headline,
  Loaded,
  Meter,
  Option,
  Page,
  LoadedPage,
  Section,
} from '@/components';
import { toast } from '@/hooks/feedback';
import { reseat, useFleet, useReseating } from '@/hooks/fleet';
import { GuestLine } from '@/components/bookings/GuestLine';
import { tripBoatScreen } from '@/components/departures/with-manifest';
import { describeBoat } from '@/components/fleet/BoatsField';

const guestsIn = (parties) => sumBy(parties, 'partySize');

function Preview({ plan: { boats, moves, unseated }, onMove }) {
  const leftOver = (party) => (
    <Card key={party.id} testID="unseated">
      <GuestLine guest={party}>
        <Button label="Move" onPress={() => onMove(party.id)} />
      </GuestLine>
    </Card>
  );
  return (
    <>
      {unseated.length === 0 ? (
        <Callout
          tone="green"
          title="Everyone has a seat"
          detail="Tickets stay valid, and the crew follow a swap."
        />
      ) : (
        <Callout
          tone="red"
          title={`No seats for ${count(guestsIn(unseated), 'guest')}`}
          detail="They stay booked where they are until you move or call them."
        />
      )}
      <ExpandableList items={unseated} render={leftOver} />
      {boats.map(({ boatId, name, seatsBooked, capacity }) => {
        const arriving = moves.filter((move) => move.boatId === boatId);
        return (
          <Card key={boatId}>
            <Headline over={`Takes ${count(guestsIn(arriving), 'guest')}`} name={name} />
            <Fact icon="people-outline">
              {arriving.map((party) => `${party.guestName} (${party.partySize})`).join(', ')}
            </Fact>
            <Meter value={seatsBooked + guestsIn(arriving)} of={capacity} />
          </Card>
        );
      })}
    </>
  );
}

/** The smallest spare that takes everyone, or else the largest. One reported unfit is not suggested. */
function suggestSpare(spares, guests, faults) {
  const fit = spares.filter(
    ({ id }) => !faults.some((fault) => fault.boatId === id && groundsBoat(fault)),
  );
  return (
    minBy(
      fit.filter(({ capacity }) => capacity >= guests),
      'capacity',
    ) ?? maxBy(fit, 'capacity')
  );
}

function Reseating({ departure, boat, fleet, navigation }) {
  const place = { departureId: departure.id, boatId: boat.boatId };
  const others = fleet.boats.filter(({ id, active }) => active && !boatOn(departure, id));
  const [spares, busy] = partition(others, (each) => !whyNotFree(each, departure, fleet));
  const [replacementId, setReplacementId] = useState(
    suggestSpare(spares, boat.seatsBooked, fleet.faults)?.id,
  );
  const shared = departure.boats.length > 1;
  const possible = Boolean(replacementId) || shared;
  const preview = useReseating(place, replacementId, possible);
  const { moves = [], unseated = [], fingerprint } = preview.data ?? {};

  async function confirm() {
    await reseat(place, { replacementId, fingerprint }).catch((error) => {
      preview.retry();
      throw error;
    });
    toast(`${count(guestsIn(moves), 'guest')} reseated`);
    navigation.popTo('Departure', { id: departure.id, tab: 'manifest' });
  }

  const option = (each) => (
    <Option
      key={each.id}
      {...describeBoat(each, departure, fleet)}
      chosen={each.id === replacementId}
      onPress={() => setReplacementId(each.id)}
    />
  );
  const useful = fingerprint && (moves.length > 0 || unseated.length === 0);

  return (
    <Page
      title={`Reseat ${boat.name}`}
      subtitle={tripName(departure)}
      footer={<Button kind="main" label="Confirm reseating" disabled={!useful} onPress={confirm} />}
    >
      {possible ? (
        <Loaded of={preview}>
          {(plan) => (
            <Preview
              plan={plan}
              onMove={(id) => navigation.navigate('MoveBooking', { id, departureId: departure.id })}
            />
          )}
        </Loaded>
      ) : (
        <Callout
          title="No other boat is ready for this trip"
          detail="Postpone it, or move its guests to other trips."
        >
          <Button
            label="Open the departure"
            onPress={() => navigation.popTo('Departure', { id: departure.id })}
          />
        </Callout>
      )}
      <Section title="Replace it with">
        {shared && (
          <Option
            label="No other boat"
            detail="Use the free seats on this trip’s other boats"
            chosen={!replacementId}
            onPress={() => setReplacementId(undefined)}
          />
        )}
        <ExpandableList items={[...spares, ...busy]} most={8} render={option} />
        {others.length === 0 && <Fact>The fleet has no other active boat.</Fact>}
      </Section>
    </Page>
  );
}

function Reseat(props) {
  const { date, endDate } = props.departure;
  return (
    <LoadedPage loaded={useFleet({ from: date, to: endDate })} title="Reseat">
      {(fleet) => <Reseating {...props} fleet={fleet} />}
    </LoadedPage>
  );
}

export const ReseatScreen = tripBoatScreen('Reseat', Reseat);
