import type { Ad } from '@sikka/contract/ads';
import { isActiveModerator } from '@sikka/contract/adStatus';
import { getShareUrl } from '@sikka/contract/share';
import { isoTime } from '@sikka/contract/time';
import { maskVin } from '@sikka/contract/vin';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import type { AdRow } from './adRow';
import { getConfirmationDueAt } from './confirmationDueAt';
import { findHiddenCode } from './hiddenCodes';
import { presentSpecs } from './specs';

/** A whole ad, with as much as this viewer may know. */
export function presentAd(context: Context, ad: AdRow, viewer: UserRow | undefined): Ad {
  const { ads, cards, contactAccess, media, now, settings, users } = context;
  const seller = users.get(ad.sellerId);
  const hasPhone = ad.showPhone === 1 && seller.phone !== null;
  const isPhoneShown = hasPhone && ad.status === 'active';
  const access = isPhoneShown || ad.vin ? contactAccess.request(seller, viewer) : undefined;
  const isGranted = access?.status === 'granted';
  const details = {
    description: ad.description,
    language: ad.language,
    media: media.heldBy(ad.id).map(media.present),
    seller: users.toPublic(seller),
    showPhone: hasPhone && access?.status !== 'blocked',
    phone: isPhoneShown && isGranted ? seller.phone : null,
    contactLimitEndsAt:
      access?.status === 'limited' ? isoTime(now() + access.retryAfterMs) : undefined,
    shareUrl: getShareUrl(settings.publicUrl, ad.id),
    minOfferAed: viewer?.id === ad.sellerId ? ad.minOfferAed : null,
    hiddenReason: ad.hiddenReason,
    duplicate: viewer?.id === ad.sellerId && ads.duplicateOf(ad) !== undefined,
    createdAt: isoTime(ad.createdAt),
    updatedAt: isoTime(ad.updatedAt),
    confirmedAt: ad.confirmedAt === null ? null : isoTime(ad.confirmedAt),
    confirmationDueAt: viewer?.id === ad.sellerId ? getConfirmationDueAt(ad) : null,
  };
  if (ad.kind === 'plate') {
    const maySeeHiddenCode = viewer?.id === ad.sellerId || isActiveModerator(viewer);
    return {
      ...cards.ofPlate(ad),
      ...details,
      hideCode: ad.hideCode === 1,
      hiddenCode: maySeeHiddenCode ? findHiddenCode(context.db, ad) : undefined,
    };
  }

  return {
    ...cards.ofCar(ad),
    ...details,
    vin: ad.vin && (isGranted ? ad.vin : maskVin(ad.vin)),
    stockNumber: viewer?.id === ad.sellerId ? ad.stockNumber : null,
    hasLoan: ad.hasLoan === null ? null : ad.hasLoan === 1,
    generationId: ad.generationId,
    trimId: ad.trimId,
    ...presentSpecs(ad),
  };
}
