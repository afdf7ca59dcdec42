import type { Keychain } from '../../../src/device/types';

const KEY = 'sikka.keychain';

export const keychain: Keychain = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
