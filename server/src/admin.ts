import { program } from 'commander';
import { importCatalogueCommand } from './catalogue/importCommand';

program.name('npm run admin -w server --').description('Operator commands. They need DATA_DIR.');
program.addCommand(importCatalogueCommand);
import { grantModeratorCommand, revokeModeratorCommand } from './moderation/roleCommands';

program.name('npm run admin -w server --').description('Operator commands. They need DATA_DIR.');
program.addCommand(grantModeratorCommand).addCommand(revokeModeratorCommand);

await program.parseAsync().catch((error: Error) => program.error(error.message));
