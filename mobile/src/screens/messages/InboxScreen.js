import { Age, Button, EmptyList, Page, Rows } from '@/components';
import { markNoticesRead, useNotices } from '@/hooks/notices';
import { Notice } from './Notice';

export function InboxScreen() {
  const notices = useNotices();
  const unread = notices.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];

  return (
    <Page
      list
      title="Inbox"
      footer={
        unread.length > 0 && (
          <Button
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => markNoticesRead({ ids: unread })}
          />
        )
      }
    >
      <Rows
        items={notices.data}
        header={<Age of={notices} />}
        render={(notice) => <Notice notice={notice} />}
        empty={
          <EmptyList
            of={notices}
            icon="notifications-outline"
            title="No notices"
            detail="Changes to your trips appear here."
          />
        }
      />
    </Page>
  );
}
