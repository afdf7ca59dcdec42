import type { Choice } from '@sikka/contract/vocabulary';
import type { IconName } from '../ui';

export const bodyIcons: Record<Choice<'bodyType'>, IconName> = {
  suv: 'car-estate',
  sedan: 'car-side',
  coupe: 'car-sports',
  hatchback: 'car-hatchback',
  pickup: 'car-pickup',
  convertible: 'car-convertible',
  van: 'van-passenger',
  wagon: 'car-estate',
};
