import { accountScreens } from '../screens/account';
import { adScreens } from '../screens/ad';
import { authScreens } from '../screens/auth';
import { chatScreens } from '../screens/chat';
import { searchScreens } from '../screens/search';
import { sellScreens } from '../screens/sell';
import type { ScreenList } from './screenList';
import { TabsScreen } from './TabsScreen';

export const screens: ScreenList = {
  Tabs: { component: TabsScreen, link: ':tab?' },
  ...accountScreens,
  ...adScreens,
  ...authScreens,
  ...chatScreens,
  ...searchScreens,
  ...sellScreens,
};
