import type { ScreenList } from '../../navigation/screenList';
import { BlockedScreen } from './BlockedScreen';
import { ChatScreen } from './ChatScreen';

export const chatScreens = {
  Chat: { getComponent: () => ChatScreen, link: 'chat/:id' },
  Blocked: { getComponent: () => BlockedScreen, link: 'settings/blocked' },
} satisfies ScreenList;
