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
  return { user, app };
}

test('leaving saves the draft, and asks before dropping a mistake', async () => {
  const { user, app } = await atPriceStep();
  await app.field('Price').fill('call me');
  await app.field('Description').fill('New tyres.');
  await app.push('Save and close');
  await app.sees('Leave without saving?');
  await app.push('Cancel');
  await app.field('Price').fill('50k');
  await app.push('Save and close');
  await app.control('Home', 'tab').waitFor();
  await onlyAd(server, user, { status: 'draft', priceAed: 50_000, description: 'New tyres.' });
});

test('what is typed offline is not lost, and is saved on reconnection', async () => {
  const { user, app } = await atPriceStep();
  await app.setOffline(true);
  await app.field('Price').fill('42000');
  await app.sees('Not saved');
  await app.push('Save and close');
  await app.sees('Your latest changes could not be saved, and will be lost.');
  await app.push('Cancel');
  await app.setOffline(false);
  await app.sees('Draft saved');
  await onlyAd(server, user, { priceAed: 42_000 });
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
