import type { Metric } from '@sikka/contract/adStats';
import type { IconName } from '../../../components/ui';

export const metricIcons: Record<Metric, IconName> = {
  views: 'eye-outline',
  favourites: 'heart-outline',
  chats: 'chat-outline',
  calls: 'phone-outline',
};
