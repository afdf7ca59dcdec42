import { z } from 'zod';
import { choice, id, mileageKm, modelYear, text } from './fields';
import { limits } from './limits';

const name = text(limits.nameLength);

/** The fields of a car that determine its typical price. */
export const carPriceSubject = z.object({
  kind: z.literal('car'),
  makeName: name.min(1, 'required'),
  modelName: name.min(1, 'required'),
  trimName: name.nullable().default(null),
  generationId: id.nullable().default(null),
  year: modelYear,
  mileageKm,
  regionalSpecs: choice('regionalSpecs').nullable().default(null),
});
export type CarPriceSubject = z.output<typeof carPriceSubject>;
