import type { ScreenList } from '../../navigation/screenList';
import { CompareAdsScreen } from './CompareAdsScreen';
import { CompareModelsScreen } from './CompareModelsScreen';

export const compareScreens = {
  Compare: { getComponent: () => CompareAdsScreen, link: 'compare' },
  CompareModels: { getComponent: () => CompareModelsScreen, link: 'compare/models' },
} satisfies ScreenList;
