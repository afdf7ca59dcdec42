import { adEndpoints } from '@sikka/contract/ads';
import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';
import { signInAs } from '../support/signIn';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member({ phone: '+971501234567' });
const buyer = server.member();
const ad = await publishCar(seller, { showPhone: true });

/** Replaces `window.open`, which `Linking` calls in a browser, so that no request is sent. */
async function interceptOpenedUrl(app) {
  await app.evaluate(() => {
    globalThis.open = url => (globalThis.openedUrl = url);
  });
  return async () =>
    new URL(await (await app.waitForFunction(() => globalThis.openedUrl)).jsonValue());
}

test('Call dials the seller’s number', async () => {
  const app = await open(`/ad/${ad.id}`, { user: buyer });
  await app.evaluate(() =>
    globalThis.navigation.addEventListener('navigate', event => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      globalThis.dialledUrl = event.destination.url;
    }),
  );

  await app.push('Call');
  const dialledUrl = await app.waitForFunction(() => globalThis.dialledUrl);
  expect(await dialledUrl.jsonValue()).toBe('tel:+971501234567');
});

test('WhatsApp opens with a message that links to the ad', async () => {
  const app = await open(`/ad/${ad.id}`, { user: buyer });
  const waitForOpenedUrl = await interceptOpenedUrl(app);

  await app.push('WhatsApp');
  expect((await waitForOpenedUrl()).searchParams.get('text')).toBe(
    `Hello, I saw your ad on Sikka: 2019 Toyota Camry. Is it still available?\n${ad.shareUrl}`,
  );
});

test('a guest’s tap opens the seller’s WhatsApp chat after sign-in', async () => {
  const app = await open(`/ad/${ad.id}`);
  const waitForOpenedUrl = await interceptOpenedUrl(app);

  await app.push('WhatsApp');
  await signInAs(app, server, buyer);
  expect(await waitForOpenedUrl()).toMatchObject({ host: 'wa.me', pathname: '/971501234567' });
});

test('the number is shown when the device cannot open the link', async () => {
  const app = await open(`/ad/${ad.id}`, { user: buyer });
  await app.evaluate(() => {
    globalThis.open = () => {
      throw new Error('No application handles this URL');
    };
  });

  await app.push('WhatsApp');
  await app.sees('The seller’s number is +971501234567.');
});

test.each([
  ['the seller hides the number', () => publishCar(seller)],
  ['the seller’s profile has no number', () => publishCar(server.member(), { showPhone: true })],
  [
    'the ad is sold',
    async () => seller.call(adEndpoints.sold, await publishCar(seller, { showPhone: true })),
  ],
])('there are no contact buttons when %s', async (_condition, createAd) => {
  const app = await open(`/ad/${(await createAd()).id}`, { user: buyer });

  await app.sees('Details');
  expect(await app.getByRole('button', { name: /^(Call|WhatsApp)$/ }).count()).toBe(0);
});
