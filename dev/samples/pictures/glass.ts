import type { Point, Shape } from './shapes/shape';
import { downwards, fill, inside, moved, stroke } from './svg';

export const tint = downwards(
  'tint',
  [0, '#141b26'],
  [0.25, '#2c3b4e'],
  [0.7, '#46596e'],
  [1, '#1f2a38'],
);

const SEAT = `M-5 -6 Q-8 8 -1 9 Q7 10 7 2 L5 -7 H2 V-10 Q8 -11 7 -18 L2 -40 H-22 L-11 -15
  Q-8 -10 -2 -10 V-7 Z`;

const seat = ([x, y]: Point) => moved(`translate(${x} ${y})`, fill(SEAT, '#090d13', 0.6));

export function sideWindows({ windows, windowFrame, pillars, headrests, mirror: [x, y] }: Shape) {
  const streak = (offset: number, width: number, opacity: number) =>
    fill(`M${x + offset} ${y - 10} h${width} l50 80 h${-width} Z`, '#dbe9fa', opacity);
  return [
    stroke(windows, windowFrame === 'chrome' ? '#e6ebf1' : '#0a0c10', 4),
    fill(windows, 'url(#tint)'),
    inside(
      'windows',
      windows,
      ...headrests.map(seat),
      stroke(`M${x + 30} ${y - 4} l6 15`, '#090d13', 3.5, 0.6),
      streak(14, 34, 0.13),
      streak(54, 8, 0.09),
      streak(112, 44, 0.07),
      stroke(pillars, '#080a0e', 9),
    ),
    stroke(windows, '#06080b', 1.6),
  ].join('');
}
