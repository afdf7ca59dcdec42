import type { Database } from 'better-sqlite3';
import type { Db } from '../core/db';
import { hashToken } from '../core/secrets';
import type { UserRow } from './userRow';

// A tombstone is the hash of a deleted account's id. It keeps a restore from reviving the account.

export const addTombstone = (db: Db, user: UserRow) =>
  db.run('INSERT OR IGNORE INTO account_tombstones VALUES (?, ?, 0)', [
    hashToken(user.id),
    Number(user.hiddenReason !== null),
  ]);

/**
 * Copies what the database at `replacedPath` knows of deleted accounts into a restored backup.
 * Either may have an older schema, since only the server migrates.
 */
export function copyTombstones(restored: Database, replacedPath: string) {
  restored.function('hashToken', hashToken);
  restored.prepare('ATTACH ? AS replaced').run(replacedPath);
  restored.exec(`
    CREATE TABLE IF NOT EXISTS main.account_tombstones (
      userIdHash TEXT PRIMARY KEY, isBarred INTEGER NOT NULL, isPending INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID;

    INSERT OR IGNORE INTO barred_addresses SELECT * FROM replaced.barred_addresses;

    -- Version 0.1.0 left no tombstones. A missing user proves a deletion only if the replaced
    -- database has a later user too: it could otherwise be empty, or older than the backup.
    INSERT OR IGNORE INTO account_tombstones
    SELECT hashToken(id), hiddenReason IS NOT NULL, 1 FROM main.users
    WHERE id NOT IN (SELECT id FROM replaced.users)
      AND rowid < (SELECT max(rowid) FROM main.users WHERE id IN (SELECT id FROM replaced.users))`);

  const hasTombstones = restored
    .prepare(`SELECT 1 FROM replaced.sqlite_schema WHERE name = 'account_tombstones'`)
    .get();
  if (hasTombstones) {
    restored.exec(`REPLACE INTO account_tombstones
      SELECT userIdHash, isBarred, 1 FROM replaced.account_tombstones`);
  }
}

/** Deletes again the accounts that a restore brought back. */
export async function applyPendingTombstones(
  db: Db,
  deleteAccount: (user: UserRow) => Promise<void>,
) {
  if (!db.get('SELECT 1 FROM account_tombstones WHERE isPending = 1')) return;
  db.connection.function('hashToken', hashToken);
  const revivedUsers = db.all<UserRow & { isBarred: 0 | 1 }>(
    `SELECT users.*, isBarred FROM existing_users AS users
     CROSS JOIN account_tombstones ON userIdHash = hashToken(users.id)`,
  );
  for (const { isBarred, ...user } of revivedUsers) {
    await deleteAccount({ ...user, hiddenReason: isBarred ? 'Barred' : null });
  }
  db.run('UPDATE account_tombstones SET isPending = 0 WHERE isPending = 1');
}
