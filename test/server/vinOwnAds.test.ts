import { adEndpoints } from '@sikka/contract/ads';
import { vinEndpoints } from '@sikka/contract/vin';
import { draftCar, publishCar } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const listOwnAds = async (seller, vin) => (await seller.call(vinEndpoints.ownAds, { vin })).items;

test('a published ad is listed before an older draft with its VIN', async () => {
  const seller = server.member();
  const draft = await draftCar(seller);
  const ad = await publishCar(seller, { vin: draft.vin });
  expect(await listOwnAds(seller, draft.vin.toLowerCase())).toEqual([
    { id: ad.id, status: 'active' },
    { id: draft.id, status: 'draft' },
  ]);
});

test('a sold ad is not listed', async () => {
  const seller = server.member();
  const { id, vin } = await publishCar(seller);
  await seller.call(adEndpoints.sold, { id });
  expect(await listOwnAds(seller, vin)).toEqual([]);
});

test('another seller’s ad is not listed', async () => {
  const { vin } = await publishCar(server.member());
  expect(await listOwnAds(server.member(), vin)).toEqual([]);
});
