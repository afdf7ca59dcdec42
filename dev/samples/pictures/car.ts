import { bodywork, paintGradients } from './bodywork';
import { doorHandle, doorMirror, lamps } from './details';
import { sideWindows, tint } from './glass';
import type { Paint } from './paints';
import type { Shape } from './shapes/shape';
import { box, downwards, fill, inside, stroke } from './svg';
import { wheels, type WheelDesign } from './wheels';

const plastic = downwards('plastic', [0, '#2e323a'], [0.4, '#16181d'], [1, '#0a0b0e']);

export function drawCar(shape: Shape, paint: Paint, wheelDesign: WheelDesign) {
  const {
    axles: [front, rear],
    body,
    fittings = '',
    sill,
  } = shape;
  const underbody = box(front, sill * 0.8, rear - front, 20);
  return [
    paintGradients(paint),
    plastic,
    tint,
    fill(underbody, '#050608'),
    fill(fittings, '#1c1f25'),
    stroke(fittings, '#79828f', 0.5),
    inside('body', body, bodywork(shape, paint), fill(shape.screens, 'url(#tint)'), lamps(shape)),
    sideWindows(shape),
    ...shape.handles.map(doorHandle),
    doorMirror(shape.mirror),
    wheels(shape, wheelDesign),
  ].join('');
}
