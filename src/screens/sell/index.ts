import type { ScreenList } from '../../navigation/screenList';
import { SellScreen } from './SellScreen';

export const sellScreens = {
  SellCar: { component: SellScreen, link: 'sell/car/:id?' },
  SellPlate: { component: SellScreen, link: 'sell/plate/:id?' },
} satisfies ScreenList;
