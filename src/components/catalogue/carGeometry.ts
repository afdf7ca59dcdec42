import type { Trim } from '@sikka/contract/catalogue';
import { bodyShapes } from './bodyShapes';

export type DrawnCar = Pick<Trim, 'bodyType'> &
  Partial<Pick<Trim, 'lengthMm' | 'widthMm' | 'heightMm' | 'wheelbaseMm'>>;

type Point = [x: number, y: number];

const CORNER_MM = 260;
const LARGEST_WHEEL_MM = 840;
/** The nose's share of the length that lies outside the axles. */
const FRONT_OVERHANG = 0.46;
const LONGEST_NOSE_MM = 1020;

/** A path through the corners, each rounded for up to `reach` along its two sides. */
function rounded(corners: Point[], reach: number) {
  const towards = ([x, y]: Point, [toX, toY]: Point = [x, y]) => {
    const share = Math.min(reach / Math.hypot(toX - x, toY - y), 0.5);
    return [x + (toX - x) * share, y + (toY - y) * share];
  };
  return corners
    .map((corner, at) => {
      const [from, to] = [towards(corner, corners[at - 1]), towards(corner, corners[at + 1])];
      return `${at === 0 ? 'M' : 'L'}${from} Q${corner} ${to}`;
    })
    .join(' ');
}

export type CarGeometry = ReturnType<typeof carGeometry>;

/** A body type's shape, stretched to a car's true proportions and drawn `length` points long. */
export function carGeometry(car: DrawnCar, length: number) {
  const shape = bodyShapes[car.bodyType ?? 'sedan'];
  const [typicalLength, typicalWidth, typicalHeight, typicalWheelbase] = shape.typicalMm;
  const lengthMm =
    car.lengthMm ?? (typicalLength * (car.wheelbaseMm ?? typicalWheelbase)) / typicalWheelbase;
  const scale = length / lengthMm;
  const width = (car.widthMm ?? typicalWidth) * scale;
  const height = (car.heightMm ?? typicalHeight) * scale;
  const wheelbase = car.wheelbaseMm
    ? car.wheelbaseMm * scale
    : (length * typicalWheelbase) / typicalLength;

  const level = (percent: number) => height * (1 - percent / 100);
  const path = (corners: string, across: number, roundness = 1) =>
    rounded(
      corners.split(' ').map((corner): Point => {
        const [x = 0, y = 0] = corner.split(',').map(Number);
        return [(across * x) / 100, level(y)];
      }),
      CORNER_MM * scale * roundness,
    );

  const frontAxle = Math.min((length - wheelbase) * FRONT_OVERHANG, LONGEST_NOSE_MM * scale);
  const rearAxle = frontAxle + wheelbase;
  const wheel = Math.min((height * shape.wheel) / 100, LARGEST_WHEEL_MM * scale) / 2;

  function archOver(axle: number) {
    const [radius, sill] = [wheel * 1.18, level(shape.sill)];
    const belowHub = sill - (height - wheel);
    const half = Math.sqrt(radius ** 2 - belowHub ** 2);
    return `L${axle + half},${sill} A${radius},${radius} 0 ${Number(belowHub > 0)} 0 ${axle - half},${sill}`;
  }

  const side = `${path(shape.outline, length)} ${archOver(rearAxle)} ${archOver(frontAxle)} Z`;
  return { shape, length, width, height, frontAxle, rearAxle, wheel, side, level, path };
}
