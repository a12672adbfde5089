import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { boatOn } from '#domain/bookings/seats.js';
import { wallClock } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Callout, Empty, Fact, Section, Stack, Text } from '@/components';
import { VerdictCard } from '@/components/VerdictCard';
import { useCachedManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { AboardControls } from '@/components/boarding/AboardControls';
import { adviceFor, VERDICT_WORDS } from './verdict-words';

const BOARDED = ['valid', 'already_aboard', 'partly_aboard'];

const reasonOf = (scan) => (scan.unanswered ? 'not_listed' : scan.reason);

function useOpenBooking(booking) {
  const { navigate } = useNavigation();
  return (
    booking && (() => navigate('Booking', { id: booking.id, departureId: booking.departureId }))
  );
}

const Ticket = memo(function Ticket({ booking, departure }) {
  return (
    <Stack gap="hair">
      <Text kind="title" numberOfLines={2}>
        {booking.guestName}
      </Text>
      <Text
        kind="figure"
        numberOfLines={2}
      >{`${departure.time} ${boatOn(departure, booking.boatId)?.name ?? ''}`}</Text>
      <Text
        kind="heading"
        numberOfLines={2}
      >{`${count(booking.partySize, 'guest')} · ${departure.activityName}`}</Text>
      <Fact icon="document-text-outline">{booking.notes}</Fact>
    </Stack>
  );
});

/** The verdict stays as it was given, while the count on it follows the manifest. */
function ScanResult({ scan, onAdmit }) {
  const { booking, departure } = scan;
  const { timeZone } = useSession();
  const openBooking = useOpenBooking(booking);
  const party = useCachedManifest(departure?.id)?.bookings.find(({ id }) => id === booking?.id);

  const boarded = BOARDED.includes(scan.reason);
  const undone = boarded && scan.settled && party?.guestsAboard === 0;
  const reason = undone ? 'undone' : reasonOf(scan);
  const advice = adviceFor({ ...scan, reason, timeZone });

  return (
    <VerdictCard result={undone ? 'amber' : scan.result} word={VERDICT_WORDS[reason]}>
      {booking && <Ticket booking={booking} departure={departure} />}
      {advice && <Text>{advice}</Text>}
      {boarded && party?.guestsAboard > 0 && <AboardControls party={party} />}
      {undone && (
        <Button
          kind="main"
          label="Check in again"
          onPress={() => onAdmit({ booking: party, departure })}
        />
      )}
      {booking && !boarded && <Button label="Open the booking" onPress={openBooking} />}
    </VerdictCard>
  );
}

const EarlierScan = memo(function EarlierScan({ scan }) {
  const { time } = wallClock(scan.at, useSession().timeZone);
  return (
    <Callout
      tone={scan.result}
      title={scan.booking?.guestName ?? 'Unknown code'}
      detail={`${time} · ${VERDICT_WORDS[reasonOf(scan)]}`}
      onPress={useOpenBooking(scan.booking)}
    />
  );
});

const EarlierScans = memo(function EarlierScans({ scans }) {
  const judged = scans.slice(1).filter(({ result }) => result);
  if (judged.length === 0) return null;
  return (
    <Section title="Last scans" testID="last-scans">
      {judged.map((scan) => (
        <EarlierScan key={scan.number} scan={scan} />
      ))}
    </Section>
  );
});

export function Scans({ scanner }) {
  const scans = useStore(scanner.scans);
  // The verdict is drawn first.
  const listed = useDeferredValue(scans);
  const [latest] = scans;
  if (!latest)
    return (
      <Empty
        icon="qr-code-outline"
        title="Ready for the first ticket"
        detail="Hold each ticket in front of the camera. There is nothing to tap."
      />
    );
  return (
    <>
      {latest.result ? (
        <ScanResult scan={latest} onAdmit={(ticket) => scanner.choose(ticket, {})} />
      ) : (
        <Callout tone="grey" icon="hourglass-outline" title="Asking the server…" />
      )}
      <EarlierScans scans={listed} />
    </>
  );
}
