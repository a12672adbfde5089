import groupBy from 'lodash/groupBy.js';
import { memo, useDeferredValue, useState } from 'react';
import { isNoShow, partiesOf, stillToCome } from '#domain/boarding.js';
import { manifestText } from '#domain/manifest-text.js';
import { bookingMatcher } from '#domain/search.js';
import { boatOn } from '#domain/seats.js';
import { Age, Button, Chips, Empty, Row, Rows, SearchBox, Text } from '@/components';
import { exportManifest } from '@/hooks/departures';
import { share } from '@/hooks/sharing';
import { BoatTally } from './BoatTally';
import { PartyRow } from './PartyRow';

const ROWS_IN_VIEW = 5;

const FILTERS = [
  { label: 'All', keeps: (party) => party.status !== 'cancelled' || party.guestsAboard > 0 },
  { label: 'To come', keeps: stillToCome },
  { label: 'Aboard', keeps: (party) => party.guestsAboard > 0 },
  { label: 'No-show', keeps: isNoShow },
  { label: 'Cancelled', keeps: (party) => party.status === 'cancelled' },
].map((filter, value) => ({ ...filter, value }));

/** Each boat's heading followed by its parties. A search leaves out the boats with no match. */
function rowsOf({ departure }, parties, searching) {
  const byBoat = groupBy(parties, ({ boatId }) => (boatOn(departure, boatId) ? boatId : 'removed'));
  const removed = byBoat.removed
    ? [{ id: 'removed', caption: 'Boat taken off this trip' }, ...byBoat.removed]
    : [];
  const groups = departure.boats.flatMap((boat) => {
    const own = byBoat[boat.boatId] ?? [];
    if (!searching) return [{ id: boat.boatId, boat }, ...own];
    return own.length ? [{ id: boat.boatId, caption: boat.name }, ...own] : [];
  });
  return [...groups, ...removed];
}

const Exports = memo(function Exports({ manifest }) {
  return (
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
        onPress={() => exportManifest(manifest.departure)}
      />
    </Row>
  );
});

export function Manifest({ of }) {
  const manifest = of.data;
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState(0);
  const searching = typed.trim() !== '';
  // A guest at the gangway must be found whichever filter was left on.
  const parties = partiesOf(manifest).filter(
    searching ? bookingMatcher(typed) : FILTERS[filter].keeps,
  );

  function render(row) {
    if (row.caption) return <Text kind="caption">{row.caption}</Text>;
    if (row.boat) return <BoatTally manifest={manifest} boat={row.boat} />;
    return <PartyRow party={row} departure={manifest.departure} />;
  }

  const header = (
    <>
      <SearchBox label="Search by name" value={typed} onChange={setTyped} />
      {!searching && (
        <Chips scroll label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      )}
      <Age of={of} />
    </>
  );
  const footer = (
    <>
      {parties.length === 0 && (
        <Empty
          icon="people-outline"
          title={manifest.bookings.length ? 'No guest matches' : 'No bookings yet'}
        />
      )}
      <Exports manifest={manifest} />
    </>
  );
  const rows = rowsOf(manifest, parties, searching);
  // A keystroke draws the rows that are in view, and the others follow.
  const typing = useDeferredValue(typed) !== typed;
  return (
    <Rows
      recycled
      items={typing ? rows.slice(0, ROWS_IN_VIEW) : rows}
      {...{ render, header, footer }}
    />
  );
}
