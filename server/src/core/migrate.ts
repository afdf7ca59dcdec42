import type { Database } from 'better-sqlite3';
import Postgrator from 'postgrator';
import { shippedPath } from '../shippedPath';

/** Applies the numbered SQL files that the database lacks, all of them or none. */
export async function migrate(connection: Database) {
  const migrations = new Postgrator({
    driver: 'sqlite3',
    migrationPattern: shippedPath('migrations/*.sql'),
    newline: 'LF',
    async execQuery(sql) {
      const statement = connection.prepare(sql);
      if (statement.reader) return { rows: statement.all() };
      statement.run();
      return { rows: [] };
    },
    async execSqlScript(sql) {
      connection.exec(sql);
    },
  });

  connection.exec('BEGIN IMMEDIATE');
  try {
    if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
      throw new Error('This database was written by a newer Sikka. Upgrade the server.');
    }
    await migrations.migrate();
    connection.exec('COMMIT');
  } finally {
    if (connection.inTransaction) connection.exec('ROLLBACK');
  }
}
