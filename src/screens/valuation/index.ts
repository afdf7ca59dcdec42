import type { ScreenList } from '../../navigation/screenList';
import { ValuationScreen } from './ValuationScreen';

export const valuationScreens = {
  Valuation: { getComponent: () => ValuationScreen, link: 'worth' },
} satisfies ScreenList;
