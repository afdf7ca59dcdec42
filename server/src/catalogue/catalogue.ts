import type { Trim } from '@sikka/contract/catalogue';
import type { Core } from '../core/core';
import { identifyCar, normalizeNames, type StatedCar, type StatedNames } from './identifyCar';
import { matchTrims, type IdentifiedCar } from './matchTrims';
import type { ResolveOptions } from './names/resolveName';
import { deriveSpecs, findSharedValues } from './sharedSpecs';
import { loadShippedCatalogue } from './shipped';
import { createTreeLoader } from './treeLoader';
import { createTrims } from './trims';

type IdentifiedNames = Record<'makeName' | 'modelName' | 'variantName', string | null>;

export type Catalogue = ReturnType<typeof createCatalogue>;

export function createCatalogue({ db, jobs }: Pick<Core, 'db' | 'jobs'>) {
  loadShippedCatalogue(db);
  const { getTree: tree, reloadIfOutdated } = createTreeLoader({ db, jobs });

  const nameLookup = {
    getRevision: () => tree().revision,
    /** Most traded first. The same array until the catalogue changes. */
    makes: () => tree().makes,
    /** The make, model, generation and variant that any text names, and its other words. */
    resolveName: (text: string, options?: ResolveOptions) => tree().resolveName(text, options),
    /** For a parser that calls the resolver's matchers among its own. */
    getNameIndex: () => tree().nameIndex,

    // Each of these looks up one whole name, in any listed spelling.
    findMake: (typed: string) => tree().findMake(typed),
    findModel: (typedMake: string, typedModel: string) => tree().findModel(typedMake, typedModel),
    findModels: (typed: string) => tree().findModels(typed),
    findVariants: (typed: string) => tree().findVariants(typed),
    findGeneration: (id: string) => tree().generations.get(id),

    normalizeNames: (names: StatedNames) => normalizeNames(tree(), names),
    identify: (car: StatedCar) => identifyCar(db, tree(), car),

    /** What a title needs of an identified car's names, in both languages. */
    getTitleNames({ makeName, modelName, variantName }: IdentifiedNames) {
      const make = tree().findMake(makeName ?? '');
      const model = make?.models.find(({ name }) => name === modelName);
      const variant = model?.variants.find(({ name }) => name === variantName);
      return {
        makeName,
        modelName,
        variantName,
        makeNameAr: make?.nameAr ?? null,
        modelNameAr: model?.nameAr ?? null,
        variantNameAr: variant?.nameAr ?? null,
        variantIsBadge: variant?.kind === 'badge',
      };
    },
  };
  const trims = createTrims({ db, catalogue: nameLookup });

  return {
    ...nameLookup,
    reloadIfOutdated,
    /** The specs that an ad for `car` has unless its seller states otherwise. */
    deriveSpecs: (car: IdentifiedCar) => deriveSpecs(matchTrims(tree(), trims, car)),
    findSharedValues: <Field extends keyof Trim>(car: IdentifiedCar, fields: Field[]) =>
      findSharedValues(matchTrims(tree(), trims, car), fields),
  };
}
