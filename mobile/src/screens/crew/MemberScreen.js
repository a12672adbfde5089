import { absenceHours, minutesWorked } from '#domain/crew/roster.js';
import { formatDay, weekdaysOf, weekOf } from '#domain/time.js';
import {
  Age,
  Button,
  CallButton,
  ExpandableList,
  Card,
  Fact,
  FactRow,
  Figures,
  Page,
  LoadedPage,
  Section,
  Text,
} from '@/components';
import { derived, recordIn } from '@/hooks/behaviours';
import { addInvite, removeMember, useDaysOff, useRota } from '@/hooks/crew';
import { useSession } from '@/hooks/device';
import { ResetCodeButton } from '@/components/accounts/ResetCodeButton';
import { Duties, useDuties } from '@/components/crew/MyTrips';
import { DatedItems } from '@/components/fleet/DatedItems';
import { asHours, MemberHeadline } from './MemberHeadline';

function DaysOff({ person, daysOff }) {
  const { company } = useSession();
  const weekly = weekdaysOf(company)
    .filter(({ value }) => person.weeklyDaysOff.includes(value))
    .map(({ label }) => label);
  const line = (absence, index) => (
    <Fact key={index} icon="calendar-outline">
      {[formatDay(absence.date), absenceHours(absence, company), absence.note]
        .filter(Boolean)
        .join(' · ')}
    </Fact>
  );
  return (
    <>
      {weekly.length > 0 && <Fact icon="repeat">{`Every ${weekly.join(', ')}`}</Fact>}
      <ExpandableList items={daysOff ?? person.daysOff} render={line} />
      {weekly.length === 0 && daysOff?.length === 0 && <Text kind="aside">None are marked.</Text>}
    </>
  );
}

function Member({ person, loaded, navigation }) {
  const { id, name } = person;
  const { member, owner, today, company } = useSession();
  const week = weekOf(today, company);
  const thisWeek = useRota(week).data?.roster.get(id);
  const daysOff = useDaysOff(id).data;
  const duties = useDuties(id);
  const editable = person.active && (owner || id === member.id);
  const removal = {
    title: `Remove ${name}?`,
    body: 'Their login is deleted and they are taken off every trip that has not cast off. The others keep their name.',
  };

  return (
    <Page title={name} actions={<CallButton name={name} phone={person.phone} />}>
      <Age of={loaded} />
      <Card>
        <MemberHeadline person={person} />
        <FactRow label="Phone">{person.phone}</FactRow>
        <FactRow label="Email">{person.email}</FactRow>
        {editable && (
          <Button
            label={owner ? 'Edit details and role' : 'Edit details'}
            onPress={() => navigation.navigate('MemberForm', { id })}
          />
        )}
        <ResetCodeButton member={person} />
        {editable && owner && !person.email && (
          <Button
            label="Invite them to claim this record"
            onPress={() =>
              addInvite({ role: person.role, memberId: id }).then(() =>
                navigation.navigate('Invites'),
              )
            }
          />
        )}
      </Card>
      <Figures
        figures={{
          'Hours this week': thisWeek ? asHours(minutesWorked(thisWeek, week)) : '–',
          'Trips ahead': duties.length,
        }}
      />
      <Section title="Coming trips">
        <Duties duties={duties} most={3} />
      </Section>
      <Section title="Days off">
        <DaysOff person={person} daysOff={daysOff} />
        {editable && (
          <Button
            icon="calendar-outline"
            label="Set availability"
            onPress={() => navigation.navigate('Availability', { id })}
          />
        )}
      </Section>
      <DatedItems title="Certificates" holder={{ memberId: id }} addLabel="Add a certificate" />
      {editable && owner && (
        <Button
          kind="danger"
          label="Remove from the crew"
          confirm={removal}
          onPress={() => removeMember(id).then(navigation.goBack)}
        />
      )}
    </Page>
  );
}

export function MemberScreen({ route, navigation }) {
  const { today } = useSession();
  const people = derived(useRota({ from: today, to: today }), ({ roster }) => [...roster.values()]);
  const loaded = recordIn(people, route.params.id);
  return (
    <LoadedPage loaded={loaded} title="Crew member">
      {(person) => <Member {...{ person, loaded, navigation }} />}
    </LoadedPage>
  );
}
