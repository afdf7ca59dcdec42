import type { ScreenList } from '../../navigation/screenList';
import { MakeScreen } from './MakeScreen';
import { ModelScreen } from './ModelScreen';
import { SpecSearchScreen } from './SpecSearchScreen';
import { TrimScreen } from './TrimScreen';

export const catalogueScreens = {
  Make: { getComponent: () => MakeScreen, link: 'catalogue/:make' },
  Model: { getComponent: () => ModelScreen, link: 'catalogue/:make/:model' },
  SpecSearch: { getComponent: () => SpecSearchScreen, link: 'specs' },
  Trim: { getComponent: () => TrimScreen, link: 'trim/:id' },
} satisfies ScreenList;
