import { alertEndpoints } from '@sikka/contract/alerts';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { notificationEndpoints, notificationFrames } from '@sikka/contract/notifications';
import { DAY } from '@sikka/contract/time';
import assert from 'node:assert/strict';
import { publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { newChat, say } from '../support/chat';
import { waitUntil } from '../support/waitUntil';
import { inboxOf } from '../support/inbox';
import { PERMANENT_BANNERS } from '../support/pageTimers';
import { serverForFile } from '../support/server';
import { signInAs } from '../support/signIn';

const server = await serverForFile();
const browser = await browserForFile(server);
const seller = server.member({ displayName: 'Dune Motors' });

const open = (path, options) => browser.open(path, { ...options, timerDelays: PERMANENT_BANNERS });
const withSearch = (path, search) => `${path}?search=${encodeURIComponent(JSON.stringify(search))}`;
const banners = app => app.locator('.banners button');
const tokensOf = ({ id }) => server.db.column('SELECT token FROM push_tokens WHERE userId = ?', id);

/** The app registers for pushes once its socket is ready. */
const untilListening = user => waitUntil(() => expect(tokensOf(user)).toHaveLength(1));

test('an alert for Toyotas up to 80,000 brings a push that opens the new ad', async () => {
  const buyer = server.member();
  const search = { kind: 'car', filters: { makes: ['Toyota'], priceTo: 80_000 } };
  const app = await open(withSearch('/filters', search), { user: buyer });
  await app.push('Save as alert');
  await app.sees('Alert created');
  await app.push('Back');
  await untilListening(buyer);

  const ad = await publishCar(seller, { priceAed: 75_000, description: 'One careful owner' });
  await server.jobs.runAll();
  await app.push('New match: Toyota · up to AED 80,000 2019 Toyota Camry · AED 75,000');
  await app.sees('One careful owner');
  await app.waitForURL(`/ad/${ad.id}`);
});

test("a guest's alert is saved after sign-in, then paused, opened and deleted", async () => {
  const buyer = server.member();
  const search = { kind: 'plate', filters: { emirates: ['fujairah'], digitCounts: [2] } };
  const line = 'Fujairah · 2 digits';
  const saved = async () => (await buyer.call(alertEndpoints.list)).items;
  const app = await open(withSearch('/results', search));
  await app.sees('No plates match');

  await app.setOffline(true);
  await app.sees("You're offline");
  expect(await app.control('Save as alert').isDisabled()).toBe(true);
  await app.setOffline(false);
  await app.push('Save as alert');
  await signInAs(app, server, buyer);
  await app.push('Alert saved');

  await app.push(`Alert: ${line}`, 'switch');
  await waitUntil(async () => expect(await saved()).toMatchObject([{ ...search, active: false }]));
  await app.push(line, 'link');
  await app.sees('No plates match');
  await app.push('Back');
  await app.push(`Delete alert: ${line}`);
  await app.push('Delete');
  await app.sees('No alerts yet');
  expect(await saved()).toEqual([]);
});

test('a banner opens its chat, which clears the bell and raises no more while in view', async () => {
  const { buyer, seller: owner, chat } = await newChat(server);
  const app = await open('/', { user: owner });
  await untilListening(owner);
  await say(server, buyer, chat, 'Last price?');
  const notification = await waitUntil(
    async () => (await inboxOf(server, owner))[0] ?? assert.fail(),
  );
  await app.push('Layla Haddad Last price?');
  await app.waitForURL(`**/chat/${chat.id}`);
  await waitUntil(async () => expect(await inboxOf(server, owner)).toEqual([]));

  const elsewhere = { ...notification, id: 'other', body: 'Elsewhere', link: 'sikka://chat/other' };
  for (const each of [notification, elsewhere]) {
    server.live.send(owner.id, notificationFrames.arrived, { notification: each });
  }
  await app.sees('Elsewhere');
  expect(await banners(app).filter({ hasText: 'Last price?' }).count()).toBe(0);
  await app.restart('/notifications');
  await app.sees('Nothing new');
});

test('switches in Settings reach the account', async () => {
  const user = server.member();
  const app = await open('/settings', { user });
  await app.push('Price drops', 'switch');
  await app.push('Important e-mails', 'switch');
  await app.push('E-mail round-up', 'switch');
  await waitUntil(async () =>
    expect(await user.call(notificationEndpoints.switches)).toMatchObject({
      priceDrops: false,
      importantEmail: false,
      email: true,
    }),
  );
});

test("after A signs out, even offline, and B signs in, nothing of A's appears", async () => {
  const [a, b] = [server.member(), server.member()];
  const kept = await publishCar(seller, { makeName: 'Kia', modelName: 'Rio' });
  await a.call(favouriteEndpoints.add, { adId: kept.id });
  await a.call(followEndpoints.add, { sellerId: seller.id });
  await a.call(alertEndpoints.create, { kind: 'car', filters: { makes: ['Kia'] } });
  const app = await open('/', { user: a });
  await app.push('2019 Kia Rio, AED 75,000', 'link');
  await app.push('Back');
  await app.sees('Recently viewed');
  await untilListening(a);
  const tokens = tokensOf(a);
  await app.push('Profile', 'tab');
  await app.push('Settings');
  await app.push('Sign out');
  await publishPlate(seller);
  await server.jobs.runAll();
  await banners(app).waitFor();

  await app.setOffline(true);
  await app.push('Sign out');
  await app.control('Sign in').waitFor();
  expect(await banners(app).count()).toBe(0);
  await app.setOffline(false);
  await waitUntil(() => expect(tokensOf(a)).toEqual([]));

  await app.push('Sign in');
  await signInAs(app, server, b);
  await untilListening(b);
  expect(tokensOf(b)).toEqual(tokens);
  await publishPlate(seller);
  expect(await inboxOf(server, a)).toHaveLength(2);

  await app.push('Alerts & Following');
  await app.sees('No alerts yet');
  expect(await banners(app).count()).toBe(0);
  await app.push('Following', 'tab');
  await app.sees('You follow nobody yet');
  await app.push('Back');
  await app.push('Home', 'tab');
  await app.stopsSeeing('Recently viewed');
  expect(await app.control('Favourite: 2019 Kia Rio', 'checkbox').isChecked()).toBe(false);
  await app.push('Favourites');
  await app.sees('No favourites yet');
  await app.push('Back');
  await app.push('Notifications');
  await app.sees('Nothing new');
});

test("the inbox fills live, and a day's summary opens the alert's results", async () => {
  const buyer = server.member();
  await buyer.call(alertEndpoints.create, { kind: 'plate', filters: { emirates: ['ajman'] } });
  // Twice the cap and one more, so that some wait even if midnight falls in between.
  for (let made = 0; made < 21; made++) await publishPlate(seller, { emirate: 'ajman' });
  await server.jobs.runAll();
  await buyer.call(notificationEndpoints.markRead);
  server.travel(2 * DAY);
  const [summary] = await inboxOf(server, buyer);

  const app = await open('/', { user: buyer });
  await app.push('Notifications, 1 unread');
  await app.push(`Unread · ${summary.title} · Ajman`, 'link');
  await app.sees('21 plates');
  await app.push('Back');
  await app.stopsSeeing('1 unread');

  await publishPlate(seller, { emirate: 'ajman', number: '99' });
  await server.jobs.runAll();
  await app.sees('1 unread');
  await app.control('Mark all as read').press('Enter');
  await app.control('New match: Ajman · Ajman A 99 · AED 9,000', 'link').waitFor();
});
