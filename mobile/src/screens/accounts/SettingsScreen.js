import { count } from '#domain/words.js';
import { Badge, Button, Card, Fact, Headline, LinkRow, Page, Section } from '@/components';
import { NoMailNotice } from '@/components/messages/NoMailNotice';
import { askForDeletion, signOut } from '@/hooks/account';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';
import { usePlan } from '@/hooks/plan';
import { useSync } from '@/hooks/sync';
import { BackupStatus } from './BackupStatus';

function signOutWarning({ waiting, refused }) {
  const warnings = [
    waiting.length > 0 &&
      `${count(waiting.length, 'change has', 'changes have')} not reached the server, and will be sent under your name when there is signal.`,
    refused.length > 0 &&
      `${count(refused.length, 'change')} that could not be saved will wait until you sign in here again.`,
  ].filter(Boolean);
  return {
    title: 'Sign out?',
    body: [...warnings, 'Saved manifests are wiped, and signing in needs a connection.'].join(' '),
    danger: warnings.length > 0,
  };
}

const OwnerSections = ({ mailReady, to }) => (
  <>
    <Section title="Spreadsheets">
      <LinkRow icon="download-outline" label="Import bookings" onPress={to('ImportBookings')} />
      <LinkRow icon="share-outline" label="Export" onPress={to('Export')} />
    </Section>
    <Section title="Server">
      {mailReady && (
        <LinkRow icon="mail-outline" label="Send a test email" onPress={to('EmailCheck')} />
      )}
      <NoMailNotice />
      <BackupStatus />
    </Section>
  </>
);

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
      </Section>
      <Section title="You">
        <LinkRow
          icon="calendar-outline"
          label="My availability"
          onPress={to('Availability', { id: member.id })}
        />
        <LinkRow
          icon="cloud-offline-outline"
          label="Ready for no signal?"
          onPress={to('Readiness')}
        />
        <LinkRow
          icon="sync-outline"
          label="Waiting changes"
          detail={unsent ? count(unsent, 'change') : 'None'}
          onPress={to('WaitingWrites')}
        />
        <LinkRow icon="key-outline" label="Change password" onPress={to('Password')} />
      </Section>
      {owner && <OwnerSections mailReady={server.mailReady} to={to} />}
      <Button
        icon="log-out-outline"
        label="Sign out"
        confirm={signOutWarning({ waiting, refused })}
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
