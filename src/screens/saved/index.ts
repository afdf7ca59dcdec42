import type { ScreenList } from '../../navigation/screenList';
import { AlertsScreen } from './AlertsScreen';
import { FavouritesScreen } from './FavouritesScreen';

export const savedScreens = {
  Favourites: { component: FavouritesScreen, link: 'favourites' },
  Alerts: { component: AlertsScreen, link: 'alerts' },
} satisfies ScreenList;
