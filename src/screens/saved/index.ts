import type { ScreenList } from '../../navigation/screenList';
import { AlertsScreen } from './AlertsScreen';
import { FavouritesScreen } from './FavouritesScreen';

export const savedScreens = {
  Favourites: { getComponent: () => FavouritesScreen, link: 'favourites' },
  Alerts: { getComponent: () => AlertsScreen, link: 'alerts' },
} satisfies ScreenList;
