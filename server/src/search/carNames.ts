import { coversYear, type Generation, type Model } from '@sikka/contract/catalogue';
import type { CarFilters } from '@sikka/contract/filters';
import { latestModelYear } from '@sikka/contract/limits';
import { foldName } from '@sikka/contract/text';
import { range } from 'd3-array';
import type { Catalogue } from '../catalogue/catalogue';
import type { CarName } from '../catalogue/names/nameIndex';
import type { Filter, ListedAd } from './market';

type NameFilters = Record<
  'makes' | 'excludedMakes' | 'models' | 'generations' | 'variants',
  Filter<string[], CarFilters>
>;

/** `toKey('model', 'Toyota', 'Land Cruiser')` is `model:toyota:landcruiser`. */
const toKey = (field: string, ...names: (string | null)[]) =>
  [field, ...names.map(name => foldName(name ?? ''))].join(':');

const toModelKey = (model: Model) => toKey('model', model.makeName, model.name);
const toVariantKey = (model: Model, name: string) =>
  toKey('variant', model.makeName, model.name, name);

/** The ads known to be of this generation, and those of unknown generation within its years. */
function toGenerationKeys({ id, makeName, modelName, yearFrom, yearTo }: Generation) {
  const years = range(yearFrom, (yearTo ?? latestModelYear()) + 1);
  return [
    toKey('generation', id),
    ...years.map(year => toKey('modelYear', makeName, modelName, `${year}`)),
  ];
}

/** The keys of the narrowest level that `car` names. */
function toCarKeys({ make, model, generation, variant }: CarName) {
  if (!model) return [toKey('make', make.name)];
  if (variant) return [toVariantKey(model, variant.name)];
  return generation ? toGenerationKeys(generation) : [toModelKey(model)];
}

