import { useNavigation } from '@react-navigation/native';
import { count } from '#domain/words.js';
import { useSession } from '@/hooks/device';
import { useGuestsToTell, useMailStatus } from '@/hooks/messages';

/** For Needs attention: guests who have not heard, and mail that cannot go. */
export function useMessageAlerts() {
  const { navigate } = useNavigation();
  const { owner, server } = useSession();
  const untold = useGuestsToTell().data?.untold;
  const mail = useMailStatus(owner && server.mailReady).data;
  return [
    untold > 0 && {
      id: 'guests to tell',
      tone: 'amber',
      title: `${count(untold, 'party', 'parties')} to tell`,
      detail: 'No email has reached them. Call or text them.',
      onPress: () => navigate('GuestsToTell'),
    },
    mail?.problem && {
      id: 'mail',
      tone: 'amber',
      title: `${count(mail.waiting, 'email')} waiting`,
      detail: mail.message,
      onPress: () => navigate('EmailCheck'),
    },
  ].filter(Boolean);
}
