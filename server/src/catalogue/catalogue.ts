import type { CarFields } from '@sikka/contract/adFields';
import { coversYear } from '@sikka/contract/catalogue';
import type { Core } from '../core/core';
import { readMakeTree } from './makeTree';
import { loadShippedCatalogue } from './shipped';

export type { Make, Model } from '@sikka/contract/catalogue';

type CarIdentity = Pick<CarFields, 'makeName' | 'modelName' | 'year' | 'generationId' | 'trimId'>;

export type Catalogue = ReturnType<typeof createCatalogue>;

export function createCatalogue({ db }: Pick<Core, 'db'>) {
  loadShippedCatalogue(db);
  const revision = () => db.number('SELECT revision FROM catalogue_state');
  const read = () => ({ revision: revision(), ...readMakeTree(db) });
  let held = read();
  let justChecked = false;

  /** An import runs in another process. One look for it serves all the rows of a reply. */
  function tree() {
    if (!justChecked) {
      justChecked = true;
      queueMicrotask(() => (justChecked = false));
      if (held.revision !== revision()) held = read();
    }
    return held;
  }

  return {
    /** Most traded first. The same array until the catalogue changes. */
    makes: () => tree().makes,
    findMake: (typed: string) => tree().findMake(typed),
    findModel: (typedMake: string, typedModel: string) => tree().findModel(typedMake, typedModel),
    /** Every make's model that goes by this name. */
    findModels: (typed: string) => tree().findModels(typed),
    findGeneration: (id: string) => tree().generations.get(id),

    /**
     * Gives a car's typed names the catalogue's spelling, where it knows them, and keeps only the
     * links that fit its model and year. The trim decides the generation.
     */
    identify({ makeName, modelName, year, generationId, trimId }: CarIdentity) {
      const { findMake, findModel } = tree();
      const model = findModel(makeName ?? '', modelName ?? '');
      const fitting = (id: unknown) =>
        model?.generations.find(each => each.id === id && (!year || coversYear(each, year)))?.id;
      const ofTrim =
        trimId && fitting(db.column('SELECT generationId FROM trims WHERE id = ?', trimId)[0]);
      return {
        makeName: findMake(makeName ?? '')?.name ?? makeName,
        modelName: model?.name ?? modelName,
        generationId: ofTrim || (fitting(generationId) ?? null),
        trimId: ofTrim ? trimId : null,
      };
    },
  };
}
