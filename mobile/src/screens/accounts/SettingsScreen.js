import { count } from '#domain/words.js';
import { Badge, Button, Callout, Card, Fact, Headline, LinkRow, Page, Section } from '@/components';
import { askForDeletion, signOut } from '@/hooks/account';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';
import { usePlan } from '@/hooks/plan';
import { useSync } from '@/hooks/sync';

function signOutWarning(unsent) {
  const kept = `${count(unsent, 'change')} on this device ${unsent === 1 ? 'has' : 'have'} not reached the server, and will wait until you sign in here again. `;
  return {
    title: 'Sign out?',
    body: `${unsent ? kept : ''}Saved manifests are wiped, and signing in needs a connection.`,
    danger: unsent > 0,
  };
}

export function SettingsScreen({ navigation }) {
  const { member, company, owner, server } = useSession();
  const { subscribed } = usePlan();
  const { waiting, refused } = useSync();
  const unsent = waiting.length + refused.length;
  const to = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <Page caption={company.name} title="Settings">
      <Card onPress={to('Member', { id: member.id })}>
        <Headline over="Signed in as" name={member.name}>
          <Badge tone="blue" label={member.role} />
        </Headline>
        <Fact icon="mail-outline">{member.email}</Fact>
      </Card>
      <Section title="Company">
        {owner && (
          <LinkRow
            icon="business-outline"
            label="Company details"
            detail={company.timeZone}
            onPress={to('Company')}
          />
        )}
        {owner && (
          <LinkRow
            icon="link-outline"
            label="Partners and public link"
            detail={subscribed && company.publicEnabled ? 'On' : 'Off'}
            onPress={to('PublicLink')}
          />
        )}
        <LinkRow
          icon="ribbon-outline"
          label="Subscription"
          detail={subscribed ? 'Full plan' : 'Free plan'}
          onPress={to('Paywall')}
        />
        {owner && !server.mailReady && (
          <Callout
            title="Email is not set up"
            detail="Guests get no tickets or notices by email until this server has an SMTP_URL."
          />
        )}
      </Section>
      <Section title="You">
        <LinkRow
          icon="calendar-outline"
          label="My availability"
          onPress={to('Availability', { id: member.id })}
        />
        <LinkRow
          icon="sync-outline"
          label="Waiting changes"
          detail={unsent ? count(unsent, 'change') : 'None'}
          onPress={to('WaitingWrites')}
        />
        <LinkRow icon="key-outline" label="Change password" onPress={to('Password')} />
      </Section>
      <Button
        icon="log-out-outline"
        label="Sign out"
        confirm={signOutWarning(unsent)}
        onPress={signOut}
      />
      {owner ? (
        <Button kind="danger" label="Delete account" onPress={to('DeleteAccount')} />
      ) : (
        <Button
          kind="danger"
          label="Ask to delete my account"
          confirm={{ title: 'Ask the Owner to delete your account?', yes: 'Send the request' }}
          onPress={() => askForDeletion().then(() => toast('The Owner has been asked'))}
        />
      )}
    </Page>
  );
}
