import type { ScreenList } from '../../navigation/screenList';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationScreens = {
  Notifications: { component: NotificationsScreen, link: 'notifications' },
} satisfies ScreenList;
