import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { datesBetween, formatDay, monthOf, runsOn, weekOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import {
  AddButton,
  Age,
  Button,
  Chips,
  DayGrid,
  EmptyList,
  Fact,
  optionsFrom,
  Page,
  Pager,
  Row,
  Stack,
  useWide,
} from '@/components';
import { PickupsLink } from '@/components/boarding/PickupsLink';
import { useRota } from '@/hooks/crew';
import { useCalendar, useDepartures } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { ChangeDayButton, TripList } from './TripList';
import { WeekColumns } from './WeekColumns';

const PERIODS = optionsFrom({ month: 'Month', week: 'Week' });

function BusyDays({ range, chosen, onPress }) {
  const { today } = useSession();
  const wide = useWide();
  const days = useCalendar(range);

  function describe(date) {
    const day = days.data?.find((each) => each.date === date);
    if (!day) return { chosen: date === chosen };
    const { trips, seatsBooked, capacity } = day;
    const marks = trips > 3 ? `${trips}×` : '•'.repeat(trips);
    return {
      chosen: date === chosen,
      tone: 'blue',
      note: wide ? `${count(trips, 'trip')} ${seatsBooked}/${capacity}` : marks,
      spoken: `${count(trips, 'trip')}, ${seatsBooked} of ${capacity} seats booked`,
    };
  }

  return (
    <>
      <DayGrid {...{ range, today, describe, onPress }} />
      {days.error && !days.data && (
        <Fact tone="amber">Days with trips cannot be marked until the server answers.</Fact>
      )}
    </>
  );
}

export function CalendarScreen({ navigation }) {
  const { today, owner, company } = useSession();
  const wide = useWide();
  const [period, setPeriod] = useState(wide ? 'week' : 'month');
  const [chosen, setChosen] = useState();
  const date = chosen ?? today;
  const weekly = period === 'week';
  const range = weekly ? weekOf(date, company) : monthOf(date);
  const listed = weekly ? range : { from: date, to: date };

  const departures = useDepartures(listed);
  const roster = useRota(listed).data?.roster;
  const groups = datesBetween(listed.from, listed.to).map((day) => {
    const trips = departures.data?.filter((trip) => runsOn(trip, day)) ?? [];
    const title = formatDay(day);
    return {
      title,
      date: day,
      trips,
      action: (
        <ChangeDayButton
          date={day}
          trips={trips}
          spoken={`Change trips on ${title}`}
          iconOnly={wide && weekly}
        />
      ),
    };
  });

  function openDay(day) {
    setChosen(day);
    setPeriod('month');
  }

  const pager = <Pager period={period} date={date} onChange={setChosen} />;
  const controls = (
    <Row spread={!wide} gap="wide">
      <Chips label="View" options={PERIODS} value={period} onChange={setPeriod} />
      {wide && <Stack style={styles.pager}>{pager}</Stack>}
      {date !== today && <Button kind="bare" label="Go to today" onPress={() => setChosen()} />}
      {wide && <Age of={departures} />}
    </Row>
  );
  const header = (
    <>
      {!wide && controls}
      {!wide && pager}
      <BusyDays range={range} chosen={!weekly && date} onPress={openDay} />
      {!wide && <Age of={departures} />}
    </>
  );
  const empty = (
    <EmptyList
      of={departures}
      icon="calendar-outline"
      title={`No departures ${weekly ? 'this week' : `on ${formatDay(date)}`}`}
      detail={owner && 'Add one with the + above.'}
    />
  );

  return (
    <Page
      list
      wide
      caption={company.name}
      title="Calendar"
      pinned={wide && controls}
      actions={
        owner && (
          <AddButton
            label="Add departure"
            onPress={() => navigation.navigate('DepartureForm', { date })}
          />
        )
      }
    >
      {wide && weekly && departures.data ? (
        <WeekColumns {...{ groups, roster }} />
      ) : (
        <TripList
          {...{ groups, roster, header, empty }}
          footer={!weekly && <PickupsLink date={date} />}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ pager: { width: 320 } });
