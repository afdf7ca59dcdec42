import { adEndpoints } from '@sikka/contract/ads';
import { draftCar, publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { ACCORD, onlyAd } from '../support/selling';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

async function atPriceStep() {
  const user = server.member();
  const { id } = await draftCar(user, { priceAed: null });
  const app = await open(`/sell/car/${id}`, { user });
  await app.sees('Step 4 of 4 · Price');
  return { user, app, id };
}

async function startAdOffline() {
  const user = server.member();
  const app = await open('/sell/car', { user });
  await app.field('VIN').waitFor();
  await app.setOffline(true);
  await app.field('VIN').fill(ACCORD);
  return { user, app };
}

/** redux-persist writes asynchronously, and a test restarts faster than a user can. */
const waitUntilPersisted = (app, text, slice = 'adEdits') =>
  app.waitForFunction(
    ([prefix, expected]) =>
      Object.entries(localStorage).some(
        ([key, json]) => key.startsWith(prefix) && json.includes(expected),
      ),
    [`sikka.${slice}`, text],
  );

test('leaving saves the valid fields of a draft', async () => {
  const { user, app } = await atPriceStep();
  await app.field('Price').fill('call me');
  await app.field('Description').fill('New tyres.');
  await app.push('Save and close');
  await app.control('Home', 'tab').waitFor();
  await onlyAd(server, user, { status: 'draft', priceAed: null, description: 'New tyres.' });
});

test('input typed offline is restored after a restart, valid or not', async () => {
  const { app } = await atPriceStep();
  await app.setOffline(true);
  await app.field('Price').fill('call me');
  await app.field('Description').fill('New tyres.');
  await waitUntilPersisted(app, 'New tyres.');
  await app.restart();
  expect(await app.field('Price').inputValue()).toBe('call me');
  expect(await app.field('Description').inputValue()).toBe('New tyres.');
});

test('a draft closed offline is saved on reconnection', async () => {
  const { user, app } = await atPriceStep();
  await app.setOffline(true);
  await app.field('Price').fill('42000');
  await app.sees('On this phone');
  await app.push('Save and close');
  await app.sees('Saved on this phone. It will sync when you reconnect.');
  await app.setOffline(false);
  await onlyAd(server, user, { priceAed: 42_000 });
});

test('signing out warns of an unsynced draft', async () => {
  const { app } = await atPriceStep();
  await app.setOffline(true);
  await app.field('Price').fill('42000');
  await app.push('Save and close');
  await app.push('Profile', 'tab');
  await app.push('Settings');
  await app.push('Sign out');
  await app.sees('Changes to your drafts that are only on this phone will be lost.');
});

test('syncing a draft keeps a field that another device changed', async () => {
  const { user, app, id } = await atPriceStep();
  await app.setOffline(true);
  await app.field('Price').fill('42000');
  await app.push('Save and close');
  await user.call(adEndpoints.update, { id, description: 'From the tablet.' });
  await app.setOffline(false);
  await onlyAd(server, user, { priceAed: 42_000, description: 'From the tablet.' });
});

test('a draft reopened offline shows its last saved values', async () => {
  const { user, app } = await atPriceStep();
  await app.field('Description').fill('New tyres.');
  await onlyAd(server, user, { description: 'New tyres.' });
  await waitUntilPersisted(app, 'New tyres.', 'offlineCopies');
  await app.setOffline(true);
  await app.restart();
  expect(await app.field('Description').inputValue()).toBe('New tyres.');
});

test('an ad started offline is resumed from the Sell tab after a restart', async () => {
  const { app } = await startAdOffline();
  await waitUntilPersisted(app, ACCORD);
  await app.restart('/sell');
  await app.push('Untitled car');
  await app.sees('Step 2 of 4 · Specs');
  await app.push('Back');
  expect(await app.field('VIN').inputValue()).toBe(ACCORD);
});

test('an ad started offline becomes a draft on reconnection', async () => {
  const { user, app } = await startAdOffline();
  await app.push('Back');
  await app.sees('Saved on this phone. It will sync when you reconnect.');
  await app.setOffline(false);
  await onlyAd(server, user, { status: 'draft', vin: ACCORD });
});

test('an edit to a published ad is restored after a restart, but not published', async () => {
  const user = server.member();
  const { id, description } = await publishCar(user);
  const app = await open(`/sell/car/${id}`, { user });
  await app.field('Description').fill('New tyres.');
  await waitUntilPersisted(app, 'New tyres.');
  await app.reload();
  await app.sees('Your unsaved changes are back. Save them to update the ad.');
  expect(await app.field('Description').inputValue()).toBe('New tyres.');
  await onlyAd(server, user, { description });
});

test('a first save whose reply is lost is shown, and its retry makes no second draft', async () => {
  const user = server.member();
  const app = await open('/sell/car', { user });
  let losing = true;
  await app.route(/\/api\/ads$/, async route => {
    if (!losing) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await app.field('VIN').fill(ACCORD);
  await app.sees('Your changes are not saved');
  await onlyAd(server, user, { makeName: 'Honda' });
  losing = false;
  await app.push('Retry');
  await app.sees('Draft saved');
  await onlyAd(server, user, { vin: ACCORD });
});

test('another seller’s ad cannot be opened for editing', async () => {
  const { id } = await publishCar(server.member());
  const app = await open(`/sell/car/${id}`, { user: server.member() });
  await app.push('Start a new ad');
  expect(await app.field('VIN').inputValue()).toBe('');
});
