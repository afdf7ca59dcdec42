import { screen } from '@testing-library/react-native';
import { fixture, openApp, pressControl, setUpNativeTests } from '../support/native/app';

setUpNativeTests();

function createFailingKeychain() {
  const rejectAccess = () => Promise.reject(new Error('E_KEYSTORE_ACCESS_ERROR'));
  return { read: jest.fn(rejectAccess), write: jest.fn(), clear: rejectAccess };
}

test('a guest starts despite a keychain error', async () => {
  await openApp('sign-in', { user: null, parts: { keychain: createFailingKeychain() } });

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

test('a retry restores the sign-in once the keychain is readable', async () => {
  const keychain = createFailingKeychain();
  await openApp('settings', { parts: { keychain } });
  keychain.read.mockResolvedValue(JSON.stringify(fixture.buyer.tokens));

  await pressControl('Retry');

  expect(await screen.findByText('Blocked people')).toBeOnTheScreen();
});

test('a user can continue as a guest while the keychain stays unreadable', async () => {
  await openApp('sign-in', { parts: { keychain: createFailingKeychain() } });

  await pressControl('Sign out and continue');

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});
