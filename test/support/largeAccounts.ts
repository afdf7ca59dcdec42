import { range } from 'd3-array';
import { aPlate } from './ads';

/** More than two of the server's batches. */
export const PLATE_COUNT = 450;

let nextPlateNumber = 50_000;

/** A seller with `PLATE_COUNT` active plates. `filters` matches them and no other ad. */
export function createLargeSeller(server) {
  const { db, ads } = server;
  const seller = server.member();
  const priceAed = nextPlateNumber;
  const plateIds = db.transaction(() =>
    range(PLATE_COUNT).map(() => {
      const draft = ads.create(seller.id, aPlate({ number: String(nextPlateNumber++), priceAed }));
      return ads.act(draft, 'publish').id;
    }),
  );
  return Object.assign(seller, { plateIds, filters: { priceFrom: priceAed, priceTo: priceAed } });
}
