import { InboxScreen } from './InboxScreen';
import { MessagesScreen } from './MessagesScreen';

export const routes = {
  Messages: { load: () => MessagesScreen, path: 'departures/:id/messages' },
  Inbox: { load: () => InboxScreen, path: 'inbox' },
};
