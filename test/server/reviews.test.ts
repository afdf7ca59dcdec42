import { adEndpoints } from '@sikka/contract/ads';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { sellerEndpoints } from '@sikka/contract/sellers';
import { draftCar, publishCar, publishPlate } from '../support/ads';
import { newChat, say } from '../support/chat';
import { serverForFile } from '../support/server';
import { leaveReview, newModerator } from '../support/trust';

const server = await serverForFile();
const { guest } = server;
const moderator = newModerator(server);

const profileOf = ({ id }, reader = guest) => reader.call(sellerEndpoints.get, { id });

async function reviewedSeller(allStars) {
  const seller = server.member();
  const ad = await publishPlate(seller);
  const authors = allStars.map(() => server.member());
  const reviews = [];
  for (const [at, stars] of allStars.entries()) {
    reviews.push(await leaveReview(server, authors[at], ad, stars, 'As described'));
  }
  return { seller, authors, reviews };
}

test('a profile counts and lists only the active cars and plates', async () => {
  const seller = server.member({ displayName: 'Dune Motors', sellerType: 'trader' });
  const car = await publishCar(seller);
  const plates = [await publishPlate(seller), await publishPlate(seller)];
  await draftCar(seller);
  await seller.call(adEndpoints.pause, { id: (await publishPlate(seller)).id });

  expect(await profileOf(seller)).toMatchObject({
    displayName: 'Dune Motors',
    sellerType: 'trader',
    ratingAvg: null,
    activeAds: { car: 1, plate: 2 },
  });
  const listed = async kind =>
    (await guest.call(sellerEndpoints.ads, { id: seller.id, kind })).items.map(ad => ad.id);
  expect(await listed('car')).toEqual([car.id]);
  expect(await listed('plate')).toEqual([plates[1].id, plates[0].id]);
});

test('only the buyer in a conversation that holds a message may review, and only once', async () => {
  const { buyer, seller, chat } = await newChat(server);
  const attempt = async (author, about) =>
    (await author.refusal(reviewEndpoints.create, { id: about.id, stars: 5 })).code;

  expect(await attempt(guest, seller)).toBe('unauthorized');
  expect(await attempt(server.member(), seller)).toBe('chatFirst');
  expect(await attempt(buyer, seller)).toBe('chatFirst');
  expect((await profileOf(seller, buyer)).mayReview).toBe(false);

  await say(server, buyer, chat, 'Hello');
  expect(await attempt(seller, seller)).toBe('chatFirst');
  expect(await attempt(seller, buyer)).toBe('chatFirst');
  expect((await profileOf(seller, buyer)).mayReview).toBe(true);

  const review = await buyer.call(reviewEndpoints.create, { id: seller.id, stars: 4 });
  expect(await profileOf(seller, buyer)).toMatchObject({ mayReview: false, myReview: review });
  expect(await attempt(buyer, seller)).toBe('alreadyReviewed');
});

test.each([
  [{ stars: 0 }, { stars: 'stars' }],
  [{ stars: 6 }, { stars: 'stars' }],
  [{ stars: 4.5 }, { stars: 'stars' }],
  [{ stars: 5, text: 'x'.repeat(1001) }, { text: 'tooLong' }],
])('a review outside its limits is refused (%#)', async (review, fields) => {
  const refusal = await server.member().refusal(reviewEndpoints.create, { id: 'any', ...review });
  expect(refusal).toMatchObject({ status: 400, fields });
});

test.each([
  [[5, 4, 4, 4], 4.3],
  [[5, 4, 4], 4.3],
  [[5, 5, 4], 4.7],
  [[1, 2], 1.5],
])('the mean of %j rounds half up to %d', async (stars, ratingAvg) => {
  const { seller } = await reviewedSeller(stars);
  expect(await profileOf(seller)).toMatchObject({ ratingAvg, ratingCount: stars.length });
});

test('a mean of 4.35 gives 4.4, and reviews page from the newest', async () => {
  const { seller, reviews } = await reviewedSeller([1, ...Array(7).fill(5), ...Array(13).fill(4)]);
  const first = await guest.call(reviewEndpoints.list, { id: seller.id });
  const second = await guest.call(reviewEndpoints.list, { id: seller.id, after: first.nextCursor });
  expect([...first.items, ...second.items]).toEqual([...reviews].reverse());

  await moderator.hide(reviews[0]);
  expect(await profileOf(seller)).toMatchObject({ ratingAvg: 4.4, starCounts: [0, 0, 0, 13, 7] });
});

test('an author edits and deletes their review, nobody else can, and the rating follows', async () => {
  const { seller, authors, reviews } = await reviewedSeller([5]);
  const { id } = reviews[0];
  for (const other of [seller, moderator]) {
    expect((await other.refusal(reviewEndpoints.update, { id, stars: 1 })).status).toBe(404);
    expect((await other.refusal(reviewEndpoints.remove, { id })).status).toBe(404);
  }

  const edited = await authors[0].call(reviewEndpoints.update, { id, stars: 2 });
  expect(edited).toMatchObject({ stars: 2, text: 'As described', edited: true });
  expect((await profileOf(seller)).ratingAvg).toBe(2);

  await authors[0].call(reviewEndpoints.remove, { id });
  expect(await profileOf(seller, authors[0])).toMatchObject({
    ratingAvg: null,
    ratingCount: 0,
    mayReview: true,
  });
});

test('a hidden review stays hidden when it is edited, or deleted and written again', async () => {
  const { seller, authors, reviews } = await reviewedSeller([1, 5]);
  const [[author], [review]] = [authors, reviews];
  await moderator.hide(review, 'Abusive');
  await author.call(reviewEndpoints.update, { id: review.id, text: 'Still abusive' });
  await author.call(reviewEndpoints.remove, { id: review.id });
  expect((await profileOf(seller, author)).myReview).toBeNull();
  await author.call(reviewEndpoints.create, { id: seller.id, stars: 2 });

  expect(await profileOf(seller, author)).toMatchObject({
    ratingAvg: 5,
    myReview: { stars: 2, hiddenReason: 'Abusive' },
  });
  expect((await guest.call(reviewEndpoints.list, { id: seller.id })).items).toEqual([reviews[1]]);

  await moderator.restore(review);
  expect((await profileOf(seller)).ratingAvg).toBe(3.5);
});

test('restoring does not bring back a review that was deleted while hidden', async () => {
  const { seller, authors, reviews } = await reviewedSeller([1]);
  await moderator.hide(authors[0]);
  await authors[0].call(reviewEndpoints.remove, { id: reviews[0].id });
  await moderator.restore(authors[0]);
  expect((await guest.call(reviewEndpoints.list, { id: seller.id })).items).toEqual([]);
  expect((await profileOf(seller)).ratingCount).toBe(0);
});
