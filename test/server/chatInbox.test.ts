import { chatEndpoints } from '@sikka/contract/chat';
import { offerEndpoints } from '@sikka/contract/proposals';
import { savedReplyEndpoints } from '@sikka/contract/savedReplies';
import { publishPlate } from '../support/ads';
import { say } from '../support/chat';
import { addBuyer, makeOffer, startDeal } from '../support/deals';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();

const listNames = async (user, query) =>
  (await user.call(chatEndpoints.list, query)).items.map(({ partner }) => partner.displayName);

const trader = server.member();
const firstAd = await publishPlate(trader, { number: '4321' });
const secondAd = await publishPlate(trader, { number: '98765' });
const amal = await addBuyer(server, firstAd, { displayName: 'Amal' });
const badr = await addBuyer(server, firstAd, { displayName: 'Badr' });
const dana = await addBuyer(server, firstAd, { displayName: 'Dana' });
const ahmed = await addBuyer(server, secondAd, { displayName: 'أحمد' });
await trader.call(offerEndpoints.accept, await makeOffer(amal.buyer, amal.chat, 7000));
await makeOffer(badr.buyer, badr.chat, 9000);
await makeOffer(ahmed.buyer, ahmed.chat, 9500);
await makeOffer(dana.buyer, dana.chat, 8000);
await say(server, dana.buyer, dana.chat, 'I can pay cash.');

test('sort=offer groups by ad, with the accepted offer and then the highest first', async () => {
  expect(await listNames(trader, { sort: 'offer' })).toEqual(['Amal', 'Badr', 'Dana', 'أحمد']);
});

test.each([
  ['badr', ['Badr']],
  ['احمد', ['أحمد']],
  ['٩٨٧٦٥', ['أحمد']],
  ['CASH 4321', ['Dana']],
  ['cash 98765', []],
])('a search for "%s" finds %j', async (q, expected) => {
  expect(await listNames(trader, { q })).toEqual(expected);
});

test('a search covers each of 30 conversations', async () => {
  const buyer = server.member();
  const seller = server.member({ displayName: 'Dune Motors' });
  for (let count = 0; count < 30; count++) {
    await buyer.call(chatEndpoints.start, { adId: (await publishPlate(seller)).id });
  }
  expect((await buyer.call(chatEndpoints.list, { q: 'dune' })).total).toBe(30);
});

test('a search does not match the title of a hidden ad', async () => {
  const ad = await publishPlate(server.member(), { number: '24680' });
  const { buyer } = await addBuyer(server, ad);
  await newModerator(server).hide(ad);
  expect(await listNames(buyer, { q: '24680' })).toEqual([]);
});

test('a search does not reach other people’s conversations', async () => {
  expect(await listNames(amal.buyer, { q: 'cash' })).toEqual([]);
});

describe('an archived conversation', () => {
  async function startArchivedDeal() {
    const deal = await startDeal(server);
    await deal.seller.call(chatEndpoints.update, { id: deal.chat.id, archived: true });
    return deal;
  }

  test('moves to the archive of that member alone', async () => {
    const { seller, buyer } = await startArchivedDeal();
    expect(await listNames(seller)).toHaveLength(0);
    expect(await listNames(seller, { filter: 'archived' })).toHaveLength(1);
    expect(await listNames(buyer)).toHaveLength(1);
  });

  test('returns with the next message', async () => {
    const { seller, buyer, chat } = await startArchivedDeal();
    await say(server, buyer, chat, 'Hello?');
    expect(await listNames(seller)).toHaveLength(1);
  });
});

test('saved replies are trimmed, deduplicated and kept for their user alone', async () => {
  await trader.call(savedReplyEndpoints.set, { texts: [' Yes ', 'Yes', 'No'] });
  expect(await trader.call(savedReplyEndpoints.get)).toEqual({ texts: ['Yes', 'No'] });
  expect(await amal.buyer.call(savedReplyEndpoints.get)).toEqual({ texts: null });
});
