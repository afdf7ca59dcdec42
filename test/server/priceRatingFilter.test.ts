import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { searchEndpoints } from '@sikka/contract/search';
import { inboxOf } from '../support/inbox';
import { createCarMarket } from '../support/prices';
import { serverForFile } from '../support/server';

const GOOD_PRICE = 85_000;
const FAIR_PRICE = 100_000;

const server = await serverForFile();

/** A rated market, and a buyer with an alert for its good prices. */
async function watchMarket() {
  const { model, addCar } = await createCarMarket(server);
  await server.jobs.runAll();
  const [buyer, seller] = [server.member(), server.member()];
  const search = { kind: 'car', filters: { models: [model.modelName], priceRatings: ['good'] } };
  await buyer.call(alertEndpoints.create, search);
  return {
    publish: priceAed => addCar({ priceAed }, seller),
    async changePrice({ id }, priceAed) {
      await server.jobs.runAll();
      await seller.call(adEndpoints.update, { id, priceAed });
    },
    async listShownIds() {
      await server.jobs.runAll();
      return (await buyer.call(searchEndpoints.cars, search)).items.map(ad => ad.id);
    },
    async listNotifiedIds() {
      await server.jobs.runAll();
      return (await inboxOf(server, buyer)).map(notification => notification.adId);
    },
  };
}

test('search follows a rating as it arrives and changes', async () => {
  const market = await watchMarket();
  const car = await market.publish(GOOD_PRICE);
  expect(await market.listShownIds()).toEqual([car.id]);

  await market.changePrice(car, FAIR_PRICE);
  expect(await market.listShownIds()).toEqual([]);
});

test("an alert fires once, when a new ad's rating arrives", async () => {
  const market = await watchMarket();
  const car = await market.publish(GOOD_PRICE);
  await market.changePrice(car, GOOD_PRICE - 1000);

  expect(await market.listNotifiedIds()).toEqual([car.id]);
});

test('a price change that earns the rating fires no alert', async () => {
  const market = await watchMarket();
  const car = await market.publish(FAIR_PRICE);
  await market.changePrice(car, GOOD_PRICE);

  expect(await market.listShownIds()).toEqual([car.id]);
  expect(await market.listNotifiedIds()).toEqual([]);
});

test('a late first rating fires no alert that does not ask for one', async () => {
  const { model, addCar } = await createCarMarket(server, []);
  const [buyer, seller] = [server.member(), server.member()];
  const filters = { models: [model.modelName], priceTo: GOOD_PRICE };
  await buyer.call(alertEndpoints.create, { kind: 'car', filters });
  const { id } = await addCar({ priceAed: FAIR_PRICE }, seller);
  await server.jobs.runAll();
  await seller.call(adEndpoints.update, { id, priceAed: GOOD_PRICE });
  for (const priceAed of [98_000, 99_000, 100_000, 101_000, 102_000]) await addCar({ priceAed });
  await server.jobs.runAll();

  expect(server.ads.find(id).priceRating).toBe('good');
  expect(await inboxOf(server, buyer)).toEqual([]);
});
