import type { ScreenList } from '../../navigation/screenList';
import { ImportStockScreen } from './ImportStockScreen';
import { PublishDraftsScreen } from './PublishDraftsScreen';

export const stockScreens = {
  ImportStock: { component: ImportStockScreen, link: 'stock/import' },
  PublishDrafts: { component: PublishDraftsScreen, link: 'stock/publish/:id?' },
} satisfies ScreenList;
