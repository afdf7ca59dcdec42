import { z } from 'zod';
import type { adKinds } from './adKinds';
import { choice, clearable, id, mileageKm, modelYear, priceAed, text } from './fields';
import { limits } from './limits';
import { plateCode, plateNumber } from './plates';
import { listSpecNames, pickSpecProperty } from './specs';
import { textLanguages } from './textLanguage';
import { vin } from './vin';

export type AdKind = (typeof adKinds)[number];

const sharedFields = {
  priceAed: clearable(priceAed),
  /** A lower offer is declined automatically. */
  minOfferAed: clearable(priceAed),
  description: text(limits.textLength),
  /** Whether signed-in buyers get the seller's phone number. */
  showPhone: z.boolean(),
};

/** What a seller states about a car. Null is "not stated". */
export const carFields = z.strictObject({
  ...sharedFields,
  vin: clearable(vin),
  stockNumber: clearable(text(limits.nameLength)),
  makeName: clearable(text(limits.nameLength)),
  modelName: clearable(text(limits.nameLength)),
  trimName: clearable(text(limits.nameLength)),
  generationId: clearable(id),
  trimId: clearable(id),
  year: clearable(modelYear),
  mileageKm: clearable(mileageKm),
  city: clearable(choice('city')),
  hasLoan: z.boolean().nullable(),
  ...pickSpecProperty('inputSchema'),
});
export type CarFields = z.output<typeof carFields>;

export const plateFields = z.strictObject({
  ...sharedFields,
  emirate: clearable(choice('emirate')),
  plateType: choice('plateType'),
  code: plateCode.nullable(),
  hideCode: z.boolean(),
  number: clearable(plateNumber),
});
export type PlateFields = z.output<typeof plateFields>;

/** The photos in order, cover first, and at most one video. */
const mediaKeys = z.array(id).max(limits.photosPerAd + 1, 'tooManyPhotos');

const language = z
  .enum(textLanguages, 'notAChoice')
  .describe('Has no effect: the server detects the language of `description`.');

export const adChanges = {
  car: carFields.extend({ kind: z.literal('car'), mediaKeys, language }).partial(),
  plate: plateFields
    .extend({ kind: z.literal('plate'), mediaKeys: mediaKeys.max(0), language })
    .partial(),
};
export type AdChanges = z.output<(typeof adChanges)[AdKind]>;

const neededToPublish = {
  car: [
    'vin',
    'makeName',
    'modelName',
    'year',
    ...listSpecNames(spec => spec.isRequired),
    'priceAed',
    'mileageKm',
    'city',
  ],
  plate: ['emirate', 'code', 'number', 'priceAed'],
} as const;

type NeededField = (typeof neededToPublish)[AdKind][number];

/** What keeps an ad from being published, as problem codes by field. Empty when it is complete. */
export function publishProblems(
  ad: { kind: AdKind } & Partial<Record<NeededField, unknown>>,
  photoCount: number,
): Record<string, string> {
  const missing = neededToPublish[ad.kind].filter(field => (ad[field] ?? null) === null);
  return {
    ...(ad.kind === 'car' && photoCount === 0 && { mediaKeys: 'photoRequired' }),
    ...Object.fromEntries(missing.map(field => [field, 'required'])),
  };
}
