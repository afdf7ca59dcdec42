import { priceSubject } from '@sikka/contract/prices';
import { isDeepStrictEqual } from 'node:util';
import type { AdChange, AdRow } from '../ads/adRow';
import type { Db } from '../core/db';
import type { Context } from '../feature';
import { isOlderThanSamples } from './candidates';
import { enqueueRatingJobs } from './cars/ratingQueue';
import { getCarAttributes, getCarSegmentKey, getModelKey } from './cars/segments';
import { getPlateSegmentKey } from './plateValuation';

const NO_CAR_ATTRIBUTES = { year: null, mileageKm: null, regionalSpecs: null, trimKey: null };

/** The price guide's inputs for an ad, or undefined unless the ad is active. */
function getActiveListing(ad: AdRow | undefined) {
  if (ad?.status !== 'active') return undefined;
  const subject = priceSubject.safeParse(ad).data;
  const { num: adNum, sellerId, priceAed, variantName, generationId } = ad;
  return subject && { adNum, sellerId, priceAed, variantName, generationId, subject };
}

type Listing = NonNullable<ReturnType<typeof getActiveListing>>;

const getSegmentKey = (subject: Listing['subject']) =>
  subject.kind === 'car'
    ? getCarSegmentKey(getModelKey(subject), subject.year)
    : getPlateSegmentKey(subject);

const canAffectOtherRatings = (db: Db, { subject, adNum, variantName }: Listing) =>
  subject.kind === 'car' &&
  !isOlderThanSamples(db, { adNum, variantName, segmentKey: getSegmentKey(subject) });

function insertListing(db: Db, { subject, ...askingPrice }: Listing, needsRating: boolean) {
  const columns = {
    ...(subject.kind === 'car'
      ? getCarAttributes(subject, askingPrice.variantName)
      : NO_CAR_ATTRIBUTES),
    segmentKey: getSegmentKey(subject),
  };
  db.run(
    `INSERT INTO asking_prices (adNum, segmentKey, sellerId, priceAed, mailbox, isFlagged,
       year, mileageKm, regionalSpecs, trimKey, variantName, generationId, needsRating)
     VALUES (:adNum, :segmentKey, :sellerId, :priceAed,
       (SELECT mailbox FROM users WHERE id = :sellerId),
       EXISTS (SELECT 1 FROM flagged_ads WHERE num = :adNum),
       :year, :mileageKm, :regionalSpecs, :trimKey, :variantName, :generationId, :needsRating)`,
    { ...askingPrice, ...columns, needsRating: Number(needsRating && subject.kind === 'car') },
  );
}

/** Mirrors `changes` in `asking_prices`, and queues the ratings that they may invalidate. */
export function syncAskingPrices({ db, ads }: Context, changes: AdChange[]) {
  const changedListings = changes
    .map(({ before, after }) => ({
      previous: getActiveListing(before),
      current: getActiveListing(after),
      // A new catalogue changes many ads without an edit. Those wait for their segments' jobs.
      isEdit: before?.updatedAt !== after?.updatedAt || before?.priceAed !== after?.priceAed,
    }))
    .filter(({ previous, current }) => !isDeepStrictEqual(previous, current));

  for (const { previous, current, isEdit } of changedListings) {
    if (previous) db.run('DELETE FROM asking_prices WHERE adNum = ?', previous.adNum);
    // Until the rating job runs, no tag is better than the tag of the previous price.
    if (previous && (isEdit || !current)) ads.setPriceRating(previous.adNum, null);
    if (current) insertListing(db, current, isEdit || !previous);
  }
  const segmentKeys = changedListings.flatMap(({ previous, current, isEdit }) =>
    [current, previous]
      .filter(listing => listing !== undefined)
      .filter(listing => !isEdit || canAffectOtherRatings(db, listing))
      .map(listing => getSegmentKey(listing.subject)),
  );
  enqueueRatingJobs(db, segmentKeys);
}

/** Copies from `flagged_ads` whether an ad, or each ad of a seller, is flagged. */
export function syncFlags(db: Db, targetId: string) {
  const segmentKeys = db.column<string>(
    `UPDATE asking_prices SET isFlagged = NOT isFlagged
     WHERE adNum IN (SELECT num FROM ads WHERE id = :targetId
                     UNION ALL SELECT num FROM ads WHERE sellerId = :targetId AND status = 'active')
       AND isFlagged != EXISTS (SELECT 1 FROM flagged_ads WHERE num = adNum)
     RETURNING segmentKey`,
    { targetId },
  );
  enqueueRatingJobs(db, segmentKeys);
}
