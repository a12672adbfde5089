import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isOpen } from '#domain/bookings/seats.js';
import { absenceHours, absencesOn, dutiesOn, minutesWorked } from '#domain/crew/roster.js';
import { crewWarnings } from '#domain/crew/warnings.js';
import { formatDay, formatHours, weekdaysOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Card, DayCell, Fact, Headline, Stack, Text, useWide, WeekLine } from '@/components';
import { CrewFacts } from '@/components/crew/CrewFacts';
import { datedHours } from '@/components/departures/TripCard';
import { useSession } from '@/hooks/device';
import { asHours } from './MemberHeadline';

/** On a wide screen the names are a column of this width, beside the days. */
export const NAME_WIDTH = 180;

export function DutyHeadline({ trip, boat }) {
  const { company } = useSession();
  return <Headline over={datedHours(trip, company)} name={`${trip.activityName} · ${boat.name}`} />;
}

/** One boat on one trip. An Owner's tap goes straight to its crew. */
export function DutyCard({ trip, boat, roster }) {
  const { navigate } = useNavigation();
  const { owner } = useSession();
  const open = () =>
    owner && isOpen(trip)
      ? navigate('AssignCrew', { departureId: trip.id, boatId: boat.boatId })
      : navigate('Departure', { id: trip.id });
  return (
    <Card testID="duty" onPress={open}>
      <DutyHeadline trip={trip} boat={boat} />
      <CrewFacts {...{ trip, boat, roster }} />
    </Card>
  );
}

function describeDay(person, date, roster, company) {
  const duties = dutiesOn(person, date);
  const [absence] = absencesOn(person, date);
  const conflict = duties.some(({ trip, boat }) =>
    crewWarnings(roster, trip, boat, company).some(({ memberId }) => memberId === person.id),
  );
  const trips = count(duties.length, 'trip');
  if (conflict)
    return { tone: 'red', text: `${duties.length}!`, meaning: `${trips}, with a conflict` };
  if (duties.length) return { tone: 'blue', text: duties.length, meaning: trips };
  if (absence)
    return {
      tone: 'grey',
      text: absence.fromTime ? '½' : 'off',
      meaning: `off ${absenceHours(absence, company)}`,
    };
  return { text: '·', meaning: 'free' };
}

/** From a person's first departure on a date to their last return. */
function workingHours(person, date, company) {
  const trips = dutiesOn(person, date).map(({ trip }) => trip);
  return trips[0] && formatHours({ time: trips[0].time, endTime: trips.at(-1).endTime }, company);
}

/** A person's line in the rota. Tapping a day opens it underneath. */
export function PersonWeek({ person, roster, week, dates }) {
  const { company } = useSession();
  const wide = useWide();
  const [opened, setOpened] = useState();
  const describe = (date) => describeDay(person, date, roster, company);

  function cell(date, index) {
    const { meaning, ...look } = describe(date);
    const weekday = weekdaysOf(company)[index].label;
    return (
      <DayCell
        key={date}
        {...look}
        note={wide ? workingHours(person, date, company) : weekday}
        spoken={`${person.name}, ${weekday}: ${meaning}`}
        chosen={date === opened}
        onPress={() => setOpened(date === opened ? undefined : date)}
      />
    );
  }

  return (
    <Stack gap="hair" testID="person-week">
      <Stack gap={wide ? 'none' : 'hair'} style={wide && styles.line}>
        <Stack gap="none" style={wide ? styles.nameColumn : styles.line}>
          <Text kind="strong" numberOfLines={1}>
            {person.name}
          </Text>
          <Stack>
            <Text kind="tiny">{`${person.role} · ${asHours(minutesWorked(person, week))} h`}</Text>
          </Stack>
        </Stack>
        <Stack grow={wide}>
          <WeekLine>{dates.map(cell)}</WeekLine>
        </Stack>
      </Stack>
      {dates.includes(opened) && (
        <Stack gap="hair" style={wide && { marginLeft: NAME_WIDTH }}>
          <Fact icon="calendar-outline">{`${formatDay(opened)}: ${describe(opened).meaning}`}</Fact>
          {dutiesOn(person, opened).map((duty) => (
            <DutyCard key={duty.trip.id + duty.boat.boatId} {...duty} roster={roster} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  nameColumn: { width: NAME_WIDTH, paddingRight: 8 },
});
