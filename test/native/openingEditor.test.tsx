import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import {
  fixture,
  openApp,
  pressControl,
  setUpNativeTests,
  waitForText,
} from '../support/native/app';

setUpNativeTests();

const findPriceField = () => screen.findByDisplayValue(String(fixture.car.priceAed));

function openLink(path) {
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  return act(async () => onUrl({ url: `sikka://${path}` }));
}

/** Later requests neither get a reply nor time out. */
function stallRequests() {
  const { store } = screen.UNSAFE_getByType(Provider).props;
  const { http } = store.dispatch((_dispatch, _getState, services) => services);
  jest.spyOn(http, 'call').mockReturnValue(new Promise(() => {}));
}

test('the editor opens the stored ad when the server does not reply', async () => {
  await openApp(`ad/${fixture.car.id}`, { user: 'seller' });
  await waitForText('Edit');
  stallRequests();
  await pressControl('Edit');
  expect(await findPriceField()).toBeOnTheScreen();
});

test('Edit returns to the editor that is already open for the ad', async () => {
  await openApp(`sell/car/${fixture.car.id}`, { user: 'seller' });
  fireEvent.changeText(await findPriceField(), '61234');
  await openLink(`ad/${fixture.car.id}`);
  await pressControl('Edit');
  await screen.findByDisplayValue('61234');
  expect(screen.getAllByDisplayValue('61234', { includeHiddenElements: true }).length).toBe(1);
});
