import type { ScreenList } from '../../navigation/screenList';
import { SellScreen } from './SellScreen';

export const sellScreens = {
  SellCar: { getComponent: () => SellScreen, link: 'sell/car/:id?' },
  SellPlate: { getComponent: () => SellScreen, link: 'sell/plate/:id?' },
} satisfies ScreenList;
