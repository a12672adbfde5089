import { useState } from 'react';
import { count } from '#domain/words.js';
import { Button, Callout, Fact, Loaded, Page, Text } from '@/components';
import { NoMailNotice } from '@/components/messages/NoMailNotice';
import { useSession } from '@/hooks/device';
import { sendTestEmail, useMailStatus } from '@/hooks/messages';

const withAnswer = ({ message, answer }) => (answer ? `${message}\n“${answer}”` : message);

const TestResult = ({ test }) =>
  test.result === 'sent' ? (
    <Callout
      role="status"
      tone="green"
      title="The mail server took it"
      detail={`Look for it at ${test.to}, and in the spam folder too.`}
    />
  ) : (
    <Callout role="alert" tone="red" title="The test was not sent" detail={withAnswer(test)} />
  );

function Backlog({ status }) {
  const waiting = `${count(status.waiting, 'email')} waiting`;
  if (status.problem) return <Callout title={waiting} detail={withAnswer(status)} />;
  return <Fact icon="mail-outline">{status.waiting > 0 ? waiting : 'No email is waiting.'}</Fact>;
}

function Check() {
  const { member } = useSession();
  const [test, setTest] = useState();
  return (
    <>
      <Loaded of={useMailStatus()}>{(status) => <Backlog status={status} />}</Loaded>
      <Text>{`A test goes to ${member.email}, from the same sender as your guests’ tickets.`}</Text>
      <Button kind="main" label="Send a test email" onPress={() => sendTestEmail().then(setTest)} />
      {test && <TestResult test={test} />}
    </>
  );
}

export const EmailCheckScreen = () => (
  <Page title="Email">{useSession().server.mailReady ? <Check /> : <NoMailNotice />}</Page>
);
