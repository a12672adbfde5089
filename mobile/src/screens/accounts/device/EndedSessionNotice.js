import { count } from '#domain/words.js';
import { Button, Callout, ExpandableList, Stack, Text } from '@/components';
import { useEndedSessions } from '@/hooks/sync';

const noLongerCrew = ({ member, company }) => `${member.name} is no longer crew of ${company.name}`;

const OUTCOMES = {
  handed_over: { title: noLongerCrew, fate: 'went to the Owner, who decides what is saved' },
  too_late: { title: noLongerCrew, fate: 'could not be sent. Show the Owner this list' },
  company_deleted: {
    title: ({ company }) => `${company.name} was deleted from this server`,
    fate: 'can no longer be saved',
  },
  refused: {
    title: ({ member }) => `${member.name} has work to put right`,
    fate: 'could not be saved after the sign-out. Sign in again to see why',
  },
};

function Outcome({ session, onDismiss }) {
  const { title, fate } = OUTCOMES[session.outcome];
  const { work, outcome } = session;
  const onlyCopy = work.length > 0 && ['too_late', 'company_deleted'].includes(outcome);
  return (
    <Callout
      testID="ended-session"
      title={title(session)}
      detail={work.length > 0 && `${count(work.length, 'change')} made on this phone ${fate}.`}
    >
      <Stack grow gap="tight">
        <ExpandableList items={work} render={(line, index) => <Text key={index}>{line}</Text>} />
        <Button
          label="Dismiss"
          confirm={onlyCopy && { title: 'Delete this list for good?', danger: true }}
          onPress={() => onDismiss(session)}
        />
      </Stack>
    </Callout>
  );
}

/** Says on the sign-in screen why a sign-in ended, and what became of its unsent work. */
export function EndedSessionNotice() {
  const { sessions, expired, dismiss } = useEndedSessions();
  const answered = sessions.filter(({ outcome }) => outcome);
  if (expired && answered.length === 0)
    return (
      <Callout
        title="You were signed out"
        detail="Any unsent work is kept, and goes out when you sign in again."
      />
    );
  return answered.map((session) => (
    <Outcome key={session.id} session={session} onDismiss={dismiss} />
  ));
}
