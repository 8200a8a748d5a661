import { Command } from 'commander';
import { addAdminCommands } from './admin/commands';
import { addCatalogCommands } from './catalog/commands';
import { addNoticeCommands } from './notices/commands';
import { OpsError } from './terminal';

const program = new Command('npm run ops --').description("The operator's command line.");
addCatalogCommands(program);
addNoticeCommands(program);
addAdminCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OpsError ? error.message : error);
  process.exitCode = 1;
});
