import type { ScreenList } from '../../navigation/screenList';
import { MyAdsScreen } from './MyAdsScreen';

export const myAdsScreens = {
  MyAds: { component: MyAdsScreen, link: 'my-ads/:status?' },
} satisfies ScreenList;
