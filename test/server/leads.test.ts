import { adEndpoints } from '@sikka/contract/ads';
import { adStatsEndpoints } from '@sikka/contract/adStats';
import { shopEndpoints } from '@sikka/contract/shops';
import { publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';
import { newModerator, report } from '../support/trust';

const server = await serverForFile({ now: () => Date.parse('2027-03-10T12:00+04:00') });

let seller, ad;
beforeEach(async () => {
  seller = server.member({ sellerType: 'trader', phone: '+971501234567' });
  ad = await publishPlate(seller, { showPhone: true });
});

const viewAd = viewer => viewer.call(adEndpoints.get, { id: ad.id });
const recordCall = caller => caller.call(adStatsEndpoints.recordCall, { id: ad.id });

async function fetchTotals() {
  await server.jobs.runAll();
  return (await seller.call(adStatsEndpoints.seller)).totals;
}

test('a guest who signs in is one viewer', async () => {
  await viewAd(server.guest);
  await viewAd(server.member());
  expect((await fetchTotals()).views).toBe(1);
});

test('a second user at the guest’s address is another viewer', async () => {
  for (const viewer of [server.guest, server.member(), server.member()]) await viewAd(viewer);
  expect((await fetchTotals()).views).toBe(2);
});

test('a moderator who opens a reported ad is no viewer', async () => {
  await report(server.member(), ad);
  await viewAd(newModerator(server));
  expect((await fetchTotals()).views).toBe(0);
});

test('each buyer’s calls about an ad count once a day', async () => {
  const buyer = server.member();
  for (const caller of [buyer, buyer, server.member(), seller]) await recordCall(caller);
  expect((await fetchTotals()).calls).toBe(2);
});

test('an ad that shows no number gets no calls', async () => {
  await seller.call(adEndpoints.update, { id: ad.id, showPhone: false });
  await recordCall(server.member());
  expect((await fetchTotals()).calls).toBe(0);
});

test('a buyer’s calls from the shop front count once a day', async () => {
  await seller.call(shopEndpoints.update, { showPhone: true });
  const buyer = server.member();
  await buyer.call(shopEndpoints.revealPhone, { id: seller.id });
  await buyer.call(shopEndpoints.revealPhone, { id: seller.id });
  expect((await fetchTotals()).calls).toBe(1);
});
