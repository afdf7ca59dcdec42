import type { ScreenList } from '../../navigation/screenList';
import { ArticleScreen } from './ArticleScreen';

export const legalScreens = {
  Safety: { getComponent: () => ArticleScreen, link: 'safety' },
  Terms: { getComponent: () => ArticleScreen, link: 'terms' },
  Privacy: { getComponent: () => ArticleScreen, link: 'privacy' },
} satisfies ScreenList;
