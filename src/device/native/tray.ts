import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationTray } from '../types';

const android = {
  // MainApplication.kt creates the channel, so that its name follows the phone's language.
  channelId: 'updates',
  smallIcon: 'mark',
  // Without this a tap does not bring the app forward.
  pressAction: { id: 'default' },
};

/** On Android, Notifee reads a title and a body as HTML, and both can hold a stranger's words. */
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

export function createTray(): NotificationTray {
  const listeners = new Set<(link: string) => void>();
  // A tap that starts the app can arrive before the navigator has subscribed.
  let pendingTap: Notification | undefined;

  function open(notification?: Notification) {
    const link = notification?.data?.link;
    pendingTap = listeners.size === 0 ? notification : undefined;
    if (typeof link === 'string') {
      listeners.forEach(listener => listener(link));
    }
  }

  async function openIfPressed({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      open(detail.notification);
    }
  }

  notifee.onForegroundEvent(openIfPressed);
  notifee.onBackgroundEvent(openIfPressed);

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async show({ id, title, body, link }) {
      await notifee.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        data: { link },
        android,
      });
    },

    clear: () => notifee.cancelDisplayedNotifications(),

    onOpen(listener) {
      listeners.add(listener);
      // With the scene life cycle, iOS reports that tap only as an event.
      void notifee
        .getInitialNotification()
        .then(launch => open(launch?.notification ?? pendingTap));
      return () => listeners.delete(listener);
    },
  };
}
