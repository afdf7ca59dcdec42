import { adEndpoints } from '@sikka/contract/ads';
import { adStatsEndpoints } from '@sikka/contract/adStats';
import { favouriteEndpoints, FAVOURITES_PER_USER } from '@sikka/contract/favourites';
import { followEndpoints, FOLLOWS_PER_USER } from '@sikka/contract/follows';
import { aPlate, draftCar, publishCar, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { ads, db } = server;
const seller = server.member();
const idsOf = items => items.map(item => item.id);

test('favourites are private, newest first, and saving or removing twice changes nothing', async () => {
  const [buyer, other] = [server.member(), server.member()];
  const [car, plate] = [await publishCar(seller), await publishPlate(seller)];
  for (const { id } of [car, plate, car]) await buyer.call(favouriteEndpoints.add, { adId: id });
  expect(idsOf((await buyer.call(favouriteEndpoints.list)).items)).toEqual([plate.id, car.id]);
  expect((await other.call(favouriteEndpoints.list)).total).toBe(0);
  expect((await server.guest.refusal(favouriteEndpoints.list)).status).toBe(401);

  for (const user of [buyer, buyer]) await user.call(favouriteEndpoints.remove, { adId: plate.id });
  await other.call(favouriteEndpoints.remove, { adId: car.id });
  expect(await buyer.call(favouriteEndpoints.ids)).toEqual({ ids: [car.id] });
});

test("whole favourites exclude a hidden ad and another user's favourite", async () => {
  const [buyer, other] = [server.member(), server.member()];
  const [saved, hidden, unsaved] = await Promise.all([1, 2, 3].map(() => publishPlate(seller)));
  for (const { id } of [saved, hidden]) await buyer.call(favouriteEndpoints.add, { adId: id });
  await other.call(favouriteEndpoints.add, { adId: unsaved.id });
  ads.act(ads.find(hidden.id), 'hide', 'Scam');
  const { items } = await buyer.call(favouriteEndpoints.ads, {
    ids: idsOf([saved, hidden, unsaved]),
  });
  expect(items).toEqual([await buyer.call(adEndpoints.get, { id: saved.id })]);
});

test('downloading a whole favourite counts no view', async () => {
  const [buyer, visitor] = [server.member(), server.member()];
  const { id } = await publishPlate(seller);
  await buyer.call(favouriteEndpoints.add, { adId: id });
  await buyer.call(favouriteEndpoints.ads, { ids: [id] });
  await visitor.call(adEndpoints.get, { id });
  await server.jobs.runAll();
  expect((await seller.call(adStatsEndpoints.ad, { id })).totals.views).toBe(1);
});

test('a sold favourite stays, a hidden one waits unseen, and a deleted one goes', async () => {
  const buyer = server.member();
  const { id } = await publishPlate(seller);
  await buyer.call(favouriteEndpoints.add, { adId: id });
  await seller.call(adEndpoints.sold, { id });
  ads.act(ads.find(id), 'hide', 'Scam');
  expect(await buyer.call(favouriteEndpoints.list)).toMatchObject({ items: [], total: 0 });
  expect(await buyer.call(favouriteEndpoints.ids)).toEqual({ ids: [] });
  ads.act(ads.find(id), 'restore');
  expect((await buyer.call(favouriteEndpoints.list)).items).toMatchObject([{ id, status: 'sold' }]);
  await seller.call(adEndpoints.remove, { id });
  expect(db.all('SELECT * FROM favourites WHERE adId = ?', id)).toEqual([]);
});

test('a draft cannot be saved, and is refused like an ad that never was', async () => {
  const buyer = server.member();
  const draft = await draftCar(seller);
  const refusal = await buyer.refusal(favouriteEndpoints.add, { adId: 'no-such-ad' });
  expect(refusal.status).toBe(404);
  expect(await buyer.refusal(favouriteEndpoints.add, { adId: draft.id })).toEqual(refusal);
});

test('favourites page with no gap, up to their limit', async () => {
  const buyer = server.member();
  const [extra, ...saved] = db.transaction(() =>
    Array.from(
      { length: FAVOURITES_PER_USER + 1 },
      () => ads.act(ads.create(seller.id, aPlate()), 'publish').id,
    ),
  );
  db.run('INSERT INTO favourites SELECT NULL, ?, value, 0 FROM json_each(?)', [
    buyer.id,
    JSON.stringify(saved),
  ]);
  const refusal = await buyer.refusal(favouriteEndpoints.add, { adId: extra });
  expect(refusal.code).toBe('tooManyFavourites');
  await buyer.call(favouriteEndpoints.add, { adId: saved[0] });

  const first = await buyer.call(favouriteEndpoints.list);
  const second = await buyer.call(favouriteEndpoints.list, { after: first.nextCursor });
  expect(idsOf([...first.items, ...second.items])).toEqual(saved.slice(-40).reverse());
});

test('a followed seller comes with their six newest active ads', async () => {
  const [buyer, trader] = [server.member(), server.member()];
  const published = [];
  while (published.length < 8) published.unshift((await publishPlate(trader)).id);
  await trader.call(adEndpoints.pause, { id: published[0] });
  await draftCar(trader);
  await buyer.call(followEndpoints.add, { sellerId: trader.id });

  const { items } = await buyer.call(followEndpoints.list);
  expect(idsOf(items)).toEqual([trader.id]);
  expect(idsOf(items[0].newestAds)).toEqual(published.slice(1, 7));
  await buyer.call(followEndpoints.remove, { sellerId: trader.id });
  expect(await buyer.call(followEndpoints.ids)).toEqual({ ids: [] });
});

test('nobody follows themselves, a hidden seller, or more than the limit', async () => {
  const [buyer, hidden] = [server.member(), server.member()];
  const refusalOf = async sellerId => (await buyer.refusal(followEndpoints.add, { sellerId })).code;
  await buyer.call(followEndpoints.add, { sellerId: hidden.id });
  db.run(`UPDATE users SET hiddenReason = 'Scam' WHERE id = ?`, hidden.id);
  expect((await buyer.call(followEndpoints.list)).items).toEqual([]);
  expect(await refusalOf(hidden.id)).toBe('notFound');
  expect(await refusalOf('nobody')).toBe('notFound');
  expect(await refusalOf(buyer.id)).toBe('followSelf');

  const others = db.transaction(() =>
    Array.from({ length: FOLLOWS_PER_USER }, () => server.member()),
  );
  db.run('INSERT INTO follows SELECT NULL, ?, value, 0 FROM json_each(?)', [
    buyer.id,
    JSON.stringify(idsOf(others)),
  ]);
  expect(await refusalOf(seller.id)).toBe('tooManyFollows');
});
