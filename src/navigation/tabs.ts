import type { ComponentType } from 'react';
import type { IconName } from '../components/ui';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { ChatsScreen, useUnreadChats } from '../screens/chat/ChatsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SellTab } from '../screens/sell/SellTab';
import type { Tab } from './routes';

export interface TabEntry {
  tab: Tab;
  icon: IconName;
  Content: ComponentType;
  /** The number on the tab's badge. */
  useCount?: () => number;
}

export const tabs: TabEntry[] = [
  // In the order of the bottom bar.
  { tab: 'home', icon: 'home', Content: HomeScreen },
  { tab: 'catalogue', icon: 'book-open-variant', Content: CatalogueScreen },
  { tab: 'sell', icon: 'plus-circle', Content: SellTab },
  { tab: 'chats', icon: 'chat-processing', Content: ChatsScreen, useCount: useUnreadChats },
  { tab: 'profile', icon: 'account', Content: ProfileScreen },
];
