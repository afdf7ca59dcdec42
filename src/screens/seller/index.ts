import { shareEndpoints } from '@sikka/contract/share';
import type { ScreenList } from '../../navigation/screenList';
import { SellerScreen } from './SellerScreen';
import { WriteReviewScreen } from './WriteReviewScreen';

export const sellerScreens = {
  Seller: {
    getComponent: () => SellerScreen,
    link: { path: 'seller/:id', alias: [shareEndpoints.shopPage.path] },
  },
  WriteReview: { getComponent: () => WriteReviewScreen, link: 'seller/:id/review' },
} satisfies ScreenList;
