import type { Db } from '../core/db';
import { createSellerQuota, type AskingPrice } from './valuation';

/** Bounds the work of one valuation. It counts sellers, so that a few cannot fill a sample. */
const SAMPLE_SELLER_COUNT = 40;

const getEligibilitySql = (variantName?: string | null) =>
  `segmentKey = :segmentKey AND NOT isFlagged ${variantName ? 'AND variantName = :variantName' : ''}`;

/** The newest unflagged ads of a segment, or of one variant in it, within each seller's quota. */
export function loadSegmentSample<Row extends AskingPrice>(
  db: Db,
  segmentKey: string,
  variantName?: string,
) {
  const quota = createSellerQuota();
  const sample: Row[] = [];
  let beforeAdNum = Number.MAX_SAFE_INTEGER;
  while (quota.countSellers() < SAMPLE_SELLER_COUNT) {
    const limit = SAMPLE_SELLER_COUNT - quota.countSellers();
    const mailboxes = JSON.stringify(quota.exhaustedMailboxes);
    // Exhausted sellers are skipped in the index, so their remaining ads are never loaded.
    const rows = db.all<Row>(
      `SELECT * FROM asking_prices WHERE ${getEligibilitySql(variantName)} AND adNum < :beforeAdNum
         AND mailbox NOT IN (SELECT value FROM json_each(:mailboxes))
       ORDER BY adNum DESC LIMIT +:limit`,
      { segmentKey, variantName, beforeAdNum, limit, mailboxes },
    );
    sample.push(...rows.filter(quota.acceptAd));
    const lastRowOfFullPage = rows[limit - 1];
    if (!lastRowOfFullPage) break;
    beforeAdNum = lastRowOfFullPage.adNum;
  }
  return sample;
}

/** Whether newer ads fill every sample that this ad could be in, so that no valuation uses it. */
export function isOlderThanSamples(
  db: Db,
  ad: { adNum: number; segmentKey: string; variantName: string | null },
) {
  const newerSellerCount = db.number(
    `SELECT count(*) FROM (
       SELECT DISTINCT mailbox FROM asking_prices
       WHERE ${getEligibilitySql(ad.variantName)} AND adNum > :adNum LIMIT ${SAMPLE_SELLER_COUNT})`,
    ad,
  );
  return newerSellerCount === SAMPLE_SELLER_COUNT;
}

export const excludeSeller = <Row extends AskingPrice>(ads: Row[], mailbox: string | undefined) =>
  ads.filter(ad => ad.mailbox !== mailbox);
