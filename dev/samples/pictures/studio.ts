import type { Shape } from './shapes/shape';
import { box, downwards, fill, glow, inside, outwards, oval } from './svg';

export const backdrops = {
  daylight: { wall: '#c3ccd8', light: '#ffffff', floor: '#d5dbe4' },
  sand: { wall: '#cdb598', light: '#fff6e6', floor: '#dfcdb5' },
  sky: { wall: '#8fb0d3', light: '#eef7ff', floor: '#bfd0e2' },
  slate: { wall: '#3b4657', light: '#a3b1c6', floor: '#566275' },
  midnight: { wall: '#151a33', light: '#5e6cab', floor: '#2a3152' },
};
export type Backdrop = keyof typeof backdrops;

const HORIZON = 52;
const REFLECTION_DEPTH = 60;

/** Stands a drawn car on a polished floor before a lit wall. */
export function inStudio(
  car: string,
  { length, height, axles, tyreRadius }: Shape,
  backdrop: Backdrop,
) {
  const { wall, light, floor } = backdrops[backdrop];
  const middle = length / 2;
  const band = (bottom: number, top: number) => box(-length, bottom, 3 * length, top - bottom);
  return [
    glow('lamp', light),
    outwards(
      'shadow',
      [0, '#05070c'],
      [0.62, '#05070c', 0.85],
      [0.84, '#05070c', 0.3],
      [1, '#05070c', 0],
    ),
    downwards('cove', [0, floor, 0], [0.3, floor], [1, floor]),
    downwards('polish', [0, floor, 0.7], [0.55, floor, 0.92], [0.95, floor]),
    fill(band(0, length), wall),
    fill(oval(middle, height * 0.7, length * 0.8, length * 0.46), 'url(#lamp)'),
    fill(band(0, HORIZON), 'url(#cove)'),
    fill(band(-length, 1), floor),
    inside('floor', band(2 - REFLECTION_DEPTH, 0), '<use href="#car" transform="scale(1 -1)"/>'),
    fill(band(-REFLECTION_DEPTH, 1), 'url(#polish)'),
    fill(oval(middle, 0, length * 0.8, 56), 'url(#lamp)', 0.35),
    fill(oval(middle, 4, length * 0.58, 20), 'url(#shadow)', 0.22),
    fill(oval(middle, 5, length * 0.52, 11), 'url(#shadow)', 0.8),
    ...axles.map(x => fill(oval(x, 0.5, tyreRadius, 3), 'url(#shadow)')),
    `<g id="car">${car}</g>`,
  ].join('');
}
