import type { ScreenList } from '../../navigation/screenList';
import { CompareAdsScreen } from './CompareAdsScreen';
import { CompareModelsScreen } from './CompareModelsScreen';

export const compareScreens = {
  Compare: { component: CompareAdsScreen, link: 'compare' },
  CompareModels: { component: CompareModelsScreen, link: 'compare/models' },
} satisfies ScreenList;
