import { formatInstant } from '#domain/time.js';
import { Badge, Button, Card, Empty, Fact, Loaded, Page, Row, Text } from '@/components';
import { addInvite, revokeInvite, useInvites, useNames } from '@/hooks/crew';
import { useSession } from '@/hooks/device';
import { share } from '@/hooks/sharing';

function Invite({ invite: { id, code, role, memberId, expiresAt } }) {
  const { company, publicUrl } = useSession();
  const nameOf = useNames();
  return (
    <Card>
      <Row spread>
        <Text kind="figure" selectable testID="invite-code">
          {code}
        </Text>
        <Badge tone="blue" label={role} />
      </Row>
      {memberId && <Fact icon="person-outline">{`For ${nameOf(memberId)}`}</Fact>}
      <Fact icon="time-outline">{`Works once, until ${formatInstant(expiresAt, company)}`}</Fact>
      <Row>
        <Button
          grow
          icon="share-outline"
          label="Share"
          onPress={() =>
            share(`Join ${company.name} with the code ${code}: ${publicUrl}/app/join?code=${code}`)
          }
        />
        <Button grow kind="danger" label="Revoke" onPress={() => revokeInvite(id)} />
      </Row>
    </Card>
  );
}

export function InvitesScreen() {
  const footer = (
    <Row wrap>
      <Button
        grow
        kind="main"
        label="Invite a captain"
        onPress={() => addInvite({ role: 'captain' })}
      />
      <Button
        grow
        kind="main"
        label="Invite a deckhand"
        onPress={() => addInvite({ role: 'deckhand' })}
      />
    </Row>
  );
  return (
    <Page title="Invite codes" footer={footer}>
      <Loaded of={useInvites()}>
        {(invites) =>
          invites.length ? (
            invites.map((invite) => <Invite key={invite.id} invite={invite} />)
          ) : (
            <Empty
              icon="key-outline"
              title="No open invites"
              detail="Make a code below and share it."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
