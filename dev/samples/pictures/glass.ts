import type { Point, Shape } from './shapes/shape';
import { fill, inside, moved, stroke } from './svg';

const SEAT = `M-2 -8 Q-5 -7 -4 -3 L-1 4 Q1 7 4 6 Q7 5 6 1 L4 -6 Q3 -9 -2 -8 Z
  M-7 -14 Q-5 -9 0 -10 Q4 -11 3 -16 L-3 -40 H-19 Z`;

const seat = (at: Point) => moved(`translate(${at})`, fill(SEAT, '#090d13', 0.4));

export function sideWindows({ windows, windowFrame, pillars, headrests, mirror: [x, y] }: Shape) {
  const streak = (offset: number, width: number, opacity: number) =>
    fill(`M${x + offset} ${y - 10} h${width} l50 80 h${-width} Z`, '#dbe9fa', opacity);
  return [
    stroke(windows, '#0a0c10', 4.8, 0.35),
    stroke(windows, windowFrame === 'chrome' ? '#e6ebf1' : '#0a0c10', 4),
    fill(windows, 'url(#tint)'),
    inside(
      'windows',
      windows,
      ...headrests.map(seat),
      stroke(`M${x + 36} ${y - 4} l-6 14`, '#090d13', 3.5, 0.4),
      streak(14, 34, 0.13),
      streak(54, 8, 0.09),
      streak(112, 44, 0.07),
      stroke(pillars, '#080a0e', 9),
    ),
    stroke(windows, '#06080b', 1.6),
  ].join('');
}
