import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { ACCORD, onlyAd, openAtPriceStep, startAdOffline } from '../support/selling';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

test('input typed offline is restored after a restart, valid or not', async () => {
  const { app } = await openAtPriceStep(server, open);
  await app.setOffline(true);
  await app.field('Price').fill('call me');
  await app.field('Description').fill('New tyres.');
  await app.restart();
  await app.expectValue('Price', 'call me');
  await app.expectValue('Description', 'New tyres.');
});

test('a draft reopened offline shows its last saved values', async () => {
  const { user, app } = await openAtPriceStep(server, open);
  await app.field('Description').fill('New tyres.');
  await onlyAd(server, user, { description: 'New tyres.' });
  await app.setOffline(true);
  await app.restart();
  await app.expectValue('Description', 'New tyres.');
});

test('an ad started offline is resumed from the Sell tab after a restart', async () => {
  const { app } = await startAdOffline(server, open);
  await app.restart('/sell');
  await app.push('Untitled car');
  await app.sees('Step 2 of 4 · Specs');
  await app.push('Back');
  await app.expectValue('VIN', ACCORD);
});

test('an edit to a published ad is restored after a restart, but not published', async () => {
  const user = server.member();
  const { id, description } = await publishCar(user);
  const app = await open(`/sell/car/${id}`, { user });
  await app.field('Description').fill('New tyres.');
  await app.restart();
  await app.sees('Your unsaved changes are back. Save them to update the ad.');
  await app.expectValue('Description', 'New tyres.');
  await onlyAd(server, user, { description });
});
