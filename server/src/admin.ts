import { Command } from 'commander';

import { addProjectCommands } from './cli/project.ts';
import { reportFailure } from './cli/runCommand.ts';
import { addSpeciesCommands } from './cli/species.ts';

const program = new Command('admin')
  .description('Administers the Rootmark server whose database is at DATABASE_URL.')
  .showHelpAfterError();

addProjectCommands(program);
addSpeciesCommands(program);

await program.parseAsync().catch(reportFailure);
