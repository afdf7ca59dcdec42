import { z } from 'zod';
import { adStatuses } from './adStatus';
import { endpoint } from './endpoint';
import { choice, id } from './fields';
import { plainDigits } from './text';

export const VIN_LENGTH = 17;

/** Upper case, without spaces, hyphens or the "I" that import barcodes put in front. */
export function cleanVin(typed: string) {
  const characters = plainDigits(typed)
    .toUpperCase()
    .replace(/[\s\-–]/g, '');
  return characters.length === VIN_LENGTH + 1 ? characters.replace(/^I/, '') : characters;
}

// The check digit is not tested: some cars built for the Gulf do not carry one.
export const vin = z
  .string()
  .overwrite(cleanVin)
  .regex(/^[A-HJ-NPR-Z0-9]*$/, 'vinCharacters')
  .length(VIN_LENGTH, 'vinLength');

export const maskVin = (whole: string) => `${whole.slice(0, -6)}******`;

const vinSpecs = z
  .object({
    makeName: z.string(),
    modelName: z.string(),
    trimName: z.string(),
    year: z.int(),
    bodyType: choice('bodyType'),
    fuel: choice('fuel'),
    transmission: choice('transmission'),
    engineL: z.number(),
  })
  .partial();
export type VinSpecs = z.output<typeof vinSpecs>;

const vinCandidate = z.object({ makeName: z.string(), modelName: z.string() });
export type VinCandidate = z.output<typeof vinCandidate>;

const vinLookup = vinSpecs.extend({
  candidates: z
    .array(vinCandidate)
    .describe('The models that may fit, when `modelName` is missing.')
    .optional(),
});
export type VinLookup = z.output<typeof vinLookup>;

export const vinEndpoints = {
  decode: endpoint({
    method: 'GET',
    path: '/vin/:vin',
    summary: 'The specs that a VIN gives',
    access: 'public',
    reply: vinLookup,
  }),
  ownAds: endpoint({
    method: 'GET',
    path: '/vin/:vin/my-ads',
    summary: 'Your first 20 unsold ads with this VIN, drafts last',
    access: 'account',
    reply: z.object({ items: z.array(z.object({ id, status: z.enum(adStatuses) })) }),
  }),
};
