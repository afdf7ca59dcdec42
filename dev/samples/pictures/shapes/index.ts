import { compactSedan, executiveSedan, hatchback, van, wagon } from './family';
import { convertible, muscleCoupe, sportsCoupe } from './sports';
import { boxy4x4, crossover, largeSuv, luxurySuv, pickup } from './utility';

export const shapes = {
  boxy4x4,
  compactSedan,
  convertible,
  crossover,
  executiveSedan,
  hatchback,
  largeSuv,
  luxurySuv,
  muscleCoupe,
  pickup,
  sportsCoupe,
  van,
  wagon,
};

export type ShapeName = keyof typeof shapes;
