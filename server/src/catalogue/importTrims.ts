import { foldName } from '@sikka/contract/text';
import type { Db } from '../core/db';
import { readSheet, type SheetRow } from '../sheets/readSheet';
import { readMakeTree, readRevision, type MakeTree } from './makeTree';
import { idsOf, saveStagedTrims, specColumns, stageTrims } from './saveTrims';
import { trimCells, trimSheet, type TrimCells } from './trimSheet';

const NOTHING_KNOWN = Object.fromEntries(
  ['yearFrom', 'yearTo', ...specColumns].map(column => [column, null]),
);

const INSERT_MAKES = 'INSERT INTO makes (name) SELECT value FROM json_each(?)';
const INSERT_MODELS = `INSERT INTO models (makeName, name, bodyType)
  SELECT value ->> 'make', value ->> 'model', value ->> 'bodyType' FROM json_each(?)`;

/** Gives names the catalogue's spelling, and collects the makes and models that it lacks. */
function createNamer({ findMake, findModel }: MakeTree) {
  const newMakes = new Map<string, string>();
  const newModels = new Map<string, Pick<TrimCells, 'make' | 'model' | 'bodyType'>>();

  function spellMake(typed: string) {
    const known = findMake(typed)?.name ?? newMakes.get(foldName(typed));
    if (known) return known;
    newMakes.set(foldName(typed), typed);
    return typed;
  }

  function spell(typed: TrimCells) {
    const make = spellMake(typed.make);
    const key = `${make}/${foldName(typed.model)}`;
    const known = findModel(make, typed.model)?.name ?? newModels.get(key)?.model;
    const names = { make, model: known ?? typed.model };
    if (!known) newModels.set(key, { ...names, bodyType: typed.bodyType });
    return names;
  }

  return { spell, newMakes, newModels };
}

/** A column that the sheet lacks keeps what the catalogue holds. */
function overStored(db: Db, cells: TrimCells): TrimCells {
  const { generationId, trimId } = idsOf(cells);
  return {
    ...NOTHING_KNOWN,
    ...db.get<object>('SELECT yearFrom, yearTo FROM generations WHERE id = ?', generationId),
    ...db.get<object>(`SELECT ${specColumns.join()} FROM trims WHERE id = ?`, trimId),
    ...cells,
  };
}

const contradictionsIn = ({ yearFrom, yearTo, wheelbaseMm, lengthMm, ...car }: TrimCells) => [
  !yearFrom && 'yearFrom is needed',
  yearFrom && yearTo && yearTo < yearFrom && 'yearTo is before yearFrom',
  wheelbaseMm && lengthMm && wheelbaseMm >= lengthMm && 'wheelbaseMm is not less than lengthMm',
  car.fuel === 'electric' &&
    (car.engineL || car.cylinders) &&
    'an electric car has no engineL or cylinders',
];

function check(db: Db, rows: SheetRow<string>[], spell: ReturnType<typeof createNamer>['spell']) {
  type Seen = Map<string, TrimCells & { line: number }>;
  const [trims, generations]: [Seen, Seen] = [new Map(), new Map()];

  function problemsOf({ line, cells }: SheetRow<string>) {
    const parsed = trimCells.safeParse(cells);
    if (!parsed.success) {
      return parsed.error.issues.map(
        ({ path, message }) => `${path.join()} "${cells[path.join()]}" ${message}`,
      );
    }
    const trim = { ...overStored(db, { ...parsed.data, ...spell(parsed.data) }), line };
    const { generationId, trimId } = idsOf(trim);
    const twin = trims.get(trimId);
    const sibling = generations.get(generationId) ?? trim;
    const yearsDiffer = sibling.yearFrom !== trim.yearFrom || sibling.yearTo !== trim.yearTo;
    trims.set(trimId, twin ?? trim);
    generations.set(generationId, sibling);
    return [
      ...contradictionsIn(trim),
      twin && `the same trim is on line ${twin.line}`,
      yearsDiffer && `the generation has other years on line ${sibling.line}`,
    ].filter(Boolean);
  }

  const problems = rows.flatMap(row => problemsOf(row).map(cause => `Line ${row.line}: ${cause}`));
  if (problems.length > 0) throw new Error([...problems, 'Nothing was imported.'].join('\n'));
  return [...trims.values()];
}

/** Adds and corrects trims from a spreadsheet: all of them, or none with every problem named. */
export async function importTrims(db: Db, bytes: Buffer) {
  const { rows, ignoredHeadings } = await readSheet(bytes, trimSheet);
  if (rows.length === 0) throw new Error('The sheet has no rows below its headings.');

  const tree = readMakeTree(db);
  const { spell, newMakes, newModels } = createNamer(tree);
  stageTrims(db, check(db, rows, spell));

  // A running server blocks on the write lock, so only set-based statements run under it.
  return db.transaction(() => {
    if (readRevision(db) !== tree.revision) {
      throw new Error('Another process changed the catalogue. Nothing was imported. Run it again.');
    }
    const countTrims = () => db.number('SELECT count(*) FROM trims');
    const before = countTrims();
    db.run(INSERT_MAKES, JSON.stringify([...newMakes.values()]));
    db.run(INSERT_MODELS, JSON.stringify([...newModels.values()]));
    saveStagedTrims(db, 'imported');
    const added = countTrims() - before;
    return {
      added,
      updated: rows.length - added,
      newModels: [...newModels.values()].map(({ make, model }) => `${make} ${model}`),
      ignoredHeadings,
    };
  });
}
