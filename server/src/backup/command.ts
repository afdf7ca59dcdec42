import { Command } from 'commander';
import { fromShellFolder, readStorageSettings } from '../settings';
import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

function throwIfMediaMissing(missingPaths: string[]) {
  if (missingPaths.length === 0) return;
  throw new Error(
    ['These media files were missing, and were not copied:', ...missingPaths].join('\n'),
  );
}

export const backupCommand = new Command('backup')
  .description('copy the database and its media to a new directory; the server may be running')
  .argument('<dir>')
  .action(async (dir: string) => {
    const backupDir = fromShellFolder(dir);
    const { dataDir } = readStorageSettings(process.env);
    const { mediaCount, missingPaths } = await createBackup(dataDir, backupDir);
    console.log(`Backed up the database and ${mediaCount} uploads to ${backupDir}.`);
    throwIfMediaMissing(missingPaths);
  });

export const restoreCommand = new Command('restore')
  .description('replace the database and its media with a backup; the server must be stopped')
  .argument('<dir>')
  .action(async (dir: string) => {
    const { dataDir } = readStorageSettings(process.env);
    const result = await restoreBackup(dataDir, fromShellFolder(dir));
    console.log(`Restored the database and ${result.mediaCount} uploads to ${dataDir}.`);
    console.log(`The replaced data is in ${result.replacedDir}. Delete it once the server works.`);
    if (!result.hasCopiedTombstones) {
      console.warn(
        'DATA_DIR had no readable database, so accounts deleted since the backup are back.',
      );
    }
    throwIfMediaMissing(result.missingPaths);
  });
