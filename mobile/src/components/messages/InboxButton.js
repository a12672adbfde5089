import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components';
import { useNotices } from '@/hooks/notices';

export function InboxButton() {
  const navigation = useNavigation();
  const unread = useNotices().data?.filter((notice) => !notice.read).length ?? 0;
  return (
    <Button
      icon={unread ? 'notifications' : 'notifications-outline'}
      iconOnly={!unread}
      label={String(unread)}
      spoken={`Inbox, ${unread} unread`}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
