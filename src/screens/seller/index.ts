import type { ScreenList } from '../../navigation/screenList';
import { SellerScreen } from './SellerScreen';
import { WriteReviewScreen } from './WriteReviewScreen';

export const sellerScreens = {
  Seller: { getComponent: () => SellerScreen, link: 'seller/:id' },
  WriteReview: { getComponent: () => WriteReviewScreen, link: 'seller/:id/review' },
} satisfies ScreenList;
