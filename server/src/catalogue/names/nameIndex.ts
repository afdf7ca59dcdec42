import type { Generation, Make, Model, Named, Variant } from '@sikka/contract/catalogue';
import { foldName } from '@sikka/contract/text';
import { rollup } from 'd3-array';
import { isEveryday } from '../../language/everyday';
import { phrasebook } from '../../language/phrasebook';

/** A car, identified down to any level. `generation` and `variant` require `model`. */
export interface CarName {
  make: Make;
  model?: Model;
  generation?: Generation;
  variant?: Variant;
}

type ModelName = CarName & { model: Model };
type Entry = readonly [spelling: string, car: CarName];

export type NameIndex =
  ReturnType<typeof buildNameIndex> extends Generator<unknown, infer Index> ? Index : never;

const POPULAR_MAKE_COUNT = 45;
const POPULAR_MODEL_COUNT = 350;
const ENTRIES_PER_STEP = 1000;

/** A chassis code or a nickname, such as Y62 or فتك, as opposed to Mk7 or 300. */
const DISTINCTIVE_GENERATION_NAME = /^[a-z][a-z ]*\d{2,3}[a-z]?$|^\p{sc=Arabic}+$/iu;

const listSpellings = ({ name, nameAr, aliases }: Named) => [name, nameAr ?? [], aliases].flat();

const toEntries = (spellings: string[], car: CarName) =>
  spellings.map((spelling): Entry => [spelling, car]);

const listVariantEntries = (car: ModelName, variants = car.model.variants) =>
  variants.flatMap(variant => toEntries(listSpellings(variant), { ...car, variant }));

/** After its model, a badge needs no letters: the 350 of "ES, 350". */
const listShortBadgeEntries = (car: ModelName) =>
  car.model.variants
    .filter(variant => variant.kind === 'badge')
    .flatMap(variant => toEntries(variant.name.match(/\d\d.*/) ?? [], { ...car, variant }));

/** "Tiggo" stands for the Tiggo 4, 7 and 8. */
function listFamilyEntries(car: ModelName) {
  const familyNames = [car.model.name, car.model.nameAr]
    .flatMap(name => name?.match(/^(\p{L}{4,}) \d$/u)?.[1] ?? [])
    .filter(name => !isEveryday(name.toLowerCase()));
  return toEntries(familyNames, car);
}

/** The catalogue ranks makes, and models within a make. The product ranks all models. */
const sortModelsByRank = (makes: Make[]): ModelName[] =>
  makes
    .flatMap((make, makeRank) =>
      make.models.map((model, rank) => ({ make, model, rank: (makeRank + 1) * (rank + 1) })),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ make, model }) => ({ make, model }));

/** Building a phrasebook for every make and model would delay the server's start. */
function buildOnFirstUse<Key, Value>(build: (key: Key) => Value) {
  const built = new Map<Key, Value>();
  return (key: Key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

function* buildPhrasebookInSteps(entries: Entry[]) {
  const book = phrasebook<CarName>([]);
  for (let start = 0; start < entries.length; start += ENTRIES_PER_STEP) {
    yield;
    entries.slice(start, start + ENTRIES_PER_STEP).forEach(book.addEntry);
  }
  return book;
}

/**
 * The catalogue's spellings, in one phrasebook for each scope. Meanings are most traded first.
 * Yields between short steps.
 */
export function* buildNameIndex(makes: Make[], aliasesByGenerationId: Map<string, string[]>) {
  const listGenerationEntries = (car: ModelName) =>
    car.model.generations.flatMap(generation => {
      // Codes such as KM and ON are also words, so two letters count only when listed as an alias.
      const names = /^[a-z]{2}$/i.test(generation.name) ? [] : [generation.name];
      const aliases = aliasesByGenerationId.get(generation.id) ?? [];
      return toEntries([...names, ...aliases], { ...car, generation });
    });

  /** Every spelling that identifies one of `cars` without the model's name before it. */
  function listModelEntries(cars: ModelName[]) {
    const entries = cars.flatMap(car => {
      const variants = car.model.variants.filter(variant => variant.kind !== 'grade');
      return [...toEntries(listSpellings(car.model), car), ...listVariantEntries(car, variants)];
    });
    // An S550 is a Mercedes before it is a generation of the Mustang.
    const usedKeys = new Set(entries.map(([spelling]) => foldName(spelling)));
    const generationEntries = cars
      .flatMap(listGenerationEntries)
      .filter(([name]) => DISTINCTIVE_GENERATION_NAME.test(name));
    // A code that two models share, such as the Patrol's and Armada's Y62, means the first.
    const firstEntries = rollup(
      generationEntries,
      sharing => sharing.slice(0, 1),
      ([name]) => name,
    );
    const fallbackEntries = [...firstEntries.values(), ...cars.map(listFamilyEntries)]
      .flat()
      .filter(([spelling]) => !usedKeys.has(foldName(spelling)));
    return [...entries, ...fallbackEntries];
  }

  const buildDetailBook = (cars: ModelName[]) =>
    phrasebook([
      ...cars.flatMap(car => listVariantEntries(car)),
      ...cars.flatMap(listShortBadgeEntries),
      ...cars.flatMap(listGenerationEntries),
    ]);

  const listMakeEntries = (listed: Make[]) =>
    listed.flatMap(make => toEntries(listSpellings(make), { make }));

  const cars = sortModelsByRank(makes);
  return {
    makes: yield* buildPhrasebookInSteps(listMakeEntries(makes)),
    models: yield* buildPhrasebookInSteps(listModelEntries(cars)),
    variants: phrasebook(cars.flatMap(car => listVariantEntries(car))),
    fullNames: yield* buildPhrasebookInSteps(
      cars.map(car => [`${car.make.name} ${car.model.name}`, car]),
    ),
    getModelsOfMake: buildOnFirstUse((make: Make) =>
      phrasebook(listModelEntries(make.models.map(model => ({ make, model })))),
    ),
    /** A model's details are its generations and variants. */
    getDetailsOfModel: buildOnFirstUse((model: Model) =>
      buildDetailBook(cars.filter(car => car.model === model)),
    ),
    // An unknown word is likelier to be just a word than a misspelling of a rare car.
    popularMakes: phrasebook(listMakeEntries(makes.slice(0, POPULAR_MAKE_COUNT))),
    popularModels: phrasebook(listModelEntries(cars.slice(0, POPULAR_MODEL_COUNT))),
  };
}
