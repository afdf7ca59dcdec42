import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Prepared, Size } from './mediaRow';

export const mediaFolder = (dataDir: string) => join(dataDir, 'media');

/** Where a file is within the media folder. The key's first characters keep each folder small. */
export const mediaFile = (key: string, size: Size) => join(key.slice(0, 2), `${key}.${size}`);

const pathOf = (dataDir: string, key: string, size: Size) =>
  join(mediaFolder(dataDir), mediaFile(key, size));

/** Returns once the files would survive a power cut. */
export async function writeFiles(dataDir: string, key: string, { full, card }: Prepared) {
  const folderPath = dirname(pathOf(dataDir, key, 'full'));
  await mkdir(folderPath, { recursive: true });
  await writeFile(pathOf(dataDir, key, 'full'), full, { flush: true });
  if (card) await writeFile(pathOf(dataDir, key, 'card'), card, { flush: true });
  const folder = await open(folderPath);
  await folder.sync().finally(() => folder.close());
}

export async function eraseFiles(dataDir: string, key: string) {
  await rm(pathOf(dataDir, key, 'full'), { force: true });
  await rm(pathOf(dataDir, key, 'card'), { force: true });
}
