import type { ScreenList } from '../../navigation/screenList';
import { CaseScreen } from './CaseScreen';
import { QueueScreen } from './QueueScreen';

export const moderationScreens = {
  Moderation: { component: QueueScreen, link: 'moderation' },
  Case: { component: CaseScreen, link: 'moderation/:targetType/:targetId' },
} satisfies ScreenList;
