import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { guestsAtJetty } from '#domain/boarding/aboard.js';
import { isAhead } from '#domain/departures/ahead.js';
import { formatDay } from '#domain/time.js';
import { AddButton, Age, Button, EmptyList, Figures, Page } from '@/components';
import { DeviceNotices } from '@/components/accounts/DeviceNotices';
import { AtSeaNow } from '@/components/boarding/AtSeaNow';
import { PickupsLink } from '@/components/boarding/PickupsLink';
import { MyTrips } from '@/components/crew/MyTrips';
import { InboxButton } from '@/components/messages/InboxButton';
import { useActivities } from '@/hooks/activities';
import { useAtSea } from '@/hooks/boarding';
import { useRota } from '@/hooks/crew';
import { useDeparturesOn } from '@/hooks/departures';
import { useNow, useSession } from '@/hooks/device';
import { useBoats } from '@/hooks/fleet';
import { NeedsAttention } from './NeedsAttention';
import { ChangeDayButton, TripList } from './TripList';
import { useAlerts } from './use-alerts';

/** Leads a new Owner through a boat, an activity and a departure. */
function NextStep({ navigation }) {
  const boats = useBoats().data;
  const activities = useActivities().data;
  const step = (label, screen, kind = 'main') => (
    <Button kind={kind} label={label} onPress={() => navigation.navigate(screen)} />
  );
  if (boats?.length === 0) return step('Start with a boat', 'BoatForm');
  if (activities?.length === 0) return step('Add an activity', 'ActivityForm');
  return (
    <>
      {step('Add a departure', 'DepartureForm')}
      {step('Import bookings', 'ImportBookings', 'plain')}
    </>
  );
}

/** What is boarding now and next comes first. What has gone follows, the latest first. */
function groupsOf(trips, date, now) {
  const [cancelled, running] = partition(trips, ({ status }) => status === 'cancelled');
  const [ahead, gone] = partition(running, (trip) => isAhead(trip, now));
  const [first, ...others] = [
    { title: 'Now and next', date, trips: ahead },
    { title: 'Earlier today', date, trips: gone.reverse() },
    { title: 'Called off', date, trips: cancelled },
  ].filter((group) => group.trips.length);
  return first
    ? [{ ...first, action: <ChangeDayButton date={date} trips={trips} /> }, ...others]
    : [];
}

export function TodayScreen({ navigation }) {
  const { today, owner } = useSession();
  const now = useNow();
  const trips = useDeparturesOn(today);
  const rota = useRota({ from: today, to: today }).data;
  const alerts = useAlerts();
  const running = (trips.data ?? []).filter(({ status }) => status !== 'cancelled');
  const figures = {
    Trips: running.length,
    Guests: sumBy(running, 'seatsBooked'),
    Aboard: sumBy(running, (trip) => guestsAtJetty(trip)) + sumBy(useAtSea().data, 'guests'),
    Attention: alerts.length,
  };

  const actions = (
    <>
      <Button
        iconOnly
        icon="search"
        label="Find a guest"
        onPress={() => navigation.navigate('GuestSearch')}
      />
      <InboxButton />
      {owner && (
        <AddButton label="Add departure" onPress={() => navigation.navigate('DepartureForm')} />
      )}
    </>
  );
  const header = (
    <>
      <AtSeaNow />
      <DeviceNotices />
      {trips.data && (
        <>
          <Age of={trips} />
          <MyTrips />
          <Figures figures={figures} toneOf={alerts.length ? { Attention: 'red' } : {}} />
          <NeedsAttention alerts={alerts} />
        </>
      )}
    </>
  );
  const empty = (
    <EmptyList of={trips} icon="boat-outline" title="No departures today — add an activity">
      {owner && <NextStep navigation={navigation} />}
    </EmptyList>
  );

  return (
    <Page list wide caption={formatDay(today)} title="Today" actions={actions}>
      <TripList
        groups={groupsOf(trips.data ?? [], today, now)}
        roster={rota?.roster}
        footer={<PickupsLink date={today} />}
        {...{ header, empty }}
      />
    </Page>
  );
}
