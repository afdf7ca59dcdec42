import { join } from 'node:path';
import type { Catalogue } from '../catalogue/catalogue';
import type { Core } from '../core/core';
import { shippedPath } from '../shippedPath';
import { cachedCut } from './cutCache';
import { decodeVin } from './decode';
import { openVpic, type Vpic } from './vpic';

export type VinDecoder = ReturnType<typeof createVinDecoder>;

/** Opens the vPIC database in the background. A failed open is retried on the next decode. */
export function createVinDecoder({ settings, log }: Core, catalogue: Catalogue) {
  // All servers of one install share the first directory. A read-only install uses the second.
  const cacheDirectories = [
    shippedPath('node_modules/.cache/vpic'),
    join(settings.dataDir, 'vpic'),
  ];
  let pendingDatabase: Promise<Vpic> | undefined;

  function openDatabase() {
    pendingDatabase = cachedCut(cacheDirectories).then(openVpic);
    pendingDatabase.catch(err => {
      log.error({ err }, 'VIN data is not ready; the next decode tries again');
      pendingDatabase = undefined;
    });
    return pendingDatabase;
  }
  void openDatabase();

  return {
    decodeVin: async (vin: string) =>
      decodeVin(catalogue, await (pendingDatabase ?? openDatabase()), vin),
    closeDatabase: () => Promise.allSettled([pendingDatabase?.then(vpic => vpic.close())]),
  };
}
