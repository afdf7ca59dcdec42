import { priceSubject } from '@sikka/contract/prices';
import { isDeepStrictEqual } from 'node:util';
import type { AdRow, AdSummary } from '../ads/adRow';
import type { Db } from '../core/db';
import type { Events } from '../core/events';
import { enqueueRatingJobs } from './ratingJobs';
import { getCarAttributes, getSegmentKey, type ModelYear } from './segments';

const NO_CAR_ATTRIBUTES = { year: null, mileageKm: null, regionalSpecs: null, trimKey: null };

/** The price guide's inputs for an ad, or undefined unless the ad is active. */
function getActiveListing(ad: AdRow | undefined) {
  if (ad?.status !== 'active') return undefined;
  const subject = priceSubject.safeParse(ad).data;
  return subject && { adNum: ad.num, sellerId: ad.sellerId, priceAed: ad.priceAed, subject };
}

type Listing = NonNullable<ReturnType<typeof getActiveListing>>;

function insertListing(db: Db, { subject, ...askingPrice }: Listing) {
  db.run(
    `INSERT INTO asking_prices
       (adNum, segmentKey, sellerId, priceAed, year, mileageKm, regionalSpecs, trimKey)
     VALUES
       (:adNum, :segmentKey, :sellerId, :priceAed, :year, :mileageKm, :regionalSpecs, :trimKey)`,
    {
      ...askingPrice,
      ...(subject.kind === 'car' ? getCarAttributes(subject) : NO_CAR_ATTRIBUTES),
      segmentKey: getSegmentKey(subject),
    },
  );
}

function deleteListings(db: Db, adNums: number[]) {
  const params = { adNums: JSON.stringify(adNums) };
  const inAdNums = 'IN (SELECT value FROM json_each(:adNums))';
  db.run(`DELETE FROM asking_prices WHERE adNum ${inAdNums}`, params);
  // Until the rating job runs, no tag is better than the tag of the previous price.
  db.run(
    `UPDATE ads SET priceRating = NULL WHERE num ${inAdNums} AND priceRating IS NOT NULL`,
    params,
  );
}

/** Mirrors an ad's change in `asking_prices`, and queues the ratings that it may invalidate. */
export function syncAskingPrice(db: Db, { before, after }: Events['adChanged']) {
  const previous = getActiveListing(before);
  const current = getActiveListing(after);
  if (isDeepStrictEqual(previous, current)) return;

  if (previous) deleteListings(db, [previous.adNum]);
  if (current) insertListing(db, current);
  const cars = [current?.subject, previous?.subject].filter(subject => subject?.kind === 'car');
  enqueueRatingJobs(db, cars);
}

/** Publishing requires a make, a model and a year. */
const isActiveCar = (ad: AdSummary): ad is AdSummary & ModelYear =>
  ad.kind === 'car' && ad.status === 'active';

/** The set-based form of `syncAskingPrice`, for ads that are hidden or deleted. */
export function deleteAskingPrices(db: Db, ads: AdSummary[]) {
  const adNums = ads.map(ad => ad.num);
  deleteListings(db, adNums);
  enqueueRatingJobs(db, ads.filter(isActiveCar));
}
