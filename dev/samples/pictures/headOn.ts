import { roofPanel } from './bodywork';
import { doorMirror } from './details';
import { face, frontOf } from './face';
import type { Paint } from './paints';
import type { Shape } from './shapes/shape';
import { box, fill, inside, lengthwise, oval, stroke } from './svg';

function halfOfBody(shape: Shape, paint: Paint) {
  const { side, sill, lamps, belt, roof, height } = frontOf(shape);
  const outline = `M-1 ${sill - 2} H${side - 12} q10 1 11 9 Q${side + 2} ${lamps - 10} ${side - 1} ${lamps + 10}
    Q${side - 3} ${belt - 8} ${side - 13} ${belt} L${roof + 4} ${height - 13} q-4 9 -15 11 Q${roof / 2} ${height} -1 ${height}`;
  const bonnetEdge = `M-2 ${lamps + 16} Q${side * 0.6} ${lamps + 15} ${side - 14} ${lamps + 19}`;
  const bonnetRidge = `M${side * 0.36} ${lamps + 16} Q${side * 0.42} ${belt - 8} ${side * 0.58} ${belt - 1}`;
  const bumper = `M-2 ${sill + 22} Q${side * 0.6} ${sill + 20} ${side} ${sill + 36}`;
  return inside(
    'half',
    outline,
    lengthwise('corner', [0.55, paint.dark, 0], [0.88, paint.dark, 0.25], [1, paint.dark, 0.75]),
    fill(outline, paint.base),
    fill(box(-2, sill - 10, side + 4, lamps), 'url(#flank)'),
    fill(box(-2, lamps + 8, side + 4, belt - lamps - 6), 'url(#lightAbove)'),
    fill(oval(0, lamps + 21, side, 12), 'url(#sheen)', 0.8),
    fill(oval(side * 0.72, lamps - 7, 30, 12), 'url(#sheen)', 0.5),
    fill(oval(0, height, side, 12), 'url(#sheen)'),
    fill(`${bumper} V${sill} H-2 Z`, 'url(#shadeAbove)'),
    stroke(bumper + bonnetRidge, paint.light, 0.7, 0.7),
    fill(`${bonnetRidge} h12 Z`, paint.dark, 0.22),
    stroke(`${bonnetEdge} L${side - 17} ${belt}`, '#05070b', 0.5, 0.55),
    fill(outline, 'url(#corner)'),
    roofPanel(shape),
    face(shape),
  );
}

function windscreen(shape: Shape) {
  const { side, belt, roof, height } = frontOf(shape);
  const glass = `M${17 - side} ${belt + 1} Q0 ${belt + 4} ${side - 17} ${belt + 1} L${roof - 1} ${height - 14}
    q-2 4 -7 5 Q0 ${height - 5} ${8 - roof} ${height - 9} q-5 -1 -7 -5 Z`;
  const rise = (height - belt) * 0.24;
  const seat = (x: number) =>
    stroke(
      `M${x - 14} ${belt + rise - 9} h28 M${x - 4} ${belt + rise + 7} h8`,
      '#090d13',
      14,
      0.35,
    );
  return [
    fill(glass, 'url(#tint)'),
    inside(
      'windscreen',
      glass,
      seat(-35),
      seat(35),
      stroke(oval(36, belt - 4, 17), '#090d13', 3, 0.7),
      stroke(`M-8 ${height - 17} h16 M0 ${height} v-15`, '#090d13', 5, 0.8),
      fill(`M-64 ${belt} h40 l50 80 h-40 Z M-18 ${belt} h9 l50 80 h-9 Z`, '#dbe9fa', 0.12),
    ),
    stroke(glass, '#06080b', 2),
  ].join('');
}

export function drawHeadOn(shape: Shape, paint: Paint) {
  const { side, sill, belt, tyre } = frontOf(shape);
  const treads = [-9, -3.5, 1.5, 7].map(offset => `M${tyre + offset} 1 V50`).join('');
  const half = [
    fill(box(-1, sill * 0.65, tyre, 20), '#050608'),
    fill(`M${tyre - 15} 60 V5 q0 -5 5 -5 h18 q5 0 5 5 V60 Z`, '#191b20'),
    stroke(treads, '#050608', 1),
    doorMirror([side - 14, belt]),
    halfOfBody(shape, paint),
  ].join('');
  return `<g id="nearHalf">${half}</g><use href="#nearHalf" transform="scale(-1 1)"/>${windscreen(shape)}`;
}
