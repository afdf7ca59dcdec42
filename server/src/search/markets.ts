import type { AdKind } from '@sikka/contract/adFields';
import type { Context } from '../feature';
import { carMarket } from './cars';
import type { Market } from './market';
import { createPlateMarket } from './plates';

/** Builds one of something for cars and one for plates. */
export const forEachMarket = <Built>(
  context: Pick<Context, 'db' | 'catalogue'>,
  build: (market: Market) => Built,
): Record<AdKind, Built> => ({
  car: build(carMarket(context)),
  plate: build(createPlateMarket(context)),
});
