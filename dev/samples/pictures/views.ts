import { frontOf } from './face';
import { drawHeadOn } from './headOn';
import type { Paint } from './paints';
import type { Point, Shape } from './shapes/shape';
import { drawSideOn } from './sideOn';
import type { Subject } from './studio';
import type { WheelDesign } from './wheels';

export const views = ['side', 'headOn', 'frontQuarter', 'rearWheel'] as const;
export type View = (typeof views)[number];

/** What the camera sees, where it points, and how many centimetres fit across the picture. */
type Shot = { subject: Subject; centre: Point; span: number; mirrored?: boolean };

export function shoot(view: View, shape: Shape, paint: Paint, wheels: WheelDesign): Shot {
  const { length, height, axles, tyreRadius } = shape;
  if (view === 'headOn') {
    const { side, tyre } = frontOf(shape);
    const drawing = drawHeadOn(shape, paint);
    return {
      subject: { drawing, middle: 0, breadth: 2 * side, height, tyres: [-tyre, tyre] },
      centre: [0, height * 0.48],
      span: 100 + height * 1.8,
    };
  }
  const drawing = drawSideOn(shape, paint, wheels);
  const subject = { drawing, middle: length / 2, breadth: length, height, tyres: axles };
  switch (view) {
    case 'side':
      // The margin keeps the whole car in view when a card crops the picture to 4:3 or 16:9.
      return { subject, centre: [length / 2, height / 2], span: length * 1.22 };
    case 'frontQuarter':
      return {
        subject,
        centre: [height * 0.85, height * 0.48],
        span: height * 2.15,
        mirrored: true,
      };
    case 'rearWheel':
      return {
        subject,
        centre: [length - tyreRadius * 2.4, tyreRadius * 1.5],
        span: tyreRadius * 6.4,
      };
  }
}
