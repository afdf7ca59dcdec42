import type { ScreenList } from '../../navigation/screenList';
import { ImportStockScreen } from './ImportStockScreen';
import { PublishDraftsScreen } from './PublishDraftsScreen';

export const stockScreens = {
  ImportStock: { getComponent: () => ImportStockScreen, link: 'stock/import' },
  PublishDrafts: { getComponent: () => PublishDraftsScreen, link: 'stock/publish/:id?' },
} satisfies ScreenList;
