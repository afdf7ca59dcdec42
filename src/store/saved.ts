import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';
import type { KeyValueStorage } from '../device/types';

/** Raise this when a saved slice changes shape, and give that slice a migration under the new number. */
const SAVED_STATE_VERSION = 1;

const migrationsBySlice: Record<string, MigrationManifest> = {};

/** Makes a slice outlive a restart. Each has its own key, so a change writes only that slice. */
export const savedIn =
  (storage: KeyValueStorage) =>
  <State>(
    { name, reducer }: { name: string; reducer: Reducer<State> },
    transforms?: PersistConfig<State>['transforms'],
  ) =>
    persistReducer(
      {
        key: name,
        keyPrefix: 'sikka.',
        storage,
        transforms,
        version: SAVED_STATE_VERSION,
        migrate: createMigrate(migrationsBySlice[name] ?? {}),
        // By default a slow read is taken for an empty one, and the saved state is overwritten.
        timeout: 0,
      },
      reducer,
    );
