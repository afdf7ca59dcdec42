import type { CarFilters } from '@sikka/contract/filters';
import { latestModelYear } from '@sikka/contract/limits';
import { foldName } from '@sikka/contract/text';
import { range } from 'd3-array';
import type { Catalogue } from '../catalogue/catalogue';
import type { Filter } from './market';

type NameFilters = Record<'makes' | 'models' | 'generations', Filter<string[], CarFilters>>;

/** `toKey('model', 'Toyota', 'Land Cruiser')` is `model:toyota:landcruiser`. */
const toKey = (field: string, ...names: (string | null)[]) =>
  [field, ...names.map(name => foldName(name ?? ''))].join(':');

/** The filters by make and model, whether the catalogue knows the name or a seller typed it. */
export function describeNameFilters(catalogue: Catalogue): NameFilters {
  /** The name as typed counts too, for ads listed before the catalogue learnt it. */
  const listMakeSpellings = (typed: string) => [typed, catalogue.findMake(typed)?.name ?? typed];

  /** Every make's model that goes by this name. */
  const toModelKeys = (typed: string) => [
    toKey('modelName', typed),
    ...catalogue.findModels(typed).map(model => toKey('model', model.makeName, model.name)),
  ];

  function toModelYearKeys(generationId: string) {
    const generation = catalogue.findGeneration(generationId);
    if (!generation) return [];
    const { makeName, modelName, yearFrom, yearTo } = generation;
    const years = range(yearFrom, (yearTo ?? latestModelYear()) + 1);
    return years.map(year => toKey('modelYear', makeName, modelName, `${year}`));
  }

  return {
    makes: {
      getEntries: ({ makeName }) => [{ key: toKey('make', makeName), label: makeName ?? '' }],
      toConditions: makes => [
        { keys: makes.flatMap(listMakeSpellings).map(make => toKey('make', make)) },
      ],
      getOptionPrefixes: () => ['make:'],
    },

    models: {
      getEntries: ({ makeName, modelName }) => [
        { key: toKey('model', makeName, modelName), label: modelName ?? '' },
        { key: toKey('modelName', modelName) },
      ],
      toConditions: models => [{ keys: models.flatMap(toModelKeys) }],
      // There are too many models to count before a make is chosen.
      getOptionPrefixes: ({ makes = [] }) =>
        makes.flatMap(listMakeSpellings).map(make => `${toKey('model', make)}:`),
    },

    generations: {
      getEntries: ad => [{ key: toKey('modelYear', ad.makeName, ad.modelName, `${ad.year}`) }],
      toConditions: ids => [{ keys: ids.flatMap(toModelYearKeys) }],
    },
  };
}
