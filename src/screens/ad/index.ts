import { shareEndpoints } from '@sikka/contract/share';
import type { ScreenList } from '../../navigation/screenList';
import { AdScreen } from './AdScreen';

export const adScreens = {
  Ad: { getComponent: () => AdScreen, link: { path: 'ad/:id', alias: [shareEndpoints.page.path] } },
} satisfies ScreenList;
