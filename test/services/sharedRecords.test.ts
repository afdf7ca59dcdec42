import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { PAGE_SIZE } from '@sikka/contract/limits';
import { myAdsEndpoints } from '@sikka/contract/myAds';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { adsApi } from '../../src/store/api/ads';
import { getUniqueItems } from '../../src/store/api/api';
import { chatApi } from '../../src/store/api/chat';
import { favouritesApi } from '../../src/store/api/favourites';
import { myAdsApi } from '../../src/store/api/myAds';
import { searchApi } from '../../src/store/api/search';
import { sellersApi } from '../../src/store/api/sellers';
import { addedToCompare } from '../../src/store/compare';
import { adOpened } from '../../src/store/recentAds';
import { aPlate, publishPlate } from '../support/ads';
import { startApp, startSignedInApp } from '../support/appStore';
import { startChat } from '../support/chat';
import { delayReply, subscribe, waitUntilIdle } from '../support/queries';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();

/** A guest's app with one ad in a list, in Recently viewed and in Compare. */
async function startWithListedAd() {
  const seller = server.member();
  await publishPlate(seller);
  const { id } = await publishPlate(seller);
  const app = await startApp(server);
  const getList = await subscribe(app, sellersApi.endpoints.sellerAds, {
    id: seller.id,
    kind: 'plate',
  });
  const getCards = () => getList().data.pages[0].items;
  app.dispatch(adOpened(getCards()[0]));
  app.dispatch(addedToCompare(getCards()[0]));
  return { app, seller, id, getCards, openAd: () => subscribe(app, adsApi.endpoints.ad, { id }) };
}

test.each([
  ['sold', adEndpoints.sold, {}, { status: 'sold' }],
  ['repriced', adEndpoints.update, { priceAed: 8000 }, { priceAed: 8000 }],
])('opening an ad that was %s updates each of its cards', async (_, endpoint, input, changes) => {
  const { app, seller, id, getCards, openAd } = await startWithListedAd();
  const expected = { ...getCards()[0], ...changes };
  await seller.call(endpoint, { id, ...input });
  await openAd();
  const { recentAds, compare } = app.getState();
  expect([getCards()[0], recentAds.cards[0], compare.ads[0]]).toEqual([
    expected,
    expected,
    expected,
  ]);
});

test('opening an unchanged ad keeps the reference of its list', async () => {
  const { getCards, openAd } = await startWithListedAd();
  const before = getCards();
  await openAd();
  expect(getCards()).toBe(before);
});

test('opening a deleted ad removes it from every list but Compare', async () => {
  const { app, seller, id, getCards, openAd } = await startWithListedAd();
  const [, otherCard] = getCards();
  await seller.call(adEndpoints.remove, { id });
  await openAd();
  expect(getCards()).toEqual([otherCard]);
  expect(app.getState().recentAds.cards).toEqual([]);
  expect(app.getState().compare.ads).toMatchObject([{ id }]);
});

test('a list that was requested before an ad was marked sold does not undo that', async () => {
  const seller = server.member();
  const { id } = await publishPlate(seller);
  const app = await startSignedInApp(server, seller);
  const delayed = delayReply(app, myAdsEndpoints.list);
  const list = app.dispatch(myAdsApi.endpoints.myAdsFirstPage.initiate({}));
  await delayed.received;
  const { data: sold } = await app.dispatch(
    adsApi.endpoints.actOnAd.initiate({ id, action: 'sold' }),
  );
  app.dispatch(adOpened(sold));
  delayed.release();
  await list;
  expect(app.getState().recentAds.cards).toMatchObject([{ status: 'sold' }]);
});

test("a review updates the seller's rating in the chat and in Following", async () => {
  const [seller, buyer] = [server.member(), server.member()];
  const chat = await startChat(server, buyer, await publishPlate(seller));
  await buyer.call(followEndpoints.add, { sellerId: seller.id });
  const app = await startSignedInApp(server, buyer);
  await waitUntilIdle(app);
  await subscribe(app, chatApi.endpoints.conversation, { id: chat.id });
  const getFollows = await subscribe(app, favouritesApi.endpoints.follows);
  await subscribe(app, sellersApi.endpoints.seller, { id: seller.id });

  await app
    .dispatch(sellersApi.endpoints.createReview.initiate({ id: seller.id, stars: 4, text: '' }))
    .unwrap();
  await waitUntilIdle(app);
  expect(app.getState().chats.conversations[chat.id].partner.ratingAvg).toBe(4);
  expect(getFollows().data.pages[0].items).toMatchObject([{ ratingAvg: 4, ratingCount: 1 }]);
});

test("reading one's own profile updates the account's rating", async () => {
  const [seller, buyer] = [server.member(), server.member()];
  await startChat(server, buyer, await publishPlate(seller));
  const app = await startSignedInApp(server, seller);
  await waitUntilIdle(app);
  await buyer.call(reviewEndpoints.create, { id: seller.id, stars: 5, text: '' });
  await subscribe(app, sellersApi.endpoints.seller, { id: seller.id });
  expect(app.getState().account.user).toMatchObject({ ratingAvg: 5, email: seller.email });
});

test('a favourite and a follow from another device show at once', async () => {
  const [seller, buyer] = [server.member(), server.member()];
  const ad = await publishPlate(seller);
  const app = await startSignedInApp(server, buyer);
  await waitUntilIdle(app);
  await buyer.call(favouriteEndpoints.add, { adId: ad.id });
  await buyer.call(followEndpoints.add, { sellerId: seller.id });
  await waitUntil(() =>
    expect(app.getState().marks).toMatchObject({ favourites: [ad.id], follows: [seller.id] }),
  );
});

test('an ad that is repriced between two pages is listed once, at its new price', async () => {
  const seller = server.member();
  const ads = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
    server.ads.act(server.ads.create(seller.id, aPlate({ priceAed: 100 + index })), 'publish'),
  );
  const app = await startApp(server);
  const search = { kind: 'plate', filters: {}, sort: 'priceAsc' };
  const getResults = await subscribe(app, searchApi.endpoints.results, search);
  await seller.call(adEndpoints.update, { id: ads[0].id, priceAed: 500 });
  await app.dispatch(searchApi.endpoints.results.initiate(search, { direction: 'forward' }));

  const items = getUniqueItems(getResults().data.pages);
  expect(items.filter(({ id }) => id === ads[0].id)).toMatchObject([{ priceAed: 500 }]);
});
