import type { AdKind } from '@sikka/contract/adFields';
import type { Context } from '../feature';
import { carMarket } from './cars';
import type { Market } from './market';
import { plateMarket } from './plates';

export const createMarkets = (
  context: Pick<Context, 'db' | 'catalogue'>,
): Record<AdKind, Market> => ({ car: carMarket(context), plate: plateMarket });
