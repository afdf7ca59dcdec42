import type { PlatePriceSubject } from '@sikka/contract/platePrices';
import type { Db } from '../core/db';
import { excludeSeller, loadSegmentSample } from './candidates';
import {
  createProfile,
  getDistance,
  isSimilar,
  type PlateIdentity,
  type PlateProfile,
} from './plates/plateProfile';
import { predictPlateLogPrice, removeOutliers } from './plates/plateRegression';
import {
  createEmptyValuation,
  createSellerQuota,
  createValuation,
  getSellerWeight,
  hasEnoughComparables,
  type AskingPrice,
} from './valuation';

type PlatePrice = AskingPrice & PlateIdentity;

/** These two bound the work of one valuation, whatever the size of the market. */
const NEWEST_AD_COUNT = 500;
const NEAREST_AD_COUNT = 50;
/** Half of a normal distribution is within this many standard deviations of its mean. */
const QUARTILE_DEVIATIONS = 0.674;
const CAUTION_DEVIATIONS = 3;
/** A price of at least half the typical price never gets a caution. */
const MIN_CAUTION_DISCOUNT = Math.log(2);

/** The candidates most like `subject`, nearest first, within each seller's quota. */
function selectNearest(subject: PlateProfile, candidates: PlatePrice[]) {
  return candidates
    .map(ad => {
      const profile = createProfile(ad);
      return { ...ad, profile, distance: getDistance(subject, profile) };
    })
    .sort((a, b) => a.distance - b.distance)
    .filter(createSellerQuota().acceptAd)
    .slice(0, NEAREST_AD_COUNT);
}

/** Values `plate` from `candidates`: other sellers' ads in its segment. */
export function estimatePlatePrice(plate: PlateIdentity, candidates: PlatePrice[]) {
  const subject = createProfile(plate);
  const isComparable = ({ profile }: { profile: PlateProfile }) => isSimilar(subject, profile);
  const nearest = selectNearest(subject, candidates);
  if (!hasEnoughComparables(nearest)) return createEmptyValuation(nearest.filter(isComparable));

  const observations = removeOutliers(
    nearest.map(ad => ({
      ...ad,
      value: Math.log(ad.priceAed) - ad.profile.usualPremium,
      weight: getSellerWeight(ad, nearest),
    })),
  );
  const comparables = observations.filter(isComparable);
  if (!hasEnoughComparables(comparables)) return createEmptyValuation(comparables);

  const { logPrice, deviation } = predictPlateLogPrice(subject, observations);
  return createValuation(comparables, {
    typical: logPrice,
    low: logPrice - QUARTILE_DEVIATIONS * deviation,
    high: logPrice + QUARTILE_DEVIATIONS * deviation,
    caution: logPrice - Math.max(MIN_CAUTION_DISCOUNT, CAUTION_DEVIATIONS * deviation),
  });
}

export const getPlateSegmentKey = ({ plateType, emirate, number }: PlatePriceSubject) =>
  `plate/${plateType}/${emirate}/${number.length}`;

/** The newest unflagged ads, plus a sample by seller in case a few sellers posted all of those. */
function loadCandidates(db: Db, segmentKey: string) {
  const sampleNums = loadSegmentSample(db, segmentKey).map(ad => ad.adNum);
  return db.all<PlatePrice>(
    `SELECT adNum, mailbox, ads.priceAed, code, number
     FROM asking_prices CROSS JOIN ads ON num = adNum
     WHERE adNum IN (
       SELECT value FROM json_each(:sampleNums) UNION ALL
       SELECT adNum FROM (
         SELECT adNum FROM asking_prices WHERE segmentKey = :segmentKey AND NOT isFlagged
         ORDER BY adNum DESC LIMIT ${NEWEST_AD_COUNT}))
     ORDER BY adNum DESC`,
    { segmentKey, sampleNums: JSON.stringify(sampleNums) },
  );
}

/** Values a plate from the ads of every seller but `excludedMailbox`. */
export function valuePlate(db: Db, plate: PlatePriceSubject, excludedMailbox: string | undefined) {
  const candidates = loadCandidates(db, getPlateSegmentKey(plate));
  return estimatePlatePrice(plate, excludeSeller(candidates, excludedMailbox));
}
