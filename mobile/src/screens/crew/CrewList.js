import { dueWarning } from '#domain/fleet/dated-items.js';
import { activePeople } from '#domain/crew/roster.js';
import { tripName } from '#domain/words.js';
import {
  AddButton,
  Age,
  Button,
  CallButton,
  Card,
  EmptyList,
  Fact,
  LinkRow,
  Page,
  Row,
  Rows,
  Stack,
  Touch,
} from '@/components';
import { useRota } from '@/hooks/crew';
import { useNow, useSession } from '@/hooks/device';
import { MemberHeadline } from './MemberHeadline';
import { comingDuties } from '@/components/crew/MyTrips';

function MemberCard({ person, onPress }) {
  const { today, company } = useSession();
  const [next] = comingDuties(person, useNow());
  const warnings = person.certificates.map((item) => dueWarning(item, today)).filter(Boolean);
  return (
    <Card testID="member-card">
      <Touch onPress={onPress}>
        <MemberHeadline person={person} />
      </Touch>
      <Row>
        <Stack grow gap="hair">
          <Fact icon="time-outline">
            {next ? `Next: ${tripName(next.trip, company)}` : 'No trips in the week ahead'}
          </Fact>
          {warnings.map(({ tone, text }, index) => (
            <Fact key={index} tone={tone}>
              {text}
            </Fact>
          ))}
        </Stack>
        <CallButton name={person.name} phone={person.phone} />
      </Row>
    </Card>
  );
}

export function CrewList({ frame, navigation: { navigate } }) {
  const { member, owner, today } = useSession();
  const rota = useRota({ from: today, to: today });
  const open = ({ id }) => navigate('Member', { id });

  const actions = owner && (
    <>
      <Button label="Invite" onPress={() => navigate('Invites')} />
      <AddButton label="Add casual crew" onPress={() => navigate('MemberForm')} />
    </>
  );
  const header = (
    <>
      <Age of={rota} />
      <LinkRow
        icon="person-circle-outline"
        label={`${member.name} (you)`}
        detail="Your trips, days off and details"
        onPress={() => open(member)}
      />
    </>
  );
  const empty = (
    <EmptyList
      of={rota}
      icon="people-outline"
      title="No crew yet"
      detail={owner && 'Invite people with a code, or add casual crew with the + above.'}
    />
  );

  return (
    <Page {...frame} actions={actions}>
      <Rows
        items={rota.data && activePeople(rota.data.roster).filter(({ id }) => id !== member.id)}
        header={header}
        empty={empty}
        render={(person) => <MemberCard person={person} onPress={() => open(person)} />}
      />
    </Page>
  );
}
