import type { Choice } from '@sikka/contract/vocabulary';
import type { ShapeName } from './shapes';
import type { Backdrop } from './studio';
import type { WheelDesign } from './wheels';

type Color = Choice<'color'>;

/** Ads with the same look share their pictures. */
export type Look = { shape: ShapeName; color: Color };

const SMART: WheelDesign[] = ['multiSpoke', 'twinFive', 'turbine'];
const SPORTY: WheelDesign[] = ['forked', 'twinFive'];
const RUGGED: WheelDesign[] = ['sixSpoke', 'turbine', 'twinFive'];

/** Each colour added here is more to render at the first start. */
export const ranges: Record<
  ShapeName,
  { bodyType: Choice<'bodyType'>; wheels: WheelDesign[]; colors: Color[] }
> = {
  largeSuv: {
    bodyType: 'suv',
    wheels: RUGGED,
    colors: ['white', 'black', 'silver', 'beige', 'gold', 'grey', 'brown'],
  },
  luxurySuv: { bodyType: 'suv', wheels: SPORTY, colors: ['white', 'blue', 'black', 'grey'] },
  flagshipSuv: { bodyType: 'suv', wheels: SMART, colors: ['gold', 'white'] },
  crossover: {
    bodyType: 'suv',
    wheels: RUGGED,
    colors: ['silver', 'red', 'blue', 'white', 'green'],
  },
  boxy4x4: { bodyType: 'suv', wheels: SPORTY, colors: ['white', 'green', 'black', 'red', 'beige'] },
  compactSedan: {
    bodyType: 'sedan',
    wheels: SMART,
    colors: ['silver', 'white', 'red', 'grey', 'blue', 'black'],
  },
  executiveSedan: {
    bodyType: 'sedan',
    wheels: SMART,
    colors: ['black', 'silver', 'white', 'blue', 'grey'],
  },
  fastback: { bodyType: 'sedan', wheels: SPORTY, colors: ['white', 'red'] },
  hatchback: { bodyType: 'hatchback', wheels: SMART, colors: ['white', 'red', 'orange'] },
  muscleCoupe: {
    bodyType: 'coupe',
    wheels: SPORTY,
    colors: ['orange', 'blue', 'yellow', 'black', 'other'],
  },
  sportsCoupe: { bodyType: 'coupe', wheels: SPORTY, colors: ['yellow', 'silver'] },
  supercar: { bodyType: 'coupe', wheels: SPORTY, colors: ['orange', 'red'] },
  convertible: { bodyType: 'convertible', wheels: SPORTY, colors: ['red', 'blue'] },
  pickup: { bodyType: 'pickup', wheels: RUGGED, colors: ['blue', 'white', 'black'] },
  van: { bodyType: 'van', wheels: SMART, colors: ['brown', 'silver'] },
  wagon: { bodyType: 'wagon', wheels: SPORTY, colors: ['grey', 'green'] },
};

/** Backdrops that each paint stands out against. */
const flattering: Record<Color, Backdrop[]> = {
  white: ['slate', 'sky'],
  black: ['daylight', 'sand'],
  silver: ['midnight', 'slate'],
  grey: ['sand', 'sky'],
  blue: ['sand', 'daylight'],
  red: ['daylight', 'slate'],
  beige: ['sky', 'slate'],
  brown: ['sand'],
  gold: ['midnight'],
  green: ['daylight', 'sand'],
  orange: ['sky'],
  yellow: ['slate'],
  other: ['daylight'],
};

/** Takes wheels and backdrops in turn, so that a list of one model does not repeat itself. */
export function staging({ shape, color }: Look) {
  const { wheels, colors } = ranges[shape];
  const inTurn = <T>(choices: T[]) => choices[colors.indexOf(color) % choices.length] as T;
  return { wheels: inTurn(wheels), backdrop: inTurn(flattering[color]) };
}
