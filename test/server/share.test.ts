import { adEndpoints } from '@sikka/contract/ads';
import { shareEndpoints } from '@sikka/contract/share';
import { resolve } from 'node:path';
import sharp from 'sharp';
import { mediaEndpoints } from '@sikka/contract/media';
import { draftCar, photoFile, publishCar, publishPlate } from '../support/ads';
import { startServerProcess } from '../support/process';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const seller = server.member({ phone: '+971501234567' });

const fetchHtml = async (ad, headers) => (await fetch(ad.shareUrl, { headers })).text();

async function fetchPreviewImage({ id }, client = server.guest) {
  const response = await client.send(shareEndpoints.previewImage, { id });
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

function parseOpenGraphTags(html) {
  const matches = html.matchAll(/<meta property="og:([\w:]+)" content="([^"]*)">/g);
  return Object.fromEntries([...matches].map(([, property, content]) => [property, content]));
}

describe('the share page', () => {
  test('has Open Graph tags that describe the ad', async () => {
    const ad = await publishCar(seller, { trimName: 'SE 2.5' });

    expect(parseOpenGraphTags(await fetchHtml(ad))).toMatchObject({
      title: '2019 Toyota Camry SE · AED 75,000',
      description: '2.5L · Dubai · 60,000 km · 2019 · Sedan · Petrol · Automatic',
      url: `${server.url}/a/${ad.id}`,
      image: `${server.url}/a/${ad.id}/preview.jpg`,
    });
  });

  test('keeps a phone number in order inside an Arabic description', async () => {
    const ad = await publishPlate(seller, { description: 'رقمي 050 123 4567' });

    expect(await fetchHtml(ad)).toContain('رقمي \u2066050 123 4567\u2069');
  });

  test("lists a car's power and equipment", async () => {
    const html = await fetchHtml(
      await publishCar(seller, { powerHp: 181, equipment: ['sunroof'] }),
    );

    expect(html).toContain('<dd>181 hp</dd>');
    expect(html).toContain('<p>Sunroof</p>');
  });

  test('links to the ad in the app', async () => {
    const ad = await publishPlate(seller);

    expect(await fetchHtml(ad)).toContain(`href="sikka://ad/${ad.id}"`);
  });

  test.each([
    ['لوحة مميزة للبيع', 'en', '<html lang="en" dir="ltr">'],
    ['A special plate', 'ar-AE', '<html lang="ar" dir="rtl">'],
    ['لوحة مميزة للبيع', '*', '<html lang="ar" dir="rtl">'],
    ['لوحة مميزة للبيع', 'ru', '<html lang="en" dir="ltr">'],
  ])(
    'with description "%s" and Accept-Language %s has %s',
    async (description, language, expectedTag) => {
      const ad = await publishPlate(seller, { description });

      expect(await fetchHtml(ad, { 'Accept-Language': language })).toContain(expectedTag);
    },
  );

  test("has a switch that overrides the browser's language", async () => {
    const ad = await publishPlate(seller);
    const headers = { 'Accept-Language': 'en' };
    const [, href] = (await fetchHtml(ad, headers)).match(/href="([^"]+)" hreflang="ar"/);

    const html = await fetchHtml({ shareUrl: new URL(href, ad.shareUrl) }, headers);
    expect(html).toContain('<html lang="ar" dir="rtl">');
  });

  test('escapes markup in every field that a user writes', async () => {
    const markup = '"><b>&';
    const ad = await publishCar(server.member({ displayName: markup }), {
      makeName: markup,
      modelName: markup,
      trimName: markup,
      description: markup,
    });

    const html = await fetchHtml(ad);
    expect(html).not.toContain('<b>');
    expect(html).toContain('&quot;&gt;&lt;b&gt;&amp;');
  });

  test('allows only its own stylesheet and images', async () => {
    const { headers } = await fetch((await publishPlate(seller)).shareUrl);

    expect(headers.get('Content-Security-Policy').split('; ')).toEqual([
      "default-src 'none'",
      expect.stringMatching(/^style-src 'sha256-[^' ]+'$/),
      `img-src ${server.url}`,
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ]);
  });

  test('omits the phone number and the VIN, even with the owner’s token', async () => {
    const ad = await publishCar(seller, { showPhone: true });

    const html = await seller.call(shareEndpoints.page, { id: ad.id });
    expect(html).not.toContain('501234567');
    expect(html).not.toContain(ad.vin);
  });

  test.each([
    ['sold', 'This has been sold.'],
    ['pause', 'The seller has paused this ad.'],
  ])('states the status after the %s action', async (action, expectedNotice) => {
    const ad = await seller.call(adEndpoints[action], { id: (await publishPlate(seller)).id });

    expect(await fetchHtml(ad)).toContain(`<p class="notice">${expectedNotice}</p>`);
  });
});

