import { useNavigation } from '@react-navigation/native';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { hasLeft, isAtSea } from '#domain/boarding/sailings.js';
import { boatOn } from '#domain/bookings/seats.js';
import { boatState, gapsBetween, tripsOf } from '#domain/fleet/boats.js';
import { boatObstacle, boatObstacles } from '#domain/fleet/obstacles.js';
import { formatHours, formatTimeOf, minutesOf, overlaps, wallClock } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Badge, Card, ExpandableList, Icon, Row, Stack, Text, Touch, useWide } from '@/components';
import { palette, space, TARGET } from '@/components/theme';
import { useSession } from '@/hooks/device';
import { BOAT_BADGES } from './BoatHeadline';
import { Lane } from './Timeline';

export const NAME_WIDTH = 150;
const SHORTEST_TRIP_MIN = 15;

/** What is amiss with a boat on a trip, if anything. */
function troubleOn(trip, boatId, fleet) {
  const boat = boatOn(trip, boatId);
  if (hasLeft(boat)) return isAtSea(boat) && boatState(boatId, fleet) === 'overdue' && 'Overdue';
  return trip.endAt > fleet.now && boatObstacle(boatId, trip, fleet)?.message;
}

/** The badge for what a lane's bars cannot show. */
function badgeFor(boatId, { fleet, day, date }) {
  if (day.endAt <= fleet.now) return undefined;
  const today = day.startAt <= fleet.now;
  const warnings = boatObstacles(boatId, { ...day, endDate: date }, fleet).filter(
    ({ blocks }) => !blocks,
  );
  const atSea = today && fleet.atSea.some((sailing) => sailing.boatId === boatId);
  return atSea
    ? BOAT_BADGES[boatState(boatId, fleet)]
    : warnings.map(({ code }) => BOAT_BADGES[code]).find(Boolean);
}

function tripBar(trip, boat, fleet, navigate) {
  const { seatsBooked, capacity } = boatOn(trip, boat.id);
  const note = troubleOn(trip, boat.id, fleet);
  const hours = formatHours(trip, fleet.company);
  const detail = `${seatsBooked}/${capacity}${note ? ' !' : ''}`;
  return {
    ...trip,
    tone: note ? 'red' : 'blue',
    label: trip.activityName,
    detail,
    hours,
    note,
    spoken: `${trip.activityName} ${detail}: ${boat.name}, ${hours}`,
    onPress: () => navigate('Departure', { id: trip.id }),
  };
}

/** A downtime's hours within one day, which it may begin before and end after. */
function hoursWithin(day, { startAt, endAt }, company) {
  const from = startAt > day.startAt && formatTimeOf(startAt, company);
  const until = endAt && endAt < day.endAt && formatTimeOf(endAt, company);
  if (from) return until ? `${from}–${until}` : `From ${from}`;
  return until ? `Until ${until}` : 'All day';
}

const Entry = ({ bar: { hours, label, detail, note, tone, onPress } }) => (
  <Touch onPress={onPress} style={styles.entry}>
    <Stack grow gap="none">
      <Text kind="label">{hours}</Text>
      <Text kind={tone ? 'strong' : 'aside'}>{label}</Text>
      {note && (
        <Text kind="aside" tone="red">
          {note}
        </Text>
      )}
    </Stack>
    {tone ? (
      <Text kind="label" tone={tone}>
        {detail}
      </Text>
    ) : (
      <Icon name="add" />
    )}
  </Touch>
);

/** A boat's lane on the day board. It opens into a list, where even the shortest trip has its name. */
export function BoatDay({ boat, fleet, date, day, span, startsOpen }) {
  const { navigate } = useNavigation();
  const { owner, company, timeZone } = useSession();
  const wide = useWide();
  const [open, setOpen] = useState(startsOpen);
  const badge = badgeFor(boat.id, { fleet, day, date });

  const stops = fleet.downtimes
    .filter((downtime) => downtime.boatId === boat.id && overlaps(downtime, day))
    .map((downtime) => ({
      ...downtime,
      tone: 'grey',
      label: downtime.reason,
      detail: 'Out of service',
      hours: hoursWithin(day, downtime, company),
      spoken: `${downtime.reason} Out of service: ${boat.name}`,
      onPress: () => navigate('Boat', { id: boat.id }),
    }));
  const trips = tripsOf(boat.id, fleet.departures).map((trip) =>
    tripBar(trip, boat, fleet, navigate),
  );
  const busy = [...stops, ...trips];

  const gapsIn = (whole) =>
    gapsBetween(busy, whole)
      .filter((gap) => owner && minutesOf(gap) >= SHORTEST_TRIP_MIN)
      .map((gap) => ({
        ...gap,
        label: 'Add a departure',
        hours: hoursWithin(day, gap, company),
        spoken: `Add a departure on ${boat.name} at ${formatTimeOf(gap.startAt, company)}`,
        onPress: () =>
          navigate('DepartureForm', {
            date,
            time: wallClock(gap.startAt, timeZone).time,
            boatId: boat.id,
          }),
      }));
  const hoursLeft = span.hours.filter(({ startAt }) => startAt >= fleet.now);
  const rest = hoursLeft.length ? gapsIn({ ...span, startAt: hoursLeft[0].startAt }) : [];
  // A downtime is drawn between the trips that it strands, so that neither covers the other.
  const betweenTrips = (stop) =>
    gapsBetween(trips, {
      startAt: max([stop.startAt, span.startAt]),
      endAt: min([stop.endAt, span.endAt]),
    }).map((part) => ({ ...stop, ...part }));
  const bars = [
    ...(wide ? hoursLeft.flatMap(gapsIn) : []),
    ...stops.flatMap(betweenTrips),
    ...trips,
  ];
  const lane = <Lane span={span} now={fleet.now} pressable={wide} bars={sortBy(bars, 'startAt')} />;

  return (
    <Card testID="boat-day">
      <Row gap="none">
        <Touch
          repeatable
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={wide ? styles.beside : styles.above}
        >
          <Row>
            <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={16} tone="grey" />
            <Stack grow gap="none" style={!wide && styles.oneLine}>
              <Text kind="strong" numberOfLines={1}>
                {boat.name}
              </Text>
              {badge ? (
                <Row>
                  <Badge {...badge} />
                </Row>
              ) : (
                <Text kind="tiny" style={styles.whole}>
                  {count(trips.length, 'trip')}
                </Text>
              )}
            </Stack>
          </Row>
          {!wide && lane}
        </Touch>
        {wide && lane}
      </Row>
      {open && (
        <Stack gap="none">
          <ExpandableList
            items={sortBy([...busy, ...rest], 'startAt')}
            most={12}
            render={(bar, index) => <Entry key={index} bar={bar} />}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1, gap: space.hair },
  beside: { width: NAME_WIDTH, minHeight: TARGET, justifyContent: 'center' },
  oneLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.tight,
  },
  whole: { flexShrink: 0 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    minHeight: TARGET,
    paddingVertical: space.hair,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
