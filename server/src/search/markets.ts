import type { AdKind } from '@sikka/contract/adFields';
import type { Context } from '../feature';
import { describeCarMarket } from './cars';
import type { Market } from './market';
import { plateMarket } from './plates';

/** Builds one of something for cars and one for plates. */
export const forEachMarket = <Built>(
  { catalogue }: Pick<Context, 'catalogue'>,
  build: (market: Market) => Built,
): Record<AdKind, Built> => ({
  car: build(describeCarMarket(catalogue)),
  plate: build(plateMarket),
});
