import { adEndpoints } from '@sikka/contract/ads';
import { publishCar } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();

test("only an ad's owner receives its stock number", async () => {
  const seller = server.member();
  const { id } = await publishCar(seller, { stockNumber: 'A-101' });
  const ads = await Promise.all(
    [seller, server.member(), server.guest].map(viewer => viewer.call(adEndpoints.get, { id })),
  );
  expect(ads.map(ad => ad.stockNumber)).toEqual(['A-101', null, null]);
});
