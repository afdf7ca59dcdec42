import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { myAdsEndpoints } from '@sikka/contract/myAds';
import { searchEndpoints } from '@sikka/contract/search';
import { aPlate, publishCar } from '../support/ads';
import { startChat } from '../support/chat';
import { createLargeSeller, PLATE_COUNT } from '../support/largeAccounts';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const { guest } = server;
const moderator = newModerator(server);

describe.each([
  ['hiding', seller => moderator.hide(seller)],
  ['deleting', seller => seller.call(accountEndpoints.remove)],
])('from the reply to %s a large account', (_name, withdrawAccount) => {
  let seller, buyer, car, chat, buyerSocket, searchPage;

  beforeAll(async () => {
    seller = createLargeSeller(server);
    buyer = server.member();
    car = await publishCar(seller);
    await buyer.call(favouriteEndpoints.add, { adId: seller.plateIds[0] });
    chat = await startChat(server, buyer, car);
    buyerSocket = await openSocket(server, buyer);
    await withdrawAccount(seller);
    searchPage = await guest.call(searchEndpoints.plates, { filters: seller.filters });
  });

  test('search neither lists nor counts its ads', () => {
    expect(searchPage).toMatchObject({ items: [], total: 0 });
  });

  test('favourites omit its ads', async () => {
    expect(await buyer.call(favouriteEndpoints.list)).toMatchObject({ items: [], total: 0 });
  });

  test('its photos are not served', async () => {
    expect((await fetch(car.media[0].url)).status).toBe(404);
  });

  test('the price guide has none of its prices', () => {
    expect(server.db.all('SELECT * FROM asking_prices WHERE sellerId = ?', seller.id)).toEqual([]);
  });

  test('a connected buyer is told that their conversation changed', async () => {
    expect(await buyerSocket.next('conversation.changed')).toMatchObject({
      conversationId: chat.id,
    });
  });
});

test('a restore returns each ad to its previous status', async () => {
  const seller = createLargeSeller(server);
  const [pausedId, soldId, hiddenId] = seller.plateIds;
  await seller.call(adEndpoints.create, aPlate());
  await seller.call(adEndpoints.pause, { id: pausedId });
  await seller.call(adEndpoints.sold, { id: soldId });
  await moderator.hide({ kind: 'plate', id: hiddenId });

  await moderator.hide(seller);
  await moderator.restore(seller);
  await server.jobs.runAll();

  const { statusCounts } = await seller.call(myAdsEndpoints.list);
  expect(statusCounts).toEqual({
    active: PLATE_COUNT - 3,
    draft: 1,
    paused: 1,
    sold: 1,
    hidden: 1,
  });
});

test('a hide that follows a restore gives every ad the new reason', async () => {
  const seller = createLargeSeller(server);
  await moderator.hide(seller, 'First reason');
  await moderator.restore(seller);

  await moderator.hide(seller, 'Second reason');
  await server.jobs.runAll();

  const states = server.db.all(
    'SELECT DISTINCT status, statusBeforeHidden, hiddenReason FROM ads WHERE sellerId = ?',
    seller.id,
  );
  expect(states).toEqual([
    { status: 'hidden', statusBeforeHidden: 'active', hiddenReason: 'Second reason' },
  ]);
});
