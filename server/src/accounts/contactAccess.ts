import { DAY } from '@sikka/contract/time';
import type { Core } from '../core/core';
import { createDistinctQuota } from '../core/quota';
import { hasBlockedMailbox } from './hasBlockedMailbox';
import { isOnboarded, type UserRow } from './userRow';
import type { Users } from './users';

const SELLER_RATE = { limit: 300, windowMs: DAY };

type AccessResult =
  { status: 'granted' | 'notMember' | 'blocked' } | { status: 'limited'; retryAfterMs: number };

export type ContactAccess = ReturnType<typeof createContactAccess>;

/** The one rule for who may read a seller's phone number and whole VINs. */
export function createContactAccess(core: Core & { users: Users }) {
  const sellerQuota = createDistinctQuota(core, SELLER_RATE);

  return {
    /** Counts `seller` toward the viewer's allowance, so call it only with something to reveal. */
    request(seller: UserRow, viewer: UserRow | undefined): AccessResult {
      if (viewer?.id === seller.id) return { status: 'granted' };
      if (!viewer || viewer.hiddenReason !== null || !isOnboarded(viewer)) {
        return { status: 'notMember' };
      }
      if (hasBlockedMailbox(core, seller.id, viewer.mailbox)) return { status: 'blocked' };
      if (viewer.role === 'moderator') return { status: 'granted' };
      const retryAfterMs = sellerQuota.consume(viewer.mailbox, seller.id);
      return retryAfterMs > 0 ? { status: 'limited', retryAfterMs } : { status: 'granted' };
    },
  };
}
