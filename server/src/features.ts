import { accountsFeature } from './accounts';
import { adsFeature } from './ads';
import { catalogueFeature } from './catalogue';
import { chatFeature } from './chat';
import type { Context, Feature } from './feature';
import { historyFeature } from './history';
import { interpretFeature } from './interpret';
import { mediaFeature } from './media';
import { searchFeature } from './search';
import { vinFeature } from './vin';

/** Routes are matched, and events heard, in this order. */
export const allFeatures: ((context: Context) => Feature)[] = [
  mediaFeature,
  adsFeature,
  // Before any feature that searches when an ad changes.
  searchFeature,
  catalogueFeature,
  accountsFeature,
  chatFeature,
  vinFeature,
  interpretFeature,
  historyFeature,
];
