import type { ScreenList } from '../../navigation/screenList';
import { ArticleScreen } from './ArticleScreen';

export const legalScreens = {
  Safety: { component: ArticleScreen, link: 'safety' },
  Terms: { component: ArticleScreen, link: 'terms' },
  Privacy: { component: ArticleScreen, link: 'privacy' },
} satisfies ScreenList;
