import kebabCase from 'lodash/kebabCase.js';
import { StyleSheet } from 'react-native';
import {
  partyDetails,
  passengerCsv,
  passengerHtml,
  passengerText,
} from '#domain/boarding/lists/passenger-formats.js';
import { tripName } from '#domain/words.js';
import {
  Age,
  Button,
  Callout,
  Card,
  Chips,
  Empty,
  Page,
  Row,
  Rows,
  Stack,
  Text,
} from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { palette, space } from '@/components/theme';
import { useSession } from '@/hooks/device';
import { usePassengerLists } from '@/hooks/lists';
import { share } from '@/hooks/sharing';
import { printHtml } from '@/platform/print';
import { shareCsv, sharePdf } from '@/platform/share';
import { boatsOf } from './manifest-rows';

// The screen's header says these already.
const IN_HEADER = ['Company', 'Boat', 'Trip'];

const Heading = ({ list: { boatName, facts, problems, groups } }) => (
  <Stack gap="tight" style={styles.heading}>
    <Card testID="list-facts">
      <Text kind="heading">{boatName}</Text>
      <Text kind="aside">
        {facts
          .filter(([label]) => !IN_HEADER.includes(label))
          .map((fact) => fact.join(': '))
          .join('\n')}
      </Text>
    </Card>
    {problems.map(({ kind, tone, detail }) => (
      <Callout key={kind} tone={tone} icon="warning" detail={detail} />
    ))}
    {groups.length === 0 && <Empty icon="people-outline" title="Nobody is booked or checked in" />}
  </Stack>
);

const Group = ({ group: { title, summary } }) => (
  <Stack gap="none" style={styles.line}>
    <Text kind="caption" role="heading" aria-level={2}>
      {title}
    </Text>
    <Text kind="aside">{summary}</Text>
  </Stack>
);

function Party({ party }) {
  const details = partyDetails(party).join(', ');
  return (
    <Row top testID="passenger" style={styles.line}>
      <Text kind="mono" style={styles.size}>
        {party.guests}
      </Text>
      <Stack grow gap="none">
        <Text kind="strong">{party.label}</Text>
        {details ? <Text kind="aside">{details}</Text> : null}
      </Stack>
      <Text kind="aside">{party.status}</Text>
    </Row>
  );
}

const rowsOf = (list) => [
  { id: list.id, element: <Heading list={list} /> },
  ...list.groups.flatMap((group) => [
    { id: list.id + group.title, element: <Group group={group} /> },
    ...group.parties.map((party) => ({
      id: list.id + group.title + party.id,
      element: <Party party={party} />,
    })),
  ]),
];

function PassengerList({ manifest, departure, loaded, params, navigation }) {
  const { company } = useSession();
  const { boatId, sailingId } = params;
  const ofBoat = usePassengerLists(manifest).filter((list) => !boatId || list.boatId === boatId);
  const ofSailing = ofBoat.filter(({ id }) => id === sailingId);
  const lists = ofSailing.length ? ofSailing : ofBoat;

  const boats = boatsOf(manifest).map((boat) => ({ value: boat.boatId, label: boat.name }));
  const boatName = lists.length === 1 ? lists[0].boatName : '';
  const name = kebabCase(
    `passengers ${departure.date} ${departure.time.replace(':', '')} ${boatName}`,
  );
  const html = () => passengerHtml(lists, name);

  const chooser = boats.length > 1 && !sailingId && (
    <Chips
      scroll
      label="Boat"
      options={[{ label: 'All boats' }, ...boats]}
      value={boatId}
      onChange={(id) => navigation.setParams({ boatId: id })}
    />
  );
  const footer = (
    <Row>
      <Button grow label={sharePdf ? 'Print' : 'Print or PDF'} onPress={() => printHtml(html())} />
      {sharePdf && <Button grow label="PDF" onPress={() => sharePdf(`${name}.pdf`, html())} />}
      <Button grow label="CSV" onPress={() => shareCsv(`${name}.csv`, passengerCsv(lists))} />
      <Button grow kind="main" label="Share" onPress={() => share(passengerText(lists))} />
    </Row>
  );
  const toManifest = (
    <Button
      iconOnly
      icon="boat-outline"
      label="Open the manifest"
      onPress={() => navigation.popTo('Departure', { id: departure.id, tab: 'manifest' })}
    />
  );

  return (
    <Page
      list
      title="Passenger list"
      subtitle={tripName(departure, company)}
      actions={toManifest}
      pinned={chooser}
      footer={footer}
    >
      <Rows
        items={lists.flatMap(rowsOf)}
        render={({ element }) => element}
        header={<Age of={loaded} />}
        initialNumToRender={14}
        maxToRenderPerBatch={14}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

export const PassengerListScreen = departureScreen('Passenger list', PassengerList);

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  heading: { paddingTop: space.tight },
  line: { paddingVertical: space.tight, borderBottomWidth: 1, borderColor: palette.line },
  size: { minWidth: 24 },
});
