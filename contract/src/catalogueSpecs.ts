import { z } from 'zod';
import { endpoint } from './endpoint';
import { choice, engineL, id, modelYear, text } from './fields';
import { limits } from './limits';
import { catalogueSpecNames, pickSpecProperty, type CatalogueSpecName } from './specs';

/** At most one of the two is set. A seller cannot state them. */
export const accelerationShape = {
  accel0to100s: z.number().nullable().default(null),
  accel0to100sEstimate: z.number().nullable().default(null),
};

const catalogueSpecMask = Object.fromEntries(catalogueSpecNames.map(name => [name, true]));

const catalogueSpecs = z
  .object(pickSpecProperty('replySchema'))
  .pick(catalogueSpecMask as Record<CatalogueSpecName, true>)
  .extend(accelerationShape);
export type CatalogueSpecs = z.output<typeof catalogueSpecs>;

export const catalogueSpecEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/catalogue/specs',
    summary: 'The specs that an ad with these fields takes from the catalogue',
    access: 'public',
    query: z.object({
      makeName: text(limits.nameLength),
      modelName: text(limits.nameLength),
      trimName: text(limits.nameLength).optional(),
      generationId: id.optional(),
      trimId: id.optional(),
      year: modelYear.optional(),
      bodyType: choice('bodyType').optional(),
      fuel: choice('fuel').optional(),
      engineL: engineL.optional(),
    }),
    reply: catalogueSpecs,
  }),
};
