import { useState } from 'react';
import { gapsBetween, tripsOf } from '#domain/fleet/boats.js';
import { boatOn } from '#domain/bookings/seats.js';
import { addDays, HOUR, minutesOf, overlaps, startOfDay, toIso, wallClock } from '#domain/time.js';
import { Loaded, Page, Pager, Text } from '@/components';
import { Timeline } from '@/components/Timeline';
import { useNow, useSession } from '@/hooks/device';
import { useFleet } from '@/hooks/fleet';

function hoursOf(day, timeZone) {
  const after = (hours) => toIso(Date.parse(day.startAt) + hours * HOUR);
  return Array.from({ length: Math.ceil(minutesOf(day) / 60) }, (_, hour) => ({
    startAt: after(hour),
    endAt: after(hour + 1),
    label: wallClock(after(hour), timeZone).time,
  }));
}

export function DayBoardScreen({ navigation: { navigate } }) {
  const { today, timeZone, owner } = useSession();
  const [date, setDate] = useState(today);
  const day = {
    startAt: startOfDay(date, timeZone),
    endAt: startOfDay(addDays(date, 1), timeZone),
  };
  const hours = hoursOf(day, timeZone);
  const now = useNow();
  const present = hours.find(({ startAt, endAt }) => startAt <= now && now < endAt);

  function laneOf({ id, name }, { departures, downtimes }) {
    const stops = downtimes
      .filter((down) => down.boatId === id && overlaps(down, day))
      .map((down) => ({
        ...down,
        tone: 'grey',
        label: down.reason,
        detail: 'Out of service',
        spoken: name,
        onPress: () => navigate('Boat', { id }),
      }));
    const trips = tripsOf(id, departures).map((trip) => {
      const { seatsBooked, capacity, outOfService } = boatOn(trip, id);
      return {
        ...trip,
        tone: outOfService ? 'red' : 'blue',
        label: trip.activityName,
        detail: `${seatsBooked}/${capacity}${outOfService ? ' !' : ''}`,
        spoken: `${name}, ${trip.time}`,
        onPress: () => navigate('Departure', { id: trip.id }),
      };
    });
    const busy = [...stops, ...trips];
    const gaps = (owner ? hours : []).flatMap((hour) =>
      gapsBetween(busy, hour).map((gap) => {
        const time =
          gap.startAt === hour.startAt ? hour.label : wallClock(gap.startAt, timeZone).time;
        return {
          ...gap,
          spoken: `Add a departure on ${name} at ${time}`,
          onPress: () => navigate('DepartureForm', { date, time, boatId: id }),
        };
      }),
    );
    return { id, name, bars: [...gaps, ...busy] };
  }

  return (
    <Page title="Day board" pinned={<Pager period="day" date={date} onChange={setDate} />}>
      <Loaded of={useFleet({ from: date, to: date })}>
        {(fleet) => (
          <Timeline
            span={day}
            hours={hours}
            now={present && now}
            openAt={(present ?? hours[7]).startAt}
            lanes={fleet.boats.filter(({ active }) => active).map((boat) => laneOf(boat, fleet))}
          />
        )}
      </Loaded>
      <Text kind="aside">
        Swipe sideways for other hours.{owner && ' Tap a gap to start a departure there.'}
      </Text>
    </Page>
  );
}
