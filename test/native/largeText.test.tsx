import { act, screen } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';
import { openApp, setUpNativeTests, waitForText } from '../support/native/app';

setUpNativeTests();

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
