import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { copyFileDurably, syncPath } from '../core/durableFiles';
import type { Prepared, Size } from './mediaRow';

export const mediaFolder = (dataDir: string) => join(dataDir, 'media');

/** Where a file is within the media folder. The key's first characters keep each folder small. */
export const mediaFile = (key: string, size: Size) => join(key.slice(0, 2), `${key}.${size}`);

export const getMediaPath = (dataDir: string, key: string, size: Size) =>
  join(mediaFolder(dataDir), mediaFile(key, size));

/** Returns once the files would survive a power cut. */
export async function writeFiles(dataDir: string, key: string, { full, card }: Prepared) {
  const fullPath = getMediaPath(dataDir, key, 'full');
  await mkdir(dirname(fullPath), { recursive: true });
  if ('path' in full) await copyFileDurably(full.path, fullPath);
  else await writeFile(fullPath, full, { flush: true });
  if (card) await writeFile(getMediaPath(dataDir, key, 'card'), card, { flush: true });
  await syncPath(dirname(fullPath));
}

export async function eraseFiles(dataDir: string, key: string) {
  await rm(getMediaPath(dataDir, key, 'full'), { force: true });
  await rm(getMediaPath(dataDir, key, 'card'), { force: true });
}
