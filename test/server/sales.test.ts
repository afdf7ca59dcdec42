import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { getAdValues } from '@sikka/contract/adValues';
import { chatEndpoints } from '@sikka/contract/chat';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { saleEndpoints } from '@sikka/contract/sales';
import { publishCar, publishPlate } from '../support/ads';
import { startChat } from '../support/chat';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const SOLD_PRICE = 8_765_432;

let seller, buyer, ad, chat;
beforeEach(async () => {
  seller = server.member();
  buyer = server.member();
  ad = await publishPlate(seller);
  chat = await startChat(server, buyer, ad);
});

const markSold = (fields = { conversationId: chat.id, soldPriceAed: SOLD_PRICE }) =>
  seller.call(adEndpoints.sold, { id: ad.id, ...fields });
const fetchSale = async reader => (await reader.call(saleEndpoints.get, { id: ad.id })).sale;
const listInvitations = async user =>
  (await inboxOf(server, user)).filter(({ kind }) => kind === 'reviewInvitation');
const postReview = fields =>
  buyer.call(reviewEndpoints.create, { id: seller.id, stars: 5, ...fields });

describe('marking sold', () => {
  test('the seller and the buyer can read the sale', async () => {
    await markSold();
    const expected = { conversationId: chat.id, buyer: { id: buyer.id }, soldPriceAed: SOLD_PRICE };
    expect(await fetchSale(seller)).toMatchObject(expected);
    expect(await fetchSale(buyer)).toMatchObject(expected);
  });

  test('another buyer and a moderator see only that the ad is sold', async () => {
    const otherBuyer = server.member();
    const otherChat = await startChat(server, otherBuyer, ad);
    await markSold();
    expect((await otherBuyer.call(chatEndpoints.get, otherChat)).ad.status).toBe('sold');
    for (const reader of [otherBuyer, newModerator(server)]) {
      expect(await fetchSale(reader)).toBeNull();
      const adJson = JSON.stringify(await reader.call(adEndpoints.get, ad));
      expect(adJson).not.toMatch(new RegExp(`${SOLD_PRICE}|${buyer.id}`));
    }
  });

  test('the body is optional', async () => {
    const response = await seller.fetch('POST', `/ads/${ad.id}/sold`);
    expect(await response.json()).toMatchObject({ status: 'sold' });
  });

  test('a conversation about another ad is rejected, and the ad stays active', async () => {
    const otherChat = await startChat(server, buyer, await publishPlate(seller));
    const input = { id: ad.id, conversationId: otherChat.id };
    expect(await seller.refusal(adEndpoints.sold, input)).toMatchObject({ status: 404 });
    expect((await seller.call(adEndpoints.get, ad)).status).toBe('active');
  });

  test('a price of zero is rejected', async () => {
    const { fields } = await seller.refusal(adEndpoints.sold, { id: ad.id, soldPriceAed: 0 });
    expect(fields).toEqual({ soldPriceAed: 'priceRange' });
  });

  test('a correction keeps the omitted fields', async () => {
    await markSold();
    await markSold({ soldPriceAed: '٨٬٥٠٠' });
    expect(await fetchSale(buyer)).toMatchObject({ conversationId: chat.id, soldPriceAed: 8500 });
  });

  test('a buyer who was named by mistake loses the sale and the invitation', async () => {
    await markSold();
    await markSold({ conversationId: null });
    expect(await fetchSale(buyer)).toBeNull();
    expect(await listInvitations(buyer)).toEqual([]);
  });

  test("deleting the buyer's account removes them from the sale", async () => {
    await markSold();
    await buyer.call(accountEndpoints.remove);
    expect(await fetchSale(seller)).toMatchObject({ buyer: null, conversationId: null });
  });

  test("deleting the seller's account erases the sale", async () => {
    await markSold();
    await seller.call(accountEndpoints.remove);
    expect(server.db.all('SELECT * FROM sales WHERE adId = ?', ad.id)).toEqual([]);
  });
});

describe('the invitation to review', () => {
  test('is sent once when the request is repeated', async () => {
    await Promise.all([markSold(), markSold()]);
    expect(await listInvitations(buyer)).toMatchObject([
      { link: `sikka://seller/${seller.id}/review` },
    ]);
  });

  test.each([
    ['reviewed', () => postReview()],
    ['blocked', () => buyer.call(chatEndpoints.block, { userId: seller.id })],
  ])('is not sent to a buyer who has %s the seller', async (_name, setUp) => {
    await setUp();
    await markSold();
    expect(await listInvitations(buyer)).toEqual([]);
  });
});

