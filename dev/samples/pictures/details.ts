import type { Lamp, Point } from './shapes/shape';
import { downwards, fill, moved, oval, stroke } from './svg';

/** Lamps are drawn 50 by 12, outer end first, and stretched to each shape's size. */
const LENS = 'M0 1 Q14 -1 32 1 Q42 3 50 11 Q26 13 2 12 Q-1 8 0 1 Z';

const HEADLAMP = [
  downwards('clearLens', [0, '#0a0d12'], [0.6, '#2a3442'], [1, '#76859a']),
  fill(LENS, 'url(#clearLens)'),
  stroke(LENS, '#06080b', 0.8),
  ...[10, 21].map(
    x => fill(oval(x, 5, 3.8, 3), '#8fa3bd') + fill(oval(x - 0.4, 5, 2.4, 2), '#f4f9ff'),
  ),
  stroke('M3 10 Q24 10.8 42 9.6 Q37 4.5 30 3.4', '#9cc8ff', 2.8, 0.35),
  stroke('M3 10 Q24 10.8 42 9.6 Q37 4.5 30 3.4', '#fff', 1.2),
].join('');

const TAIL_LAMP = [
  downwards('redLens', [0, '#43040a'], [0.5, '#b00f1b'], [1, '#5a060d']),
  fill(LENS, 'url(#redLens)'),
  stroke(LENS, '#1c0205', 0.8),
  stroke('M2 9 Q22 9.8 41 9', '#ff3b3b', 3, 0.5),
  stroke('M2 9 Q22 9.8 41 9', '#ffa196', 1),
  stroke('M2 4 H28', '#ff5a4f', 1),
].join('');

const lamp =
  (drawing: string) =>
  ({ at, size: [width, height], tilt }: Lamp, facing: 1 | -1) =>
    moved(
      `translate(${at}) scale(${facing} 1) skewY(${tilt}) scale(${width / 50} ${height / 12})`,
      drawing,
    );

export const headlamp = lamp(HEADLAMP);
export const tailLamp = lamp(TAIL_LAMP);

export const roundLamp = (at: Point) =>
  moved(
    `translate(${at})`,
    fill(oval(0, 0, 13), '#0c0e12'),
    fill(oval(0, 0, 10), 'url(#tint)'),
    stroke(oval(0, 0, 9.5), '#9cc8ff', 3.5, 0.35),
    stroke(oval(0, 0, 9.5), '#fff', 1.5),
    fill(oval(0, 0, 4), '#f4f9ff'),
  );

const GRIP = 'M-9 -1.7 H9 Q11.5 0 9 1.9 H-9 Q-11.5 0 -9 -1.7 Z';

export const doorHandle = (at: Point) =>
  moved(
    `translate(${at}) rotate(1.5)`,
    fill(oval(0, -0.5, 9, 6), 'url(#hollow)'),
    moved('translate(0.4 -1.1)', fill(GRIP, '#000', 0.45)),
    fill(GRIP, 'url(#rounded)'),
    stroke('M-8 1.3 H8', '#fff', 0.6, 0.8),
  );

const MIRROR_CAP = 'M1 6 Q2 14 13 15 Q20 15 21 11 L21 4 Q12 1 4 3 Q1 4 1 6 Z';

export const doorMirror = (at: Point) =>
  moved(
    `translate(${at})`,
    fill('M-3 -4 H8 Q14 -3 15 4 H8 Q6 0 -3 0 Z', '#0c0e12'),
    fill(MIRROR_CAP, 'url(#rounded)'),
    stroke(MIRROR_CAP, '#06080b', 0.5, 0.6),
    stroke('M3 6.5 L17 7', '#06080b', 0.9, 0.7),
  );
