import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';
import type { KeyValueStorage } from '../device/types';

/** Raise this when a saved slice changes shape, and give that slice a migration under the new number. */
const SAVED_STATE_VERSION = 2;

export const KEY_PREFIX = 'sikka.';

export interface SaveOptions<State> extends Pick<PersistConfig<State>, 'transforms' | 'blacklist'> {
  /** By the version that each produces, from the slice as the previous version saved it. */
  migrations?: Record<number, (previous: never) => Partial<State>>;
}

/** Makes a slice outlive a restart. Each has its own key, so a change writes only that slice. */
export const persistSlice = (
  storage: KeyValueStorage,
  name: string,
  reducer: Reducer<object>,
  { migrations = {}, ...options }: SaveOptions<object> = {},
) =>
  persistReducer(
    {
      key: name,
      keyPrefix: KEY_PREFIX,
      storage,
      ...options,
      version: SAVED_STATE_VERSION,
      migrate: createMigrate(migrations as unknown as MigrationManifest),
      // By default a slow read is taken for an empty one, and the saved state is overwritten.
      timeout: 0,
    },
    reducer,
  );
