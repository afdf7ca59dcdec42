import {
  VIEWING_RANGE_DAYS,
  type Proposal,
  type ProposalAction,
  type ProposalKind,
} from '@sikka/contract/proposals';
import { DAY } from '@sikka/contract/time';
import type { AdRow } from '../../ads/adRow';
import { Refusal } from '../../core/errors';

const conflictCodes = {
  accepted: 'alreadyAccepted',
  declined: 'alreadyDeclined',
  withdrawn: 'alreadyWithdrawn',
  replaced: 'alreadyReplaced',
  expired: 'alreadyExpired',
};

/** Sellers often pause an ad once they have a buyer, so a paused ad still takes viewings. */
export function requireAvailableAd(ad: AdRow | undefined, kind: ProposalKind) {
  if (ad?.status === 'active' || (ad?.status === 'paused' && kind === 'viewing')) return ad;
  if (ad?.status === 'sold') throw new Refusal(409, 'alreadySold', 'The ad is sold.');
  throw new Refusal(409, 'adUnavailable', 'The ad is paused or removed.');
}

export function requireAllowedAction(
  action: ProposalAction,
  status: Proposal['status'],
  isAuthor: boolean,
) {
  if (action === 'withdraw' && status === 'accepted') return;
  if (status !== 'open') {
    throw new Refusal(409, conflictCodes[status], `Cannot ${action}: the status is "${status}".`);
  }
  if (isAuthor !== (action === 'withdraw')) {
    const message = `Only ${isAuthor ? 'the other member' : 'its author'} can ${action} it.`;
    throw new Refusal(403, 'otherMemberOnly', message);
  }
}

/** The asking price is always enough, even if the seller has cut it below their minimum. */
export const isBelowMinimum = (amountAed: number, ad: AdRow) =>
  amountAed < Math.min(ad.minOfferAed ?? 0, ad.priceAed ?? 0);

export function requireViewingTime(startsAt: number, now: number) {
  if (startsAt > now && startsAt <= now + VIEWING_RANGE_DAYS * DAY) return;
  const message = `startsAt must be within the next ${VIEWING_RANGE_DAYS} days.`;
  throw new Refusal(400, 'viewingTimeRange', message, { startsAt: 'viewingTimeRange' });
}
