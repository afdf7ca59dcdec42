import { priceSubject } from '@sikka/contract/prices';
import { isDeepStrictEqual } from 'node:util';
import type { AdRow } from '../ads/adRow';
import type { Db } from '../core/db';
import type { Events } from '../core/events';
import { enqueueRatingJobs } from './ratingJobs';
import { getCarAttributes, getModelKey, getSegmentKey } from './segments';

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

function deleteListing(db: Db, { adNum }: Listing) {
  db.run('DELETE FROM asking_prices WHERE adNum = ?', adNum);
  // Until the rating job runs, no tag is better than the tag of the previous price.
  db.run('UPDATE ads SET priceRating = NULL WHERE num = ? AND priceRating IS NOT NULL', adNum);
}

/** Mirrors an ad's change in `asking_prices`, and queues the ratings that it may invalidate. */
export function syncAskingPrice(db: Db, { before, after }: Events['adChanged']) {
  const previous = getActiveListing(before);
  const current = getActiveListing(after);
  if (isDeepStrictEqual(previous, current)) return;

  if (previous) deleteListing(db, previous);
  if (current) insertListing(db, current);
  for (const subject of [current?.subject, previous?.subject]) {
    if (subject?.kind === 'car') enqueueRatingJobs(db, getModelKey(subject), subject.year);
  }
}
