import type { Target } from '@sikka/contract/reports';
import type { UserRow } from './accounts/userRow';
import type { AdChange, AdRow } from './ads/adRow';

/** What one feature tells the others, so that none needs to import its listeners. */
export interface Events {
  /** Emitted for every change to an ad. A bulk change has up to a few hundred `changes`. */
  adsChanged: { changes: AdChange[] };
  /** These ads were checked against a changed catalogue, and their rows stay as they were. */
  adsResolved: { ads: AdRow[] };
  /** A seller was reminded of `adCount` ads, or they were paused. `adId` is set if there is one. */
  adsUnconfirmed: {
    sellerId: string;
    stage: 'reminded' | 'paused';
    adCount: number;
    adId?: string;
  };
  /** The seller named, changed or removed the buyer of a sold ad. */
  buyerChanged: { ad: AdRow; buyerId: string | null; previousBuyerId: string | null };
  reviewCreated: { reviewId: string; authorId: string; sellerId: string };
  /**
   * Someone other than its seller opened an ad. `viewer` is a guest's IP address, or a user's id,
   * whose IP address is then `userAddress`.
   */
  adViewed: { ad: AdRow; viewer: string; userAddress?: string };
  /** A favourite was added (`delta` 1) or removed (-1). `createdAt` is when it was added. */
  favouriteChanged: { adId: string; createdAt: number; delta: 1 | -1 };
  userChanged: { before: UserRow; after: UserRow };
  /** This ad, or this user's ads, may have entered or left the view `flagged_ads`. */
  adFlagsChanged: { targetId: string };
  accountCreated: { user: UserRow };
  /** `user` is the row as it was. The erasure of their data follows, and can take a while. */
  accountDeleted: { user: UserRow };
  sessionEnded: { sessionId: string; userId: string };
  messageSent: {
    conversationId: string;
    seq: number;
    authorId: string;
    recipientId: string;
    kind: 'text' | 'photo' | 'video' | 'file' | 'location';
    body: string | null;
  };
  conversationRead: { conversationId: string; userId: string };
  /** Someone whom the user has chatted with was hidden. */
  partnerHidden: { userId: string; partnerId: string; conversationId: string };
  /** An accepted viewing starts soon. Emitted for each of its two members. */
  viewingDue: { userId: string; conversationId: string; adId: string; startsAt: number };
  /** An ad is no longer reserved. Emitted for each buyer who was waiting. */
  reservationReleased: { userId: string; conversationId: string; adId: string };
  /** A moderator acted on something of `ownerId`'s, who is to be told. */
  moderated: {
    action: 'hide' | 'restore';
    targetType: Target['targetType'];
    targetId: string;
    ownerId: string;
    reason: string;
  };
  /** A buyer got a shop's number for a call or WhatsApp. */
  shopContacted: { sellerId: string; buyerId: string };
  /** `rejectionReason` is null if the trade licence was approved. */
  licenceDecided: { traderId: string; rejectionReason: string | null };
  /** An active ad's `priceRating` changed. That is no edit, so `adsChanged` is not emitted. */
  priceRatingChanged: { ad: AdRow };
  /** An active ad fell below every price that it has had. */
  priceDropped: { ad: AdRow; fromAed: number };
}
