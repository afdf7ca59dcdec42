import { adEndpoints } from '@sikka/contract/ads';
import { publishCar, publishPlate } from '../support/ads';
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
let ad;
beforeEach(async () => {
  seller = server.member();
  ad = await publishCar(seller, { stockNumber: 'A1', priceAed: 80_000, mileageKm: 60_000 });
});

const previewRows = async csv => (await previewSheet(seller, csv)).rows;
const listStatuses = () => listStoredCars(server, seller).map(car => car.status);

describe('a stock number', () => {
  test('finds the ad of a repriced row without a VIN, in any case', async () => {
    await importSheet(seller, 'Stock no,Make,Model,Price\na1,Toyota,Camry,70k');
    expect(listStoredCars(server, seller)).toMatchObject([{ status: 'active', priceAed: 70_000 }]);
  });

  test.each([
    ['another model', 'Stock no,Make,Model\nA1,Kia,Rio'],
    ['another VIN', `Stock no,VIN\nA1,${ACCORD}`],
  ])('that is reused for %s creates a draft, with a warning', async (_, csv) => {
    expect(await previewRows(csv)).toMatchObject([
      { action: 'create', warnings: [{ code: 'stockNumberInUse' }] },
    ]);
  });

  test('of a sold car can be given to another', async () => {
    await seller.call(adEndpoints.sold, { id: ad.id });
    await importSheet(seller, 'Stock no,Make,Model\nA1,Kia,Rio');
    expect(listStatuses()).toEqual(['sold', 'draft']);
  });

  test('tells identical cars apart', async () => {
    await importSheet(seller, 'Stock no,Make,Model\nB1,Kia,Rio\nB2,Kia,Rio');
    const rows = await previewRows('Stock no,Make,Model\nB2,Kia,Rio\nB3,Kia,Rio');
    expect(rows.map(row => row.action)).toEqual(['unchanged', 'create']);
  });

  test('is added to a draft that was imported without one', async () => {
    await importSheet(seller, 'Make,Model\nKia,Rio');
    await importSheet(seller, 'Stock no,Make,Model\nB1,Kia,Rio');
    expect(listStoredCars(server, seller).map(car => car.stockNumber)).toEqual(['A1', 'B1']);
  });

  test('makes a retry idempotent', async () => {
    const rows = await previewRows('Stock no,Make,Model\nB1,kia,rio');
    expect(await importRows(seller, rows)).toEqual(await importRows(seller, rows));
  });
});

describe('a sold row', () => {
  test.each([
    'Stock no,Status\nA1,Sold 12/5',
    'Stock no,Price,Status\nA1,SOLD,Available',
    'Stock no,Sold\nA1,yes',
    'رقم المخزون,الحالة\nA1,تم البيع',
  ])('marks its ad sold: %j', async csv => {
    await importSheet(seller, csv);
    expect(listStatuses()).toEqual(['sold']);
  });

  test('does not publish the price that was paid', async () => {
    await importSheet(seller, 'Stock no,Price,Status\nA1,72000,Sold');
    expect(listStoredCars(server, seller)).toMatchObject([{ status: 'sold', priceAed: 80_000 }]);
  });

  test('can be retried', async () => {
    const rows = await previewRows('Stock no,Status\nA1,Sold');
    await importRows(seller, rows);
    expect(await importRows(seller, rows)).toMatchObject([{ outcome: 'sold' }]);
  });

  test('with no ad creates no draft', async () => {
    expect(await previewRows('Make,Model,Price\nKia,Rio,SOLD')).toMatchObject([
      { action: 'skip', errors: [{ code: 'rowSold' }] },
    ]);
  });
});

test.each(['Status\nA1,Not sold', 'Status\nA1,Reserved', 'Status\nA1,غير مباعة', 'Sold\nA1,no'])(
  '%j keeps an ad active',
  async text => {
    expect(await previewRows(`Stock no,${text}`)).toMatchObject([
      { action: 'unchanged', warnings: [] },
    ]);
  },
);

test('an unavailable row pauses its ad', async () => {
  await importSheet(seller, 'Stock no,availability\nA1,not_available');
  expect(listStatuses()).toEqual(['paused']);
});

