import { useState } from 'react';
import { hasEmptyPlace } from '#domain/crew/proposal.js';
import { crewWarnings } from '#domain/crew/warnings.js';
import { activePeople } from '#domain/crew/roster.js';
import { datesBetween, formatDay, weekOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import {
  Age,
  Awaiting,
  Button,
  ExpandableList,
  DayGrid,
  Page,
  Pager,
  Rows,
  Section,
  Stack,
  Text,
  useWide,
} from '@/components';
import { useRota } from '@/hooks/crew';
import { useNow, useSession } from '@/hooks/device';
import { DutyCard, NAME_WIDTH, PersonWeek } from './PersonWeek';

/** Boats on trips that have yet to end, whose crew is short or has a conflict. */
const troubledDuties = ({ departures, roster }, now, company) =>
  departures
    .filter((trip) => trip.endAt > now)
    .flatMap((trip) => trip.boats.map((boat) => ({ trip, boat })))
    .filter(({ trip, boat }) => crewWarnings(roster, trip, boat, company).length > 0);

export function Rota({ frame, navigation }) {
  const { today, owner, company } = useSession();
  const wide = useWide();
  const now = useNow();
  const [date, setDate] = useState(today);
  const [tapped, setTapped] = useState();
  const week = weekOf(date, company);
  const dates = datesBetween(week.from, week.to);
  const day = dates.includes(tapped) ? tapped : undefined;
  const rota = useRota(week);
  const roster = rota.data?.roster;

  const troubled = rota.data ? troubledDuties(rota.data, now, company) : [];
  const troubledOn = (days) => troubled.filter(({ trip }) => days.includes(trip.date));
  const toMend = troubledOn(day ? [day] : dates);

  function describe(each) {
    const { length } = troubledOn([each]);
    return {
      chosen: each === day,
      ...(length > 0 && {
        tone: 'amber',
        note: `${length}!`,
        spoken: `${count(length, 'boat')} to crew`,
      }),
    };
  }

  const header = (
    <Stack style={wide && { marginLeft: NAME_WIDTH }}>
      <Pager period="week" date={date} onChange={setDate} />
      <DayGrid
        range={week}
        today={today}
        describe={describe}
        onPress={(each) => setTapped(each === day ? undefined : each)}
      />
      <Age of={rota} />
      {roster && !day && (
        <Text kind="aside" testID="rota-summary">
          {toMend.length
            ? `${count(toMend.length, 'crew')} with a gap or a conflict. Tap a day to see them.`
            : 'No gaps or conflicts this week.'}
        </Text>
      )}
      {roster && day && (
        <Section title={`To crew on ${formatDay(day)}`} testID="to-crew">
          <ExpandableList
            items={toMend}
            render={(duty) => (
              <DutyCard key={duty.trip.id + duty.boat.boatId} {...duty} roster={roster} />
            )}
          />
          {toMend.length === 0 && <Text kind="aside">No gaps or conflicts.</Text>}
        </Section>
      )}
    </Stack>
  );
  const fill = owner && toMend.some(hasEmptyPlace) && (
    <Button
      kind="main"
      icon="sparkles-outline"
      label={`Fill the gaps ${day ? `on ${formatDay(day)}` : 'this week'}`}
      onPress={() => navigation.navigate('Proposal', day ? { from: day, to: day } : week)}
    />
  );

  return (
    <Page wide {...frame} footer={fill}>
      <Rows
        items={roster && activePeople(roster)}
        header={header}
        initialNumToRender={wide ? 10 : 4}
        empty={<Awaiting of={rota} />}
        render={(person) => <PersonWeek {...{ person, roster, week, dates }} />}
      />
    </Page>
  );
}