describe.each([
  ['a draft', () => draftCar(seller)],
  [
    'a hidden ad',
    async () => {
      const ad = await publishCar(seller);
      await newModerator(server).hide(ad);
      return ad;
    },
  ],
  [
    'a deleted ad whose preview is cached',
    async () => {
      const ad = await publishCar(seller);
      await fetchPreviewImage(ad);
      await seller.call(adEndpoints.remove, { id: ad.id });
      return ad;
    },
  ],
])('%s, requested with the owner’s token,', (_name, createAd) => {
  test('has the same 404 page as an unknown id', async () => {
    const { id } = await createAd();

    const response = await seller.send(shareEndpoints.page, { id });
    expect(response.status).toBe(404);
    expect(await response.text()).toBe(await fetchHtml({ shareUrl: `${server.url}/a/unknown` }));
  });

  test('has no preview image', async () => {
    const { id } = await createAd();

    expect(await seller.refusal(shareEndpoints.previewImage, { id })).toMatchObject({
      status: 404,
    });
  });
});

describe('the preview image', () => {
  test.each([
    ['car', publishCar],
    ['plate', publishPlate],
  ])('of a %s is a 1200 × 630 JPEG', async (_kind, publishAd) => {
    const image = await fetchPreviewImage(await publishAd(seller));

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
    });
  });

  test('allows cross-origin loading', async () => {
    const { id } = await publishPlate(seller);

    const { headers } = await server.guest.send(shareEndpoints.previewImage, { id });
    expect(headers.get('Cross-Origin-Resource-Policy')).toBe('cross-origin');
  });

  test('changes with the cover photo', async () => {
    const ad = await publishCar(seller);
    await fetchPreviewImage(ad);
    const file = await photoFile({ background: 'black' });
    const { mediaKey } = await seller.call(mediaEndpoints.upload, { file });
    await seller.call(adEndpoints.update, { id: ad.id, mediaKeys: [mediaKey] });

    const { channels } = await sharp(await fetchPreviewImage(ad)).stats();
    expect(channels.map(channel => channel.max)).toEqual([0, 0, 0]);
  });

  test('changes with the plate number', async () => {
    const ad = await publishPlate(seller, { number: '123' });
    const originalImage = await fetchPreviewImage(ad);
    await seller.call(adEndpoints.update, { id: ad.id, number: '124' });

    expect((await fetchPreviewImage(ad)).equals(originalImage)).toBe(false);
  });

  test('of a plate is identical on a server with no system fonts', async () => {
    const plate = { emirate: 'abuDhabi', code: '17', number: '777' };
    const expectedImage = await fetchPreviewImage(await publishPlate(seller, plate));
    const serverWithoutFonts = await startServerProcess({
      env: { FONTCONFIG_FILE: resolve('test/fixtures/no-fonts.conf') },
      prepare: testServer => publishPlate(testServer.member(), plate),
    });

    try {
      const image = await fetchPreviewImage(serverWithoutFonts.prepared, serverWithoutFonts.as());
      expect(image.equals(expectedImage)).toBe(true);
    } finally {
      await serverWithoutFonts.stop();
    }
  });
});
