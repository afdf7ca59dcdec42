import type { Generation, Make, Model, Named } from '@sikka/contract/catalogue';
import { foldName } from '@sikka/contract/text';
import type { Db } from '../core/db';

type Stored<Entry> = Omit<Entry, 'aliases' | 'generations'> & { aliases: string | null };

/** Finds an entry by any of its names, in any spelling. A real name wins over an alias. */
function lookUp<Entry extends Named>(entries: Entry[]) {
  const exact = new Map(entries.map(entry => [entry.name, entry]));
  const folded = new Map<string, Entry>();
  for (const entry of entries) {
    for (const alias of [entry.nameAr, ...entry.aliases])
      if (alias) folded.set(foldName(alias), entry);
  }
  for (const entry of entries) folded.set(foldName(entry.name), entry);
  return (typed: string, key?: string) => exact.get(typed) ?? folded.get(key ?? foldName(typed));
}

/** The makes, models and generations in memory, where every card and search asks for them. */
export function readMakeTree(db: Db) {
  // Read from the leaves up, so that an import which commits in between leaves none without a parent.
  const generations = db.all<Generation>(
    'SELECT id, makeName, modelName, name, yearFrom, yearTo FROM generations ORDER BY yearFrom DESC',
  );
  const models = db.all<Stored<Model>>(
    'SELECT makeName, name, nameAr, aliases, bodyType FROM models ORDER BY num',
  );
  const makes = db
    .all<Stored<Named>>('SELECT name, nameAr, aliases FROM makes ORDER BY num')
    .map((make): Make => ({ ...make, aliases: make.aliases?.split('|') ?? [], models: [] }));

  const findMake = lookUp(makes);
  for (const { aliases, ...model } of models) {
    findMake(model.makeName)?.models.push({
      ...model,
      aliases: aliases?.split('|') ?? [],
      generations: [],
    });
  }

  const modelLookUps = new Map(makes.map(make => [make, lookUp(make.models)]));
  function findModel(typedMake: string, typedModel: string) {
    const make = findMake(typedMake);
    return make && modelLookUps.get(make)?.(typedModel);
  }
  for (const each of generations) findModel(each.makeName, each.modelName)?.generations.push(each);

  return {
    makes,
    findMake,
    findModel,
    findModels(typed: string) {
      const key = foldName(typed);
      return [...modelLookUps.values()].flatMap(find => find(typed, key) ?? []);
    },
    generations: new Map(generations.map(each => [each.id, each])),
  };
}
