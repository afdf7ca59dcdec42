import { adEndpoints } from '@sikka/contract/ads';
import { aPlate, publishCar, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const seller = server.member();

const markSold = ({ id }) => seller.call(adEndpoints.sold, { id });

test.each([
  ['vin', '1HGCM82633A004352', publishCar],
  ['modelName', 'Land Cruiser', publishCar],
  ['year', 2024, publishCar],
  ['code', 'B', publishPlate],
  ['number', '7', publishPlate],
])("a sold ad's %s cannot change", async (name, value, publishAd) => {
  const { id } = await markSold(await publishAd(seller));
  const error = await seller.refusal(adEndpoints.update, { id, [name]: value });
  expect(error).toMatchObject({ status: 409, code: 'adSold', fields: { [name]: 'adSold' } });
});

test('a sold plate cannot change through its clientId', async () => {
  await markSold(await publishPlate(seller, { clientId: 'sold-plate' }));
  const error = await seller.refusal(adEndpoints.create, aPlate({ clientId: 'sold-plate' }));
  expect(error.code).toBe('adSold');
});

test('a sold ad accepts an edit that repeats its car in another spelling', async () => {
  const { id } = await markSold(await publishCar(seller));
  const ad = await seller.call(adEndpoints.update, { id, makeName: 'toyota', priceAed: 70_000 });
  expect(ad.priceAed).toBe(70_000);
});
