import type { Switches } from '@sikka/contract/notifications';
import type { Notice } from './notice';

interface KindPolicy {
  /** Without one, the kind cannot be switched off. */
  switchName?: keyof Switches;
  /**
   * True for what concerns the user's own chats and ads. It is evicted last, pushed first, sent
   * even if its ad is off sale, and e-mailed by default.
   */
  isImportant: boolean;
}

export const kindPolicies: Record<Notice['kind'], KindPolicy> = {
  alert: { switchName: 'alerts', isImportant: false },
  summary: { switchName: 'alerts', isImportant: false },
  follow: { switchName: 'follows', isImportant: false },
  priceDrop: { switchName: 'priceDrops', isImportant: false },
  chat: { switchName: 'chats', isImportant: true },
  viewingReminder: { switchName: 'chats', isImportant: true },
  availableAgain: { switchName: 'chats', isImportant: true },
  moderation: { isImportant: true },
  partnerHidden: { isImportant: true },
  unconfirmedAds: { isImportant: true },
  reviewInvitation: { isImportant: true },
  review: { isImportant: true },
  licence: { isImportant: true },
};
