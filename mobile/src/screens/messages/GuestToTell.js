import { StyleSheet } from 'react-native';
import { ticketLink } from '#domain/messages/wording.js';
import { formatWhen } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Card, Icon, Row, Stack, Text, Touch } from '@/components';
import { TellButtons } from '@/components/messages/TellButtons';
import { centred, corner, outline, palette, space, TARGET, tinted } from '@/components/theme';
import { useSession } from '@/hooks/device';
import { markTold } from '@/hooks/messages';
import { dial } from '@/platform/phone-call';

const BY_EMAIL = {
  none: 'Not emailed',
  waiting: 'Email waiting',
  failed: 'Email failed',
  sent: 'Emailed',
};

function ToldTick({ guest: { id, guestName, told, email } }) {
  const { member } = useSession();
  const tone = told ? 'green' : undefined;
  return (
    <Touch
      role="checkbox"
      aria-label={`Told ${guestName}`}
      aria-checked={told}
      disabled={email === 'sent'}
      style={[styles.tick, told && styles.ticked]}
      onPress={() => markTold({ id, told: !told, guestName, memberName: member.name })}
    >
      <Icon name={told ? 'checkbox' : 'square-outline'} size={24} tone={tone} />
      <Text kind="strong" tone={tone}>
        Told
      </Text>
    </Touch>
  );
}

export function GuestToTell({ guest }) {
  const { guestName, guestPhone, ticketCode, text } = guest;
  const { company, publicUrl } = useSession();
  const words = ticketCode ? `${text} ${ticketLink(publicUrl, ticketCode)}` : text;
  const when = `${guest.kind === 'postpone' ? 'now ' : ''}${formatWhen(guest, company)}`;
  return (
    <Card testID="guest-to-tell">
      <Row top>
        <Stack grow gap="none">
          <Text kind="heading">{guestName}</Text>
          <Text kind="aside" tone={guest.told ? 'green' : 'amber'} numberOfLines={1}>
            {guest.toldBy ? `Told by ${guest.toldBy}` : BY_EMAIL[guest.email]}
          </Text>
        </Stack>
        <ToldTick guest={guest} />
      </Row>
      <Stack gap="none">
        <Text kind="aside">{`${guest.heading}: ${guest.activityName}, ${when}`}</Text>
        <Text kind="aside" selectable>
          {`${count(guest.partySize, 'guest')} · ${guestPhone ?? 'no phone'}`}
        </Text>
      </Stack>
      <Row>
        {guestPhone ? (
          <Button grow label="Call" spoken={`Call ${guestName}`} onPress={() => dial(guestPhone)} />
        ) : null}
        <TellButtons icons={false} {...{ guest, words }} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tick: {
    ...centred,
    ...outline(palette.edge, corner.control),
    flexDirection: 'row',
    gap: space.hair,
    minHeight: TARGET,
    paddingHorizontal: space.tight,
  },
  ticked: tinted('green'),
});
