import type { ScreenList } from '../../navigation/screenList';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationScreens = {
  Notifications: { getComponent: () => NotificationsScreen, link: 'notifications' },
} satisfies ScreenList;
