import { Command } from 'commander';
import { fromShellFolder, readStorageSettings } from '../settings';
import { createBackup } from './createBackup';

export const backupCommand = new Command('backup')
  .description('copy the database and its media to a new directory; the server may be running')
  .argument('<dir>')
  .action(async (dir: string) => {
    const backupDir = fromShellFolder(dir);
    const { dataDir } = readStorageSettings(process.env);
    const { mediaCount, missingPaths } = await createBackup(dataDir, backupDir);
    if (missingPaths.length > 0) {
      const summary = `The backup in ${backupDir} lacks these files, which are missing from DATA_DIR:`;
      throw new Error([summary, ...missingPaths].join('\n'));
    }
    console.log(`Backed up the database and ${mediaCount} uploads to ${backupDir}.`);
  });