/** The filters by name, whether the catalogue knows the name or a seller typed it. */
export function describeNameFilters(catalogue: Catalogue): NameFilters {
  /** A misspelt model stays as typed in its ad, and is indexed as the model that it resembles. */
  function resolveAd({ makeName, modelName, variantName }: ListedAd) {
    const make = catalogue.findMake(makeName ?? '');
    if (!make || !modelName) return {};
    const model = make.models.find(({ name }) => name === modelName);
    if (!model) return catalogue.resolveName(`${make.name} ${modelName}`, { within: { make } });
    return { model, variant: model.variants.find(({ name }) => name === variantName) };
  }

  /** The name as typed counts too, for ads listed before the catalogue learnt it. */
  const listMakeSpellings = (typed: string) => [typed, catalogue.findMake(typed)?.name ?? typed];

  const toMakeKeys = (makes: string[]) =>
    makes.flatMap(listMakeSpellings).map(name => toKey('make', name));

  /** The cars that the `models` filter means. A stored search may hold "G63" or "Silverado 1500". */
  const resolveModels = ({ makes = [], models = [] }: CarFilters) =>
    models.flatMap((typed): CarName[] => {
      const cars = catalogue.findModels(typed);
      // X7 is the name of a BMW, so Geely's alias X7 counts only when Geely is chosen.
      const hasName = (car: CarName) => foldName(car.model?.name ?? '') === foldName(typed);
      if (cars.some(hasName))
        return cars.filter(car => hasName(car) || makes.includes(car.make.name));
      if (cars.length > 0) return cars;
      const text = makes.length === 1 ? `${makes[0]} ${typed}` : typed;
      const { make, leftover, ...car } = catalogue.resolveName(text, { correctsSpelling: false });
      return make && (car.model || !leftover) ? [{ make, ...car }] : [];
    });

  /**
   * A model narrows only its own make, so the other chosen makes pass whole. A model that the
   * catalogue lists under none of them could be of any, so it narrows them all.
   */
  function listOtherMakeKeys({ makes = [], models = [] }: CarFilters) {
    const makesByModel = models.map(model => {
      const cars = resolveModels({ makes, models: [model] });
      return makes.filter(name => cars.some(car => car.make === catalogue.findMake(name)));
    });
    if (makesByModel.some(names => names.length === 0)) return [];
    return toMakeKeys(makes.filter(name => !makesByModel.flat().includes(name)));
  }

  /** A generation or variant narrows only its own model, so other chosen models and makes pass whole. */
  function listOtherModelKeys(filters: CarFilters, narrowedModels: (Model | undefined)[]) {
    const models = resolveModels(filters).flatMap(car => car.model ?? []);
    const otherModels = models.filter(model => !narrowedModels.includes(model));
    if (otherModels.length === models.length) return [];
    return [...otherModels.map(toModelKey), ...listOtherMakeKeys(filters)];
  }

  function listKnownGenerations(ad: ListedAd) {
    const { model, variant } = resolveAd(ad);
    const generations = model?.generations.filter(each => coversYear(each, ad.year ?? 0)) ?? [];
    const stated = generations.filter(({ id }) => id === ad.generationId);
    if (stated.length > 0) return stated;
    return generations.filter(({ name }) => variant?.generations.includes(name));
  }

  return {
    makes: {
      getEntries: ({ makeName }) => [{ key: toKey('make', makeName), label: makeName ?? '' }],
      toConditions(makes, { models = [] }) {
        // Ads entered as Dodge and "Ram 1500" are stored under Ram, and a stored search follows them.
        const storedMakes = (makes.length === 1 ? models : []).map(
          modelName =>
            catalogue.normalizeNames({ makeName: makes.join(), modelName, trimName: null })
              .makeName ?? '',
        );
        return [{ keys: toMakeKeys([...makes, ...storedMakes]) }];
      },
      getOptionPrefixes: () => ['make:'],
    },

    excludedMakes: {
      toConditions: makes => [{ excludedKeys: toMakeKeys(makes) }],
      getOptionPrefixes: () => ['make:'],
    },

    models: {
      getEntries(ad) {
        const label = resolveAd(ad).model?.name ?? ad.modelName ?? '';
        return [
          { key: toKey('model', ad.makeName, label), label },
          { key: toKey('modelName', ad.modelName) },
        ];
      },
      toConditions(models, filters) {
        const typedKeys = models.map(typed => toKey('modelName', typed));
        const resolvedKeys = resolveModels(filters).flatMap(toCarKeys);
        return [{ keys: [...typedKeys, ...resolvedKeys, ...listOtherMakeKeys(filters)] }];
      },
      // There are too many models to count before a make is chosen.
      getOptionPrefixes: ({ makes = [] }) =>
        makes.flatMap(listMakeSpellings).map(make => `${toKey('model', make)}:`),
    },

    generations: {
      getEntries(ad) {
        const known = listKnownGenerations(ad);
        if (known.length > 0) return known.map(({ id }) => ({ key: toKey('generation', id) }));
        const modelName = resolveAd(ad).model?.name ?? ad.modelName;
        return [{ key: toKey('modelYear', ad.makeName, modelName, `${ad.year}`) }];
      },
      toConditions(ids, filters) {
        const generations = ids.flatMap(id => catalogue.findGeneration(id) ?? []);
        const models = generations.map(each => catalogue.findModel(each.makeName, each.modelName));
        const keys = generations.flatMap(toGenerationKeys);
        return [{ keys: [...keys, ...listOtherModelKeys(filters, models)] }];
      },
    },

    variants: {
      getEntries(ad) {
        const { model, variant } = resolveAd(ad);
        if (!model || !variant) return [];
        const names = [variant.name, ...variant.parents];
        return names.map(name => ({ key: toVariantKey(model, name), label: name }));
      },
      toConditions(names, filters) {
        const cars = names.flatMap(catalogue.findVariants);
        const models = cars.map(car => car.model);
        return [{ keys: [...cars.flatMap(toCarKeys), ...listOtherModelKeys(filters, models)] }];
      },
      getOptionPrefixes: filters =>
        resolveModels(filters).flatMap(({ model }) => (model ? toVariantKey(model, '') : [])),
    },
  };
}
