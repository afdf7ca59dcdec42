import type { Database } from 'better-sqlite3';
import type { Logger } from 'pino';
import Postgrator from 'postgrator';
import { shippedPath } from '../shippedPath';

const createMigrator = (connection: Database) =>
  new Postgrator({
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

/** Applies the numbered SQL files that the database lacks, all of them or none. */
export async function migrate(connection: Database, log?: Logger) {
  const migrator = createMigrator(connection);
  connection.exec('BEGIN IMMEDIATE');
  try {
    const fromVersion = await migrator.getDatabaseVersion();
    const toVersion = await migrator.getMaxVersion();
    if (fromVersion > toVersion) {
      throw new Error('This database was written by a newer Sikka. Upgrade the server.');
    }
    if (fromVersion < toVersion) log?.info({ fromVersion, toVersion }, 'migrating the database');
    await migrator.migrate();
    connection.exec('COMMIT');
  } finally {
    if (connection.inTransaction) connection.exec('ROLLBACK');
  }
}

export async function requireCurrentSchema(connection: Database) {
  const migrator = createMigrator(connection);
  const actualVersion = await migrator.getDatabaseVersion();
  const expectedVersion = await migrator.getMaxVersion();
  if (actualVersion !== expectedVersion) {
    throw new Error(
      `${connection.name} has schema version ${actualVersion}, but this checkout expects ` +
        `${expectedVersion}. Run the command from the checkout that the server runs from.`,
    );
  }
}
