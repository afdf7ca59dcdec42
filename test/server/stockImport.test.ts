import { adEndpoints } from '@sikka/contract/ads';
import { stockEndpoints } from '@sikka/contract/stock';
import Papa from 'papaparse';
import { generateCars } from '../../dev/stock/generateCars';
import { publishCar } from '../support/ads';
import { ACCORD } from '../support/selling';
import { serverForFile } from '../support/server';
import {
  createDraft,
  importRows,
  importSheet,
  listStoredCars,
  previewSheet,
} from '../support/stock';

const server = await serverForFile();
let seller;
beforeEach(() => {
  seller = server.member();
});

const getAd = ({ id }) => seller.call(adEndpoints.get, { id });
const buildPriceSheet = ({ vin }) => `VIN,Price,Mileage\n${vin},70k,`;
const previewRows = async csv => (await previewSheet(seller, csv)).rows;
const MIXED_SHEET = `VIN,Make,Model\n${ACCORD},,\n,Kia,Rio\n,Kia,Rio`;

test('2,000 rows become 2,000 drafts', async () => {
  await importSheet(seller, Papa.unparse(generateCars(2000, 'large')));
  expect(listStoredCars(server, seller)).toHaveLength(2000);
});

test('rows with the longest Arabic descriptions fit the request size limit', async () => {
  const cars = generateCars(30, 'long').map(car => ({ ...car, description: 'ﻻ'.repeat(4000) }));
  await importSheet(seller, Papa.unparse(cars));
  expect(listStoredCars(server, seller)).toMatchObject(cars);
});

describe('a retry', () => {
  test('returns the drafts of the first attempt', async () => {
    const rows = await previewRows(MIXED_SHEET);
    const firstResults = await importRows(seller, rows);
    expect(await importRows(seller, rows)).toEqual(firstResults);
    expect(listStoredCars(server, seller)).toHaveLength(3);
  });

  test('that overlaps the first attempt creates no duplicates', async () => {
    const rows = await previewRows(Papa.unparse(generateCars(100, 'overlap')));
    await Promise.all([importRows(seller, rows), importRows(seller, rows)]);
    expect(listStoredCars(server, seller)).toHaveLength(100);
  });

  test('of the whole file finds every row unchanged, with or without a VIN', async () => {
    await importSheet(seller, MIXED_SHEET);
    const actions = (await previewRows(MIXED_SHEET)).map(row => row.action);
    expect(actions).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });
});

test('a VIN added to an imported row updates its existing draft', async () => {
  await importSheet(seller, 'VIN,Make,Model\n,Honda,Accord');
  await importSheet(seller, `VIN,Make,Model\n${ACCORD},Honda,Accord`);
  expect(listStoredCars(server, seller)).toMatchObject([{ vin: ACCORD }]);
});

test('a row with no VIN, adId or clientId is rejected', async () => {
  const rows = [{ line: 2, ad: { kind: 'car', makeName: 'Kia' } }];
  expect(await seller.refusal(stockEndpoints.import, { rows })).toMatchObject({
    fields: { 'rows.0.clientId': 'required' },
  });
});

describe('an update', () => {
  test('is previewed with old and new values', async () => {
    const ad = await publishCar(seller, { priceAed: 75_000 });
    expect(await previewRows(`VIN,Make,Price\n${ad.vin},TOYOTA,70k`)).toMatchObject([
      { action: 'update', adId: ad.id, changes: [{ field: 'priceAed', from: 75_000, to: 70_000 }] },
    ]);
  });

  test('changes only the filled cells of an active ad', async () => {
    const ad = await publishCar(seller);
    const [before] = listStoredCars(server, seller);
    await importSheet(seller, buildPriceSheet(ad));
    expect(listStoredCars(server, seller)).toEqual([{ ...before, priceAed: 70_000 }]);
    expect(await getAd(ad)).toMatchObject({ media: ad.media, publishedAt: ad.publishedAt });
  });

  test('does not change an ad that the sheet omits', async () => {
    const omittedAd = await publishCar(seller);
    await importSheet(seller, buildPriceSheet(await publishCar(seller)));
    expect(await getAd(omittedAd)).toMatchObject({
      status: 'active',
      updatedAt: omittedAd.updatedAt,
    });
  });

  test('keeps an edit made after the preview', async () => {
    const ad = await publishCar(seller, { mileageKm: 60_000 });
    const rows = await previewRows(`VIN,Price,Mileage\n${ad.vin},70k,60000`);
    await seller.call(adEndpoints.update, { id: ad.id, mileageKm: 61_000 });
    await importRows(seller, rows);
    expect(await getAd(ad)).toMatchObject({ priceAed: 70_000, mileageKm: 61_000 });
  });

  test('fails only its own row when its ad was sold after the preview', async () => {
    const ad = await publishCar(seller);
    const rows = await previewRows(`${buildPriceSheet(ad)}\n${ACCORD},9k,`);
    await seller.call(adEndpoints.sold, { id: ad.id });
    expect(await importRows(seller, rows)).toMatchObject([
      { outcome: 'failed', error: { code: 'adNotInStock' } },
      { outcome: 'created' },
    ]);
  });

  test('cannot make an active ad incomplete', async () => {
    const ad = await publishCar(seller);
    const rows = [{ line: 2, adId: ad.id, ad: { kind: 'car', priceAed: null } }];
    const reply = await seller.call(stockEndpoints.import, { rows });
    expect(reply.rows).toMatchObject([{ outcome: 'failed', error: { code: 'invalid' } }]);
    expect((await getAd(ad)).priceAed).toBe(ad.priceAed);
  });

  test("cannot change another seller's ad by id", async () => {
    const otherAd = await publishCar(server.member());
    const rows = [{ line: 2, adId: otherAd.id, ad: { kind: 'car', priceAed: 1000 } }];
    await seller.call(stockEndpoints.import, { rows });
    expect((await getAd(otherAd)).priceAed).toBe(otherAd.priceAed);
  });

  test('is skipped when two unsold ads share the VIN', async () => {
    await createDraft(seller, { vin: ACCORD });
    await createDraft(seller, { vin: ACCORD });
    expect(await previewRows(buildPriceSheet({ vin: ACCORD }))).toMatchObject([
      { action: 'skip', errors: [{ code: 'vinAmbiguous' }] },
    ]);
  });
});

test("another seller's VIN creates a new draft", async () => {
  const otherAd = await publishCar(server.member());
  expect(await previewRows(buildPriceSheet(otherAd))).toMatchObject([{ action: 'create' }]);
});

test('the draft list starts at fromId and keeps the order of the sheet', async () => {
  await createDraft(seller, { makeName: 'MG' });
  const ids = (await importSheet(seller, MIXED_SHEET)).map(result => result.adId);
  await publishCar(seller);
  expect(await seller.call(stockEndpoints.drafts, { fromId: ids[0] })).toEqual({ ids });
});
