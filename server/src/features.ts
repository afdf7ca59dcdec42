import { accountsFeature } from './accounts';
import { adsFeature } from './ads';
import type { Context, Feature } from './feature';
import { mediaFeature } from './media';

/** Routes are matched, and events heard, in this order. */
export const allFeatures: ((context: Context) => Feature)[] = [
  mediaFeature,
  adsFeature,
  accountsFeature,
];
