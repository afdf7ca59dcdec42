import type { ScreenList } from '../../navigation/screenList';
import { BlockedScreen } from './BlockedScreen';
import { ChatScreen } from './ChatScreen';
import { ArchivedChatsScreen } from './inbox/ArchivedChatsScreen';
import { SavedRepliesScreen } from './replies/SavedRepliesScreen';

export const chatScreens = {
  Chat: { getComponent: () => ChatScreen, link: 'chat/:id' },
  ArchivedChats: { getComponent: () => ArchivedChatsScreen, link: 'archived-chats' },
  SavedReplies: { getComponent: () => SavedRepliesScreen, link: 'saved-replies' },
  Blocked: { getComponent: () => BlockedScreen, link: 'settings/blocked' },
} satisfies ScreenList;
