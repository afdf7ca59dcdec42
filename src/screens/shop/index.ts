import type { ScreenList } from '../../navigation/screenList';
import { EditShopScreen } from './EditShopScreen';
import { LicenceScreen } from './LicenceScreen';

export const shopScreens = {
  EditShop: { getComponent: () => EditShopScreen, link: 'profile/shop' },
  Licence: { getComponent: () => LicenceScreen, link: 'profile/licence' },
} satisfies ScreenList;
