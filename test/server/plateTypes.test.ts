import { adEndpoints } from '@sikka/contract/ads';
import { adTitle } from '@sikka/contract/adTitle';
import { alertEndpoints } from '@sikka/contract/alerts';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { searchEndpoints } from '@sikka/contract/search';
import { shareEndpoints } from '@sikka/contract/share';
import { similarAdEndpoints } from '@sikka/contract/similarAds';
import { publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { guest } = server;
const collector = server.member();
await collector.call(alertEndpoints.create, {
  kind: 'plate',
  filters: { plateTypes: ['classic'], patterns: ['year'] },
});

const publishAs = plateType =>
  publishPlate(server.member(), { plateType, code: '', number: '1967' });
const standard = await publishAs(undefined);
const motorcycle = await publishAs('motorcycle');
const classic = await publishAs('classic');

test('the default plateType is car', () => {
  expect(standard.plateType).toBe('car');
});

test('a title names any other type', () => {
  expect([standard, motorcycle, classic].map(ad => adTitle(ad, 'en'))).toEqual([
    'Dubai 1967',
    'Dubai Motorcycle 1967',
    'Dubai Classic 1967',
  ]);
});

test('search filters by type', async () => {
  const { items } = await guest.call(searchEndpoints.plates, {
    filters: { plateTypes: ['classic'] },
  });
  expect(items.map(ad => ad.id)).toEqual([classic.id]);
});

test('an alert matches by type and by the year pattern', async () => {
  await server.jobs.runAll();
  const { items } = await collector.call(notificationEndpoints.list);
  expect(items.map(item => item.ad.id)).toEqual([classic.id]);
});

test('similar ads have the same type', async () => {
  expect((await guest.call(similarAdEndpoints.list, { id: classic.id })).items).toEqual([]);
});

test('each type has its own share image', async () => {
  const images = new Set();
  for (const { id } of [standard, motorcycle, classic]) {
    images.add(await (await guest.send(shareEndpoints.previewImage, { id })).text());
  }
  expect(images.size).toBe(3);
});

test('only a plate of the same type is a duplicate', async () => {
  const copy = await publishAs('motorcycle');
  expect([motorcycle, classic, copy].map(ad => ad.duplicate)).toEqual([false, false, true]);
});

test('a digit is a valid Dubai code for a motorcycle, but not for a car', async () => {
  const seller = server.member();
  const { id } = await publishPlate(seller, { plateType: 'motorcycle', code: '2' });
  const { fields } = await seller.refusal(adEndpoints.update, { id, plateType: 'car' });
  expect(fields).toEqual({ code: 'codeTwoLetters' });
});
