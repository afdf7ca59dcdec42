import { MB } from '@sikka/contract/limits';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { migrate, requireCurrentSchema } from './migrate';

export const databasePath = (dataDir: string) => join(dataDir, 'sikka.db');

export type Db = ReturnType<typeof createDb>;

export function requireDatabaseFile(dataDir: string) {
  if (!existsSync(databasePath(dataDir))) {
    throw new Error(`${databasePath(dataDir)} does not exist. Check DATA_DIR.`);
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function openDatabase(
  dataDir: string,
  { readonly = false, log }: { readonly?: boolean; log?: Logger } = {},
) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = createDb(new Sqlite(databasePath(dataDir), { readonly }));
  if (!readonly) await migrate(db.connection, log);
  return db;
}

/** For the operator's commands, which must not change the schema under a running server. */
export async function openExistingDatabase(dataDir: string) {
  requireDatabaseFile(dataDir);
  const connection = new Sqlite(databasePath(dataDir));
  await requireCurrentSchema(connection);
  return createDb(connection);
}

/** SQL is written where it is used, and prepared once. */
function createDb(connection: Sqlite.Database) {
  connection.pragma('journal_mode = WAL');
  // Under WAL the default, NORMAL, can lose acknowledged writes when the power fails.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // What a user deletes is overwritten, not left in the file's free pages.
  connection.pragma('secure_delete = ON');
  // A nested transaction's journal would otherwise spill to a temporary file.
  connection.pragma('temp_store = MEMORY');
  // The WAL grows while a backup holds its snapshot. This truncates it afterwards.
  connection.pragma(`journal_size_limit = ${64 * MB}`);

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 2000,
    memoMethod: sql => connection.prepare(sql),
  });
  const rows = (sql: string) => statements.memo(sql).pluck(false);
  const firstColumn = (sql: string) => statements.memo(sql).pluck(true);

  function getFirstRow(sql: string, params: unknown[]) {
    const statement = rows(sql);
    // A write with RETURNING commits after its last row, and `get` discards that commit's error.
    return statement.readonly ? statement.get(...params) : statement.all(...params)[0];
  }

  const atomically = connection.transaction((work: () => unknown) => work());
  const effects: (() => void)[] = [];

  return {
    connection,
    run: (sql: string, ...params: unknown[]) => statements.memo(sql).run(...params),
    get: <Row>(sql: string, ...params: unknown[]) => getFirstRow(sql, params) as Row | undefined,
    /** For a statement that always gives a row, such as `INSERT … RETURNING`. */
    one: <Row>(sql: string, ...params: unknown[]) => getFirstRow(sql, params) as Row,
    all: <Row>(sql: string, ...params: unknown[]) => rows(sql).all(...params) as Row[],
    column: <Value>(sql: string, ...params: unknown[]) =>
      firstColumn(sql).all(...params) as Value[],
    /** The one number that a query gives, or 0 where it gives none. */
    number: (sql: string, ...params: unknown[]) => (firstColumn(sql).get(...params) ?? 0) as number,

    /** All or nothing. Transactions nest. */
    transaction<Result>(work: () => Result): Result {
      const earlierEffects = effects.length;
      let result: Result;
      try {
        result = atomically.immediate(work) as Result;
      } catch (error) {
        effects.length = earlierEffects;
        throw error;
      }
      if (!connection.inTransaction) effects.splice(0).forEach(effect => effect());
      return result;
    },

    /** Holds back what cannot be rolled back, such as a frame to a socket, until the commit. */
    afterCommit(effect: () => void) {
      if (connection.inTransaction) effects.push(effect);
      else effect();
    },
  };
}
