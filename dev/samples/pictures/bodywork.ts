import type { Paint } from './paints';
import type { Shape } from './shapes/shape';
import { box, fill, moved, oval, stroke } from './svg';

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
function reflections(shape: Shape, paint: Paint) {
  const { length, height, sill, body } = shape;
  const [front, rear] = shape.axles;
  const [nose, tail] = shape.shoulder;
  const archTop = shape.tyreRadius + archRadius(shape) + 5;
  const waist = (nose + tail) / 2;
  const crease = `M0 ${nose} Q${length * 0.3} ${waist + 9} ${length} ${tail}`;
  const horizon = sill + (waist - sill) * 0.6;
  const scallop = `M${front + 52} ${sill + 17} Q${rear - 110} ${sill + 16} ${rear - 40} ${sill + 32}`;
  return [
    fill(box(0, sill - 6, length, waist - sill), 'url(#flank)'),
    ...[2, 3.5, 5, 6.5, 8, 10, 12, 14, 16, 18].map(rise =>
      fill(
        `${crease} v${rise} Q${length * 0.3} ${waist + 9 + rise} 0 ${nose + rise} Z`,
        paint.light,
        0.065,
      ),
    ),
    fill(`${crease} V${nose - 22} H0 Z`, 'url(#shadeAbove)', 0.8),
    fill(oval(length * 0.44, horizon + 9, length * 0.34, 17), 'url(#sheen)', 0.6),
    fill(
      `M0 ${horizon - 6} C${front - 45} ${horizon - 8} ${front - 45} ${archTop} ${front} ${archTop}
      S${front + 40} ${horizon - 3} ${front + 100} ${horizon - 2} L${rear - 110} ${horizon + 1}
      C${rear - 40} ${horizon + 3} ${rear - 50} ${archTop + 2} ${rear} ${archTop + 2}
      S${rear + 45} ${horizon + 4} ${length} ${horizon + 6} V${sill} H0 Z`,
      'url(#shadeAbove)',
      0.9,
    ),
    fill(`${scallop} Q${length / 2} ${sill + 24} ${front + 52} ${sill + 17} Z`, paint.dark, 0.3),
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
  return [fill(oval(x, shape.tyreRadius + 2, swell * 0.94, swell), 'url(#flare)', 0.7), lip].join(
    '',
  );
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
  const grille = `M0 ${lampY + 6} H${lampX - 1} q2 -12 -1 -19 L0 ${lampY - 15} Z`;
  const intakeEnd = Math.min(38, front - archRadius(shape) - 12);
  const intake = `M8 ${sill + 9} L${intakeEnd} ${sill + 8} q2 0 1.5 3 l-3 14 q-1 3 -4 2 L10 ${sill + 20} Z`;
  const cladding = shape.arches === 'painted' ? 3.5 : 11;
  return [
    fill(shape.face === 'smooth' ? '' : grille, 'url(#plastic)'),
    fill(intake, 'url(#plastic)'),
    fill(shape.blackPanels ?? '', 'url(#plastic)'),
    stroke(`M10 ${sill + 14} L${intakeEnd - 3} ${sill + 15}`, '#aab2bd', 0.9),
    fill(box(0, sill - 6, length, cladding + 6), 'url(#plastic)'),
    fill(
      `M${rear} ${sill + 6} L${length - 44} ${sill + 14} l10 7 H${length} V0 H${rear} Z`,
      'url(#plastic)',
    ),
    stroke(`M${length - 24} ${sill + 28} h19`, '#a3121b', 2),
  ].join('');
}

export const roofPanel = ({ blackRoof, length, height, mirror: [, belt] }: Shape) =>
  blackRoof ? fill(box(-2, belt, length, height - belt), 'url(#plastic)') : '';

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
    roofPanel(shape),
    ...axles.map(x => fill(arch(shape, x), '#050608')),
  ].join('');
}
