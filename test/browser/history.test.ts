import { historyEndpoints } from '@sikka/contract/history';
import { browserForFile } from '../support/browser';
import { expectRemovable, searchFor } from '../support/browsing';
import { waitUntil } from '../support/waitUntil';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open, createPage } = await browserForFile(server);

async function memberWhoSought(...makes) {
  const user = server.member();
  const searches = makes.map(make => ({ kind: 'car', filters: { makes: [make] } }));
  await user.call(historyEndpoints.change, {
    changes: searches.map(search => ({ action: 'add', search })),
  });
  return user;
}

const expectInAccount = (user, makes) =>
  waitUntil(async () => {
    const { items } = await user.call(historyEndpoints.list);
    expect(items.flatMap(item => item.search.filters.makes)).toEqual(makes);
  });

test("a guest's searches outlive a restart, join the account, and leave with it", async () => {
  const user = await memberWhoSought('Lexus', 'Audi');
  const app = await open();
  for (const text of ['bmw', 'audi', 'kia', 'BMW']) {
    await searchFor(app, text);
    await app.push('Back');
  }
  await app.push('Search');
  await app.push('Remove Audi');
  await app.restart();
  await expectRemovable(app, ['BMW', 'Kia']);

  await app.restart('/profile');
  await app.push('Sign in');
  await app.field('E-mail address').fill(user.email);
  await app.push('Send code');
  await app.sees('Check your e-mail');
  await app.field('Sign-in code').fill(server.mails.at(-1).text.match(/\d{6}/)[0]);
  await expectInAccount(user, ['BMW', 'Kia', 'Audi', 'Lexus']);

  await app.push('Settings');
  await app.push('Sign out');
  await app.sees('Sign out of Sikka?');
  await app.push('Sign out');
  await app.restart('/search');
  await app.sees('Search in your own words');
  await expectRemovable(app, []);
  await expectInAccount(user, ['BMW', 'Kia', 'Audi', 'Lexus']);
});

test('a search removed offline leaves the account on reconnecting, and clearing asks first', async () => {
  const user = await memberWhoSought('Lexus', 'Audi');
  const app = await open('/search', { user });
  await expectRemovable(app, ['Audi', 'Lexus']);
  await app.setOffline(true);
  await app.sees("You're offline");
  await app.push('Remove Audi');
  await expectRemovable(app, ['Lexus']);
  await app.setOffline(false);
  await expectInAccount(user, ['Lexus']);

  await app.push('Clear all');
  await app.sees('Clear your search history?');
  await app.push('Clear');
  await expectRemovable(app, []);
  await expectInAccount(user, []);
});

test.each([
  ['the whole catalogue', /\/catalogue\/makes$/],
  ['its own makes', /\/catalogue\/makes\?/],
])('a recent search has its Arabic name when the request for %s fails', async (_name, url) => {
  const user = await memberWhoSought('Lexus');
  server.users.update(user.id, { language: 'ar' });
  const app = await createPage({ user, language: 'ar' });
  await app.route(url, route => route.abort());
  await app.goto('/');
  await app.control('لكزس', 'link').waitFor();
});

test("a recent search's cached makes are refreshed once the catalogue is loaded", async () => {
  const app = await open('/', { user: await memberWhoSought('Lexus') });
  await app.restart();
  await app.waitUntilIdle();
  const reply = app.waitForResponse(/\/catalogue\/makes\?/);
  await app.push('Catalogue', 'tab');
  expect((await reply).ok()).toBe(true);
});
