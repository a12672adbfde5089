import sortBy from 'lodash/sortBy.js';
import { useRef, useState } from 'react';
import { tally } from '#domain/boarding/aboard.js';
import { typedTicketCode } from '#domain/bookings/search.js';
import { runsOn } from '#domain/time.js';
import { ExpandableList, Meter, Page, SearchBox, Section, Text } from '@/components';
import { Viewfinder } from '@/components/Viewfinder';
import { useCachedGuests } from '@/hooks/boarding';
import { useManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { useScanner } from '@/hooks/scanner';
import { GuestHit } from '@/components/bookings/GuestHit';
import { Scans } from './Scans';

function AboardMeter({ departureId, boatId }) {
  const { data } = useManifest(departureId);
  if (!data) return null;
  const { aboard, expected } = tally(data, boatId);
  return <Meter testID="aboard-meter" label="Aboard" tone="green" value={aboard} of={expected} />;
}

/** The camera, the search and the verdict, for a `target` that `chooser` can change. */
export function ScanDesk({ target, chooser, ...heading }) {
  const { today } = useSession();
  const scanner = useScanner(target);
  const [typed, setTyped] = useState('');
  const matches = sortBy(
    useCachedGuests(typed),
    ({ departure }) => departure.id !== target.departureId,
    ({ departure }) => !runsOn(departure, today),
    'departure.startAt',
  );
  const page = useRef();

  // A verdict must never be hidden behind a search that was left open, or scrolled away.
  function search(text) {
    setTyped(text);
    page.current.toTop();
  }

  function choose(ticket) {
    search('');
    scanner.choose(ticket);
  }

  // A keyboard-type scanner types the code and then Enter. Enter after a name boards nobody.
  function enter() {
    if (!typed.trim() || (matches.length > 0 && !typedTicketCode(typed))) return;
    search('');
    scanner.type(typed);
  }

  const pinned = (
    <>
      {chooser}
      {target.departureId && <AboardMeter {...target} />}
    </>
  );
  const footer = (
    <SearchBox
      label="Name or ticket code"
      value={typed}
      onChange={search}
      onSubmitEditing={enter}
      submitBehavior="submit"
      blurOnSubmit={false}
    />
  );

  return (
    <Page {...heading} pinned={pinned} footer={footer} ref={page}>
      {typed.trim() ? (
        <Section title="Tap a guest to check in">
          <ExpandableList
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
      <Viewfinder onCode={(code) => scanner.see(code) && search('')} />
      <Scans scanner={scanner} />
    </Page>
  );
}
