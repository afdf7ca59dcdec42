import { headlamp, roundLamp } from './details';
import type { Shape } from './shapes/shape';
import { box, fill, inside, moved, stroke } from './svg';

/** The front's measurements, judged from the side's. Here x runs out from the middle of the car. */
export function frontOf(shape: Shape) {
  const { height, sill } = shape;
  const side = 42 + shape.length / 12 + height / 10;
  return {
    height,
    sill,
    side,
    lamps: shape.headlamp.at[1] + 3,
    tyre: side - 14,
    belt: shape.mirror[1],
    roof: side * (shape.arches === 'squared' ? 0.76 : 0.34 + height / 560),
  };
}

const opening = (outline: string) =>
  moved('translate(0 -0.8)', stroke(outline, 'url(#lightBelow)', 1.6)) + fill(outline, '#07080b');

function grille(shape: Shape) {
  const { side, sill, lamps } = frontOf(shape);
  const frame = shape.windowFrame === 'chrome' ? '#d5dbe4' : '#59616d';
  const top = lamps + 10;
  const edge = side * 0.47;
  const outline = `M-2 ${top + 1} Q${edge / 2} ${top + 1} ${edge - 4} ${top - 0.5} q5 -1 4 -6
    l-5 ${27 - (lamps - sill) * 0.85} q-2 -5 -9 -5.5 H-2`;
  const slats = Array.from({ length: 10 }, (_, row) => `M-2 ${top - 4 - row * 5} H${edge}`).join(
    '',
  );
  return [
    opening(outline),
    inside('grille', outline, stroke(slats, '#39404a', 2.2), stroke(slats, frame, 0.7)),
    stroke(outline, frame, 1.8),
  ].join('');
}

function intakes(shape: Shape) {
  const { side, sill } = frontOf(shape);
  const edge = side * 0.45;
  return [
    opening(`M-2 ${sill + 17} H${edge} q4 0 6 -3 l7 -9 H-2 Z`),
    stroke(`M-2 ${sill + 9} H${edge + 6} M-2 ${sill + 13} H${edge + 3}`, '#2a2f37', 1),
    opening(`M${side - 30} ${sill + 8} l-4 9 q-1 3 3 4 l21 6 q3 1 3 -3 l-1 -13 q0 -3 -4 -3 Z`),
    stroke(`M${side - 27} ${sill + 15} l16 2`, '#aab2bd', 1.2),
    fill(box(-2, sill - 4, side + 4, 8), 'url(#plastic)'),
  ].join('');
}

/** Half of the grille and bumper, and one headlamp. */
export function face(shape: Shape) {
  const { side, lamps } = frontOf(shape);
  const features = {
    grille:
      grille(shape) +
      headlamp({ at: [side - 4, lamps + 1], size: [side * 0.47, 12], tilt: -4 }, -1),
    smooth: headlamp({ at: [side - 8, lamps + 3], size: [side * 0.42, 12], tilt: -14 }, -1),
    roundLamps: grille(shape) + roundLamp([side * 0.7, lamps - 3]),
  };
  return intakes(shape) + features[shape.face];
}
