import { MAIL_PROBLEMS } from '#domain/messages/problems.js';
import { formatInstant } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { Age, Badge, Button, Card, EmptyList, Fact, Headline, Page, Rows } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { NoMailNotice } from '@/components/messages/NoMailNotice';
import { useSession } from '@/hooks/device';
import { retryMessage, useMessageLog } from '@/hooks/messages';

const KINDS = {
  ticket: 'Ticket',
  reminder: 'Reminder',
  postpone: 'New time',
  cancel: 'Cancellation',
};

function NextStep({ message }) {
  const { server } = useSession();
  if (message.withdrawn) return <Fact>It is out of date, so it will not be sent.</Fact>;
  if (message.retrying) return <Fact icon="refresh">It will be tried again.</Fact>;
  return server.mailReady && <Button label="Retry" onPress={() => retryMessage(message.id)} />;
}

function Message({ message }) {
  const { company } = useSession();
  const failed = message.result === 'failed';
  return (
    <Card testID="message">
      <Headline over={KINDS[message.kind]} name={message.guestName}>
        <Badge tone={failed ? 'red' : 'green'} label={message.result} />
      </Headline>
      <Fact icon="time-outline">{formatInstant(message.sentAt, company)}</Fact>
      <Fact tone="red">{MAIL_PROBLEMS[message.problem]}</Fact>
      <Fact icon="server-outline">{message.answer}</Fact>
      {failed && <NextStep message={message} />}
    </Card>
  );
}

function Messages({ departure }) {
  const { company } = useSession();
  const log = useMessageLog(departure.id);
  return (
    <Page list title="Message log" subtitle={tripName(departure, company)}>
      <Rows
        items={log.data}
        header={
          <>
            <NoMailNotice />
            <Age of={log} />
          </>
        }
        render={(message) => <Message message={message} />}
        empty={
          <EmptyList
            of={log}
            icon="mail-outline"
            title="No emails yet"
            detail="Tickets, reminders and changes that are emailed to guests appear here."
          />
        }
      />
    </Page>
  );
}

export const MessagesScreen = departureScreen('Message log', Messages);
