import { useState } from 'react';
import {
  addDays,
  addMinutes,
  formatTime,
  minutesOf,
  overlaps,
  startOfDay,
  wallClock,
} from '#domain/time.js';
import { Empty, Loaded, Page, Pager, Row, Text, useWide } from '@/components';
import { space } from '@/components/theme';
import { useSession } from '@/hooks/device';
import { useFleet } from '@/hooks/fleet';
import { BoatDay, NAME_WIDTH } from './BoatDay';
import { Ruler } from './Timeline';

const DAYTIME = { from: '08:00', to: '18:00' };
// Up to this many boats, a phone has room to show each one's list at once.
const FEW_BOATS = 2;

/** The daytime, widened to every hour in which a trip runs. */
function workingHours(day, departures, company) {
  const all = Array.from({ length: Math.ceil(minutesOf(day) / 60) }, (_, index) => {
    const startAt = addMinutes(day.startAt, 60 * index);
    const { time } = wallClock(startAt, company.timeZone);
    const label = formatTime(time, company).replace(':00 ', ' ');
    return { startAt, endAt: addMinutes(startAt, 60), time, label };
  });
  const worked = all.map(
    (hour) =>
      (hour.time >= DAYTIME.from && hour.time < DAYTIME.to) ||
      departures.some((trip) => trip.status !== 'cancelled' && overlaps(trip, hour)),
  );
  const hours = all.slice(worked.indexOf(true), worked.lastIndexOf(true) + 1);
  return { startAt: hours[0].startAt, endAt: hours.at(-1).endAt, hours };
}

export function DayBoardScreen() {
  const { today, timeZone, company, owner } = useSession();
  const wide = useWide();
  const [date, setDate] = useState(today);
  const loaded = useFleet({ from: date, to: date });
  const day = {
    startAt: startOfDay(date, timeZone),
    endAt: startOfDay(addDays(date, 1), timeZone),
  };
  const span = workingHours(day, loaded.data?.departures ?? [], company);
  const boats = loaded.data?.boats.filter(({ active }) => active);

  const pinned = (
    <>
      <Pager period="day" date={date} onChange={setDate} />
      <Row style={{ marginLeft: wide ? NAME_WIDTH : 0, paddingHorizontal: space.gap + 1 }}>
        <Ruler span={span} />
      </Row>
    </>
  );
  const board = (fleet) => (
    <>
      {boats.map((boat) => (
        <BoatDay
          key={boat.id}
          {...{ boat, fleet, date, day, span }}
          startsOpen={!wide && boats.length <= FEW_BOATS}
        />
      ))}
      <Text kind="aside">
        Choose a boat to list its day.{owner && ' Choose a gap to start a departure there.'}
      </Text>
    </>
  );

  return (
    <Page wide title="Day board" pinned={pinned}>
      <Loaded of={loaded}>
        {(fleet) =>
          boats.length ? (
            board(fleet)
          ) : (
            <Empty icon="boat-outline" title="No active boats" detail="Add one under Fleet." />
          )
        }
      </Loaded>
    </Page>
  );
}
