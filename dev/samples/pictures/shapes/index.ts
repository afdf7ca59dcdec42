import { compactSedan, executiveSedan, fastback, hatchback, van, wagon } from './family';
import { boxy4x4, pickup } from './offRoad';
import { convertible, muscleCoupe, sportsCoupe, supercar } from './sports';
import { crossover, flagshipSuv, largeSuv, luxurySuv } from './suvs';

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
