import { EmailCheckScreen } from './EmailCheckScreen';
import { GuestsToTellScreen } from './GuestsToTellScreen';
import { InboxScreen } from './InboxScreen';
import { MessagesScreen } from './MessagesScreen';

export const routes = {
  Messages: { load: () => MessagesScreen, path: 'departures/:id/messages' },
  GuestsToTell: { load: () => GuestsToTellScreen, path: 'guests-to-tell' },
  EmailCheck: { load: () => EmailCheckScreen, path: 'settings/email', owner: true },
  Inbox: { load: () => InboxScreen, path: 'inbox' },
};
