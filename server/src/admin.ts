import { program } from 'commander';
import { importCatalogueCommand } from './catalogue/importCommand';

program.name('npm run admin -w server --').description('Operator commands. They need DATA_DIR.');
program.addCommand(importCatalogueCommand);

await program.parseAsync().catch((error: Error) => program.error(error.message));
