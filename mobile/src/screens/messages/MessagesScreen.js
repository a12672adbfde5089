import { formatInstant } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import {
  Badge,
  Button,
  Callout,
  ExpandableList,
  Card,
  Fact,
  Headline,
  Loaded,
  Page,
  Section,
  Text,
} from '@/components';
import { useSession } from '@/hooks/device';
import { retryMessage, useMessages } from '@/hooks/messages';
import { GuestLine } from '@/components/bookings/GuestLine';
import { departureScreen } from '@/components/departures/with-manifest';

const KINDS = {
  ticket: 'Ticket',
  reminder: 'Reminder',
  postpone: 'Postponement',
  cancel: 'Cancellation',
};
const PROBLEMS = {
  not_set_up: 'Email was not set up.',
  unreachable: 'The mail server did not take it.',
  rejected: 'The mail server refused it. Check the address.',
};

function Message({ message }) {
  const { company, server } = useSession();
  const failed = message.result === 'failed';
  return (
    <Card testID="message">
      <Headline over={KINDS[message.kind]} name={message.guestName}>
        <Badge tone={failed ? 'red' : 'green'} label={message.result} />
      </Headline>
      <Fact icon="time-outline">{formatInstant(message.sentAt, company)}</Fact>
      <Fact tone="red">{PROBLEMS[message.problem]}</Fact>
      {message.retrying && <Fact icon="refresh">It will be tried again.</Fact>}
      {failed && !message.retrying && server.mailReady && (
        <Button label="Retry" onPress={() => retryMessage(message.id)} />
      )}
    </Card>
  );
}

function Messages({ departure }) {
  const { server } = useSession();
  return (
    <Page title="Messages and calls" subtitle={tripName(departure)}>
      {!server.mailReady && (
        <Callout
          title="Email is not set up"
          detail="No guest gets an email until this server has an SMTP_URL."
        />
      )}
      <Loaded of={useMessages(departure.id)}>
        {({ log, guests: { toCall } }) => (
          <>
            <Section title="Guests to call" testID="to-call">
              <ExpandableList
                items={toCall}
                most={10}
                render={(guest) => (
                  <Card key={guest.id}>
                    <GuestLine guest={guest} />
                  </Card>
                )}
              />
              {toCall.length === 0 && (
                <Text kind="aside">There is nobody whom email does not reach.</Text>
              )}
            </Section>
            <Section title="Message log">
              <ExpandableList
                items={log}
                most={10}
                render={(message) => <Message key={message.id} message={message} />}
              />
              {log.length === 0 && <Text kind="aside">No emails yet.</Text>}
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}

export const MessagesScreen = departureScreen('Messages and calls', Messages);
