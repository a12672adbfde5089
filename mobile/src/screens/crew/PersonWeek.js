import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { crewWarnings } from '#domain/crew/warnings.js';
import { absenceHours, absencesOn, minutesWorked } from '#domain/crew/roster.js';
import { isOpen } from '#domain/bookings/seats.js';
import { formatDay, runsOn, WEEKDAYS } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Card, DayCell, Fact, Headline, Row, Stack, Text, WeekLine } from '@/components';
import { useSession } from '@/hooks/device';
import { tripHours } from '@/components/departures/TripCard';
import { CrewFacts } from '@/components/crew/CrewFacts';
import { asHours } from './MemberHeadline';

/** One boat on one trip. An Owner's tap goes straight to its crew. */
export function Sailing({ trip, boat, roster }) {
  const { navigate } = useNavigation();
  const { owner } = useSession();
  const open = () =>
    owner && isOpen(trip)
      ? navigate('AssignCrew', { departureId: trip.id, boatId: boat.boatId })
      : navigate('Departure', { id: trip.id });
  return (
    <Card testID="sailing" onPress={open}>
      <Headline over={tripHours(trip, true)} name={`${trip.activityName} · ${boat.name}`} />
      <CrewFacts {...{ trip, boat, roster }} />
    </Card>
  );
}

const dutiesOn = (person, date) => person.duties.filter(({ trip }) => runsOn(trip, date));

function describeDay(person, date, roster) {
  const duties = dutiesOn(person, date);
  const [absence] = absencesOn(person, date);
  const conflict = duties.some(({ trip, boat }) =>
    crewWarnings(roster, trip, boat).some(({ memberId }) => memberId === person.id),
  );
  const trips = count(duties.length, 'trip');
  if (conflict)
    return { tone: 'red', text: `${duties.length}!`, meaning: `${trips}, with a conflict` };
  if (duties.length) return { tone: 'blue', text: duties.length, meaning: trips };
  if (absence)
    return {
      tone: 'grey',
      text: absence.fromTime ? '½' : 'off',
      meaning: `off ${absenceHours(absence)}`,
    };
  return { text: '·', meaning: 'free' };
}

/** A person's line in the rota. Tapping a day opens it underneath. */
export function PersonWeek({ person, roster, week, dates }) {
  const [opened, setOpened] = useState();
  return (
    <Stack gap="hair" testID="person-week">
      <Row spread>
        <Text kind="strong" numberOfLines={1}>
          {person.name}
        </Text>
        <Stack>
          <Text kind="tiny">{`${person.role} · ${asHours(minutesWorked(person, week))} h`}</Text>
        </Stack>
      </Row>
      <WeekLine>
        {dates.map((date, index) => {
          const { meaning, ...look } = describeDay(person, date, roster);
          const weekday = WEEKDAYS[index].label;
          return (
            <DayCell
              key={date}
              {...look}
              note={weekday}
              spoken={`${person.name}, ${weekday}: ${meaning}`}
              chosen={date === opened}
              onPress={() => setOpened(date === opened ? undefined : date)}
            />
          );
        })}
      </WeekLine>
      {dates.includes(opened) && (
        <>
          <Fact icon="calendar-outline">{`${formatDay(opened)}: ${describeDay(person, opened, roster).meaning}`}</Fact>
          {dutiesOn(person, opened).map((duty) => (
            <Sailing key={duty.trip.id + duty.boat.boatId} {...duty} roster={roster} />
          ))}
        </>
      )}
    </Stack>
  );
}
