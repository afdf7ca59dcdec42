import { accountEndpoints } from '@sikka/contract/accounts';
import { searchEndpoints } from '@sikka/contract/search';
import { DAY } from '@sikka/contract/time';
import { publishCar, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const approveLicence = ({ id }) =>
  server.users.setLicenceExpiry(server.users.get(id), server.now() + DAY);

describe.each([
  ['car', publishCar],
  ['plate', publishPlate],
])('a %s search', (kind, publishAd) => {
  let trader, ads;
  beforeEach(async () => {
    trader = server.member({ sellerType: 'trader' });
    ads = [await publishAd(trader, { priceAed: 5000 }), await publishAd(trader)];
    await publishAd(server.member({ sellerType: 'trader' }), { priceAed: 5000 });
  });

  async function findIds(filters) {
    await server.jobs.runAll();
    const { items } = await server.guest.call(searchEndpoints[`${kind}s`], { filters });
    return items.map(ad => ad.id);
  }

  test('combines a seller with other filters', async () => {
    expect(await findIds({ sellerId: trader.id, priceTo: 6000 })).toEqual([ads[0].id]);
  });

  test('by licence omits a trader who has changed their name', async () => {
    approveLicence(trader);
    await trader.call(accountEndpoints.update, { displayName: 'Dune Motors' });
    expect(await findIds({ licences: ['checked'], sellerId: trader.id })).toEqual([]);
  });

  test('by licence finds the ads published before the approval', async () => {
    approveLicence(trader);
    expect(await findIds({ licences: ['checked'] })).toEqual([ads[1].id, ads[0].id]);
  });
});
