import groupBy from 'lodash/groupBy.js';
import { memo, useCallback, useState } from 'react';
import { isNoShow, partiesOf, stillToCome } from '#domain/boarding/aboard.js';
import { manifestText } from '#domain/boarding/manifest-text.js';
import { bookingMatcher } from '#domain/bookings/search.js';
import { boatOn } from '#domain/bookings/seats.js';
import { Age, Button, ExpandableList, Chips, Empty, Row, Rows, Text } from '@/components';
import { Searchable } from '@/components/Searchable';
import { exportManifest } from '@/hooks/departures';
import { share } from '@/hooks/sharing';
import { BoatTally } from './BoatTally';
import { PartyRow } from './PartyRow';

const FILTERS = [
  { label: 'All', keeps: (party) => party.status !== 'cancelled' || party.guestsAboard > 0 },
  { label: 'To come', keeps: stillToCome },
  { label: 'Aboard', keeps: (party) => party.guestsAboard > 0 },
  { label: 'No-show', keeps: isNoShow },
  { label: 'Cancelled', keeps: (party) => party.status === 'cancelled' },
].map((filter, value) => ({ ...filter, value }));

/** Each boat's heading followed by its parties. */
function rowsOf({ departure }, parties) {
  const byBoat = groupBy(parties, ({ boatId }) => (boatOn(departure, boatId) ? boatId : 'removed'));
  return [
    ...departure.boats.flatMap((boat) => [
      { id: boat.boatId, boat },
      ...(byBoat[boat.boatId] ?? []),
    ]),
    ...(byBoat.removed ? [{ id: 'removed' }, ...byBoat.removed] : []),
  ];
}

const Nobody = memo(function Nobody({ manifest }) {
  return (
    <Empty
      icon="people-outline"
      title={manifest.bookings.length ? 'No guest matches' : 'No bookings yet'}
    />
  );
});

export function Manifest({ of }) {
  const manifest = of.data;
  const { departure } = manifest;
  const [filter, setFilter] = useState(0);
  // These stay in view, or the next guest's button would slide under a thumb that taps twice.
  const [tapped, setTapped] = useState([]);
  const onCheckIn = useCallback(({ id }) => setTapped((ids) => [...ids, id]), []);
  const parties = partiesOf(manifest).filter(
    (party) => FILTERS[filter].keeps(party) || tapped.includes(party.id),
  );

  function show(chosen) {
    setFilter(chosen);
    setTapped([]);
  }

  // A guest at the gangway must be found whichever filter was left on.
  function resultsFor(typed) {
    const matches = partiesOf(manifest).filter(bookingMatcher(typed));
    // Keyed by place, because changing a row's words is quicker than making a new row.
    const row = (party, place) => (
      <PartyRow key={place} namesBoat={departure.boats.length > 1} {...{ party, departure }} />
    );
    return matches.length ? (
      <ExpandableList items={matches} most={3} render={row} />
    ) : (
      <Nobody manifest={manifest} />
    );
  }

  function render(row) {
    if (row.id === 'removed') return <Text kind="caption">Boat taken off this trip</Text>;
    if (row.boat) return <BoatTally manifest={manifest} boat={row.boat} />;
    return <PartyRow party={row} {...{ departure, onCheckIn }} />;
  }

  const header = (
    <>
      <Chips scroll label="Show" options={FILTERS} value={filter} onChange={show} />
      <Age of={of} />
    </>
  );
  const footer = (
    <>
      {parties.length === 0 && <Nobody manifest={manifest} />}
      <Row wrap>
        <Button
          grow
          icon="share-outline"
          label="Share as text"
          onPress={() => share(manifestText(manifest))}
        />
        <Button
          grow
          icon="download-outline"
          label="Export CSV"
          onPress={() => exportManifest(departure)}
        />
      </Row>
    </>
  );
  return (
    <Searchable label="Search by name" resultsFor={resultsFor}>
      <Rows items={rowsOf(manifest, parties)} {...{ render, header, footer }} />
    </Searchable>
  );
}
