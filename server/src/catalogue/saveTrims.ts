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

const SAVE_GENERATION = `
  INSERT INTO generations (id, makeName, modelName, name, yearFrom, yearTo, imported)
  VALUES (:generationId, :make, :model, :generation, :yearFrom, :yearTo, :imported)
  ON CONFLICT DO UPDATE SET yearFrom = :yearFrom, yearTo = :yearTo, imported = 1 WHERE :imported`;

const SAVE_TRIM = `
  INSERT INTO trims (id, generationId, name, imported, ${specColumns.join()})
  VALUES (:trimId, :generationId, :trim, :imported, ${specColumns.map(name => `:${name}`).join()})
  ON CONFLICT DO UPDATE SET imported = 1, ${specColumns.map(name => `${name} = :${name}`).join()}
  WHERE :imported`;

/** An imported line replaces what is there. A shipped one never does. */
export function saveTrims(db: Db, lines: TrimLine[], source: 'shipped' | 'imported') {
  for (const line of lines) {
    const row = { ...line, ...idsOf(line), imported: Number(source === 'imported') };
    db.run(SAVE_GENERATION, row);
    db.run(SAVE_TRIM, row);
  }
  db.run('UPDATE catalogue_state SET revision = revision + 1');
}
