import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../types';

const service = 'ae.sikka.app.session';

/** Android can lose a Keystore key. Treating its entry as absent lets the user sign in again. */
function ignoreDecryptionFailure(error: { code?: string }) {
  if (error.code === 'E_CRYPTO_FAILED') return null;
  throw error;
}

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service }).catch(ignoreDecryptionFailure);
    return entry ? entry.password : null;
  },

  async write(secret) {
    await setGenericPassword('session', secret, {
      service,
      // A token can be refreshed just after the phone locks, and must not move to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
