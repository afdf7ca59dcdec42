import { MB } from '@sikka/contract/limits';
import type { Media, MediaPurpose } from '@sikka/contract/media';
import { DAY, HOUR } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { Core } from '../core/core';
import { notFound, Refusal, unauthorized } from '../core/errors';
import type { UploadedFile } from '../http/upload';
import { createAddresses } from './addresses';
import { eraseFiles, writeFiles } from './files';
import type { MediaRow } from './mediaRow';
import { prepare } from './prepare';

const UNATTACHED_LIFE = DAY;

/** The ad, profile or conversation that uploads are attached to. */
interface Holder {
  id: string;
  ownerId: string;
  purpose: MediaPurpose;
  isPublic: boolean;
}

export type MediaStore = ReturnType<typeof createMediaStore>;

export function createMediaStore(core: Core) {
  const { db, chores, now, settings } = core;
  const addresses = createAddresses(core);
  const find = (key: string) => db.get<MediaRow>('SELECT * FROM media WHERE key = ?', key);

  const sweep = chores.every(HOUR, 'erase discarded files', async () => {
    db.run('DELETE FROM media WHERE holderId IS NULL AND createdAt < ?', now() - UNATTACHED_LIFE);
    const keys = db.column<string>('SELECT key FROM discarded_files');
    for (const key of keys) await eraseFiles(settings.dataDir, key);
    db.run(
      'DELETE FROM discarded_files WHERE key IN (SELECT value FROM json_each(?))',
      JSON.stringify(keys),
    );
  });

  function requireRoom(ownerId: string, bytes: number) {
    // The account may have been deleted while its upload was arriving.
    if (!db.get('SELECT 1 FROM users WHERE id = ?', ownerId)) throw unauthorized();
    const used = db.number('SELECT sum(bytes) FROM media WHERE ownerId = ?', ownerId);
    if (used + bytes > settings.userStorageMb * MB) {
      throw new Refusal(413, 'storageFull', `An account stores ${settings.userStorageMb} MB.`);
    }
  }

  async function keep(
    ownerId: string,
    purpose: MediaPurpose,
    prepared: Awaited<ReturnType<typeof prepare>>,
  ) {
    const bytes = prepared.full.byteLength;
    requireRoom(ownerId, bytes);
    const unknowns = { width: null, height: null, durationS: null, tint: null, fileName: null };
    // The row goes first: if the process dies now, it expires and takes the half-written files.
    const row = db.one<MediaRow>(
      `INSERT INTO media (key, ownerId, purpose, kind, contentType, bytes, width, height,
         durationS, tint, fileName, createdAt)
       VALUES (:key, :ownerId, :purpose, :kind, :contentType, :bytes, :width, :height,
         :durationS, :tint, :fileName, :createdAt)
       RETURNING *`,
      { ...unknowns, ...prepared, key: randomUUID(), ownerId, purpose, bytes, createdAt: now() },
    );
    try {
      await writeFiles(settings.dataDir, row.key, prepared);
      if (!find(row.key)) throw unauthorized();
    } catch (error) {
      await eraseFiles(settings.dataDir, row.key);
      db.run('DELETE FROM media WHERE key = ?', row.key);
      throw error;
    }
    return row;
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

    store: async (ownerId: string, purpose: MediaPurpose, file: UploadedFile) =>
      keep(ownerId, purpose, await prepare(purpose, file)),

    /** Makes these uploads, in this order, all that the holder has. */
    replace(holder: Holder, keys: string[]) {
      discardAll(holder.id, keys);
      return [...new Set(keys)].map((key, position) => attach(holder, key, position));
    },

    setPublic: (holderId: string, isPublic: boolean) =>
      db.run('UPDATE media SET isPublic = ? WHERE holderId = ?', Number(isPublic), holderId),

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
