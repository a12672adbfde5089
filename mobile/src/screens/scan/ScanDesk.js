import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { tally } from '#domain/boarding.js';
import { typedTicketCode } from '#domain/search.js';
import { runsOn } from '#domain/time.js';
import { Callout, Capped, Empty, Meter, Page, SearchBox, Section, Text } from '@/components';
import { Viewfinder } from '@/components/Viewfinder';
import { useCachedGuests } from '@/hooks/boarding';
import { useManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { useScanner } from '@/hooks/scanner';
import { GuestHit } from '../bookings/GuestHit';
import { EarlierScan, ScanResult } from './ScanResult';

function AboardMeter({ departureId, boatId }) {
  const { data } = useManifest(departureId);
  if (!data) return null;
  const { aboard, expected } = tally(data, boatId);
  return <Meter testID="aboard-meter" label="Aboard" tone="green" value={aboard} of={expected} />;
}

/** The camera, the search and the verdict, for a `gangway` that `chooser` can change. */
export function ScanDesk({ gangway, chooser, ...heading }) {
  const { today } = useSession();
  const scanner = useScanner(gangway);
  const [typed, setTyped] = useState('');
  const matches = sortBy(
    useCachedGuests(typed),
    ({ departure }) => departure.id !== gangway.departureId,
    ({ departure }) => !runsOn(departure, today),
    'departure.startAt',
  );
  const [latest, ...earlier] = scanner.scans;

  function choose(ticket) {
    setTyped('');
    scanner.choose(ticket);
  }

  // A keyboard-type scanner types the code and then Enter. Enter after a name boards nobody.
  function enter() {
    if (!typed.trim() || (matches.length > 0 && !typedTicketCode(typed))) return;
    setTyped('');
    scanner.type(typed);
  }

  // A verdict must never be hidden behind a search that was left open.
  const see = (code) => scanner.see(code) && setTyped('');

  const pinned = (
    <>
      {chooser}
      {gangway.departureId && <AboardMeter {...gangway} />}
    </>
  );
  const search = (
    <SearchBox
      label="Name or ticket code"
      value={typed}
      onChange={setTyped}
      onSubmitEditing={enter}
      submitBehavior="submit"
      blurOnSubmit={false}
    />
  );

  return (
    <Page {...heading} pinned={pinned} footer={search} topKey={typed ? 'search' : latest?.turn}>
      {typed.trim() ? (
        <Section title="Tap a guest to check in">
          <Capped
            items={matches}
            most={4}
            render={(ticket) => (
              <GuestHit key={ticket.booking.id} {...ticket} onPress={() => choose(ticket)} />
            )}
          />
          {matches.length === 0 && (
            <Text kind="aside">Nobody on today’s or tomorrow’s trips matches.</Text>
          )}
        </Section>
      ) : null}
      <Viewfinder onCode={see} />
      {!latest && (
        <Empty
          icon="qr-code-outline"
          title="Ready for the first ticket"
          detail="Hold each ticket in front of the camera. There is nothing to tap."
        />
      )}
      {latest && !latest.result && (
        <Callout tone="grey" icon="hourglass-outline" title="Asking the server…" />
      )}
      {latest?.result && (
        <ScanResult scan={latest} onAdmit={(ticket) => scanner.choose(ticket, {})} />
      )}
      {earlier.length > 0 && (
        <Section title="Last scans" testID="last-scans">
          {earlier
            .filter(({ result }) => result)
            .map((scan) => (
              <EarlierScan key={scan.turn} scan={scan} />
            ))}
        </Section>
      )}
    </Page>
  );
}
