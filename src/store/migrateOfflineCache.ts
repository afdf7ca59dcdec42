import type { AdCard } from '@sikka/contract/ads';
import { getStoredState } from 'redux-persist';
import { replyCached, type CachedReply, type Partition } from './offlineCache';
import { KEY_PREFIX } from './saved';
import type { Thunk } from './store';
import { favouriteListCached } from './wiring/favourites';

const FAVOURITES_KEY = 'offlineFavourites';

const PARTITIONS_BY_KEY: Record<string, Partition> = {
  'offlineCopies/plates': 'cachedResults',
  'offlineCopies/cars': 'cachedResults',
  'offlineCopies/ads/:id': 'cachedAds',
  'offlineCopies/catalogue/trims/:id': 'cachedPublicData',
  'offlineCopies/me/ads': 'cachedAccountData',
  'offlineCopies/me/ads/stats': 'cachedAccountData',
};

const UNUSED_KEYS = ['offlineCopies/ads', 'pushToken'];

/** Moves the offline copies of saved state 1 into the offline cache, and deletes their keys. */
export const migrateOfflineCache =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { device: { storage } }) => {
    const readSlice = (
      key: string,
    ): Promise<{ cards?: AdCard[]; copies?: CachedReply[] } | undefined> =>
      getStoredState({ key, keyPrefix: KEY_PREFIX, storage }).catch(() => undefined);

    const favourites = await readSlice(FAVOURITES_KEY);
    if (!favourites) return;
    if (favourites.cards) dispatch(favouriteListCached(favourites.cards));
    for (const [key, partition] of Object.entries(PARTITIONS_BY_KEY)) {
      const oldestFirst = (await readSlice(key))?.copies?.reverse() ?? [];
      for (const { url, reply } of oldestFirst) dispatch(replyCached({ partition, url, reply }));
    }
    for (const key of [...Object.keys(PARTITIONS_BY_KEY), ...UNUSED_KEYS, FAVOURITES_KEY]) {
      await storage.removeItem(KEY_PREFIX + key);
    }
  };
