import type { Notification } from '@sikka/contract/notifications';
import type { IconName } from '../../components/ui';

export const kindIcons: Record<Notification['kind'], IconName> = {
  alert: 'bell-ring-outline',
  summary: 'format-list-bulleted',
  follow: 'account-heart-outline',
  priceDrop: 'trending-down',
  chat: 'chat-outline',
  licence: 'check-decagram-outline',
  viewingReminder: 'calendar-clock-outline',
  availableAgain: 'tag-outline',
  moderation: 'shield-outline',
  partnerHidden: 'shield-alert-outline',
  unconfirmedAds: 'clock-alert-outline',
  reviewInvitation: 'star-plus-outline',
  review: 'star-outline',
  unsupported: 'cellphone-arrow-down',
};
