import { publishCar, publishPlate } from './ads';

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
  const model = { makeName: 'Zephyrix', modelName: `Model ${++modelCount}` };
  const fieldsList = prices.map(priceAed => ({ ...model, priceAed }));
  return {
    model,
    cars: await publishFromNewSellers(server, publishCar, fieldsList),
    addCar: (fields, seller = server.member()) =>
      publishCar(seller, { ...model, priceAed: 100_000, ...fields }),
  };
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
