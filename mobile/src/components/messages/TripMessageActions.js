import { useNavigation } from '@react-navigation/native';
import { isOpen } from '#domain/bookings/seats.js';
import { count } from '#domain/words.js';
import { Button } from '@/components';
import { ask, toast } from '@/hooks/feedback';
import { previewReminders, sendReminders } from '@/hooks/messages';
import { usePlan } from '@/hooks/plan';

export function TripMessageActions({ departure }) {
  const { id } = departure;
  const { navigate } = useNavigation();
  const plan = usePlan();
  const showGuests = () => navigate('GuestsToTell', { departureId: id });

  async function remind() {
    const { recipients, skipped, toCall } = await previewReminders(id);
    const notes = [
      skipped > 0 && `${skipped} skipped: reminded in the last 12 hours.`,
      toCall.length > 0 && `${toCall.length} to call: email does not reach them.`,
    ].filter(Boolean);
    if (recipients === 0) toast(['Nobody to email.', ...notes].join('\n'));
    if (recipients + toCall.length === 0) return;

    const title = `Send ${count(recipients, 'reminder')}?`;
    if (recipients > 0 && !(await ask({ title, body: notes.join('\n'), yes: 'Send' }))) return;
    const sent = await sendReminders(id);
    if (sent.recipients > 0) toast(`Sending ${count(sent.recipients, 'reminder')}`);
    if (sent.toCall.length > 0) showGuests();
  }

  return (
    <>
      {isOpen(departure) && (
        <Button
          icon="notifications-outline"
          label="Send reminders"
          onPress={() => plan.within('reminders', 1, remind)}
        />
      )}
      <Button icon="call-outline" label="Guests to tell" onPress={showGuests} />
      <Button
        icon="mail-outline"
        label="Message log"
        onPress={() => navigate('Messages', { id })}
      />
    </>
  );
}
