import type { ScreenList } from '../../navigation/screenList';
import { CaseScreen } from './CaseScreen';
import { LicenceQueueScreen } from './licences/LicenceQueueScreen';
import { QueueScreen } from './QueueScreen';

export const moderationScreens = {
  Moderation: { getComponent: () => QueueScreen, link: 'moderation' },
  LicenceQueue: { getComponent: () => LicenceQueueScreen, link: 'moderation/licences' },
  Case: { getComponent: () => CaseScreen, link: 'moderation/:targetType/:targetId' },
} satisfies ScreenList;
