import { Command } from 'commander';
import { addCatalogCommands } from './catalog/commands';
import { OpsError } from './terminal';

const program = new Command('npm run ops --').description("The operator's command line.");
addCatalogCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OpsError ? error.message : error);
  process.exitCode = 1;
});
