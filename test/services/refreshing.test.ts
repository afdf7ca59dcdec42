import { alertEndpoints } from '@sikka/contract/alerts';
import { chatEndpoints } from '@sikka/contract/chat';
import { licenceEndpoints } from '@sikka/contract/licences';
import { PAGE_SIZE } from '@sikka/contract/limits';
import { mediaEndpoints } from '@sikka/contract/media';
import { alertsApi } from '../../src/store/api/alerts';
import { chatApi } from '../../src/store/api/chat';
import { notificationsApi } from '../../src/store/api/notifications';
import { searchApi } from '../../src/store/api/search';
import { shopsApi } from '../../src/store/api/shops';
import { markConversationRead } from '../../src/store/chats';
import { createQueryScope } from '../../src/store/queryScope';
import { aPlate, publishPlate } from '../support/ads';
import { startApp, startSignedInApp } from '../support/appStore';
import { say, startChat } from '../support/chat';
import { subscribe, waitUntilIdle } from '../support/queries';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { newModerator } from '../support/trust';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const ALL_PLATES = { kind: 'plate', filters: {} };
const { counts, results } = searchApi.endpoints;

const triggers = {
  'a new screen': app => subscribe(app, counts, ALL_PLATES),
  focus: (_app, scope) => scope.refetchQueries(),
  reconnection: app => [false, true].forEach(app.setOnline),
  'return to the foreground': app => ['background', 'active'].forEach(app.setAppState),
  'a dropped socket': app => app.socket.open(),
};

test.each(Object.keys(triggers))('a query is refetched on %s', async trigger => {
  const app = await startSignedInApp(server, server.member());
  await waitUntilIdle(app);
  const scope = createQueryScope(app);
  const getCounts = await subscribe(scope.store, counts, ALL_PLATES);
  const { total } = getCounts().data;
  await publishPlate(server.member());
  await triggers[trigger](app, scope);
  await waitUntil(() => expect(getCounts().data.total).toBe(total + 1));
});

test("focus does not refetch a hidden tab's queries", async () => {
  const screen = createQueryScope(await startApp(server));
  const getCounts = await subscribe(createQueryScope(screen.store).store, counts, ALL_PLATES);
  screen.refetchQueries();
  expect(getCounts().status).toBe('fulfilled');
});

test('focus does not refetch a list that was just scrolled past its first page', async () => {
  const seller = server.member();
  for (let index = 0; index <= PAGE_SIZE; index++) {
    server.ads.act(server.ads.create(seller.id, aPlate()), 'publish');
  }
  const scope = createQueryScope(await startApp(server));
  const search = { ...ALL_PLATES, sort: 'newest' };
  const getResults = await subscribe(scope.store, results, search);
  await scope.store.dispatch(results.initiate(search, { direction: 'forward' }));
  scope.refetchQueries();
  expect(getResults().status).toBe('fulfilled');
});

test('a match updates the open list of alerts and the bell', async () => {
  const buyer = server.member();
  await buyer.call(alertEndpoints.create, ALL_PLATES);
  const app = await startSignedInApp(server, buyer);
  await waitUntilIdle(app);
  const getAlerts = await subscribe(app, alertsApi.endpoints.alerts);
  const getUnread = await subscribe(app, notificationsApi.endpoints.inboxUnread);
  const before = getAlerts().data;
  await publishPlate(server.member());
  await waitUntil(() => expect(getUnread().data.count).toBe(1));
  await waitUntilIdle(app);
  expect(getAlerts().data).not.toEqual(before);
  expect(getAlerts().data).toEqual(await buyer.call(alertEndpoints.list));
});

test('an approval updates the open licence screen and the account', async () => {
  const displayName = 'Oasis Motors';
  const trader = server.member({ displayName, sellerType: 'trader' });
  const file = { name: 'licence.pdf', bytes: '%PDF-1.7\nTrade licence' };
  const { mediaKey } = await trader.call(mediaEndpoints.upload, { purpose: 'licence', file });
  await trader.call(licenceEndpoints.submit, { mediaKey });
  const app = await startSignedInApp(server, trader);
  const getLicence = await subscribe(app, shopsApi.endpoints.ownLicence);
  await waitUntilIdle(app);

  const moderator = newModerator(server);
  const [{ id }] = (await moderator.call(licenceEndpoints.listPending)).items;
  await moderator.call(licenceEndpoints.approve, { id, displayName, expiresOn: '2099-12-31' });
  await waitUntil(() => {
    expect(getLicence().data.status).toBe('approved');
    expect(app.getState().account.user.isLicenceChecked).toBe(true);
  });
});

describe('unread messages', () => {
  /** A seller's app that has loaded a chat with three unread messages, and is now offline. */
  async function startOfflineInChat() {
    const [seller, buyer] = [server.member(), server.member()];
    const chat = await startChat(server, buyer, await publishPlate(seller));
    for (const text of ['Hello?', 'Anyone?']) await say(server, buyer, chat, text);
    const app = await startSignedInApp(server, seller);
    await subscribe(app, chatApi.endpoints.conversation, { id: chat.id });
    await subscribe(app, chatApi.endpoints.newestMessages, { id: chat.id });
    await waitUntil(() => expect(app.getState().chats.unreadTotal).toBe(3));
    await waitUntilIdle(app);
    app.setOnline(false);
    return { app, seller, buyer, chat };
  }

  const getUnreadCounts = app => {
    const { unreadTotal, conversations } = app.getState().chats;
    const rows = Object.values(conversations).map(({ unreadCount }) => unreadCount);
    return { badge: unreadTotal, rows: rows.filter(Boolean) };
  };

  test('reading offline updates the row and the badge', async () => {
    const { app, chat } = await startOfflineInChat();
    app.dispatch(markConversationRead({ conversationId: chat.id, seq: 2 }));
    expect(getUnreadCounts(app)).toEqual({ badge: 1, rows: [1] });
  });

  test('what was read offline reaches the server after a restart, and a newer message stays unread', async () => {
    const { app: firstRun, seller, buyer, chat } = await startOfflineInChat();
    firstRun.dispatch(markConversationRead({ conversationId: chat.id, seq: 3 }));
    await say(server, buyer, chat, 'Still there?');
    const app = await firstRun.restart();
    app.setOnline(true);
    await waitUntil(async () => {
      expect(await seller.call(chatEndpoints.get, { id: chat.id })).toMatchObject({ readSeq: 3 });
      expect(getUnreadCounts(app)).toEqual({ badge: 1, rows: [1] });
    });
  });

  test('45 chats that were read on another device are read after a reconnection', async () => {
    const seller = server.member();
    const ad = await publishPlate(seller);
    const chats = await Promise.all(
      Array.from({ length: 46 }, () => startChat(server, server.member(), ad)),
    );
    const app = await startSignedInApp(server, seller);
    for (const { id } of chats) {
      await app.dispatch(chatApi.endpoints.conversation.initiate({ id }, { subscribe: false }));
    }
    expect(getUnreadCounts(app).rows).toHaveLength(46);
    app.setOnline(false);

    const otherDevice = await openSocket(server, seller);
    for (const { id } of chats.slice(1)) {
      otherDevice.send({ type: 'conversation.read', conversationId: id, seq: 1 });
      await otherDevice.next('unread');
    }
    otherDevice.socket.close();
    app.setOnline(true);
    await waitUntil(() => expect(getUnreadCounts(app)).toEqual({ badge: 1, rows: [1] }));
  });
});
