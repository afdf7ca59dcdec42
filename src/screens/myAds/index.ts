import type { ScreenList } from '../../navigation/screenList';
import { MyAdsScreen } from './MyAdsScreen';

export const myAdsScreens = {
  MyAds: { getComponent: () => MyAdsScreen, link: 'my-ads/:status?' },
} satisfies ScreenList;
