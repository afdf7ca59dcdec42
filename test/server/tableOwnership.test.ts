import { rollup } from 'd3-array';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { serverForFile } from '../support/server';

const SOURCE_DIRECTORY = 'server/src';
const WRITE_STATEMENT = /\b(?:INTO|UPDATE|DELETE FROM)\s+([a-z_]+)\b/g;

const server = await serverForFile();

function listWrites(file) {
  const source = readFileSync(join(SOURCE_DIRECTORY, file), 'utf8');
  // Such a file opens a database of its own.
  if (source.includes('new Sqlite(')) return [];
  const [feature] = file.split(sep);
  return [...source.matchAll(WRITE_STATEMENT)].map(([, table]) => ({ table, feature }));
}

test('each table is written by one feature', () => {
  const tables = server.db.column(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const writes = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.ts'))
    .flatMap(listWrites)
    .filter(write => tables.includes(write.table));
  const featuresByTable = rollup(
    writes,
    group => [...new Set(group.map(write => write.feature))],
    write => write.table,
  );

  expect(featuresByTable.get('users')).toEqual(['accounts']);
  expect([...featuresByTable].filter(([, features]) => features.length > 1)).toEqual([]);
});
