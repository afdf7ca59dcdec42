import type { UserRow } from '../../accounts/userRow';
import type { AdRow } from '../../ads/adRow';
import type { Context } from '../../feature';
import { fileAutomaticReport, raiseFlag } from '../flags';
import { isNewAccount } from '../risk';
import { checkPhotos } from './checkPhotos';
import type { HiddenItems } from './hiddenItems';
import { checkName } from './impersonation';
import { findPaymentRequest } from './paymentRequest';
import type { MatchedPhoto } from './photoIndex';

const MIN_CHEAP_ADS = 3;
/** A large stock has a few cheap cars by chance, so only this many of the newest ads count. */
const NEWEST_AD_COUNT = 10;

/** Flags an active ad whose VIN or plate another seller offers, once for each pair of ads. */
export function checkDuplicate(context: Context, ad: AdRow) {
  const publicTwinId = context.ads.duplicateOf(ad)?.id;
  const twinId = publicTwinId ?? context.ads.findHiddenCodeDuplicateId(ad);
  if (!twinId) return;
  const isKnown = context.db.get(
    `SELECT 1 FROM reports
     WHERE targetId IN (:id, :twinId) AND twinId IN (:id, :twinId) AND reason = 'duplicate'`,
    { id: ad.id, twinId },
  );
  if (isKnown) return;

  const report = { targetType: 'ad', targetId: ad.id, reason: 'duplicate', twinId } as const;
  // A flag removes the ad from public price guides, which would confirm a guess at a hidden code.
  if (publicTwinId) raiseFlag(context, { ...report, findingKey: twinId });
  else fileAutomaticReport(context, ad.sellerId, report);
}

function checkDescription(context: Context, ad: AdRow) {
  const excerpt = findPaymentRequest(ad.description);
  if (!excerpt) return;
  raiseFlag(context, {
    targetType: 'ad',
    targetId: ad.id,
    reason: 'paymentRequest',
    findingKey: excerpt,
    evidence: { excerpt },
  });
}

function checkPrices(context: Context, seller: UserRow) {
  if (!isNewAccount(seller, context.now())) return;
  const adIds = context.db.column<string>(
    `SELECT id FROM ads WHERE +priceRating = 'tooLow' AND num IN (
       SELECT num FROM ads WHERE sellerId = ? AND status = 'active'
       ORDER BY num DESC LIMIT ${NEWEST_AD_COUNT})`,
    seller.id,
  );
  if (adIds.length < MIN_CHEAP_ADS) return;
  raiseFlag(context, {
    targetType: 'user',
    targetId: seller.id,
    reason: 'cheapAds',
    findingKey: seller.id,
    evidence: { adIds },
  });
}

/** Runs the background checks on an ad. Call it in a transaction. */
export function checkAd(
  context: Context,
  hiddenItems: HiddenItems,
  adId: string,
  photos: MatchedPhoto[],
) {
  const ad = context.ads.find(adId);
  const seller = ad && context.users.find(ad.sellerId);
  if (ad?.status !== 'active' || !seller) return;
  const photosFromHiddenAds = checkPhotos(context, ad, seller, photos);
  hiddenItems.checkAd(ad, seller, photosFromHiddenAds);
  checkDescription(context, ad);
  checkName(context, seller);
  checkPrices(context, seller);
}
