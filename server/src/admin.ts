import { program } from 'commander';

program.name('npm run admin -w server --').description('Operator commands. They need DATA_DIR.');

await program.parseAsync().catch((error: Error) => program.error(error.message));
