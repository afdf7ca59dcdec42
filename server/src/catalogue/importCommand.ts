import { Command } from 'commander';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { openExistingDatabase } from '../core/db';
import { fromShellFolder, readStorageSettings } from '../settings';
import { sheetLimits } from '../sheets/sheetLimits';
import { importTrims } from './importTrims';

export const importCatalogueCommand = new Command('import-catalogue')
  .description('add or correct trims from a CSV or XLSX file, all or nothing')
  .argument('<file>')
  .action(async (file: string) => {
    // One byte past the limit is enough for the reader to refuse the file.
    const bytes = await buffer(
      createReadStream(fromShellFolder(file), { end: sheetLimits.fileBytes }),
    );
    const db = await openExistingDatabase(readStorageSettings(process.env).dataDir);
    try {
      const { added, updated, newModels, ignoredHeadings } = await importTrims(db, bytes);
      console.log(`Trims added: ${added}. Trims updated: ${updated}.`);
      if (newModels.length > 0) console.log(`New models: ${newModels.join(', ')}.`);
      if (ignoredHeadings.length > 0)
        console.log(`Columns ignored: ${ignoredHeadings.join(', ')}.`);
    } finally {
      db.connection.close();
    }
  });
