import { formatInstant } from '#domain/time.js';
import {
  Age,
  Awaiting,
  Badge,
  Button,
  Card,
  Empty,
  Headline,
  Page,
  Rows,
  Text,
} from '@/components';
import { useSession } from '@/hooks/device';
import { markNoticesRead, useNotices } from '@/hooks/notices';

export function InboxScreen({ navigation }) {
  const { company } = useSession();
  const notices = useNotices();
  const unread = notices.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];

  const render = ({ title, body, read, createdAt, departureId }) => (
    <Card
      testID="notice"
      onPress={
        departureId ? () => navigation.navigate('Departure', { id: departureId }) : undefined
      }
    >
      <Headline over={formatInstant(createdAt, company)} name={title}>
        {!read && <Badge tone="blue" label="New" />}
      </Headline>
      <Text>{body}</Text>
    </Card>
  );

  return (
    <Page
      list
      title="Inbox"
      footer={
        unread.length > 0 && (
          <Button
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => markNoticesRead(unread)}
          />
        )
      }
    >
      <Rows
        items={notices.data}
        header={<Age of={notices} />}
        render={render}
        empty={
          notices.data ? (
            <Empty
              icon="notifications-outline"
              title="No notices"
              detail="Changes to your trips appear here."
            />
          ) : (
            <Awaiting of={notices} />
          )
        }
      />
    </Page>
  );
}
