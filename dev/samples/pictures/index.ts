import type { Choice } from '@sikka/contract/vocabulary';
import sharp from 'sharp';
import { drawCar } from './car';
import { paints } from './paints';
import { shapes, type ShapeName } from './shapes';
import type { Point, Shape } from './shapes/shape';
import { inStudio, type Backdrop } from './studio';
import { moved } from './svg';
import type { WheelDesign } from './wheels';

const WIDTH = 1280;
const HEIGHT = 854;

export type Look = {
  shape: ShapeName;
  color: Choice<'color'>;
  wheels: WheelDesign;
  backdrop: Backdrop;
};

/** Where the camera points, and how many centimetres fit across the picture. */
type Camera = { centre: Point; span: number; mirrored?: boolean };

/** The margin keeps the whole car in view when a card crops the picture to 4:3 or 16:9. */
const wholeCar = ({ length, height }: Shape): Camera => ({
  centre: [length / 2, height * 0.5],
  span: length * 1.22,
});

const cameras = {
  side: wholeCar,
  otherSide: shape => ({ ...wholeCar(shape), mirrored: true }),
  front: ({ height }) => ({ centre: [height * 0.8, height * 0.46], span: height * 2 }),
  wheel: ({ axles, tyreRadius }) => ({
    centre: [axles[1] + 22, tyreRadius * 1.4],
    span: tyreRadius * 6,
    mirrored: true,
  }),
} satisfies Record<string, (shape: Shape) => Camera>;
export type View = keyof typeof cameras;

function drawPicture(look: Look, view: View) {
  const shape = shapes[look.shape];
  const {
    centre: [x, y],
    span,
    mirrored,
  }: Camera = cameras[view](shape);
  const zoom = WIDTH / span;
  const scene = moved(
    `translate(${WIDTH / 2} ${HEIGHT / 2}) scale(${mirrored ? -zoom : zoom} ${-zoom}) translate(${-x} ${-y})`,
    inStudio(drawCar(shape, paints[look.color], look.wheels), shape, look.backdrop),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"
    stroke-linecap="round" stroke-linejoin="round">${scene}</svg>`;
}

/** A studio picture of a car, as a JPEG. */
export const renderPicture = (look: Look, view: View) =>
  sharp(Buffer.from(drawPicture(look, view)))
    .jpeg({ quality: 92, optimiseCoding: false })
    .toBuffer();