test('an available row resumes its ad', async () => {
  await seller.call(adEndpoints.pause, { id: ad.id });
  await importSheet(seller, 'Stock no,Status\nA1,In stock');
  expect(listStatuses()).toEqual(['active']);
});

test.each(['vin', 'stockNumber'])('a sold car is not recreated by its %s', async field => {
  await seller.call(adEndpoints.sold, { id: ad.id });
  expect(await previewRows(`${field},Make,Model\n${ad[field]},Toyota,Camry`)).toMatchObject([
    { action: 'skip', errors: [{ code: 'adSold' }] },
  ]);
});

test("a relisted car's row updates its new ad, although it has the sold ad's Sikka ID", async () => {
  await seller.call(adEndpoints.sold, { id: ad.id });
  const { id } = await createDraft(seller, { vin: ad.vin });
  expect(await previewRows(`VIN,Sikka ID\n${ad.vin},${ad.id}`)).toMatchObject([{ adId: id }]);
});

describe('the cars that a sheet lacks', () => {
  test('are the active ones that no row matches', async () => {
    const missingAd = await publishCar(seller, { stockNumber: 'A2' });
    await createDraft(seller, { makeName: 'Kia' });
    await publishPlate(seller);
    const { missingAds } = await previewSheet(seller, 'Stock no,Price\nA1,80k');
    expect(missingAds).toMatchObject([{ id: missingAd.id, stockNumber: 'A2' }]);
  });

  test('exclude the car of a skipped row', async () => {
    const preview = await previewSheet(seller, 'Stock no,Price\nA1,80,000');
    expect(preview).toMatchObject({ rows: [{ action: 'skip' }], missingAds: [] });
  });

  test('can be paused or marked sold', async () => {
    const otherAd = await publishCar(seller);
    await importRows(seller, [], { [ad.id]: 'pause', [otherAd.id]: 'sold' });
    expect(listStatuses()).toEqual(['paused', 'sold']);
  });

  test('cannot be changed by another seller', async () => {
    await importRows(server.member(), [], { [ad.id]: 'sold' });
    expect(listStatuses()).toEqual(['active']);
  });
});

test.each([
  ['Make', 'Nissan', 'carChanged'],
  ['Mileage', '6000', 'mileageDecreased'],
  ['Price', '40000', 'priceHalved'],
  ['Price', '800000', 'priceDoubled'],
])('an update of %s to %s has the warning %s', async (heading, text, code) => {
  expect(await previewRows(`VIN,${heading}\n${ad.vin},${text}`)).toMatchObject([
    { action: 'update', warnings: [{ code }] },
  ]);
});

test('an update of a hidden ad has a warning', async () => {
  server.ads.act(server.ads.find(ad.id), 'hide', 'spam');
  expect(await previewRows('Stock no,Price\nA1,75k')).toMatchObject([
    { warnings: [{ code: 'adHidden' }] },
  ]);
});

test('an unchanged row confirms its ad without editing it', async () => {
  server.db.run('UPDATE ads SET confirmedAt = 1, updatedAt = 1 WHERE id = ?', ad.id);
  await importSheet(seller, 'Stock no,Price\nA1,80k');
  const { confirmedAt, updatedAt, publishedAt } = server.ads.find(ad.id);
  expect(confirmedAt).toBeGreaterThanOrEqual(publishedAt);
  expect(updatedAt).toBe(1);
});

test('a sheet resumes an ad that was paused as unconfirmed', async () => {
  server.ads.markReminded(ad.id);
  server.ads.pauseUnconfirmed(server.ads.find(ad.id));
  await importSheet(seller, 'Stock no,Make,Model\nA1,Toyota,Camry');
  expect(listStatuses()).toEqual(['active']);
});

test('a sheet does not resume an ad that its seller paused', async () => {
  server.ads.markReminded(ad.id);
  await seller.call(adEndpoints.pause, { id: ad.id });
  await importSheet(seller, 'Stock no,Make,Model\nA1,Toyota,Camry');
  expect(listStatuses()).toEqual(['paused']);
});
