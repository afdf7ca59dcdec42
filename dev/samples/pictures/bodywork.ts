import type { Paint } from './paints';
import type { Shape } from './shapes/shape';
import { box, downwards, fill, glow, lengthwise, moved, outwards, oval, stroke } from './svg';

export const paintGradients = ({ light, base, dark }: Paint) =>
  [
    downwards('flank', [0, base], [0.45, base], [1, dark]),
    downwards('rounded', [0, light], [0.45, base], [1, dark]),
    downwards('lightBelow', [0, light, 0], [0.5, light, 0.22], [1, light, 0.75]),
    downwards('lightAbove', [0, light, 0.5], [1, light, 0]),
    downwards('shadeAbove', [0, dark, 0.5], [1, dark, 0]),
    downwards('shadeBelow', [0, dark, 0], [1, dark, 0.6]),
    lengthwise(
      'ends',
      [0, dark, 0.7],
      [0.03, dark, 0.25],
      [0.1, dark, 0],
      [0.88, dark, 0],
      [0.965, dark, 0.28],
      [1, dark, 0.7],
    ),
    lengthwise(
      'glint',
      [0, '#fff', 0],
      [0.25, '#fff', 0.9],
      [0.55, '#fff', 0.4],
      [0.8, '#fff', 0.9],
      [1, '#fff', 0],
    ),
    outwards('flare', [0.62, light, 0.6], [0.72, light, 0.3], [0.85, light, 0.08], [1, light, 0]),
    glow('sheen', light),
    glow('hollow', dark),
  ].join('');

const archRadius = ({ tyreRadius, sill }: Shape) => tyreRadius + sill / 6;

function arch(shape: Shape, x: number, margin = 0) {
  const radius = archRadius(shape) + margin;
  const hub = shape.tyreRadius;
  if (shape.arches !== 'squared') {
    return `M${x - radius} 0 V${hub} a${radius} ${radius} 0 0 0 ${2 * radius} 0 V0`;
  }
  const top = hub + radius;
  const flat = radius * 0.5;
  return `M${x - radius - 8} ${hub - 10} L${x - flat - 10} ${top - 7} q3 7 10 7 H${x + flat}
    q7 0 10 -7 L${x + radius + 8} ${hub - 10}`;
}

/** The studio's lamps and horizon as the panels mirror them. */
function reflections(
  { length, height, axles: [front, rear], shoulder: [nose, tail], sill, body }: Shape,
  paint: Paint,
) {
  const waist = (nose + tail) / 2;
  const crease = `M0 ${nose} Q${length * 0.3} ${waist + 9} ${length} ${tail}`;
  const horizon = sill + (waist - sill) * 0.6;
  const scallop = `M${front + 52} ${sill + 17} Q${rear - 110} ${sill + 16} ${rear - 40} ${sill + 32}`;
  return [
    fill(box(0, sill - 6, length, waist - sill), 'url(#flank)'),
    ...[3, 6, 9, 12, 15, 18].map(rise =>
      fill(
        `${crease} v${rise} Q${length * 0.3} ${waist + 9 + rise} 0 ${nose + rise} Z`,
        paint.light,
        0.1,
      ),
    ),
    fill(`${crease} V${nose - 22} H0 Z`, 'url(#shadeAbove)', 0.8),
    fill(oval(length * 0.44, horizon + 9, length * 0.34, 17), 'url(#sheen)', 0.45),
    fill(
      `M0 ${horizon - 6} Q${front - 40} ${horizon - 4} ${front} ${horizon + 18}
      C${front + 60} ${horizon - 10} ${rear - 90} ${horizon - 6} ${rear} ${horizon + 22}
      Q${rear + 50} ${horizon + 4} ${length} ${horizon + 8} V${sill} H0 Z`,
      'url(#shadeAbove)',
      0.75,
    ),
    fill(`${scallop} v10 H${front + 70} Z`, 'url(#shadeBelow)', 0.8),
    fill(`${scallop} V${sill + 4} H${front + 46} Z`, 'url(#lightAbove)'),
    stroke(crease, 'url(#glint)', 0.8, 0.8),
    fill(oval(length * 0.55, height - 4, length * 0.3, 16), 'url(#sheen)', 0.6),
    moved('translate(0 -2.6)', ...[1.2, 3, 5].map(width => stroke(body, paint.light, width, 0.22))),
  ].join('');
}

function wheelArch(shape: Shape, x: number, paint: Paint) {
  const lip =
    shape.arches === 'painted'
      ? stroke(arch(shape, x, 2), paint.base, 4.5) +
        stroke(arch(shape, x, 2), 'url(#shadeBelow)', 4.5) +
        stroke(arch(shape, x, 4.4), 'url(#lightAbove)', 1)
      : stroke(arch(shape, x, 3), 'url(#plastic)', 7.5) +
        stroke(arch(shape, x, 6), '#fff', 0.6, 0.2);
  const swell = archRadius(shape) * 1.55;
  return [
    fill(oval(x, shape.tyreRadius + 2, swell * 0.94, swell), 'url(#flare)', 0.7),
    lip,
    fill(arch(shape, x), '#050608'),
  ].join('');
}

/** Grille, air intake, sill and diffuser. */
function lowerTrim(shape: Shape) {
  const {
    length,
    axles: [front, rear],
    sill,
    headlamp,
  } = shape;
  const [lampX, lampY] = headlamp.at;
  const intakeEnd = Math.min(38, front - archRadius(shape) - 12);
  const intake = `M8 ${sill + 9} L${intakeEnd} ${sill + 8} q2 0 1.5 3 l-3 14 q-1 3 -4 2 L10 ${sill + 20} Z`;
  const cladding = shape.arches === 'painted' ? 3.5 : 11;
  return [
    fill(`M0 ${lampY + 6} H${lampX - 1} q2 -12 -1 -19 L0 ${lampY - 15} Z`, 'url(#plastic)'),
    fill(intake, 'url(#plastic)'),
    stroke(`M10 ${sill + 14} L${intakeEnd - 3} ${sill + 15}`, '#aab2bd', 0.9),
    fill(box(0, sill - 6, length, cladding + 6), 'url(#plastic)'),
    fill(
      `M${rear} ${sill + 6} L${length - 44} ${sill + 14} l10 7 H${length} V0 H${rear} Z`,
      'url(#plastic)',
    ),
    stroke(`M${length - 24} ${sill + 28} h19`, '#a3121b', 2),
  ].join('');
}

/** Everything on the panels. It spills over the body's outline, so the caller clips it. */
export function bodywork(shape: Shape, paint: Paint) {
  const { body, seams, axles, shoulder } = shape;
  const shutLines = seams + oval(axles[1] + 36, shoulder[1] - 7, 7.5, 6.5);
  return [
    fill(body, paint.base),
    reflections(shape, paint),
    fill(body, 'url(#ends)'),
    moved('translate(0.6 -0.4)', stroke(shutLines, paint.light, 0.5, 0.4)),
    stroke(shutLines, '#05070b', 0.6, 0.55),
    stroke(body, paint.dark, 1.2, 0.7),
    ...axles.map(x => wheelArch(shape, x, paint)),
    lowerTrim(shape),
    ...axles.map(x => fill(arch(shape, x), '#050608')),
  ].join('');
}
