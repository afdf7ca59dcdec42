import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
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
