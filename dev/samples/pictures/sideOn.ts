import { bodywork } from './bodywork';
import { doorHandle, doorMirror, headlamp, tailLamp } from './details';
import { sideWindows } from './glass';
import type { Paint } from './paints';
import type { Shape } from './shapes/shape';
import { box, fill, inside, stroke } from './svg';
import { wheels, type WheelDesign } from './wheels';

export function drawSideOn(shape: Shape, paint: Paint, wheelDesign: WheelDesign) {
  const { body, fittings = '', sill } = shape;
  const [front, rear] = shape.axles;
  const underbody = box(front, sill * 0.8, rear - front, 20);
  return [
    fill(underbody, '#050608'),
    fill(fittings, '#1c1f25'),
    stroke(fittings, '#4a515c', 0.6),
    inside(
      'body',
      body,
      bodywork(shape, paint),
      fill(shape.screens, 'url(#tint)'),
      headlamp(shape.headlamp, 1),
      tailLamp(shape.tailLamp, -1),
    ),
    sideWindows(shape),
    ...shape.handles.map(doorHandle),
    doorMirror(shape.mirror),
    wheels(shape, wheelDesign),
  ].join('');
}
