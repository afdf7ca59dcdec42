import { act, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  FlatList,
  Linking,
  Platform,
} from 'react-native';
import { createSignal } from '../../src/services/signal';
import {
  fixture,
  getDialogLabels,
  openApp,
  pressControl,
  setUpNativeTests,
  waitForText,
} from '../support/native/app';

setUpNativeTests();

const emitDeviceEvent = (name, payload) => act(() => DeviceEventEmitter.emit(name, payload));

const getNativeScreen = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1);

test('icons are hidden from screen readers', async () => {
  await openApp('safety');
  await waitForText('hello@sikka.example');

  expect(
    screen.queryAllByText(/\p{Private_Use}/u, { includeHiddenElements: true })[0].props,
  ).toMatchObject({
    accessible: false,
    importantForAccessibility: 'no',
  });
});

test('a field error is announced', async () => {
  await openApp('sign-in', { user: null });

  await pressControl('Send code');

  const error = await screen.findByRole('alert');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error.props.children),
  );
});

if (Platform.OS === 'ios') {
  test('swipe-back starts only at the edge of the screen', async () => {
    await openApp('filters');

    await screen.findAllByLabelText('Price to');

    expect(getNativeScreen().props.fullScreenSwipeEnabled).toBe('false');
  });

  test('an open sheet disables swipe-back', async () => {
    await openApp('settings');

    await pressControl('Sign out');

    expect(getNativeScreen().props.gestureEnabled).toBe(false);
  });

  test('closing the sheet restores swipe-back', async () => {
    await openApp('settings');
    await pressControl('Sign out');

    await pressControl('Cancel');

    expect(getNativeScreen().props.gestureEnabled).toBe(true);
  });
}

if (Platform.OS === 'android') {
  test('an open sheet hides the screen from TalkBack', async () => {
    await openApp('settings');

    await pressControl('Sign out');

    const content = screen.UNSAFE_getByProps({ importantForAccessibility: 'no-hide-descendants' });
    expect(content.findAllByProps({ label: 'Blocked people' }).length).toBeGreaterThan(0);
  });

  test('Arabic text that starts with a Latin word gets a right-to-left mark', async () => {
    await openApp(`chat/${fixture.chat.id}`);

    const [message] = await waitForText('جاهزة للمعاينة');

    expect(message.props.children).toBe('\u200FCamry جاهزة للمعاينة غدًا');
  });

  describe('the back button', () => {
    async function openPhotosStep(parts) {
      await openApp(`sell/car/${fixture.draft.id}`, { user: 'seller', parts });
      await pressControl('Photos');
    }

    test('returns to the previous sell step', async () => {
      await openPhotosStep();

      emitDeviceEvent('hardwareBackPress');

      expect(screen.getByText('Check the specs')).toBeOnTheScreen();
    });

    test('closes a sheet first, even after the screen under it has re-rendered', async () => {
      const connectivity = createSignal();
      await openPhotosStep({ network: { watch: connectivity.listen } });
      await pressControl('Options: Cover');
      await pressControl('Remove');
      act(() => connectivity.emit(false));

      emitDeviceEvent('hardwareBackPress');

      expect(getDialogLabels()).toEqual([]);
      expect(screen.getByText('Show your car')).toBeOnTheScreen();
    });

    test('pops a screen without switching the tab under it', async () => {
      await openApp('profile');
      await pressControl('Settings');

      emitDeviceEvent('hardwareBackPress');

      expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
    });
  });
}

describe('a shared location', () => {
  const expectedUrls = {
    android: 'geo:25.200000,55.270000?q=25.200000,55.270000(Shared%20location)',
    ios: 'https://maps.apple.com/?ll=25.200000,55.270000&q=Shared%20location',
  };

  async function openPinInMaps() {
    await openApp(`chat/${fixture.chat.id}`);
    await pressControl('Shared location');
    await pressControl('Open in Maps');
  }

  test('a received pin opens in the maps app', async () => {
    await openPinInMaps();

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrls[Platform.OS]);
  });

  test('a phone with no maps app says so', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await openPinInMaps();

    expect(await waitForText('This phone has no maps app')).toHaveLength(1);
  });
});

describe('with large text', () => {
  const initialWindow = Dimensions.get('window');
  afterAll(() => Dimensions.set({ window: initialWindow }));

  test('the make grid drops to two columns when the font scale increases', async () => {
    await openApp('catalogue');
    await waitForText('Toyota');
    await act(async () =>
      Dimensions.set({ window: { ...initialWindow, width: 320, fontScale: 1.3 } }),
    );
    expect(screen.UNSAFE_getByType(FlatList).props.numColumns).toBe(2);
  });
});

describe('with an unreadable keychain', () => {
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
});
