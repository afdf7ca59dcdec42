import { randomUUID } from 'node:crypto';
import { aCar, publishCar, publishPlate } from './ads';

let modelCount = 0;

/** Publishes one ad per entry of `fieldsList`, each from a new seller. */
async function publishFromNewSellers(server, publishAd, fieldsList) {
  const ads = [];
  for (const fields of fieldsList) ads.push(await publishAd(server.member(), fields));
  return ads;
}

/** A car model that no other test uses, with one ad per price, each from a new seller. */
export async function createCarMarket(
  server,
  prices = [98_000, 99_000, 100_000, 101_000, 102_000],
) {
  const model = { makeName: 'Zephyrix', modelName: `Quorix ${++modelCount}` };
  const fieldsList = prices.map(priceAed => ({ ...model, priceAed }));
  return {
    model,
    cars: await publishFromNewSellers(server, publishCar, fieldsList),
    addCar: (fields, seller = server.member()) =>
      publishCar(seller, { ...model, priceAed: 100_000, ...fields }),
  };
}

/** Stores active cars of new sellers. It skips the photo uploads, which are slow in large numbers. */
export function insertActiveCars({ db, ads, users }, fieldsList) {
  return db.transaction(() =>
    fieldsList.map(fields => {
      const seller = users.findOrCreate(`${randomUUID()}@example.com`);
      const { id } = ads.act({ ...ads.create(seller.id, aCar(fields)), photoCount: 1 }, 'publish');
      return { id };
    }),
  );
}

export function publishPlates(server, emirate, pricesByNumber) {
  const fieldsList = Object.entries(pricesByNumber).map(([number, priceAed]) => ({
    emirate,
    code: '',
    number,
    priceAed,
  }));
  return publishFromNewSellers(server, publishPlate, fieldsList);
}
