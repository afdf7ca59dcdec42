import { priceSubject } from '@sikka/contract/prices';
import { isDeepStrictEqual } from 'node:util';
import type { AdChange, AdRow } from '../ads/adRow';
import type { Db } from '../core/db';
import type { Context } from '../feature';
import { getPlateSegmentKey } from './plateValuation';
import { enqueueRatingJobs } from './ratingJobs';
import { getCarAttributes, getCarSegmentKey, getModelKey } from './segments';

const NO_CAR_ATTRIBUTES = { year: null, mileageKm: null, regionalSpecs: null, trimKey: null };

/** The price guide's inputs for an ad, or undefined unless the ad is active. */
function getActiveListing(ad: AdRow | undefined) {
  if (ad?.status !== 'active') return undefined;
  const subject = priceSubject.safeParse(ad).data;
  const { num: adNum, sellerId, priceAed, variantName, generationId } = ad;
  return subject && { adNum, sellerId, priceAed, variantName, generationId, subject };
}

type Listing = NonNullable<ReturnType<typeof getActiveListing>>;

const IS_FLAGGED_SQL = 'EXISTS (SELECT 1 FROM flagged_ads WHERE num = :adNum)';

function insertListing(db: Db, { subject, ...askingPrice }: Listing) {
  const columns =
    subject.kind === 'car'
      ? {
          ...getCarAttributes(subject),
          segmentKey: getCarSegmentKey(getModelKey(subject), subject.year),
        }
      : { ...NO_CAR_ATTRIBUTES, segmentKey: getPlateSegmentKey(subject) };
  db.run(
    `INSERT INTO asking_prices (adNum, segmentKey, sellerId, priceAed, mailbox, isFlagged,
       year, mileageKm, regionalSpecs, trimKey, variantName, generationId)
     VALUES (:adNum, :segmentKey, :sellerId, :priceAed,
       (SELECT mailbox FROM users WHERE id = :sellerId), ${IS_FLAGGED_SQL},
       :year, :mileageKm, :regionalSpecs, :trimKey, :variantName, :generationId)`,
    { ...askingPrice, ...columns },
  );
}

/** Mirrors `changes` in `asking_prices`, and queues the ratings that they may invalidate. */
export function syncAskingPrices({ db, ads }: Context, changes: AdChange[]) {
  const changedListings = changes
    .map(change => ({
      previous: getActiveListing(change.before),
      current: getActiveListing(change.after),
    }))
    .filter(({ previous, current }) => !isDeepStrictEqual(previous, current));

  for (const { previous, current } of changedListings) {
    if (previous) {
      db.run('DELETE FROM asking_prices WHERE adNum = ?', previous.adNum);
      // Until the rating job runs, no tag is better than the tag of the previous price.
      ads.setPriceRating(previous.adNum, null);
    }
    if (current) insertListing(db, current);
  }
  const cars = changedListings
    .flatMap(({ previous, current }) => [current?.subject, previous?.subject])
    .filter(subject => subject?.kind === 'car');
  if (cars.length > 0) enqueueRatingJobs(db, cars);
}
