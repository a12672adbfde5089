import { useNavigation } from '@react-navigation/native';
import { isOpen } from '#domain/bookings/seats.js';
import { count } from '#domain/words.js';
import { Button, Section } from '@/components';
import { cancelDeparture } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { ask, toast } from '@/hooks/feedback';
import { previewReminders, sendReminders } from '@/hooks/messages';
import { usePlan } from '@/hooks/plan';

export const whoIsTold = ({ mailReady }) =>
  mailReady
    ? 'Guests with an email and the crew are told. You get a list of the others to call.'
    : 'The crew are told. Email is not set up, so you get a list of the guests to call.';

export function TripActions({ departure }) {
  const { id } = departure;
  const { navigate } = useNavigation();
  const { owner, server } = useSession();
  const plan = usePlan();
  const open = isOpen(departure);
  const showMessages = () => navigate('Messages', { id });

  async function remind() {
    const { recipients, skipped, toCall } = await previewReminders(id);
    const notes = [
      skipped > 0 && `${skipped} skipped: reminded in the last 12 hours.`,
      toCall.length > 0 && `${toCall.length} to call: email does not reach them.`,
    ].filter(Boolean);

    if (recipients === 0) toast(['Nobody to email.', ...notes].join('\n'));
    else {
      const agreed = await ask({
        title: `Send ${count(recipients, 'reminder')}?`,
        body: notes.join('\n'),
        yes: 'Send',
      });
      if (!agreed) return;
      toast(`Sending ${count((await sendReminders(id)).recipients, 'reminder')}`);
    }
    if (toCall.length) showMessages();
  }

  return (
    <Section title="Guests and changes">
      {open && (
        <Button
          icon="notifications-outline"
          label="Send reminders"
          onPress={() => plan.within('reminders', 1, remind)}
        />
      )}
      <Button icon="mail-outline" label="Messages and calls" onPress={showMessages} />
      {open && owner && (
        <>
          <Button
            icon="time-outline"
            label="Postpone"
            onPress={() => navigate('Postpone', { id })}
          />
          <Button
            kind="danger"
            label="Cancel departure"
            confirm={{
              title: 'Cancel this departure?',
              body: `${whoIsTold(server)} This cannot be undone.`,
            }}
            onPress={() => cancelDeparture(id).then(showMessages)}
          />
        </>
      )}
    </Section>
  );
}