describe("a review's purchase", () => {
  const fetchPurchase = async () =>
    (await server.guest.call(reviewEndpoints.list, { id: seller.id })).items[0].purchase;

  test('is confirmed when both agree, also after the ad is deleted', async () => {
    await markSold();
    await postReview({ bought: true });
    await seller.call(adEndpoints.remove, ad);
    expect(await fetchPurchase()).toBe('confirmed');
  });

  test('is not disclosed unless the author states it', async () => {
    await markSold();
    await postReview();
    expect(await fetchPurchase()).toBeNull();
  });

  test('is unanswered while only the author states it', async () => {
    await postReview({ bought: true });
    expect(await fetchPurchase()).toBe('unanswered');
  });

  test.each(['confirmed', 'denied'])('can be %s by the seller', async answer => {
    const { id } = await postReview({ bought: true });
    await seller.call(reviewEndpoints.answerPurchase, { id, answer });
    expect(await fetchPurchase()).toBe(answer);
  });

  test('stays confirmed if the seller removes the buyer after reading the review', async () => {
    await markSold();
    await postReview({ stars: 1, bought: true });
    await markSold({ conversationId: null });
    expect(await fetchPurchase()).toBe('confirmed');
  });

  test('cannot be denied once it is confirmed', async () => {
    const { id } = await postReview({ bought: true });
    await seller.call(reviewEndpoints.answerPurchase, { id, answer: 'confirmed' });
    await seller.call(reviewEndpoints.answerPurchase, { id, answer: 'denied' });
    expect(await fetchPurchase()).toBe('confirmed');
  });
});

describe('listing again', () => {
  const relistAd = ({ id }) => seller.call(saleEndpoints.relist, { id });
  const downloadFile = async url => Buffer.from(await (await fetch(url)).arrayBuffer());
  const downloadCover = ({ media: [cover] }) =>
    Promise.all([cover.url, cover.cardUrl].map(downloadFile));

  test.each([
    ['car', publishCar],
    ['plate', publishPlate],
  ])('copies the fields of a sold %s to a new draft', async (kind, publishAd) => {
    const soldAd = await seller.call(
      adEndpoints.sold,
      await publishAd(seller, { description: 'One owner' }),
    );
    const draft = await relistAd(soldAd);
    expect(draft).toMatchObject({ status: 'draft', publishedAt: null });
    expect(getAdValues(kind, draft)).toEqual(getAdValues(kind, soldAd));
    expect((await seller.call(adEndpoints.get, soldAd)).status).toBe('sold');
  });

  test('the draft keeps its photos when the sold ad is deleted', async () => {
    const soldAd = await seller.call(adEndpoints.sold, await publishCar(seller));
    const expectedFiles = await downloadCover(soldAd);
    const draft = await relistAd(soldAd);
    await seller.call(adEndpoints.remove, soldAd);
    await server.jobs.runAll();
    expect(await downloadCover(await seller.call(adEndpoints.publish, draft))).toEqual(
      expectedFiles,
    );
  });

  test('two requests at once give one draft', async () => {
    const soldAd = await seller.call(adEndpoints.sold, await publishCar(seller));
    const [first, second] = await Promise.all([relistAd(soldAd), relistAd(soldAd)]);
    expect(second).toMatchObject({ id: first.id, media: [{ mediaKey: first.media[0].mediaKey }] });
  });

  test('gives a new draft after the previous copy was sold too', async () => {
    const soldAd = await markSold();
    const { id } = await relistAd(soldAd);
    await seller.call(adEndpoints.publish, { id });
    await seller.call(adEndpoints.sold, { id });
    expect((await relistAd(soldAd)).status).toBe('draft');
  });

  test('an active ad is rejected', async () => {
    expect(await seller.refusal(saleEndpoints.relist, ad)).toMatchObject({ code: 'wrongStatus' });
  });
});

test('a review that is deleted and written again stores one notification', async () => {
  await buyer.call(reviewEndpoints.remove, await postReview());
  await postReview();
  const sql = `SELECT count(*) FROM notifications WHERE userId = ? AND notice ->> 'kind' = 'review'`;
  expect(server.db.number(sql, seller.id)).toBe(1);
});
