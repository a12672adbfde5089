import { useState } from 'react';
import { formatInstant } from '#domain/time.js';
import { Badge, Button, Card, Empty, Fact, Loaded, Page, Row, Text } from '@/components';
import { QrCode } from '@/components/QrCode';
import { addInvite, revokeInvite, useInvites, useNames } from '@/hooks/crew';
import { useSession } from '@/hooks/device';
import { share } from '@/hooks/sharing';

function Invite({ invite: { id, code, role, memberId, expiresAt }, shown, onShow }) {
  const { company, publicUrl } = useSession();
  const nameOf = useNames();
  const link = `${publicUrl}/app/join?code=${code}`;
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
      {shown && (
        <>
          <QrCode text={link} label={`QR code of the invite ${code}`} />
          <Text kind="aside" centre>
            They point their phone’s camera at this to join.
          </Text>
        </>
      )}
      <Row>
        {!shown && (
          <Button
            iconOnly
            icon="qr-code-outline"
            label={`Show the QR code of ${code}`}
            onPress={onShow}
          />
        )}
        <Button
          grow
          icon="share-outline"
          label="Share"
          onPress={() => share(`Join ${company.name} with the code ${code}: ${link}`)}
        />
        <Button grow kind="danger" label="Revoke" onPress={() => revokeInvite(id)} />
      </Row>
    </Card>
  );
}

export function InvitesScreen() {
  // One code at a time, so that a camera cannot pick up another person's.
  const [shownId, setShownId] = useState();
  const invite = async (role) => setShownId((await addInvite({ role })).id);
  const footer = (
    <Row wrap>
      <Button grow kind="main" label="Invite a captain" onPress={() => invite('captain')} />
      <Button grow kind="main" label="Invite a deckhand" onPress={() => invite('deckhand')} />
    </Row>
  );
  return (
    <Page title="Invite codes" footer={footer}>
      <Loaded of={useInvites()}>
        {(invites) =>
          invites.length ? (
            invites.map((each) => (
              <Invite
                key={each.id}
                invite={each}
                shown={each.id === (shownId ?? invites[0].id)}
                onShow={() => setShownId(each.id)}
              />
            ))
          ) : (
            <Empty
              icon="key-outline"
              title="No open invites"
              detail="Make one below, then show its QR code or share it."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
