import type { UserRow } from '../accounts/userRow';
import type { AdRow, AdSummary } from '../ads/adRow';

/** What one feature tells the others, so that none needs to import its listeners. */
export interface Events {
  /** No `before` for a new ad, and no `after` for a deleted one. */
  adChanged: { before?: AdRow; after?: AdRow };
  /** These ads are about to be hidden or deleted by one statement, with no `adChanged`. */
  adsWithdrawing: { ads: AdSummary[] };
  /** Someone other than its seller opened an ad. `viewer` is a user's id or a guest's address. */
  adViewed: { ad: AdRow; viewer: string };
  /** A favourite was added (`delta` 1) or removed (-1). `createdAt` is when it was added. */
  favouriteChanged: { adId: string; createdAt: number; delta: 1 | -1 };
  userChanged: { before: UserRow; after: UserRow };
  /** Emitted at least once before the user's row, and all that cascades from it, is deleted. */
  accountDeleting: { user: UserRow };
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
  /** A moderator acted on something of `ownerId`'s, who is to be told. */
  moderated: {
    action: 'hide' | 'restore';
    targetType: 'ad' | 'review' | 'user';
    targetId: string;
    ownerId: string;
    reason: string;
  };
  /** An active ad fell below every price that it has had. */
  priceDropped: { ad: AdRow; fromAed: number };
}

export type Listeners = { [Name in keyof Events]?: (event: Events[Name]) => void };

export type EventBus = ReturnType<typeof createEventBus>;

/** Listeners run at once, inside the emitter's transaction: their writes commit with its own. */
export function createEventBus() {
  const audience: Listeners[] = [];
  return {
    listen: (listeners: Listeners) => audience.push(listeners),
    emit<Name extends keyof Events>(name: Name, event: Events[Name]) {
      for (const listeners of audience) listeners[name]?.(event);
    },
  };
}
