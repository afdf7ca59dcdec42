import { adEndpoints } from '@sikka/contract/ads';
import { DAY } from '@sikka/contract/time';
import { publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { startChat } from '../support/chat';
import { startReservedDeal } from '../support/deals';
import { serverForFile } from '../support/server';
import { leaveReview } from '../support/trust';

const server = await serverForFile();
const { open } = await browserForFile(server);

let seller, buyer, ad;
beforeEach(async () => {
  seller = server.member({ displayName: 'Dune Motors' });
  buyer = server.member({ displayName: 'Layla Haddad' });
  ad = await publishPlate(seller);
});

test('a seller records the buyer and price, and can list the ad again', async () => {
  await startChat(server, buyer, ad);
  const app = await open(`/ad/${ad.id}`, { user: seller });
  await app.push('More');
  await app.push('Mark sold');
  await app.push('Buyer (optional): Someone else, or not stated');
  await app.push('Layla Haddad', 'radio');
  await app.field('Final price (optional)').fill('8500');
  await app.push('Mark sold');
  await app.sees('Sold to Layla Haddad · AED 8,500');

  await app.push('List again');
  await app.waitForURL(/sell\/plate/);
});

test('an accepted offer fills in the buyer and price', async () => {
  const deal = await startReservedDeal(server);
  const app = await open(`/chat/${deal.chat.id}`, { user: deal.seller });
  await app.push('Mark sold');
  await app.sees('Buyer (optional)');
  await app.push('Mark sold');
  await app.sees('Sold to this buyer · AED 8,000');
});

test('a buyer follows the invitation, and the review shows the purchase', async () => {
  const chat = await startChat(server, buyer, ad);
  await seller.call(adEndpoints.sold, { id: ad.id, conversationId: chat.id });
  const app = await open('/notifications', { user: buyer });
  await app.getByText('How did your purchase go?').click();
  await app.getByRole('radio').last().click();
  await app.push('Post review');
  await app.sees('Review saved');

  await app.goto(`/seller/${seller.id}`);
  await app.sees('Bought from this seller');
});

test('a seller follows the notification of a review, and replies', async () => {
  await leaveReview(server, buyer, ad, 3, 'Came late');
  const app = await open('/notifications', { user: seller });
  await app.getByText('New review from Layla Haddad').click();
  await app.push('Reply');
  await app.field('Your reply').fill('Sorry for the wait');
  await app.push('Post reply');
  await app.sees('Seller’s reply');
});

test('a seller confirms all ads from My ads', async () => {
  await publishPlate(seller);
  server.travel(31 * DAY);
  await server.jobs.runAll();
  const app = await open('/my-ads', { user: seller });
  await app.sees('Still for sale?');
  await app.push('Confirm all ads');
  await app.push('Yes, confirm all');
  await app.stopsSeeing('Still for sale?');
});
