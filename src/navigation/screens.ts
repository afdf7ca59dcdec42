import { accountScreens } from '../screens/account';
import { adScreens } from '../screens/ad';
import { authScreens } from '../screens/auth';
import { catalogueScreens } from '../screens/catalogue';
import { chatScreens } from '../screens/chat';
import { compareScreens } from '../screens/compare';
import { legalScreens } from '../screens/legal';
import { moderationScreens } from '../screens/moderation';
import { myAdsScreens } from '../screens/myAds';
import { notificationScreens } from '../screens/notifications';
import { savedScreens } from '../screens/saved';
import { searchScreens } from '../screens/search';
import { sellScreens } from '../screens/sell';
import { sellerScreens } from '../screens/seller';
import { shopScreens } from '../screens/shop';
import { stockScreens } from '../screens/stock';
import { stockPublishingScreens } from '../screens/stockPublishing';
import { valuationScreens } from '../screens/valuation';
import type { ScreenList } from './screenList';
import { TabsScreen } from './TabsScreen';

export const screens: ScreenList = {
  Tabs: { getComponent: () => TabsScreen, link: ':tab?' },
  ...accountScreens,
  ...adScreens,
  ...authScreens,
  ...catalogueScreens,
  ...chatScreens,
  ...compareScreens,
  ...legalScreens,
  ...moderationScreens,
  ...myAdsScreens,
  ...notificationScreens,
  ...savedScreens,
  ...searchScreens,
  ...sellScreens,
  ...sellerScreens,
  ...shopScreens,
  ...stockScreens,
  ...stockPublishingScreens,
  ...valuationScreens,
};
