import { foldName } from '@sikka/contract/text';
import { hash } from 'node:crypto';
import type { Db } from '../core/db';

export const specColumns = [
  ...['bodyType', 'fuel', 'transmission', 'engineL', 'cylinders', 'powerHp', 'accel0to100s'],
  ...['seats', 'drive', 'torqueNm', 'kerbWeightKg', 'batteryKwh', 'rangeKm'],
  ...['lengthMm', 'widthMm', 'heightMm', 'wheelbaseMm', 'equipment'],
];

/** A row of a trims sheet: these four names, the generation's years and the spec columns. */
export type TrimLine = Record<'make' | 'model' | 'generation' | 'trim', string>;

/** A name-based UUID (version 8), so that a trim has the same id in every database and release. */
function idOf(...names: string[]) {
  // "SE+" and "SE" are two trims, although folding drops the sign.
  const key = names.map(name => foldName(name.replaceAll('+', 'plus'))).join('/');
  return hash('sha256', key).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export const idsOf = ({ make, model, generation, trim }: TrimLine) => ({
  generationId: idOf(make, model, generation),
  trimId: idOf(make, model, generation, trim),
});

const STAGED_COLUMNS = [
  ...['make', 'model', 'generation', 'trim', 'generationId', 'trimId', 'yearFrom', 'yearTo'],
  ...specColumns,
];

const STAGE_TRIM = `INSERT INTO staged_trims VALUES (${STAGED_COLUMNS.map(name => `:${name}`)})`;

const SAVE_GENERATIONS = `
  INSERT INTO generations (id, makeName, modelName, name, yearFrom, yearTo, imported)
  SELECT generationId, make, model, generation, yearFrom, yearTo, :imported
  FROM staged_trims ORDER BY rowid
  ON CONFLICT DO UPDATE SET yearFrom = excluded.yearFrom, yearTo = excluded.yearTo, imported = 1
  WHERE :imported`;

const SAVE_TRIMS = `
  INSERT INTO trims (id, generationId, name, imported, ${specColumns})
  SELECT trimId, generationId, trim, :imported, ${specColumns} FROM staged_trims ORDER BY rowid
  ON CONFLICT DO UPDATE SET imported = 1, ${specColumns.map(name => `${name} = excluded.${name}`)}
  WHERE :imported`;

/** Copies `lines` to a temporary table, which does not need the database's write lock. */
export function stageTrims(db: Db, lines: TrimLine[]) {
  db.connection.exec(`DROP TABLE IF EXISTS temp.staged_trims;
    CREATE TEMP TABLE staged_trims (${STAGED_COLUMNS})`);
  for (const line of lines) db.run(STAGE_TRIM, { ...line, ...idsOf(line) });
}

/** An imported line replaces what is there. A shipped one never does. Call it in a transaction. */
export function saveStagedTrims(db: Db, source: 'shipped' | 'imported') {
  const imported = Number(source === 'imported');
  db.run(SAVE_GENERATIONS, { imported });
  db.run(SAVE_TRIMS, { imported });
  db.run('UPDATE catalogue_state SET revision = revision + 1');
  db.connection.exec('DROP TABLE temp.staged_trims');
}
