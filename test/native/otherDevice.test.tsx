import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { chatEndpoints } from '@sikka/contract/chat';
import { offerEndpoints } from '@sikka/contract/proposals';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { saleEndpoints } from '@sikka/contract/sales';
import { savedReplyEndpoints } from '@sikka/contract/savedReplies';
import { sellerEndpoints } from '@sikka/contract/sellers';
import { shopEndpoints } from '@sikka/contract/shops';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTransport } from '../../src/services/transport';
import {
  fixture,
  openApp,
  pressControl,
  setUpNativeTests,
  t,
  waitForText,
} from '../support/native/app';

setUpNativeTests();

/** Sends a request from another device of `user`. */
function callAs(user, endpoint, input) {
  const headers = { Authorization: `Bearer ${fixture[user].tokens.accessToken}` };
  return createTransport(fixture.url).call(endpoint, input, { headers });
}

test('a chat that another device archives leaves the list', async () => {
  await openApp('chats', { user: 'seller' });
  await waitForText('Layla Haddad');
  await callAs('seller', chatEndpoints.update, { id: fixture.chat.id, archived: true });
  await waitFor(() => expect(screen.queryAllByText(/Layla Haddad/).length).toBe(0));
});

test('the editor of saved replies shows what another device has saved', async () => {
  await openApp(`chat/${fixture.chat.id}`, { user: 'seller' });
  await pressControl('Saved replies');
  await waitForText('When would you like to meet?');
  await callAs('seller', savedReplyEndpoints.set, { texts: ['Open until nine'] });
  await pressControl('Edit replies');
  expect(await screen.findByDisplayValue('Open until nine')).toBeOnTheScreen();
});

test("editing a review's text keeps the stars that another device changed", async () => {
  const sellerId = fixture.seller.account.id;
  const fetchReview = async () =>
    (await callAs('buyer', reviewEndpoints.list, { id: sellerId })).items[0];
  await openApp(`seller/${sellerId}/review`);
  fireEvent.changeText(await screen.findByDisplayValue('Exactly as described'), 'Honest seller');
  await callAs('buyer', reviewEndpoints.update, { id: (await fetchReview()).id, stars: 3 });
  await pressControl('Save');
  await waitForText(t('seller.posted'));
  expect(await fetchReview()).toMatchObject({ stars: 3, text: 'Honest seller' });
});

test("editing a shop's address keeps the description that another device changed", async () => {
  await openApp('profile/shop', { user: 'seller' });
  fireEvent.changeText(await screen.findByPlaceholderText(t('shop.addressExample')), 'Al Quoz');
  await callAs('seller', shopEndpoints.update, { description: 'Since 1998' });
  await pressControl('Save');
  await waitForText(t('shop.saved'));
  const { shop } = await callAs('seller', sellerEndpoints.get, { id: fixture.seller.account.id });
  expect(shop).toMatchObject({ address: 'Al Quoz', description: 'Since 1998' });
});

test('an alert for one seller is listed under their name', async () => {
  const filters = { sellerId: fixture.seller.account.id };
  await callAs('buyer', alertEndpoints.create, { kind: 'car', filters });
  await openApp('alerts');
  expect(await screen.findByText('From Dune Motors')).toBeOnTheScreen();
});

test('Compare shows a bank loan that the seller has declared', async () => {
  await callAs('seller', adEndpoints.update, { id: fixture.car.id, hasLoan: true });
  await openApp('compare', { state: { compare: { ads: [fixture.car, fixture.comparables[0]] } } });
  expect(await waitForText('Outstanding')).not.toHaveLength(0);
});

/** Presses the open sheet's button, which is the last with its label. */
async function submitSale() {
  await waitForText(t('sale.price'));
  const getButton = () => screen.getAllByLabelText(t('ad.actions.sold')).at(-1);
  await waitFor(() => expect(getButton()).toBeEnabled());
  fireEvent.press(getButton());
  await waitForText(t('ad.actionDone.sold'));
}

const fetchSale = async ({ id }) => (await callAs('seller', saleEndpoints.get, { id })).sale;

test('Mark sold keeps the price that another device has recorded', async () => {
  const { id } = fixture.plate;
  await openApp(`ad/${id}`, { user: 'seller' });
  await pressControl(t('common.more'));
  await pressControl(t('ad.actions.sold'));
  await waitForText(t('sale.price'));
  await callAs('seller', adEndpoints.sold, { id, soldPriceAed: 6900 });
  await submitSale();
  expect(await fetchSale({ id })).toMatchObject({ soldPriceAed: 6900 });
});

test('after an offer is accepted, the seller marks the ad sold from the chat', async () => {
  const { chat, car } = fixture;
  const terms = { id: chat.id, clientId: 'offer-1', amountAed: 70_000 };
  await callAs('seller', offerEndpoints.accept, {
    id: (await callAs('buyer', offerEndpoints.create, terms)).id,
  });
  await openApp(`chat/${chat.id}`, { user: 'seller' });
  await pressControl(t('ad.actions.sold'));
  await submitSale();
  expect(await fetchSale(car)).toMatchObject({ conversationId: chat.id, soldPriceAed: 70_000 });
});
