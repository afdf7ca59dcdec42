import type { ScreenList } from '../../navigation/screenList';
import { PublishStockScreen } from './PublishStockScreen';
import { StockPhotosScreen } from './StockPhotosScreen';

export const stockPublishingScreens = {
  StockPhotos: { getComponent: () => StockPhotosScreen, link: 'stock/photos' },
  PublishStock: { getComponent: () => PublishStockScreen, link: 'stock/drafts' },
} satisfies ScreenList;
