import { createNativeError, getSharedUrl, nativeModules } from '../../support/native/nativeModules';
import { reloadAppAsync } from 'expo';
import { I18nManager, Linking, Platform } from 'react-native';
import { haptic } from '../../../src/device/native/haptic';
import { locale } from '../../../src/device/native/locale';
import { locate } from '../../../src/device/native/locate';
import { openInMaps } from '../../../src/device/native/openInMaps';
import { share } from '../../../src/device/native/share';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const { RNCGeolocation, RNHapticFeedback, RNShare } = nativeModules;

test.each([
  ['select', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('haptic maps %s to %s', (name, expectedType) => {
  haptic(name);

  expect(RNHapticFeedback.trigger.mock.lastCall[0]).toBe(expectedType);
});

describe('locate', () => {
  test('returns the position', async () => {
    const coords = { latitude: 25.2, longitude: 55.3, accuracy: 20 };
    RNCGeolocation.getCurrentPosition.mockImplementation((_options, onSuccess) =>
      onSuccess({ coords }),
    );

    expect(await locate()).toEqual({ lat: 25.2, lng: 55.3 });
  });

  test.each([
    ['PERMISSION_DENIED', 1],
    ['POSITION_UNAVAILABLE', 2],
    ['TIMEOUT', 3],
  ])('returns undefined on %s', async (message, code) => {
    RNCGeolocation.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
      onError({ code, message }),
    );

    expect(await locate()).toBeUndefined();
  });
});

describe('share', () => {
  const content = { title: '2019 Toyota Camry', url: 'https://api.example.com/a/1' };

  test('passes the URL', async () => {
    RNShare.open.mockResolvedValue({ success: true });

    await share(content);

    expect(getSharedUrl()).toBe(content.url);
  });

  test('resolves when cancelled', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(share(content)).resolves.toBeUndefined();
  });

  test('rejects on a native error', async () => {
    RNShare.open.mockRejectedValue(createNativeError('not_available'));

    await expect(share(content)).rejects.toThrow('not_available');
  });
});

describe('openInMaps', () => {
  const position = { lat: 25.2, lng: 55.3 };

  test("opens the platform's map URL with an encoded label", async () => {
    await openInMaps(position, 'A&B');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        android: 'geo:25.200000,55.300000?q=25.200000,55.300000(A%26B)',
        ios: 'https://maps.apple.com/?ll=25.200000,55.300000&q=A%26B',
      }),
    );
  });

  test('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(openInMaps(position, 'Mall')).rejects.toThrow('No Activity');
  });
});

describe('locale', () => {
  test.each([
    ['ar-AE', 'ar'],
    ['en-AE', 'en'],
    ['ur-PK', 'en'],
  ])('maps the device locale %s to %s', (deviceLocale, expected) => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValueOnce({ locale: deviceLocale });

    expect(locale.preferredLanguage()).toBe(expected);
  });

  test.each([
    ['en', 'applied'],
    ['ar', 'needsRestart'],
  ])('in a left-to-right app, applying %s returns %s', (language, expected) => {
    expect(locale.applyDirection(language)).toBe(expected);
  });

  test.each([
    ['ar', 'forceRTL', true],
    ['en', 'allowRTL', false],
  ])("%s overrides the device's direction with %s(%p)", (language, method, expected) => {
    jest.spyOn(I18nManager, method);

    locale.applyDirection(language);

    expect(I18nManager[method]).toHaveBeenLastCalledWith(expected);
  });

  test('restart reloads the app', async () => {
    await locale.restart();

    expect(reloadAppAsync).toHaveBeenCalled();
  });
});
