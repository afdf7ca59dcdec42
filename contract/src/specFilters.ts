import { z } from 'zod';
import { equipmentKeys, type Equipment } from './equipment';
import { choice, typedNumber } from './fields';
import type { Choice } from './vocabulary';

/** In `seatCounts`, it stands for this many seats or more. */
export const MAX_SEAT_COUNT = 9;

export const toSeatCount = (seats: number) => Math.min(seats, MAX_SEAT_COUNT);

const powerBound = typedNumber(
  z.number('notANumber').int('notWhole').positive('notPositive').max(1e9, 'tooLarge'),
);

/** The filters that ads and the catalogue's trims share. A car that lacks a spec does not pass. */
export const specFilterShape = {
  seatCounts: z
    .array(z.int().min(1).max(MAX_SEAT_COUNT))
    .max(50)
    .describe(`${MAX_SEAT_COUNT} means that many or more.`),
  cylinderCounts: z.array(z.int().min(1).max(16)).max(50),
  drives: z.array(choice('drive')).max(50),
  powerFrom: powerBound,
  powerTo: powerBound,
  accelerationMax: typedNumber(
    z.number('notANumber').positive('notPositive').max(100, 'tooLarge'),
  ).describe('Seconds from 0 to 100 km/h, published or estimated.'),
  equipment: z.array(z.enum(equipmentKeys, 'notAChoice')).max(50).describe('All are required.'),
};

export const specFilters = z.strictObject(specFilterShape).partial();
export type SpecFilters = z.output<typeof specFilters>;

/** A buyer who asks for the value accepts the key. */
const impliedEquipment: Partial<Record<Equipment, Equipment>> = {
  panoramicRoof: 'sunroof',
  adaptiveCruise: 'cruiseControl',
  surroundCamera: 'rearCamera',
};

/** Every value of the `equipment` filter that a car passes. */
export const expandEquipment = (listed: Equipment[], drive: Choice<'drive'> | null) => [
  ...new Set<Equipment>([
    ...listed,
    ...listed.flatMap(key => impliedEquipment[key] ?? []),
    ...(drive === 'all' ? (['fourWheelDrive'] as const) : []),
  ]),
];
