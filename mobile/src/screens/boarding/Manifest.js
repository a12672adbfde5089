import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range.js';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { partiesOf } from '#domain/boarding/aboard.js';
import { bookingMatcher } from '#domain/bookings/search.js';
import { Button, Empty, ExpandableList, Row, Rows, Stack, useWide } from '@/components';
import { space } from '@/components/theme';
import { BoatHeading } from './BoatHeading';
import { BoatTallies } from './BoatTally';
import { boatsOf, FILTERS, manifestRows } from './manifest-rows';
import { ManifestBar } from './ManifestBar';
import { ManifestFilter } from './ManifestFilter';
import { PartyRow } from './PartyRow';
import { SailingLines } from './SailingLines';
import { Searchable } from './Searchable';
import { useShort } from './use-short';

const PARTY_WIDTH = 420;

function TripManifest({ of }) {
  const manifest = of.data;
  const { departure } = manifest;
  const { navigate } = useNavigation();
  const { width } = useWindowDimensions();
  const columns = useWide() ? Math.floor(width / PARTY_WIDTH) : 1;
  // On a short screen the tallies scroll with the list, or they would leave it no room.
  const pinned = !useShort();

  // A party that was tapped stays in view, or the next one's button would slide under the thumb.
  const [view, setView] = useState({ filter: 'All', tapped: [] });
  const show = (choice) => setView({ ...view, ...choice, tapped: [] });
  const onTap = useCallback(
    (id) =>
      setView((last) => (last.filter === 'All' ? last : { ...last, tapped: [...last.tapped, id] })),
    [],
  );

  const boats = boatsOf(manifest);
  const boatId = boats.find((boat) => boat.boatId === view.boatId)?.boatId;
  const keeps = (party) => FILTERS[view.filter](party) || view.tapped.includes(party.id);
  const rows = manifestRows(manifest, { boatId, keeps, columns });

  // A guest at the boat must be found whichever filter was left on.
  function resultsFor(typed) {
    const matches = partiesOf(manifest).filter(bookingMatcher(typed));
    if (matches.length === 0) return <Empty icon="people-outline" title="No guest matches" />;
    // Keyed by place, because changing a row's words is quicker than making a new row.
    const row = (party, place) => <PartyRow key={place} {...{ party, departure }} />;
    return <ExpandableList items={matches} most={3} render={row} />;
  }

  function render({ parties, ...row }) {
    if (!parties) return <BoatHeading manifest={manifest} boat={row.boat} />;
    const cell = (party) =>
      party && <PartyRow {...{ party, departure, onTap }} under={row.boatId} />;
    if (columns === 1) return cell(parties[0]);
    return (
      <Row top>
        {range(columns).map((column) => (
          <Stack grow key={parties[column]?.id ?? column}>
            {cell(parties[column])}
          </Stack>
        ))}
      </Row>
    );
  }

  const tallies = (
    <BoatTallies
      {...{ manifest, boats }}
      chosenId={boatId}
      onChoose={(id) => show({ boatId: id })}
    />
  );
  const header = (!pinned || manifest.sailings.length > 0) && (
    <Stack gap="tight">
      {!pinned && tallies}
      <SailingLines manifest={manifest} boatId={boatId} />
    </Stack>
  );
  const nobody = !rows.some((row) => row.parties) && (
    <Empty
      icon="people-outline"
      title={manifest.bookings.length ? 'No guest matches' : 'No bookings yet'}
    >
      {(boatId || view.filter !== 'All') && (
        <Button label="Show everyone" onPress={() => show({ filter: 'All', boatId: undefined })} />
      )}
    </Empty>
  );
  const tools = (
    <>
      <ManifestFilter
        {...{ manifest, boatId }}
        value={view.filter}
        onChange={(filter) => show({ filter })}
      />
      <Button
        iconOnly
        icon="print-outline"
        label="Passenger list"
        onPress={() => navigate('PassengerList', { departureId: departure.id, boatId })}
      />
    </>
  );

  return (
    <Stack grow gap="none">
      {pinned && <Stack style={styles.pinned}>{tallies}</Stack>}
      <Searchable label="Search by name" beside={tools} resultsFor={resultsFor}>
        <Rows
          key={view.filter + boatId}
          items={boats.length > 1 ? rows : rows.slice(1)}
          render={render}
          header={header}
          footer={nobody}
          initialNumToRender={7}
          contentContainerStyle={styles.list}
        />
      </Searchable>
      <ManifestBar of={of} boatId={boatId} />
    </Stack>
  );
}

/** A trip's parties by boat, with each boat's tally above them and the ways to add more below. */
export const Manifest = ({ of }) => <TripManifest key={of.data.departure.id} of={of} />;

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  list: { padding: space.gutter, paddingTop: space.hair, gap: 6 },
});
