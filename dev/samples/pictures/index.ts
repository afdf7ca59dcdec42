import sharp from 'sharp';
import { staging, type Look } from './looks';
import { materials } from './materials';
import { paints } from './paints';
import { shapes } from './shapes';
import { inStudio } from './studio';
import { moved } from './svg';
import { shoot, type View } from './views';

const WIDTH = 1280;
const HEIGHT = 854;

function drawPicture(look: Look, view: View) {
  const paint = paints[look.color];
  const { wheels, backdrop } = staging(look);
  const { subject, centre, span, mirrored } = shoot(view, shapes[look.shape], paint, wheels);
  const [x, y] = centre;
  const zoom = WIDTH / span;
  const scene = moved(
    `translate(${WIDTH / 2} ${HEIGHT / 2}) scale(${mirrored ? -zoom : zoom} ${-zoom}) translate(${-x} ${-y})`,
    materials(paint),
    inStudio(subject, backdrop),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"
    stroke-linecap="round" stroke-linejoin="round">${scene}</svg>`;
}

export const carPicture = (look: Look, view: View) =>
  sharp(Buffer.from(drawPicture(look, view))).jpeg({ quality: 98, optimiseCoding: false });
