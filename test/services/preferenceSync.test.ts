import { accountEndpoints } from '@sikka/contract/accounts';
import { preferencesChanged } from '../../src/store/preferences';
import { startApp, startSignedInApp } from '../support/appStore';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const ARABIC_AND_LIGHT = { language: 'ar', theme: 'light' };

const waitForAccount = (user, expected) =>
  waitUntil(async () => expect(await user.call(accountEndpoints.me)).toMatchObject(expected));

const waitForPreferences = (app, expected) =>
  waitUntil(() => expect(app.getState().preferences).toMatchObject(expected));

test('a phone that signs in follows the account', async () => {
  const user = server.member(ARABIC_AND_LIGHT);
  const app = await startApp(server);
  app.dispatch(preferencesChanged({ theme: 'dark' }));

  await app.signIn(user);

  await waitForPreferences(app, ARABIC_AND_LIGHT);
  await waitForAccount(user, ARABIC_AND_LIGHT);
});

test('a phone that restarts follows a change from another phone', async () => {
  const user = server.member();
  const app = await startSignedInApp(server, user);
  await user.call(accountEndpoints.update, ARABIC_AND_LIGHT);

  await waitForPreferences(await app.restart(), ARABIC_AND_LIGHT);

  await waitForAccount(user, ARABIC_AND_LIGHT);
});

test('a theme chosen offline survives a restart and merges with a language from another phone', async () => {
  const user = server.member();
  const app = await startSignedInApp(server, user);
  app.setOnline(false);
  app.dispatch(preferencesChanged({ theme: 'dark' }));
  await user.call(accountEndpoints.update, { language: 'ar' });

  const restarted = await app.restart();
  restarted.setOnline(true);

  await waitForAccount(user, { language: 'ar', theme: 'dark' });
  await waitForPreferences(restarted, { language: 'ar', theme: 'dark' });
});

test('a theme that is changed back after a lost reply reaches the account', async () => {
  const user = server.member();
  const app = await startSignedInApp(server, user);
  app.setFault('dropReply', accountEndpoints.update);
  app.dispatch(preferencesChanged({ theme: 'dark' }));
  await waitForAccount(user, { theme: 'dark' });

  app.setFault();
  app.dispatch(preferencesChanged({ theme: 'system' }));

  await waitForAccount(user, { theme: 'system' });
});

test("a new account takes the phone's language", async () => {
  const user = server.signIn('new.user@example.com');

  const app = await startApp(server, { language: 'ar' });
  await app.signIn(user);

  await waitForAccount(user, { language: 'ar' });
});
