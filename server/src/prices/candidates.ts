import type { Db } from '../core/db';
import { getComparableYears, type CarPrice } from './carValuation';
import { getCarSegmentKey } from './segments';
import { createSellerQuota, type AskingPrice } from './valuation';

/** Bounds the work of one valuation, whatever the size of the market. */
const SEGMENT_SAMPLE_SIZE = 40;

/** The newest ads of a segment, within each seller's quota. */
export function loadSegmentSample<Row extends AskingPrice>(db: Db, segmentKey: string) {
  const quota = createSellerQuota();
  const sample: Row[] = [];
  let beforeAdNum = Number.MAX_SAFE_INTEGER;
  while (sample.length < SEGMENT_SAMPLE_SIZE) {
    const limit = SEGMENT_SAMPLE_SIZE - sample.length;
    // Exhausted sellers are skipped in the index, so their remaining ads are never loaded.
    const rows = db.all<Row>(
      `SELECT adNum, sellerId, priceAed, year, mileageKm, regionalSpecs, trimKey
       FROM asking_prices WHERE segmentKey = :segmentKey AND adNum < :beforeAdNum
         AND sellerId NOT IN (SELECT value FROM json_each(:sellerIds))
       ORDER BY adNum DESC LIMIT :limit`,
      { segmentKey, beforeAdNum, limit, sellerIds: JSON.stringify(quota.exhaustedSellerIds) },
    );
    sample.push(...rows.filter(quota.acceptAd));
    const lastRowOfFullPage = rows[limit - 1];
    if (!lastRowOfFullPage) break;
    beforeAdNum = lastRowOfFullPage.adNum;
  }
  return sample;
}

export const loadCarCandidates = (db: Db, modelKey: string, year: number) =>
  getComparableYears(year).flatMap(comparableYear =>
    loadSegmentSample<CarPrice>(db, getCarSegmentKey(modelKey, comparableYear)),
  );

export const excludeSeller = <Row extends AskingPrice>(ads: Row[], sellerId: string | undefined) =>
  ads.filter(ad => ad.sellerId !== sellerId);
