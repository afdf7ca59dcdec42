import { notificationFrames } from '@sikka/contract/notifications';
import { HOUR, SECOND } from '@sikka/contract/time';
import { selectUser, selectUserId } from '../account';
import { favouritesApi } from '../api/favourites';
import { notificationsApi } from '../api/notifications';
import type { State } from '../store';
import { watch, type Wire } from './wire';

const REFETCH_HOURLY = { subscribe: false, forceRefetch: HOUR / SECOND };

// The server words the inbox in the account's language.
const selectInboxLanguage = (state: State) => selectUser(state)?.language;

/** Keeps the bell, the tray, the hearts and the Follow buttons true to the account. */
export const wireInbox: Wire = (store, { socket, device: { tray } }) => {
  const refreshInbox = () => store.dispatch(notificationsApi.util.invalidateTags(['Inbox']));

  /** These subscriptions last until a sign-out resets the cache. */
  function subscribe() {
    void store.dispatch(favouritesApi.endpoints.favouriteIds.initiate());
    void store.dispatch(favouritesApi.endpoints.allFavourites.initiate());
    void store.dispatch(favouritesApi.endpoints.newestFavourites.initiate({}));
    void store.dispatch(favouritesApi.endpoints.followedIds.initiate());
  }

  function catchUp() {
    store.dispatch(favouritesApi.util.invalidateTags(['Favourites', 'Follows']));
    refreshInbox();
    void store.dispatch(favouritesApi.endpoints.allFavourites.initiate(undefined, REFETCH_HOURLY));
  }

  return [
    watch(store, selectUserId, userId => (userId ? subscribe() : tray.clear())),
    watch(store, selectInboxLanguage, language => language && refreshInbox()),
    socket.onReadyChange(ready => ready && catchUp()),
    socket.on(notificationFrames.arrived, refreshInbox),
    socket.on(notificationFrames.read, refreshInbox),
  ];
};
