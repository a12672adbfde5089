import { useNavigation } from '@react-navigation/native';
import { peopleCounted } from '#domain/boarding/lists/passengers.js';
import { isOverdue, LEG_NAMES } from '#domain/boarding/sailings.js';
import { formatInstant, formatTimeOf } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import {
  Age,
  Badge,
  Button,
  Callout,
  Card,
  Empty,
  Fact,
  Headline,
  LinkRow,
  Page,
  Row,
  Section,
} from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { closeUncounted, takeBackLeg } from '@/hooks/boarding';
import { useNow, useSession } from '@/hooks/device';

function CountLine({ headCount }) {
  const { leg, countedAt, memberName, superseded, takenBackAt, pending } = headCount;
  const { company } = useSession();
  const fate = takenBackAt ? 'Taken back.' : superseded && 'Corrected since.';
  const sentences = [
    `${LEG_NAMES[leg]}: ${peopleCounted(headCount)}.`,
    `${memberName}, ${formatTimeOf(countedAt, company)}.`,
    fate,
    pending && 'Not yet on the server.',
  ];
  return (
    <Fact icon={fate ? 'arrow-undo-outline' : 'people'}>{sentences.filter(Boolean).join(' ')}</Fact>
  );
}

function Corrections({ sailing }) {
  const { id: sailingId, departureId, boatId, boatName, open } = sailing;
  const { navigate } = useNavigation();
  const { owner } = useSession();
  const [lastLeg, legName, after] = open
    ? ['out', 'cast-off', 'still at the jetty']
    : ['back', 'return', 'at sea again'];
  return (
    <>
      <Row wrap>
        {['out', 'back']
          .filter((leg) => sailing[leg])
          .map((leg) => (
            <Button
              grow
              key={leg}
              label={`Recount ${leg}`}
              onPress={() => navigate('HeadCount', { departureId, boatId, leg, sailingId })}
            />
          ))}
      </Row>
      {sailing.current && !sailing.back?.nextCastOffId && (
        <Button
          kind="danger"
          label={`Take back the ${legName}`}
          confirm={{
            title: `Was the ${legName} logged by mistake?`,
            body: `${boatName} will show as ${after}. To correct only the figures, recount.`,
          }}
          onPress={() => takeBackLeg(sailing, lastLeg)}
        />
      )}
      {open && owner && (
        <Button
          kind="danger"
          label="Return not counted"
          confirm={{
            title: `Is ${boatName} back, with nobody counted?`,
            body: 'This ends the sailing and its overdue alert. Ask the crew first.',
            yes: 'It is back',
          }}
          onPress={() => closeUncounted(sailing)}
        />
      )}
    </>
  );
}

function Sailing({ sailing }) {
  const { id: sailingId, departureId, boatId, boatName, open, castOffAt, dueAt, backAt } = sailing;
  const { navigate } = useNavigation();
  const { company } = useSession();
  const overdue = isOverdue(sailing, useNow());
  return (
    <Section title={`Sailing of ${formatInstant(castOffAt ?? backAt, company)}`}>
      <Card testID="sailing-log">
        <Headline
          over={`${open ? 'Due' : 'Back'} ${formatTimeOf(backAt ?? dueAt, company)}`}
          name={boatName}
        >
          {open && <Badge tone={overdue ? 'red' : 'blue'} label={overdue ? 'Overdue' : 'At sea'} />}
        </Headline>
        {sailing.counts.map((headCount) => (
          <CountLine key={headCount.id} headCount={headCount} />
        ))}
      </Card>
      {sailing.problems.map(({ kind, tone, detail }) => (
        <Callout key={kind} tone={tone} icon="warning" detail={detail} />
      ))}
      <LinkRow
        icon="list-outline"
        label="Passenger list"
        onPress={() => navigate('PassengerList', { departureId, boatId, sailingId })}
      />
      <Corrections sailing={sailing} />
    </Section>
  );
}

function BoatLog({ manifest, departure, loaded, params }) {
  const { company } = useSession();
  const sailings = manifest.sailings.filter(({ boatId }) => boatId === params.boatId).reverse();
  return (
    <Page title="Head counts" subtitle={tripName(departure, company)}>
      <Age of={loaded} />
      {sailings.map((sailing) => (
        <Sailing key={sailing.id} sailing={sailing} />
      ))}
      {sailings.length === 0 && (
        <Empty
          icon="boat-outline"
          title="Still at the jetty"
          detail="Go back to the manifest to cast off."
        />
      )}
    </Page>
  );
}

export const BoatLogScreen = departureScreen('Head counts', BoatLog);
