import type { CarFields } from '@sikka/contract/adFields';
import { foldName } from '@sikka/contract/text';
import type { Choice } from '@sikka/contract/vocabulary';
import type { Core } from '../core/core';
import { loadShippedCatalogue } from './shipped';

interface Named {
  name: string;
  nameAr: string | null;
  aliases: string[];
}

export interface Model extends Named {
  makeName: string;
  bodyType: Choice<'bodyType'> | null;
}

export interface Make extends Named {
  models: Model[];
}

type Stored<Entry> = Omit<Entry, 'aliases'> & { aliases: string };
type CarIdentity = Pick<CarFields, 'makeName' | 'modelName' | 'year' | 'generationId' | 'trimId'>;

const withAliases = <Row extends { aliases: string }>(row: Row) => ({
  ...row,
  aliases: row.aliases.split('|').filter(Boolean),
});

/** Finds an entry by any of its names, in any spelling. A real name wins over an alias. */
function lookUp<Entry extends Named>(entries: Entry[]) {
  const exact = new Map(entries.map(entry => [entry.name, entry]));
  const folded = new Map<string, Entry>();
  for (const entry of entries) {
    for (const alias of [entry.nameAr, ...entry.aliases])
      if (alias) folded.set(foldName(alias), entry);
  }
  for (const entry of entries) folded.set(foldName(entry.name), entry);
  return (typed: string) => exact.get(typed) ?? folded.get(foldName(typed));
}

export type Catalogue = ReturnType<typeof createCatalogue>;

export function createCatalogue({ db }: Core) {
  loadShippedCatalogue(db);
  const models = db.all<Stored<Model>>('SELECT * FROM models ORDER BY num').map(withAliases);
  const makes: Make[] = db
    .all<Stored<Named>>('SELECT * FROM makes ORDER BY num')
    .map(make => ({ ...withAliases(make), models: models.filter(m => m.makeName === make.name) }));

  const findMake = lookUp(makes);
  const modelLookUps = new Map(makes.map(make => [make, lookUp(make.models)]));

  function findModel(typedMake: string, typedModel: string) {
    const make = findMake(typedMake);
    return make && modelLookUps.get(make)?.(typedModel);
  }

  return {
    /** Most traded first. The same array until the catalogue changes. */
    makes: () => makes,
    findMake,
    findModel,

    /** Gives a car's typed names the catalogue's spelling, where it knows them. */
    identify: ({ makeName, modelName, generationId, trimId }: CarIdentity) => ({
      makeName: findMake(makeName ?? '')?.name ?? makeName,
      modelName: findModel(makeName ?? '', modelName ?? '')?.name ?? modelName,
      generationId,
      trimId,
    }),
  };
}
