import type { ScreenList } from '../../navigation/screenList';
import { CaseScreen } from './CaseScreen';
import { QueueScreen } from './QueueScreen';

export const moderationScreens = {
  Moderation: { getComponent: () => QueueScreen, link: 'moderation' },
  Case: { getComponent: () => CaseScreen, link: 'moderation/:targetType/:targetId' },
} satisfies ScreenList;
