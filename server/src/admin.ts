import { program } from 'commander';
import { importCatalogueCommand } from './catalogue/importCommand';

program.name('npm run admin -w server --').description('Operator commands. They need DATA_DIR.');
program.addCommand(importCatalogueCommand);
import { grantModeratorCommand, revokeModeratorCommand } from './moderation/roleCommands';
import { fetchModelsCommand } from './translation/models/fetchCommand';

program.name('npm run admin -w server --').description('Operator commands. They need DATA_DIR.');
program.addCommand(grantModeratorCommand).addCommand(revokeModeratorCommand);
program.addCommand(fetchModelsCommand);

await program.parseAsync().catch((error: Error) => program.error(error.message));
