import { publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const { open } = await browserForFile(server);

let app, ads;
beforeEach(async () => {
  const user = server.member();
  ads = await Promise.all(['11', '22', '33'].map(number => publishPlate(user, { number })));
  app = await open('/my-ads', { user });
});

const togglePlate = number => app.push(`Dubai A ${number}, AED 9,000`, 'checkbox');
const getStatuses = () => ads.map(ad => server.ads.find(ad.id).status);

test('ads selected across a search are paused with one request', async () => {
  const postUrls = [];
  await app.push('Select ads');
  await togglePlate('11');
  await app.field('Make, model, VIN or plate').fill('33');
  await app.stopsSeeing('Dubai A 11');
  await togglePlate('33');
  app.on('request', request => request.method() === 'POST' && postUrls.push(request.url()));
  await app.push('Pause');
  await app.sees('2 ads paused');
  expect(getStatuses()).toEqual(['paused', 'active', 'paused']);
  expect(postUrls).toHaveLength(1);
});

test('marking ads as sold asks for confirmation', async () => {
  await app.push('Select ads');
  await app.push('Select all');
  await app.push('Mark sold');
  await app.sees('Mark 3 ads as sold?');
  expect(getStatuses()).toEqual(['active', 'active', 'active']);
  await app.push('Mark sold');
  await app.sees('Nothing on sale');
  expect(getStatuses()).toEqual(['sold', 'sold', 'sold']);
});

test('repricing previews the new prices, then saves them', async () => {
  await app.push('Select ads');
  await app.push('Select all');
  await app.push('Reprice');
  await app.push('%', 'tab');
  await app.field('Percentage').fill('10');
  await app.sees('AED 8,100');
  await app.push('Change 3 prices');
  await app.sees('Prices changed: 3');
  expect(ads.map(ad => server.ads.find(ad.id).priceAed)).toEqual([8100, 8100, 8100]);
});

test('a long press selects its ad', async () => {
  await app.control('Dubai A 22, AED 9,000', 'link').hover();
  await app.mouse.down();
  await app.sees('1 selected');
  await app.mouse.up();
  expect(await app.control('Dubai A 22, AED 9,000', 'checkbox').isChecked()).toBe(true);
});

test('Back exits the selection and stays on the screen', async () => {
  await app.push('Select ads');
  await togglePlate('11');
  await app.push('Back');
  await app.control('Dubai A 11, AED 9,000', 'link').waitFor();
});

test('an ad hidden after it was selected is reported as skipped', async () => {
  await app.push('Select ads');
  await app.push('Select all');
  await app.sees('3 selected');
  await newModerator(server).hide(ads[0]);
  await app.push('Pause');
  await app.sees('Changed 2 of 3. The rest were sold, hidden or deleted meanwhile.');
});

test('a failed request keeps the selection', async () => {
  await app.route('**/me/ads/status', route => route.abort());
  await app.push('Select ads');
  await togglePlate('11');
  await app.push('Pause');
  await app.sees('Sikka cannot be reached. Check your connection and try again.');
  await app.sees('1 selected');
});
