import type { ComponentType } from 'react';
import type { IconName } from '../components/ui';
import { useAppSelector } from '../hooks/store';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SellTab } from '../screens/sell/SellTab';
import { selectUnreadTotal } from '../store/chats';
import type { Tab } from './routes';

export interface TabEntry {
  tab: Tab;
  icon: IconName;
  /** As for a screen, the tab's modules are evaluated on the first call. */
  getComponent(): ComponentType;
  /** The number on the tab's badge. */
  useCount?: () => number;
}

const useUnreadChats = () => useAppSelector(selectUnreadTotal);

export const tabs: TabEntry[] = [
  // In the order of the bottom bar.
  { tab: 'home', icon: 'home', getComponent: () => HomeScreen },
  { tab: 'catalogue', icon: 'book-open-variant', getComponent: () => CatalogueScreen },
  { tab: 'sell', icon: 'plus-circle', getComponent: () => SellTab },
  {
    tab: 'chats',
    icon: 'chat-processing',
    getComponent: () => ChatsScreen,
    useCount: useUnreadChats,
  },
  { tab: 'profile', icon: 'account', getComponent: () => ProfileScreen },
];
