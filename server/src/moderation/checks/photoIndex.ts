import { range } from 'd3-array';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../feature';
import { getMediaPath } from '../../media/files';
import { hashPhoto, isSamePhoto, type PhotoHashes } from './photoHash';

// Multi-index hashing: the first 64 bits are four indexed bands of four hexadecimal digits. If they
// differ in 7 bits or fewer, at least one band differs in at most one bit.
const BAND_LENGTH = 4;
const BAND_OFFSETS = [0, 4, 8, 12];
/** Bounds the work for a picture that is in thousands of ads. */
const MAX_CANDIDATES_PER_BAND = 2000;

export interface IndexedPhoto extends PhotoHashes {
  mediaKey: string;
  adId: string;
  uploadedAt: number;
}

export interface MatchedPhoto extends IndexedPhoto {
  /** Includes the photo's own key. */
  matchingKeys: string[];
}

/** `band`, and every value that differs from it in one bit. */
function listNeighbours(band: string) {
  const value = parseInt(band, 16);
  // eslint-disable-next-line no-bitwise
  const flippedValues = range(4 * BAND_LENGTH).map(bit => value ^ (1 << bit));
  return [band, ...flippedValues.map(each => each.toString(16).padStart(BAND_LENGTH, '0'))];
}

function findMatchingKeys({ db }: Context, photo: PhotoHashes) {
  const findInBand = (hash: string, offset: number) =>
    db
      .all<Pick<IndexedPhoto, 'mediaKey' | 'hash'>>(
        `SELECT mediaKey, hash FROM photo_hashes
         WHERE substr(hash, ${offset + 1}, ${BAND_LENGTH}) IN (SELECT value FROM json_each(?))
         LIMIT ${MAX_CANDIDATES_PER_BAND}`,
        JSON.stringify(listNeighbours(hash.slice(offset, offset + BAND_LENGTH))),
      )
      .filter(candidate => isSamePhoto(hash, candidate.hash));

  const matches = [photo.hash, photo.mirroredHash].flatMap(hash =>
    BAND_OFFSETS.flatMap(offset => findInBand(hash, offset)),
  );
  return [...new Set(matches.map(match => match.mediaKey))];
}

/** An ad's indexed photos, each with its matches. Requests are served between two look-ups. */
export async function matchPhotos(context: Context, adId: string) {
  const photos = context.db.all<IndexedPhoto>('SELECT * FROM photo_hashes WHERE adId = ?', adId);
  const matchedPhotos: MatchedPhoto[] = [];
  for (const photo of photos) {
    matchedPhotos.push({ ...photo, matchingKeys: findMatchingKeys(context, photo) });
    await setImmediate();
  }
  return matchedPhotos;
}

/** Hashes those photos of an ad that are not in the index yet. */
export async function indexPhotos({ db, log, settings }: Context, adId: string) {
  const keys = db.column<string>(
    `SELECT key FROM media WHERE holderId = ? AND kind = 'photo'
       AND NOT EXISTS (SELECT 1 FROM photo_hashes WHERE mediaKey = key)`,
    adId,
  );
  for (const key of keys) {
    // The seller can delete a photo at any time, and one bad file must not stop the queue.
    const hashes = await hashPhoto(getMediaPath(settings.dataDir, key, 'card')).catch(err =>
      log.warn({ err }, 'photo not hashed'),
    );
    if (!hashes) continue;
    db.run(
      `INSERT OR IGNORE INTO photo_hashes
       SELECT key, holderId, createdAt, :hash, :mirroredHash FROM media WHERE key = :key`,
      { ...hashes, key },
    );
  }
}
