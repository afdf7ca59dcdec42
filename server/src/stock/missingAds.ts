import type { MissingAd } from '@sikka/contract/stock';
import type { Context } from '../feature';
import { buildCarTitle, type TitleFields } from './carTitle';

const ADS_PER_BATCH = 200;

type MissingAdRow = TitleFields & Omit<MissingAd, 'title'>;

/** The seller's active cars that are not among `matchedNums`, oldest first. */
export async function listMissingAds(
  { db, jobs, catalogue }: Context,
  sellerId: string,
  matchedNums: Set<number>,
) {
  const nums = db
    .column<number>(`SELECT num FROM ads WHERE sellerId = ? AND status = 'active'`, sellerId)
    .filter(num => !matchedNums.has(num))
    .sort((a, b) => a - b);

  const missingAds: MissingAd[] = [];
  await jobs.run({
    name: 'list the cars that a sheet lacks',
    runBatch() {
      const cars = db.all<MissingAdRow>(
        `SELECT ads.id, vin, stockNumber, priceAed, makeName, modelName, variantName, year
         FROM json_each(:nums) CROSS JOIN ads ON num = value
         WHERE kind = 'car' AND sellerId = :sellerId`,
        { nums: JSON.stringify(nums.splice(0, ADS_PER_BATCH)), sellerId },
      );
      for (const { id, vin, stockNumber, priceAed, ...names } of cars) {
        missingAds.push({ id, vin, stockNumber, priceAed, title: buildCarTitle(catalogue, names) });
      }
      return nums.length > 0;
    },
  });
  return missingAds;
}
