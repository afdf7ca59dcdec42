import { notificationFrames } from '@sikka/contract/notifications';
import { selectUser, selectUserId } from '../account';
import { reloadAccount } from '../accountActions';
import { api } from '../api/api';
import type { State } from '../store';
import { watch, type Wire } from './wire';

/** These kinds report a change to the user's own ads, reviews, licence or account. */
const OWN_DATA_KINDS = ['licence', 'moderation', 'review', 'reviewInvitation', 'unconfirmedAds'];

// The server words the inbox in the account's language.
const selectInboxLanguage = (state: State) => selectUser(state)?.language;

/** Keeps the bell and the tray current, and refetches what a notification reports as changed. */
export const wireInbox: Wire = (store, { socket, device: { tray } }) => {
  const refreshInbox = () => store.dispatch(api.util.invalidateTags(['Inbox']));

  return [
    watch(store, selectUserId, userId => !userId && tray.clear()),
    watch(store, selectInboxLanguage, language => language && refreshInbox()),
    socket.onReadyChange(ready => ready && refreshInbox()),
    socket.on(notificationFrames.read, refreshInbox),
    socket.on(notificationFrames.arrived, ({ notification }) => {
      store.dispatch(api.util.invalidateTags(['Inbox', 'Alerts']));
      if (!OWN_DATA_KINDS.includes(notification.kind)) return;
      store.dispatch(api.util.invalidateTags(['Ad', 'AdList', 'Licence', 'Review']));
      // The next start or reconnection refreshes the account too.
      store.dispatch(reloadAccount()).catch(() => {});
    }),
  ];
};
