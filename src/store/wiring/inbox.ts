import { notificationFrames } from '@sikka/contract/notifications';
import { selectUser, selectUserId } from '../account';
import { alertsApi } from '../api/alerts';
import { notificationsApi } from '../api/notifications';
import { sellersApi } from '../api/sellers';
import type { State } from '../store';
import { watch, type Wire } from './wire';

// The server words the inbox in the account's language.
const selectInboxLanguage = (state: State) => selectUser(state)?.language;

/** Keeps the bell, the tray and the alerts' counts true to the account. */
export const wireInbox: Wire = (store, { socket, device: { tray } }) => {
  const refreshInbox = () => store.dispatch(notificationsApi.util.invalidateTags(['Inbox']));

  return [
    watch(store, selectUserId, userId => !userId && tray.clear()),
    watch(store, selectInboxLanguage, language => language && refreshInbox()),
    socket.onReadyChange(ready => ready && refreshInbox()),
    socket.on(notificationFrames.read, refreshInbox),
    socket.on(notificationFrames.arrived, ({ notification }) => {
      refreshInbox();
      store.dispatch(alertsApi.util.invalidateTags(['Alerts']));
      if (['unconfirmedAds', 'reviewInvitation', 'review'].includes(notification.kind)) {
        store.dispatch(sellersApi.util.invalidateTags(['Ad', 'AdList', 'Review']));
      }
    }),
  ];
};
