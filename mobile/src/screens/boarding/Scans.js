import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { boatIdOf } from '#domain/boarding/aboard.js';
import { youngGuests } from '#domain/boarding/lists/passengers.js';
import { boatOn, holdsSeats } from '#domain/bookings/seats.js';
import { formatTime, formatTimeOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Callout, Fact, Section, Text, Touch } from '@/components';
import { setAboard } from '@/hooks/boarding';
import { useSession } from '@/hooks/device';
import { useManifestAfterPaint } from '@/hooks/scanner';
import { AboardControls } from './AboardControls';
import { BOARDED, currentScan } from './current-scan';
import { TicketChoices } from './GuestMatches';
import { VerdictCard } from './VerdictCard';
import { adviceFor, VERDICT_WORDS } from './verdict-words';

/** A scan that follows the manifest, with its `party` and a way to open the booking. */
function useScan(scan) {
  const { booking, departure } = scan;
  const { navigate } = useNavigation();
  const manifest = useManifestAfterPaint(scan.settled && departure?.id);
  const open = useCallback(
    () => navigate('Booking', { id: booking.id, departureId: booking.departureId }),
    [navigate, booking],
  );
  return { ...currentScan(scan, manifest), open: booking && open };
}

// It takes words, not records, so that it is not drawn again when the check-in is stored.
const Ticket = memo(function Ticket({ name, time, boatName, size, activityName, needs, onPress }) {
  return (
    <Touch onPress={onPress}>
      <Text kind="title" numberOfLines={2} style={styles.large}>
        {name}
      </Text>
      <Text kind="title" numberOfLines={2} style={styles.large}>
        <Text kind="figure" style={styles.large}>
          {time}
        </Text>
        {` ${boatName}`}
      </Text>
      <Text numberOfLines={1}>
        <Text kind="heading" testID="aboard-count">
          {size}
        </Text>
        {` · ${activityName}`}
      </Text>
      {needs ? (
        <Text kind="strong" numberOfLines={2}>
          {needs}
        </Text>
      ) : null}
    </Touch>
  );
});

function Actions({ scan, scanner, onLink }) {
  const { reason, party, departure } = scan;
  if (reason === 'several_matches')
    return (
      <TicketChoices tickets={scan.matches} onChoose={(ticket) => scanner.resolve(scan, ticket)} />
    );
  if (!party)
    return Boolean(scan.code) && <Button label="Link to a booking" onPress={() => onLink(scan)} />;
  if (BOARDED.includes(reason)) return <AboardControls party={party} departure={departure} />;
  if (scan.leftAt)
    return <Button label="They are aboard" onPress={() => setAboard(party, party.partySize)} />;
  if (reason === 'undone')
    return (
      holdsSeats(party) &&
      scan.listed && (
        <Button
          kind="main"
          label="Check in again"
          onPress={() => scanner.resolve(scan, { booking: party, departure })}
        />
      )
    );
  return <Button label="Open the booking" onPress={scan.open} />;
}

function Verdict({ given, ...actions }) {
  const scan = useScan(given);
  const { result, reason, party, departure } = scan;
  const { company } = useSession();
  const advice = adviceFor(scan, company);
  const boat = party && boatOn(departure, boatIdOf(party));
  const boarded = BOARDED.includes(reason);
  const partly = party?.guestsAboard > 0 && party.guestsAboard < party.partySize;
  return (
    <VerdictCard result={result} word={VERDICT_WORDS[reason]}>
      {party && (
        <Ticket
          onPress={scan.open}
          name={party.guestName}
          time={formatTime(departure.time, company)}
          boatName={boat?.name ?? ''}
          size={
            partly
              ? `${party.guestsAboard} of ${party.partySize} aboard`
              : count(party.partySize, 'guest')
          }
          activityName={departure.activityName}
          needs={[...youngGuests(party), party.notes].filter(Boolean).join(' · ')}
        />
      )}
      {boat?.outOfService ? <Fact tone="red">{`${boat.name} is out of service`}</Fact> : null}
      {advice && !boarded && <Text>{advice}</Text>}
      <Actions scan={scan} {...actions} />
      {/* Under the buttons, so that they stay put as it comes and goes. */}
      {advice && boarded && <Text>{advice}</Text>}
    </VerdictCard>
  );
}

/** The card of the latest scan, or `children` before the first. */
export function LatestScan({ children, ...actions }) {
  const latest = useStore(actions.scanner.scans, ([first]) => first);
  if (latest?.result) return <Verdict given={latest} {...actions} />;
  if (latest) return <Callout tone="grey" icon="hourglass-outline" title="Asking the server…" />;
  return children;
}

// Each check-in on a trip redraws its earlier scans, so a line is skipped unless its words change.
const ScanLine = memo(
  Callout,
  (last, next) => last.detail === next.detail && last.title === next.title,
);

const EarlierScan = memo(function EarlierScan({ given }) {
  const { at, result, reason, party, open } = useScan(given);
  return (
    <ScanLine
      tone={result}
      title={party?.guestName ?? 'Unknown code'}
      detail={`${formatTimeOf(at, useSession().company)} · ${VERDICT_WORDS[reason]}`}
      onPress={open}
    />
  );
});

const ScanList = memo(function ScanList({ scans }) {
  const judged = scans.slice(1).filter(({ result }) => result);
  if (judged.length === 0) return null;
  return (
    <Section title="Last scans" testID="last-scans">
      {judged.map((scan) => (
        <EarlierScan key={scan.number} given={scan} />
      ))}
    </Section>
  );
});

/** It catches up only once the latest verdict has been drawn. */
export function EarlierScans({ scanner }) {
  const scans = useStore(scanner.scans);
  const [listed, setListed] = useState(scans);
  if (listed !== scans && (scans.length === 0 || scans[0].settled)) setListed(scans);
  return <ScanList scans={listed} />;
}

const styles = StyleSheet.create({ large: { fontSize: 24, lineHeight: 30 } });
