import type { Generation, Make, Model, Named, Variant } from '@sikka/contract/catalogue';
import { group } from 'd3-array';
import type { Db } from '../core/db';
import type { Phrasebook } from '../language/phrasebook';
import { wordsOf } from '../language/words';
import { buildNameIndex, type CarName } from './names/nameIndex';
import { resolveName, type ResolveOptions } from './names/resolveName';

/** A row stores each of `Lists` as names separated by |. */
type Row<Entry, Lists extends keyof Entry> = Omit<Entry, Lists> & Record<Lists, string | null>;
type ModelKey = Pick<Generation, 'makeName' | 'modelName'>;

export type MakeTree = ReturnType<typeof readMakeTree>;

const splitList = (list: string | null) => list?.split('|') ?? [];

function groupByModel<Child extends ModelKey>(rows: Child[]) {
  const groups = group(rows, row => `${row.makeName}/${row.modelName}`);
  return (makeName: string, modelName: string) => groups.get(`${makeName}/${modelName}`) ?? [];
}

function* readMakes(db: Db) {
  // Read from the leaves up, so that an import which commits in between leaves none without a parent.
  const getGenerations = groupByModel(
    db.all<Generation>(
      'SELECT id, makeName, modelName, name, yearFrom, yearTo FROM generations ORDER BY yearFrom DESC',
    ),
  );
  yield;
  const getVariantRows = groupByModel(
    db.all<ModelKey & Row<Variant, 'aliases' | 'parents' | 'generations'>>(
      'SELECT * FROM variants ORDER BY num',
    ),
  );
  const models = db
    .all<Row<Omit<Model, 'generations' | 'variants'>, 'aliases'>>(
      'SELECT makeName, name, nameAr, aliases, bodyType FROM models ORDER BY num',
    )
    .map((model): Model => ({
      ...model,
      aliases: splitList(model.aliases),
      generations: getGenerations(model.makeName, model.name),
      variants: getVariantRows(model.makeName, model.name).map(row => ({
        name: row.name,
        nameAr: row.nameAr,
        kind: row.kind,
        aliases: splitList(row.aliases),
        parents: splitList(row.parents),
        generations: splitList(row.generations),
      })),
    }));
  yield;
  const modelsByMake = group(models, model => model.makeName);
  return db
    .all<Row<Named, 'aliases'>>('SELECT name, nameAr, aliases FROM makes ORDER BY num')
    .map((make): Make => ({
      ...make,
      aliases: splitList(make.aliases),
      models: modelsByMake.get(make.name) ?? [],
    }));
}

/** The cars that the whole of `typed` is a spelling of. */
function findCars(names: Phrasebook<CarName>, typed: string): CarName[] {
  const words = wordsOf(typed);
  return names.at(words, found => found.length === words.length)?.meanings ?? [];
}

export const readRevision = (db: Db) => db.number('SELECT revision FROM catalogue_state');

/** Like `readMakeTree`, but yields between short steps. */
export function* readMakeTreeInSteps(db: Db) {
  const revision = readRevision(db);
  const makes = yield* readMakes(db);
  const aliasRows = db.all<Record<'id' | 'aliases', string>>(
    'SELECT id, aliases FROM generations WHERE aliases IS NOT NULL',
  );
  const nameIndex = yield* buildNameIndex(
    makes,
    new Map(aliasRows.map(row => [row.id, splitList(row.aliases)])),
  );
  const generations = makes.flatMap(make => make.models).flatMap(model => model.generations);
  const makesByName = new Map(makes.map(make => [make.name, make]));

  const findMake = (typed: string) =>
    makesByName.get(typed) ?? findCars(nameIndex.makes, typed)[0]?.make;

  function findModel(typedMake: string, typedModel: string) {
    const make = findMake(typedMake);
    const model = make?.models.find(({ name }) => name === typedModel);
    if (!make || model) return model;
    const cars = findCars(nameIndex.getModelsOfMake(make), typedModel);
    return cars.length === 1 ? cars[0]?.model : undefined;
  }

  return {
    revision,
    makes,
    nameIndex,
    generations: new Map(generations.map(each => [each.id, each])),
    findMake,
    findModel,
    findModels: (typed: string) => findCars(nameIndex.models, typed),
    findVariants: (typed: string) => findCars(nameIndex.variants, typed),
    resolveName: (text: string, options?: ResolveOptions) => resolveName(nameIndex, text, options),
  };
}

/** The catalogue's names in memory, where every card and search asks for them. */
export function readMakeTree(db: Db) {
  const steps = readMakeTreeInSteps(db);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
