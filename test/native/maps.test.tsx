import { Linking, Platform } from 'react-native';
import {
  fixture,
  openApp,
  pressControl,
  setUpNativeTests,
  waitForText,
} from '../support/native/app';

setUpNativeTests();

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
