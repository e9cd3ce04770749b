import { Command } from 'commander';

import { addOrganizationCommands } from './cli/organization.ts';
import { addPhotoCommands } from './cli/photo.ts';
import { addProjectCommands } from './cli/project.ts';
import { addRegistrationCommands } from './cli/registration.ts';
import { reportFailure } from './cli/runCommand.ts';
import { addSpeciesCommands } from './cli/species.ts';
import { addUserCommands } from './cli/user.ts';

const program = new Command('admin')
  .description('Administers the Rootmark server whose database is at DATABASE_URL.')
  .showHelpAfterError();

addOrganizationCommands(program);
addUserCommands(program);
addProjectCommands(program);
addRegistrationCommands(program);
addPhotoCommands(program);
addSpeciesCommands(program);

await program.parseAsync().catch(reportFailure);
