import { searchKey } from '@sikka/contract/searchEdits';
import Sqlite from 'better-sqlite3';
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from '../../server/src/core/migrate';
import { scratchFolder } from '../support/server';

const toKey = filters => searchKey({ kind: 'car', filters });

/** Stores one user's alerts in a copy of the 0.1.0 database, and returns them as migrated. */
async function migrateAlerts(...filtersList) {
  const directory = scratchFolder();
  const path = join(directory, 'sikka.db');
  copyFileSync('test/fixtures/releases/0.1.0/data/sikka.db', path);
  const db = new Sqlite(path);
  db.exec('DELETE FROM alerts');
  const insertAlert = db.prepare(
    `INSERT INTO alerts (id, userId, kind, filters, searchKey, createdAt)
     SELECT ?, min(id), 'car', ?, ?, 0 FROM users`,
  );
  filtersList.forEach((filters, index) =>
    insertAlert.run(`alert-${index}`, JSON.stringify(filters), toKey(filters)),
  );
  await migrate(db);
  const rows = db.prepare('SELECT filters, searchKey FROM alerts ORDER BY num').all();
  db.close();
  rmSync(directory, { recursive: true });
  return rows.map(row => ({ ...row, filters: JSON.parse(row.filters) }));
}

test.each([
  [['Lexus', 'Toyota'], ['Land Cruiser'], ['Toyota']],
  [
    ['Toyota', 'Kia', 'Mercedes-Benz'],
    ['G-Class', 'Prado'],
    ['Toyota', 'Mercedes-Benz'],
  ],
  [['لكزس', 'TOYOTA'], ['landcruiser'], ['TOYOTA']],
  [
    ['Nissan', 'Toyota'],
    ['Patrol', 'Prado'],
    ['Nissan', 'Toyota'],
  ],
  [
    ['Lexus', 'Toyota', 'Zapp'],
    ['Prado', 'Z-One'],
    ['Lexus', 'Toyota', 'Zapp'],
  ],
])(
  'a 0.1.0 alert for %j and %j keeps its meaning with %j',
  async (makes, models, expectedMakes) => {
    const expected = { makes: expectedMakes, models, priceTo: 90_000 };

    expect(await migrateAlerts({ ...expected, makes })).toEqual([
      { filters: expected, searchKey: toKey(expected) },
    ]);
  },
);

test('an alert that becomes equal to another is kept', async () => {
  const expected = { makes: ['Toyota'], models: ['Prado'] };
  const alerts = await migrateAlerts({ ...expected, makes: ['Toyota', 'Kia'] }, expected);

  expect(alerts.map(alert => alert.filters)).toEqual([expected, expected]);
});
