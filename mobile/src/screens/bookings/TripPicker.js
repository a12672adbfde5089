import { useState } from 'react';
import { isOpen, seatsLeft } from '#domain/bookings/seats.js';
import { addDays, formatDay, formatTime } from '#domain/time.js';
import { count } from '#domain/words.js';
import {
  Button,
  ClockInput,
  ExpandableList,
  Loaded,
  Option,
  Row,
  Section,
  Stack,
  Text,
} from '@/components';
import { useDeparturesOn } from '@/hooks/departures';
import { useSession } from '@/hooks/device';

/** The state of a TripPicker. Its `departureId` is always a trip of the day in view, or undefined. */
export function useTripChoice(from) {
  const [date, setDate] = useState(from.date);
  const [chosen, setChosen] = useState(from.status !== 'cancelled' && from);
  const trips = useDeparturesOn(date);
  const open = trips.data?.filter((trip) => isOpen(trip) || trip.id === chosen.id) ?? [];
  const onlyId = open.length === 1 ? open[0].id : undefined;
  return {
    date,
    setDate,
    trips,
    open,
    departureId: chosen.date === date ? chosen.id : onlyId,
    choose: ({ id }) => setChosen({ id, date }),
  };
}

export function TripPicker({ choice, partySize }) {
  const { date, setDate, trips, open, departureId, choose } = choice;
  const { company } = useSession();
  const dayButton = (label, icon, days) => (
    <Button iconOnly repeatable {...{ label, icon }} onPress={() => setDate(addDays(date, days))} />
  );
  const option = (trip) => (
    <Option
      key={trip.id}
      label={`${formatTime(trip.time, company)} ${trip.activityName}`}
      detail={`${count(seatsLeft(trip), 'seat')} free${trip.private ? ' · Private' : ''}`}
      tone={seatsLeft(trip) >= partySize ? 'green' : 'red'}
      chosen={trip.id === departureId}
      onPress={() => choose(trip)}
    />
  );
  return (
    <Section title={`Departures on ${formatDay(date)}`}>
      <Row>
        {dayButton('Previous day', 'chevron-back', -1)}
        <Stack grow>
          <ClockInput mode="date" label="Date" value={date} onChange={(to) => to && setDate(to)} />
        </Stack>
        {dayButton('Next day', 'chevron-forward', 1)}
      </Row>
      <Loaded of={trips}>
        {() =>
          open.length ? (
            <ExpandableList
              key={date}
              items={open}
              most={Math.max(8, open.findIndex(({ id }) => id === departureId) + 1)}
              render={option}
            />
          ) : (
            <Text kind="aside">No open departures on this day.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
