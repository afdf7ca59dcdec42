import { compactSedan, executiveSedan, fastback, hatchback, van, wagon } from './family';
import { convertible, muscleCoupe, sportsCoupe, supercar } from './sports';
import { boxy4x4, crossover, flagshipSuv, largeSuv, luxurySuv, pickup } from './utility';

export const shapes = {
  boxy4x4,
  compactSedan,
  convertible,
  crossover,
  executiveSedan,
  fastback,
  flagshipSuv,
  hatchback,
  largeSuv,
  luxurySuv,
  muscleCoupe,
  pickup,
  sportsCoupe,
  supercar,
  van,
  wagon,
};

export type ShapeName = keyof typeof shapes;
