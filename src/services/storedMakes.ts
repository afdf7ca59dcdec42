import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import type { Http } from './http';

const STORAGE_KEY = 'sikka.makes';

/**
 * The offline copy of the whole catalogue. It is about half a megabyte, so it is kept out of the
 * saved state, which every start parses.
 */
export const createStoredMakes = (storage: KeyValueStorage, http: Http) => ({
  /** The caller validates the result, which is null if there is no copy. */
  read: async (): Promise<unknown> => JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null'),

  write: (reply: unknown) => storage.setItem(STORAGE_KEY, JSON.stringify(reply)),

  /** Stores the reply's text without parsing it. */
  async downloadIfMissing() {
    if (await storage.getItem(STORAGE_KEY)) return;
    const endpoint = { ...catalogueEndpoints.makes, reply: z.string() };
    await storage.setItem(STORAGE_KEY, await http.call(endpoint, {}, { responseType: 'text' }));
  },
});
