import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { dubaiDay, HOUR, startOfDubaiDay } from '@sikka/contract/time';
import { aPlate, publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const { open } = await browserForFile(server);

let user;
beforeEach(() => {
  user = server.member();
});

test('an ad paused from its menu moves to the Paused tab', async () => {
  await publishCar(user);
  const app = await open('/profile', { user });
  await app.push('My ads');
  await app.push('More: 2019 Toyota Camry');
  await app.push('Pause');
  await app.sees('Nothing on sale');
  await app.push('Paused', 'tab');
  await app.sees('2019 Toyota Camry');
});

test('a deleted ad leaves the list', async () => {
  const ad = await publishPlate(user, { number: '11' });
  const app = await open('/my-ads', { user });
  await app.push('More: Dubai A 11');
  await app.push('Delete');
  await app.sees('Delete this ad?');
  await app.push('Delete');
  await app.sees('Nothing on sale');
  expect(server.ads.find(ad.id)).toBeUndefined();
});

test('the list shows an edited price', async () => {
  await publishPlate(user, { number: '22' });
  const app = await open('/my-ads', { user });
  await app.push('Edit: Dubai A 22');
  await app.field('Price').fill('12k');
  await app.push('Save changes');
  await app.control('Dubai A 22, AED 12,000', 'link').waitFor();
});

test('a hidden ad is listed with its reason', async () => {
  await newModerator(server).hide(await publishPlate(user), 'Not your plate');
  const app = await open('/my-ads', { user });
  await app.push('1 ad is hidden');
  await app.sees('Not your plate');
});

test('a search with no match in the current tab offers the tab that has one', async () => {
  await user.call(adEndpoints.sold, await publishCar(user));
  await publishPlate(user);
  const app = await open('/my-ads', { user });
  await app.field('Make, model, VIN or plate').fill('كامري ٢٠١٩');
  await app.push('Look in Sold');
  await app.sees('2019 Toyota Camry');
});

test('an ad’s chart shows today’s count of the chosen metric', async () => {
  // Early in a day, midnight cannot fall between the views and the chart.
  server.travel(startOfDubaiDay(dubaiDay(server.now()) + 1) - server.now() + HOUR);
  const ad = await publishCar(user);
  const buyer = server.member();
  for (const viewer of [buyer, server.guest]) await viewer.call(adEndpoints.get, { id: ad.id });
  await buyer.call(favouriteEndpoints.add, { adId: ad.id });
  await server.jobs.runAll();
  const app = await open('/my-ads', { user });
  async function getChartValue(name) {
    await app.waitUntilIdle();
    return app.control(name, 'slider').getAttribute('aria-valuetext');
  }
  await app.push('Statistics: 2019 Toyota Camry');
  expect(await getChartValue('Views by day')).toBe('Today: 2');
  await app.push('Favourites', 'tab');
  expect(await getChartValue('Favourites by day')).toBe('Today: 1');
});

test('a draft that was left resumes from the Sell tab after a restart', async () => {
  const app = await open('/sell', { user });
  await app.push('Sell a plate');
  await app.push('Dubai', 'radio');
  await app.field('Number').fill('33');
  await app.push('Back');
  await app.control('Dubai 33').waitFor();

  await app.restart();
  await app.push('Dubai 33');
  await app.expectValue('Number', '33');
});

test('going back from a newly published draft returns to the updated Drafts tab', async () => {
  await user.call(adEndpoints.create, aPlate({ number: '44' }));
  const app = await open('/my-ads/draft', { user });
  await app.push('Dubai A 44, AED 9,000', 'link');
  await app.push('Publish');
  await app.waitForURL(/\/ad\//);
  await app.push('Back');
  await app.sees('No drafts');
});
