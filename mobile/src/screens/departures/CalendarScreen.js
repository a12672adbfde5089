import { useState } from 'react';
import { formatDay, monthOf, weekOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import {
  AddButton,
  Age,
  Awaiting,
  Button,
  Chips,
  DayGrid,
  Empty,
  Fact,
  optionsFrom,
  Page,
  Pager,
  Row,
  Rows,
} from '@/components';
import { useRota } from '@/hooks/crew';
import { useCalendar, useDepartures } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { TripCard } from '@/components/departures/TripCard';

const PERIODS = optionsFrom({ month: 'Month', week: 'Week' });

export function CalendarScreen({ navigation }) {
  const { today, owner, company } = useSession();
  const [period, setPeriod] = useState('month');
  const [chosen, setChosen] = useState();
  const date = chosen ?? today;
  const weekly = period === 'week';
  const range = weekly ? weekOf(date) : monthOf(date);
  const listed = weekly ? range : { from: date, to: date };

  const days = useCalendar(range);
  const trips = useDepartures(listed);
  const roster = useRota(listed).data?.roster;

  function describe(day) {
    const {
      trips: total,
      seatsBooked,
      capacity,
    } = days.data?.find((each) => each.date === day) ?? {};
    const busy = total && {
      tone: 'blue',
      note: total > 3 ? `${total}×` : '•'.repeat(total),
      spoken: `${count(total, 'trip')}, ${seatsBooked} of ${capacity} seats booked`,
    };
    return { chosen: !weekly && day === date, ...busy };
  }

  function openDay(day) {
    setChosen(day);
    setPeriod('month');
  }

  const header = (
    <>
      <Row spread>
        <Chips label="View" options={PERIODS} value={period} onChange={setPeriod} />
        {date !== today && <Button kind="bare" label="Go to today" onPress={() => setChosen()} />}
      </Row>
      <Pager period={period} date={date} onChange={setChosen} />
      <DayGrid range={range} today={today} describe={describe} onPress={openDay} />
      {days.error && !days.data && (
        <Fact tone="amber">Days with trips cannot be marked until the server answers.</Fact>
      )}
      <Age of={trips} />
    </>
  );
  const empty = trips.data ? (
    <Empty
      icon="calendar-outline"
      title={`No departures ${weekly ? 'this week' : `on ${formatDay(date)}`}`}
      detail={owner && 'Add one with the + above.'}
    />
  ) : (
    <Awaiting of={trips} />
  );

  return (
    <Page
      list
      caption={company.name}
      title="Calendar"
      actions={
        owner && (
          <AddButton
            label="Add departure"
            onPress={() => navigation.navigate('DepartureForm', { date })}
          />
        )
      }
    >
      <Rows
        items={trips.data}
        header={header}
        empty={empty}
        render={(trip) => (
          <TripCard trip={trip} roster={roster} dated={weekly || trip.date !== date} />
        )}
      />
    </Page>
  );
}
