import type { ScreenList } from '../../navigation/screenList';
import { MakeScreen } from './MakeScreen';
import { ModelScreen } from './ModelScreen';
import { TrimScreen } from './TrimScreen';

export const catalogueScreens = {
  Make: { component: MakeScreen, link: 'catalogue/:make' },
  Model: { component: ModelScreen, link: 'catalogue/:make/:model' },
  Trim: { component: TrimScreen, link: 'trim/:id' },
} satisfies ScreenList;
