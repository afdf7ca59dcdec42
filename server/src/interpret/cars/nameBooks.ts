import type { Make, Model } from '../../catalogue/catalogue';
import { isEveryday } from '../../language/everyday';
import { phrasebook } from '../../language/phrasebook';

const POPULAR_MAKES = 45;
const POPULAR_MODELS = 350;

const spellings = <Entry extends Make | Model>(entry: Entry) =>
  [entry.name, entry.nameAr ?? [], entry.aliases].flat().map(name => [name, entry] as const);

/** "Tiggo" stands for the Tiggo 4, 7 and 8. */
const familyNames = (model: Model) =>
  [model.name, model.nameAr].flatMap(name => {
    const family = name?.match(/^(\p{L}{4,}) \d$/u)?.[1];
    return family && !isEveryday(family.toLowerCase()) ? [[family, model] as const] : [];
  });

function modelBook(models: Model[]) {
  const own = models.flatMap(spellings);
  const taken = new Set(own.map(([name]) => name));
  return phrasebook([...own, ...models.flatMap(familyNames).filter(([name]) => !taken.has(name))]);
}

/** The catalogue ranks makes, and models within a make. The product ranks all models. */
const mostTradedFirst = (makes: Make[]) =>
  makes
    .flatMap((make, makeRank) =>
      make.models.map((model, modelRank) => ({ model, rank: (makeRank + 1) * (modelRank + 1) })),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ model }) => model);

function compile(makes: Make[]) {
  const models = mostTradedFirst(makes);
  return {
    makes: phrasebook(makes.flatMap(spellings)),
    models: modelBook(models),
    fullNames: phrasebook(models.map(model => [`${model.makeName} ${model.name}`, model])),
    modelsByMake: new Map(makes.map(make => [make.name, modelBook(make.models)])),
    // A stray word is likelier to be just a word than a misspelling of a rare car.
    popularMakes: phrasebook(makes.slice(0, POPULAR_MAKES).flatMap(spellings)),
    popularModels: modelBook(models.slice(0, POPULAR_MODELS)),
  };
}

export type NameBooks = ReturnType<typeof compile>;

const compiled = new WeakMap<Make[], NameBooks>();

/** The catalogue's names as phrasebooks, most traded first. Compiled anew when it changes. */
export function nameBooksOf(makes: Make[]) {
  const books = compiled.get(makes) ?? compile(makes);
  compiled.set(makes, books);
  return books;
}
