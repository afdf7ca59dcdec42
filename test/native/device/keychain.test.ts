import { createNativeError, nativeModules } from '../../support/native/nativeModules';
import { keychain } from '../../../src/device/native/keychain';

const {
  getGenericPasswordForOptions: getPassword,
  resetGenericPasswordForOptions: resetPassword,
  setGenericPasswordForOptions: setPassword,
} = nativeModules.RNKeychainManager;

const service = 'ae.sikka.app.session';

test('read returns the stored secret', async () => {
  getPassword.mockResolvedValue({ service, username: 'session', password: 'secret' });

  expect(await keychain.read()).toBe('secret');
});

test('read returns null when there is no entry', async () => {
  getPassword.mockResolvedValue(false);

  expect(await keychain.read()).toBeNull();
});

test('read returns null when the entry cannot be decrypted', async () => {
  getPassword.mockRejectedValue(createNativeError('E_CRYPTO_FAILED'));

  expect(await keychain.read()).toBeNull();
});

// -25308 is iOS's errSecInteractionNotAllowed.
test.each(['E_KEYSTORE_ACCESS_ERROR', 'E_UNKNOWN_ERROR', '-25308'])(
  'read rejects on error code %s, because the entry may be intact',
  async code => {
    getPassword.mockRejectedValue(createNativeError(code));

    await expect(keychain.read()).rejects.toMatchObject({ code });
  },
);

test('write stores the secret for this device only, without biometrics', async () => {
  await keychain.write('secret');

  expect(setPassword.mock.lastCall).toMatchObject([
    {
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
    'session',
    'secret',
  ]);
});

test('clear resets the same service', async () => {
  await keychain.clear();

  expect(resetPassword).toHaveBeenCalledWith({ service });
});
