import { foldName } from '@sikka/contract/text';
import type { Db } from '../core/db';
import { readSheet, type SheetRow } from '../sheets/readSheet';
import { readMakeTree } from './makeTree';
import { idsOf, saveTrims, specColumns } from './saveTrims';
import { trimCells, trimSheet, type TrimCells } from './trimSheet';

const NOTHING_KNOWN = Object.fromEntries(
  ['yearFrom', 'yearTo', ...specColumns].map(column => [column, null]),
);

/** Gives names the catalogue's spelling, and adds the makes and models that it lacks. */
function createNamer(db: Db) {
  const { findMake, findModel } = readMakeTree(db);
  const newMakes = new Map<string, string>();
  const newModels = new Map<string, { make: string; model: string }>();

  function spellMake(typed: string) {
    const known = findMake(typed)?.name ?? newMakes.get(foldName(typed));
    if (known) return known;
    db.run('INSERT INTO makes (name) VALUES (?)', typed);
    newMakes.set(foldName(typed), typed);
    return typed;
  }

  function spell(typed: TrimCells) {
    const make = spellMake(typed.make);
    const key = `${make}/${foldName(typed.model)}`;
    const known = findModel(make, typed.model)?.name ?? newModels.get(key)?.model;
    const names = { make, model: known ?? typed.model };
    if (!known) {
      db.run('INSERT INTO models (makeName, name, bodyType) VALUES (:make, :model, :bodyType)', {
        ...names,
        bodyType: typed.bodyType ?? null,
      });
      newModels.set(key, names);
    }
    return names;
  }

  return { spell, newModels };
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

  return db.transaction(() => {
    const countTrims = () => db.number('SELECT count(*) FROM trims');
    const before = countTrims();
    const { spell, newModels } = createNamer(db);
    saveTrims(db, check(db, rows, spell), 'imported');
    const added = countTrims() - before;
    return {
      added,
      updated: rows.length - added,
      newModels: [...newModels.values()].map(({ make, model }) => `${make} ${model}`),
      ignoredHeadings,
    };
  });
}
