import type { ScreenList } from '../../navigation/screenList';
import { AdScreen } from './AdScreen';

export const adScreens = {
  Ad: { component: AdScreen, link: 'ad/:id' },
} satisfies ScreenList;
