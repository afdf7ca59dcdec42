import { box, downwards, fill, glow, inside, oval } from './svg';

export const backdrops = {
  daylight: { wall: '#c3ccd8', light: '#ffffff', floor: '#d5dbe4' },
  sand: { wall: '#cdb598', light: '#fff6e6', floor: '#dfcdb5' },
  sky: { wall: '#8fb0d3', light: '#eef7ff', floor: '#bfd0e2' },
  slate: { wall: '#3b4657', light: '#a3b1c6', floor: '#566275' },
  midnight: { wall: '#151a33', light: '#5e6cab', floor: '#2a3152' },
};
export type Backdrop = keyof typeof backdrops;

const ROOM = 500;
const HORIZON = 52;
const REFLECTION_DEPTH = 60;

/** A drawn car, where it stands, and where its tyres meet the floor. */
export type Subject = {
  drawing: string;
  middle: number;
  breadth: number;
  height: number;
  tyres: number[];
};

/** Stands a car on a polished floor before a lit wall. */
export function inStudio({ drawing, middle, breadth, height, tyres }: Subject, backdrop: Backdrop) {
  const { wall, light, floor } = backdrops[backdrop];
  const band = (bottom: number, top: number) => box(middle - ROOM, bottom, 2 * ROOM, top - bottom);
  return [
    glow('lamp', light),
    glow('shadow', '#04060a'),
    downwards('cove', [0, floor, 0], [0.3, floor], [1, floor]),
    downwards('polish', [0, floor, 0.7], [0.55, floor, 0.92], [0.95, floor]),
    fill(band(0, ROOM), wall),
    fill(oval(middle, height * 0.7, breadth / 2 + 150, height * 1.35), 'url(#lamp)'),
    fill(band(0, HORIZON), 'url(#cove)'),
    fill(band(-ROOM, 1), floor),
    inside('floor', band(2 - REFLECTION_DEPTH, 0), '<use href="#car" transform="scale(1 -1)"/>'),
    fill(band(-REFLECTION_DEPTH, 1), 'url(#polish)'),
    fill(oval(middle, 0, breadth * 0.8, 56), 'url(#lamp)', 0.35),
    fill(oval(middle, 2, breadth * 0.72, 28), 'url(#shadow)', 0.4),
    ...[-0.24, 0, 0.24].map(offset =>
      fill(oval(middle + breadth * offset, 6, breadth * 0.37, 13), 'url(#shadow)', 0.8),
    ),
    ...tyres.map(x => fill(oval(x, 0.3, breadth / 11, 3.5), 'url(#shadow)')),
    `<g id="car">${drawing}</g>`,
  ].join('');
}
