import { adChanges, type AdKind } from '@sikka/contract/adFields';
import { jsonParam } from '@sikka/contract/endpoint';
import type { ScreenList } from '../../navigation/screenList';
import { SellScreen } from './SellScreen';

const createLink = (kind: AdKind) => ({
  path: `sell/${kind}/:id?`,
  parse: { defaults: (json: string) => jsonParam(adChanges[kind]).safeParse(json).data },
  stringify: { defaults: JSON.stringify },
});

export const sellScreens = {
  SellCar: { getComponent: () => SellScreen, link: createLink('car') },
  SellPlate: { getComponent: () => SellScreen, link: createLink('plate') },
} satisfies ScreenList;
