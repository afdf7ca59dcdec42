import { draftCar, publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { PERMANENT_BANNERS } from '../support/pageTimers';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member();

test.each([
  ['car', publishCar],
  ['plate', publishPlate],
])('Share passes the public link of a %s to the device', async (_kind, publishAd) => {
  const { id } = await publishAd(seller);
  const app = await open(`/ad/${id}`, { timerDelays: PERMANENT_BANNERS });

  await app.push('Share');
  await app.sees(`${server.url}/a/${id}`);
});

test('a draft has no Share button', async () => {
  const { id } = await draftCar(seller);
  const app = await open(`/ad/${id}`, { user: seller });

  await app.control('More').waitFor();
  expect(await app.control('Share').count()).toBe(0);
});

test('the path of a share link opens the ad in the app', async () => {
  const { id } = await publishPlate(seller, { description: 'Opened from a link.' });
  const app = await open(`/a/${id}`);

  await app.sees('Opened from a link.');
});

test('the share page loads its photo under its security policy', async () => {
  const page = await open((await publishCar(seller)).shareUrl);

  expect(await page.getByRole('img').evaluate(image => image.naturalWidth)).toBe(320);
});

test('the share page follows the dark colour scheme', async () => {
  const page = await open((await publishPlate(seller)).shareUrl, { dark: true });

  const background = await page
    .locator('body')
    .evaluate(body => globalThis.getComputedStyle(body).backgroundColor);
  expect(background).toBe('rgb(15, 23, 42)');
});

test('a long unbroken word does not overflow the share page', async () => {
  const ad = await publishCar(seller, { description: 'x'.repeat(300) });
  const page = await open(ad.shareUrl, { width: 320 });

  expect(await page.locator('html').evaluate(root => root.scrollWidth)).toBe(320);
});

test('the link of a missing ad shows an explanation in the browser’s language', async () => {
  const page = await open(`${server.url}/a/unknown`, { language: 'ar' });

  await page.sees('لم يعد هذا الإعلان متاحًا');
});

test('an ad opened from a link appears under Recently viewed', async () => {
  const { id } = await publishCar(seller, { description: 'Opened from a link.' });
  const app = await open(`/a/${id}`);
  await app.sees('Opened from a link.');

  await app.push('Back');
  await app.sees('Recently viewed');
});
