import type { Db } from '../core/db';
import type { Value } from './market';

/**
 * Writes to `table`, whose first column is its key, and records each inserted (1) and deleted (-1)
 * row in its log. `applyLogs` runs once before the transaction commits.
 */
export function createLoggedTable(db: Db, table: string, columns: string[], applyLogs: () => void) {
  const placeholders = columns.map(() => '?');
  const byKey = `${table} WHERE ${columns[0]} = ?`;
  const sql = {
    isUnchanged: `SELECT (${columns}) = (${placeholders}) FROM ${byKey}`,
    insert: `INSERT INTO ${table} VALUES (${placeholders})`,
    logInsert: `INSERT INTO ${table}_log VALUES (${placeholders}, 1)`,
    delete: `DELETE FROM ${byKey}`,
    logDelete: `INSERT INTO ${table}_log SELECT *, -1 FROM ${byKey}`,
  };

  function insertRow(key: number, values: (Value | Buffer)[]) {
    db.run(sql.insert, key, values);
    db.run(sql.logInsert, key, values);
    db.beforeCommit(applyLogs);
  }

  function deleteRow(key: number) {
    if (db.run(sql.logDelete, key).changes === 0) return;
    db.run(sql.delete, key);
    db.beforeCommit(applyLogs);
  }

  return {
    deleteRow,

    upsertRow(key: number, values: (Value | Buffer)[]) {
      const [isUnchanged] = db.column<number>(sql.isUnchanged, key, values, key);
      if (isUnchanged) return;
      if (isUnchanged !== undefined) deleteRow(key);
      insertRow(key, values);
    },
  };
}
