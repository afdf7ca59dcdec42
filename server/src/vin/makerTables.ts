import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { shippedPath } from '../shippedPath';

const TABLE_DIRECTORY = shippedPath('data/vins');

/** docs/catalogue.md describes the columns. */
type TableRow = Record<
  'make' | 'prefixes' | 'pattern' | 'yearFrom' | 'yearTo' | 'models' | 'trim' | 'flag',
  string
>;

const parseRule = (row: TableRow) => ({
  makeName: row.make,
  prefixes: row.prefixes.split(' '),
  pattern: new RegExp(`^...(?:${row.pattern})`),
  yearFrom: Number(row.yearFrom || 0),
  yearTo: Number(row.yearTo || Infinity),
  modelNames: row.models ? row.models.split('|') : [],
  trimName: row.trim || undefined,
  isFallback: row.flag === 'fallback',
  encodesYear: row.flag !== 'noYear',
});

export type VinRule = ReturnType<typeof parseRule>;

export function readVinRules() {
  return readdirSync(TABLE_DIRECTORY).flatMap(fileName => {
    const csv = readFileSync(join(TABLE_DIRECTORY, fileName), 'utf8');
    return Papa.parse<TableRow>(csv, { header: true, skipEmptyLines: true }).data.map(parseRule);
  });
}
