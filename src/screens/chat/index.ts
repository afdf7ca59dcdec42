import type { ScreenList } from '../../navigation/screenList';
import { BlockedScreen } from './BlockedScreen';
import { ChatScreen } from './ChatScreen';

export const chatScreens = {
  Chat: { component: ChatScreen, link: 'chat/:id' },
  Blocked: { component: BlockedScreen, link: 'settings/blocked' },
} satisfies ScreenList;
