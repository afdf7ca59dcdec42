import { z } from 'zod';
import { choice } from './fields';
import { HIDDEN_CODE, plateCode, plateNumber } from './plates';

/** The fields of a plate that determine its typical price. */
export const platePriceSubject = z.object({
  kind: z.literal('plate'),
  emirate: choice('emirate'),
  plateType: choice('plateType').default('car'),
  code: z
    .union([plateCode, z.literal(HIDDEN_CODE)])
    .nullish()
    .describe('If it is omitted or "?", the plate is valued with an average code.'),
  number: plateNumber,
});
export type PlatePriceSubject = z.output<typeof platePriceSubject>;
