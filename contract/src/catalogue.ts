import { z } from 'zod';
import { endpoint, jsonParam, listOf, pageQuery } from './endpoint';
import { equipmentKeys } from './equipment';
import { choice, id, modelYear, text } from './fields';
import { carFilters, SEARCH_TEXT_LENGTH, type Search } from './filters';
import { limits } from './limits';
import { specFilters } from './specFilters';

const generation = z
  .object({
    id,
    makeName: z.string(),
    modelName: z.string(),
    name: z.string(),
    yearFrom: z.int(),
    /** Null while it is on sale. */
    yearTo: z.int().nullable(),
  })
  .meta({ id: 'Generation' });
export type Generation = z.output<typeof generation>;

const named = z.object({
  name: z.string(),
  nameAr: z.string().nullable(),
  /** Other names that people type. */
  aliases: z.array(z.string()),
});
export type Named = z.output<typeof named>;

/** A version of a model that buyers ask for by name. It may span several trims and generations. */
const variant = named
  .extend({
    /**
     * A `badge` (G 63) replaces the model's name in a title. A `distinctive` name (GTI) implies its
     * model. A `grade` (Limited) means nothing without the model.
     */
    kind: z.enum(['badge', 'distinctive', 'grade']),
    /** The broader variants that include this one: LE and Platinum, for LE Platinum. */
    parents: z.array(z.string()),
    /** The names of the generations that have it. Empty when any may. */
    generations: z.array(z.string()),
  })
  .meta({ id: 'Variant' });
export type Variant = z.output<typeof variant>;

export const isVariantOf = ({ name, parents }: Variant, broaderName: string) =>
  name === broaderName || parents.includes(broaderName);

const model = named
  .extend({
    makeName: z.string(),
    /** The usual body. Null for a model that commonly comes in several. */
    bodyType: choice('bodyType').nullable(),
    /** Newest first. */
    generations: z.array(generation),
    variants: z.array(variant),
  })
  .meta({ id: 'Model' });
export type Model = z.output<typeof model>;

const make = named.extend({ models: z.array(model) }).meta({ id: 'Make' });
export type Make = z.output<typeof make>;

/** Null is "not known". So is equipment that is not listed: it may well be fitted. */
const trim = z.lazy(() =>
  z
    .object({
      id,
      name: z.string(),
      makeName: z.string(),
      modelName: z.string(),
      makeNameAr: z.string().nullable(),
      modelNameAr: z.string().nullable(),
      generation,
      bodyType: choice('bodyType').nullable(),
      fuel: choice('fuel').nullable(),
      transmission: choice('transmission').nullable(),
      drive: choice('drive').nullable(),
      seats: z.int().nullable(),
      engineL: z.number().nullable(),
      cylinders: z.int().nullable(),
      powerHp: z.int().nullable(),
      torqueNm: z.int().nullable(),
      /** As the maker publishes it. */
      accel0to100s: z.number().nullable(),
      /** Computed from power, weight and drive. Null when `accel0to100s` is known. */
      accel0to100sEstimate: z.number().nullable(),
      batteryKwh: z.number().nullable(),
      /** On the battery alone. */
      rangeKm: z.int().nullable(),
      kerbWeightKg: z.int().nullable(),
      lengthMm: z.int().nullable(),
      widthMm: z.int().nullable(),
      heightMm: z.int().nullable(),
      wheelbaseMm: z.int().nullable(),
      equipment: z.array(z.enum(equipmentKeys)),
    })
    .meta({ id: 'Trim' }),
);
export type Trim = z.output<typeof trim>;

const specMatch = generation.extend({
  /** The trims that have all the specs. */
  trimNames: z.array(z.string()),
  /** The generation's active ads that have them too. */
  onSaleCount: z.int(),
});
export type SpecMatch = z.output<typeof specMatch>;

export const coversYear = ({ yearFrom, yearTo }: Generation, year: number) =>
  year >= yearFrom && year <= (yearTo ?? year);

/** The search for a generation's ads. */
export const adsOf = ({ id: generationId, makeName, modelName }: Generation): Search => ({
  kind: 'car',
  filters: { makes: [makeName], models: [modelName], generations: [generationId] },
});

export const catalogueEndpoints = {
  makes: endpoint({
    method: 'GET',
    path: '/catalogue/makes',
    summary: 'Every make with its models and their generations, the most traded first',
    access: 'public',
    query: z.object({
      filters: jsonParam(carFilters)
        .describe('Only the makes and models that these filters name.')
        .optional(),
    }),
    reply: z.object({ items: z.array(make) }),
  }),
  resolve: endpoint({
    method: 'GET',
    path: '/catalogue/resolve',
    summary: 'The make, model, generation and variant that a text names, in either language',
    access: 'public',
    query: z.object({ q: text(SEARCH_TEXT_LENGTH) }),
    reply: z.object({
      makeName: z.string().nullable(),
      modelName: z.string().nullable(),
      variantName: z.string().nullable(),
      /** The generation that the text names, or those that fit its year. Empty with neither. */
      generations: z.array(generation),
      /** The variant's trims, within any generation or year that the text gives. */
      trims: z.array(trim),
      /** The words that are part of no name. */
      leftover: z.string(),
    }),
  }),
  trims: endpoint({
    method: 'GET',
    path: '/catalogue/trims',
    summary: 'Trims with their specs, by a make and model in any spelling and a model year',
    access: 'public',
    query: pageQuery.extend({
      make: text(limits.nameLength).optional(),
      model: text(limits.nameLength).optional(),
      year: modelYear.optional(),
    }),
    reply: listOf(trim),
  }),
  trim: endpoint({
    method: 'GET',
    path: '/catalogue/trims/:id',
    summary: 'One trim',
    access: 'public',
    reply: trim,
  }),
  bySpecs: endpoint({
    method: 'GET',
    path: '/catalogue/generations',
    summary:
      'The generations that have a trim with these specs, and how many such cars are on sale',
    access: 'public',
    query: pageQuery.extend({ filters: jsonParam(specFilters).optional() }),
    reply: listOf(specMatch),
  }),
  onSale: endpoint({
    method: 'GET',
    path: '/catalogue/generations/:id/on-sale',
    summary: "How many of a generation's cars are on sale, and their lowest and highest price",
    access: 'public',
    reply: z.object({ count: z.int(), fromAed: z.int().nullable(), toAed: z.int().nullable() }),
  }),
};
