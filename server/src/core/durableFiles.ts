import { constants, copyFile, open } from 'node:fs/promises';

/** Flushes a file's content, or a directory's entries, to disk. */
export async function syncPath(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Uses a reflink where the file system supports one. The caller syncs the target's directory. */
export async function copyFileDurably(sourcePath: string, targetPath: string) {
  await copyFile(sourcePath, targetPath, constants.COPYFILE_FICLONE);
  await syncPath(targetPath);
}
