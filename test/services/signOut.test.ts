import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { historyEndpoints } from '@sikka/contract/history';
import { adsApi } from '../../src/store/api/ads';
import { chatApi } from '../../src/store/api/chat';
import { addedToCompare } from '../../src/store/compare';
import { typed } from '../../src/store/composer';
import { stepToggled } from '../../src/store/handover';
import { selectOnline } from '../../src/store/online';
import { preferencesChanged } from '../../src/store/preferences';
import { adOpened } from '../../src/store/recentAds';
import { historyChanged } from '../../src/store/recentSearches';
import { signOut } from '../../src/store/accountActions';
import { deleteAccount } from '../../src/store/deleteAccount';
import { openEditor } from '../support/adEditing';
import { publishPlate } from '../support/ads';
import { startSignedInApp } from '../support/appStore';
import { startChat } from '../support/chat';
import { delayReply, subscribe, waitUntilIdle } from '../support/queries';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const DELETED_TOAST = 'Your account has been deleted';

async function startForNewUser() {
  const user = server.member();
  const app = await startSignedInApp(server, user);
  await waitUntilIdle(app);
  return { user, app };
}

/** Excludes the session of the test's own client. */
const countAppSessions = user =>
  server.db.number('SELECT count(*) FROM sessions WHERE userId = ?', user.id) - 1;

test('signing out leaves nothing of the user in memory or in storage', async () => {
  const { user, app } = await startForNewUser();
  const ad = await publishPlate(server.member());
  const chat = await startChat(server, user, ad);
  await user.call(favouriteEndpoints.add, { adId: ad.id });
  await subscribe(app, adsApi.endpoints.ad, { id: ad.id });
  await subscribe(app, chatApi.endpoints.conversation, { id: chat.id });
  [adOpened(ad), addedToCompare(ad), typed({ conversationId: chat.id, text: 'Hi' })].forEach(
    app.dispatch,
  );
  await waitUntil(() => expect(app.disk.get('sikka.cachedFavouriteAds')).toContain(ad.id));

  await app.dispatch(signOut());
  const privateIds = new RegExp([user.id, ad.id, chat.id].join('|'));
  expect(JSON.stringify(app.getState())).not.toMatch(privateIds);
  await waitUntil(() => expect([...app.disk.values()].join()).not.toMatch(privateIds));
});

test('signing out resets the theme and keeps the language', async () => {
  const { app } = await startForNewUser();
  app.dispatch(preferencesChanged({ theme: 'dark', language: 'en' }));
  await app.dispatch(signOut());
  expect(app.getState().preferences).toMatchObject({ theme: 'system', language: 'en' });
});

test('a reply that arrives after signing out is not cached', async () => {
  const { user, app } = await startForNewUser();
  const { id } = await publishPlate(user);
  const delayed = delayReply(app, adEndpoints.pause);
  const pausing = app.dispatch(adsApi.endpoints.actOnAd.initiate({ id, action: 'pause' }));
  await delayed.received;
  await app.dispatch(signOut());
  delayed.release();
  await pausing;
  expect(JSON.stringify((await app.restart()).getState())).not.toContain(id);
});

test('the app is still offline after an offline sign-out', async () => {
  const { app } = await startForNewUser();
  app.setOnline(false);
  await app.dispatch(signOut());
  expect(selectOnline(app.getState())).toBe(false);
});

test('an offline sign-out ends the session after a restart and a reconnection', async () => {
  const { user, app: firstRun } = await startForNewUser();
  firstRun.setOnline(false);
  await firstRun.dispatch(signOut());
  const app = await firstRun.restart();
  expect([app.session.isSignedIn(), countAppSessions(user)]).toEqual([false, 1]);

  app.setOnline(true);
  await waitUntil(() => expect(app.disk.has('keychain')).toBe(false));
  expect(countAppSessions(user)).toBe(0);
});

test('a delayed sign-out leaves the next user signed in', async () => {
  const { user, app: firstRun } = await startForNewUser();
  const nextUser = server.member();
  firstRun.setFault('serverError', accountEndpoints.logout);
  await firstRun.dispatch(signOut());
  await firstRun.signIn(nextUser);
  const secondRun = await firstRun.restart();
  await waitUntil(() => expect(countAppSessions(user)).toBe(0));

  const app = await secondRun.restart();
  expect(await app.http.call(accountEndpoints.me, {})).toMatchObject({ id: nextUser.id });
});

