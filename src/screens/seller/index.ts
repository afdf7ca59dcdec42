import type { ScreenList } from '../../navigation/screenList';
import { SellerScreen } from './SellerScreen';
import { WriteReviewScreen } from './WriteReviewScreen';

export const sellerScreens = {
  Seller: { component: SellerScreen, link: 'seller/:id' },
  WriteReview: { component: WriteReviewScreen, link: 'seller/:id/review' },
} satisfies ScreenList;
