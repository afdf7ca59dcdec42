import { adEndpoints } from '@sikka/contract/ads';
import { stockPublishingEndpoints as endpoints } from '@sikka/contract/stockPublishing';
import { aCar, draftCar, publishCar } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();

describe('a file name', () => {
  const seller = server.member();
  const VIN = 'JTMHV05J604123456';

  beforeAll(async () => {
    for (const stockNumber of ['A-102', 'A-1021', '102', '1042', '2019', '2', '7', 'D1', 'D1']) {
      await seller.call(adEndpoints.create, aCar({ stockNumber, vin: null }));
    }
    await seller.call(adEndpoints.create, aCar({ stockNumber: 'V', vin: VIN }));
    const { id } = await publishCar(seller, { stockNumber: '7', vin: '1HGCM82633A904352' });
    await seller.call(adEndpoints.sold, { id });
    await server.member().call(adEndpoints.create, aCar({ stockNumber: 'X9' }));
  });

  test.each([
    ['A-102.jpg', 'A-102'],
    ['a102_2.JPG', 'A-102'],
    ['Camry A 102 (2).jpeg', 'A-102'],
    ['A1021-1.jpg', 'A-1021'],
    ['102_002.jpg', '102'],
    ['١٠٢ أمامي.jpg', '102'],
    ['007-2.jpg', '7'],
    ['102 IMG_1042.jpg', '102'],
    [`${VIN.toLowerCase()}-2.png`, 'V'],
    ['123456 (2).jpg', 'V'],
    ['IMG_1042.jpg', null],
    ['WhatsApp Image 2019-01-07 at 10.02.07.jpeg', null],
    ['Camry (2).jpg', null],
    ['2019 Camry 102.jpg', null],
    ['D1.jpg', null],
    ['X9.jpg', null],
  ])('%s matches the stock number %s', async (fileName, expected) => {
    const { adIds, cars } = await seller.call(endpoints.matchPhotos, { fileNames: [fileName] });
    expect(cars.find(car => car.id === adIds[0])?.stockNumber ?? null).toBe(expected);
  });
});

describe('drafts', () => {
  let seller, complete, incomplete;
  beforeEach(async () => {
    seller = server.member({ phone: '+971501234567' });
    complete = await draftCar(seller);
    incomplete = await seller.call(adEndpoints.create, aCar({ priceAed: null }));
  });

  test('are checked for what publishing needs', async () => {
    expect(await seller.call(endpoints.checkDrafts, { group: 'incomplete' })).toMatchObject({
      completeIds: [complete.id],
      incompleteCount: 1,
      items: [{ id: incomplete.id, missingFields: ['mediaKeys', 'priceAed'] }],
    });
  });

  test('are published, except those that are incomplete or another seller’s', async () => {
    const ids = [incomplete.id, complete.id, (await draftCar(server.member())).id];
    expect(await seller.call(endpoints.publish, { ids })).toEqual({ skippedIds: [ids[0], ids[2]] });
    expect(ids.map(id => server.ads.find(id).status)).toEqual(['draft', 'active', 'draft']);
  });

  test('take the phone setting of the request', async () => {
    await seller.call(endpoints.publish, { ids: [complete.id], showPhone: true });
    expect((await seller.call(adEndpoints.get, { id: complete.id })).showPhone).toBe(true);
  });

  test('are not reported as skipped by a repeated request', async () => {
    await seller.call(endpoints.publish, { ids: [complete.id] });
    expect(await seller.call(endpoints.publish, { ids: [complete.id] })).toEqual({
      skippedIds: [],
    });
  });
});
