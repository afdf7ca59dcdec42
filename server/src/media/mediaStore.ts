import { MB } from '@sikka/contract/limits';
import type { Media, MediaKind, MediaPurpose } from '@sikka/contract/media';
import { DAY, MINUTE } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import { isBackupRunning } from '../core/backupLock';
import type { Core } from '../core/core';
import { notFound, Refusal, unauthorized } from '../core/errors';
import type { UploadedFile } from '../http/upload';
import { createAddresses } from './addresses';
import { eraseFiles, writeFiles } from './files';
import type { MediaRow } from './mediaRow';
import { prepare } from './prepare';

const UNATTACHED_LIFE = DAY;
const SWEEP_INTERVAL_MS = 5 * MINUTE;
const SWEEP_BATCH_SIZE = 500;

/** The ad, profile or conversation that uploads are attached to. */
interface Holder {
  id: string;
  ownerId: string;
  purpose: MediaPurpose;
  isPublic: boolean;
}

export type MediaStore = ReturnType<typeof createMediaStore>;

export function createMediaStore(core: Core) {
  const { db, jobs, now, settings } = core;
  const addresses = createAddresses(core);
  const find = (key: string) =>
    db.get<MediaRow>(
      'SELECT media.* FROM media JOIN existing_users ON id = ownerId WHERE key = ?',
      key,
    );

  const keysBeingWritten = new Set<string>();

  /** Returns whether more files may remain. */
  async function eraseDiscardedBatch() {
    const keys = db.column<string>(
      `SELECT key FROM discarded_files WHERE key NOT IN (SELECT value FROM json_each(?))
       LIMIT ${SWEEP_BATCH_SIZE}`,
      JSON.stringify([...keysBeingWritten]),
    );
    // Checked after `keys` is read: a backup that starts later has none of them in its snapshot.
    if (keys.length === 0 || isBackupRunning(settings.dataDir)) return false;
    for (const key of keys) await eraseFiles(settings.dataDir, key);
    db.run(
      'DELETE FROM discarded_files WHERE key IN (SELECT value FROM json_each(?))',
      JSON.stringify(keys),
    );
    return true;
  }

  const sweep = jobs.schedule({
    name: 'erase discarded files',
    intervalMs: SWEEP_INTERVAL_MS,
    runBatch() {
      db.run(
        `DELETE FROM media WHERE holderId IS NULL AND createdAt < ? LIMIT ${SWEEP_BATCH_SIZE}`,
        now() - UNATTACHED_LIFE,
      );
      return eraseDiscardedBatch();
    },
  });

  function requireRoom(ownerId: string, bytes: number) {
    // The account may have been deleted while its upload was arriving.
    if (!db.get('SELECT 1 FROM existing_users WHERE id = ?', ownerId)) throw unauthorized();
    const used = db.number('SELECT sum(bytes) FROM media WHERE ownerId = ?', ownerId);
    if (used + bytes > settings.userStorageMb * MB) {
      throw new Refusal(413, 'storageFull', `An account stores ${settings.userStorageMb} MB.`);
    }
  }

  const insertRow = (row: Omit<MediaRow, 'holderId' | 'isPublic'>) =>
    db.transaction(() => {
      // Concurrent uploads may have used the owner's quota while the files were being written.
      requireRoom(row.ownerId, row.bytes);
      db.run('DELETE FROM discarded_files WHERE key = ?', row.key);
      return db.one<MediaRow>(
        `INSERT INTO media (key, ownerId, purpose, kind, contentType, bytes, width, height,
           durationS, tint, fileName, createdAt)
         VALUES (:key, :ownerId, :purpose, :kind, :contentType, :bytes, :width, :height,
           :durationS, :tint, :fileName, :createdAt)
         RETURNING *`,
        { ...row, createdAt: now() },
      );
    });

  async function keep(
    ownerId: string,
    purpose: MediaPurpose,
    prepared: Awaited<ReturnType<typeof prepare>>,
  ) {
    const bytes = prepared.full.byteLength;
    requireRoom(ownerId, bytes);
    const key = randomUUID();
    const defaults = { width: null, height: null, durationS: null, tint: null, fileName: null };
    // The files count as discarded until their row commits. So every row has complete files, and
    // the sweep erases what a crash leaves.
    db.run('INSERT INTO discarded_files VALUES (?)', key);
    keysBeingWritten.add(key);
    try {
      await writeFiles(settings.dataDir, key, prepared);
      return insertRow({ ...defaults, ...prepared, key, ownerId, purpose, bytes });
    } catch (error) {
      await eraseFiles(settings.dataDir, key);
      throw error;
    } finally {
      keysBeingWritten.delete(key);
    }
  }

  /** Only an upload's owner can attach it, only for its purpose, and only to one holder. */
  function attach(holder: Holder, key: string, position = 0) {
    const row = db.get<MediaRow>(
      `UPDATE media SET holderId = :id, position = :position, isPublic = :isPublic
       WHERE key = :key AND ownerId = :ownerId AND purpose = :purpose
         AND coalesce(holderId, :id) = :id
       RETURNING *`,
      { ...holder, key, position, isPublic: Number(holder.isPublic) },
    );
    if (!row)
      throw new Refusal(404, 'unknownUpload', `There is no free upload of yours at ${key}.`);
    return row;
  }

  function discardAll(holderId: string, except: string[] = []) {
    const { changes } = db.run(
      'DELETE FROM media WHERE holderId = ? AND key NOT IN (SELECT value FROM json_each(?))',
      holderId,
      JSON.stringify(except),
    );
    if (changes > 0) db.afterCommit(sweep);
  }

  return {
    /** Stores what `prepare` has checked and cleaned. */
    keep,
    attach,
    discardAll,
    /** Erases the files whose rows have gone. */
    sweep,
    publicCardUrl: (key: string) => addresses.open(key, 'card'),
    signedCardUrl: (key: string) => addresses.signed(key, 'card'),

    store: async (
      ownerId: string,
      purpose: MediaPurpose,
      file: UploadedFile,
      requestedKind?: MediaKind,
    ) => keep(ownerId, purpose, await prepare(purpose, file, requestedKind)),

    /** Makes these uploads, in this order, all that the holder has. */
    replace(holder: Holder, keys: string[]) {
      discardAll(holder.id, keys);
      return [...new Set(keys)].map((key, position) => attach(holder, key, position));
    },

    setPublic: (holderIds: string[], isPublic: boolean) =>
      db.run(
        'UPDATE media SET isPublic = ? WHERE holderId IN (SELECT value FROM json_each(?))',
        Number(isPublic),
        JSON.stringify(holderIds),
      ),

    heldBy: (holderId: string) =>
      db.all<MediaRow>('SELECT * FROM media WHERE holderId = ? ORDER BY position', holderId),

    readable(key: string, proof: { expires?: number; signature?: string }) {
      const row = find(key);
      if (!row || !(row.isPublic || addresses.isSigned(key, proof))) throw notFound('file');
      return row;
    },

    /** Signs the addresses of a private file, so give the result only to those who may read it. */
    present(row: MediaRow): Media {
      const address = row.isPublic ? addresses.open : addresses.signed;
      return {
        mediaKey: row.key,
        kind: row.kind,
        url: address(row.key, 'full'),
        cardUrl: row.kind === 'photo' ? address(row.key, 'card') : undefined,
        tint: row.tint ?? undefined,
        width: row.width ?? undefined,
        height: row.height ?? undefined,
        durationS: row.durationS ?? undefined,
        fileName: row.fileName ?? undefined,
        bytes: row.bytes,
      };
    },
  };
}