describe('after a forced sign-out', () => {
  async function expireSession(app, user) {
    server.sessions.endAll(user.id);
    await waitUntil(() => expect(app.getState().account.user).toBeNull());
  }

  async function expireWithLocalInput() {
    const { user, app } = await startForNewUser();
    app.dispatch(typed({ conversationId: 'chat-1', text: 'Hi' }));
    app.dispatch(stepToggled({ conversationId: 'chat-1', step: 'pay' }));
    await expireSession(app, user);
    return { user, app: await app.restart() };
  }

  test('the same user gets their typed message and checklist back', async () => {
    const { user, app } = await expireWithLocalInput();
    await app.signIn(user);
    expect(app.getState()).toMatchObject({
      composer: { drafts: { 'chat-1': 'Hi' } },
      handover: { checkedSteps: { 'chat-1': { pay: true } } },
    });
  });

  test('another user gets neither', async () => {
    const { app } = await expireWithLocalInput();
    await app.signIn(server.member());
    expect(JSON.stringify(app.getState())).not.toContain('chat-1');
  });

  test('the late reply to saving an ad is not cached', async () => {
    const { user, app } = await startForNewUser();
    const editor = openEditor(app, await publishPlate(user));
    editor.setValues({ minOfferAed: 100 });
    const delayed = delayReply(app, adEndpoints.update);
    const saving = editor.save();
    await delayed.received;
    await expireSession(app, user);
    delayed.release();
    await saving;
    expect(app.getState().cachedAds.entries).toEqual([]);
  });
});

describe('a search that was deleted offline', () => {
  const [audi, kia] = ['Audi', 'Kia'].map(make => ({ kind: 'car', filters: { makes: [make] } }));
  const listSearches = async user =>
    (await user.call(historyEndpoints.list)).items.map(item => item.search);

  async function deleteAudiOffline() {
    const user = server.member();
    await user.call(historyEndpoints.change, {
      changes: [audi, kia].map(search => ({ action: 'add', search })),
    });
    const app = await startSignedInApp(server, user);
    await waitUntil(() => expect(app.getState().recentSearches.searches).toHaveLength(2));
    app.setOnline(false);
    app.dispatch(historyChanged({ action: 'remove', search: audi }));
    return { user, app };
  }

  test('leaves the account although the user signed out', async () => {
    const { user, app } = await deleteAudiOffline();
    await app.dispatch(signOut());
    (await app.restart()).setOnline(true);
    await waitUntil(() => expect(countAppSessions(user)).toBe(0));
    expect(await listSearches(user)).toEqual([kia]);
  });

  test('leaves the account at the next sign-in if the session expired', async () => {
    const { user, app } = await deleteAudiOffline();
    server.sessions.endAll(user.id);
    app.setOnline(true);
    await waitUntil(() => expect(app.getState().account.user).toBeNull());
    await app.signIn(user);
    const otherDevice = server.signIn(user.email);
    await waitUntil(async () => expect(await listSearches(otherDevice)).toEqual([kia]));
  });
});

describe('deleting the account', () => {
  const deletedState = {
    account: { user: null, lastSignOut: 'chosen' },
    toast: { text: DELETED_TOAST },
  };

  test('is reported although the reply is lost', async () => {
    const { app } = await startForNewUser();
    app.setFault('dropReply', accountEndpoints.remove);
    await app.dispatch(deleteAccount());
    expect(app.getState()).toMatchObject(deletedState);
  });

  test('is reported at the next start if the app stopped before the reply', async () => {
    const { app: firstRun } = await startForNewUser();
    const delayed = delayReply(firstRun, accountEndpoints.remove);
    void firstRun.dispatch(deleteAccount());
    await delayed.received;
    const app = await firstRun.restart();
    await waitUntil(() => expect(app.getState()).toMatchObject(deletedState));
  });

  test('is not reported if the request was lost and the session expires later', async () => {
    const { user, app } = await startForNewUser();
    app.setFault('dropRequest', accountEndpoints.remove);
    await expect(app.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network' });
    await waitUntilIdle(app);
    server.sessions.endAll(user.id);
    await waitUntil(() => expect(app.getState().account.lastSignOut).toBe('forced'));
  });

  test('is not reported if the session had already expired', async () => {
    const { user, app } = await startForNewUser();
    app.socket.close();
    server.sessions.endAll(user.id);
    await expect(app.dispatch(deleteAccount())).rejects.toMatchObject({ status: 401 });
    expect(app.getState().toast.text).toBe('');
  });
});
