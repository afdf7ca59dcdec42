import { program } from 'commander';
import { backupCommand, restoreCommand } from './backup/command';
import { importCatalogueCommand } from './catalogue/importCommand';
import { grantModeratorCommand, revokeModeratorCommand } from './accounts/roleCommands';
import { fetchModelsCommand } from './translation/models/fetchCommand';

// New files and directories are accessible only to their owner.
process.umask(0o077);

program
  .name('npm run admin -w server --')
  .description('Operator commands. They require DATA_DIR.')
  .addCommand(grantModeratorCommand)
  .addCommand(revokeModeratorCommand)
  .addCommand(importCatalogueCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(fetchModelsCommand);

await program.parseAsync().catch((error: Error) => program.error(error.message));
