import { text } from 'node:stream/consumers';
import type { Command } from 'commander';

import {
  activateUser,
  createUser,
  deactivateUser,
  listUsers,
  resetPassword,
} from '../services/users.ts';
import { printTable } from './printTable.ts';
import { runCommand } from './runCommand.ts';

const PASSWORD_FLAG = '--password-stdin';
const PASSWORD_FLAG_DESCRIPTION = 'read the password from standard input';

/** A password in an argument would show in the shell history and the process list. */
async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) console.error('Type the password, then press Enter and Ctrl-D.');
  return (await text(process.stdin)).replace(/[\r\n]+$/, '');
}

function addAccessCommands(group: Command): void {
  group
    .command('reset-password')
    .description("Set a new password and end the user's sessions")
    .argument('<email>')
    .requiredOption(PASSWORD_FLAG, PASSWORD_FLAG_DESCRIPTION)
    .action((email: string) =>
      runCommand(async (context) => {
        await resetPassword(context, email, await readPassword());
        console.log(`Reset the password of ${email} and ended their sessions.`);
      }),
    );

  group
    .command('deactivate')
    .description("Block sign-in and end the user's sessions; their registrations stay")
    .argument('<email>')
    .action((email: string) =>
      runCommand(async (context) => {
        await deactivateUser(context, email);
        console.log(`Deactivated ${email} and ended their sessions.`);
      }),
    );

  group
    .command('activate')
    .description('Let a deactivated user sign in again')
    .argument('<email>')
    .action((email: string) =>
      runCommand(async (context) => {
        await activateUser(context, email);
        console.log(`Activated ${email}.`);
      }),
    );
}

export function addUserCommands(program: Command): void {
  const group = program.command('user').description('Manage the members of organizations');

  group
    .command('create')
    .description('Create a member of an organization')
    .argument('<email>')
    .requiredOption('--organization <slug>', "the user's organization")
    .requiredOption(PASSWORD_FLAG, PASSWORD_FLAG_DESCRIPTION)
    .action((email: string, { organization }: { organization: string }) =>
      runCommand(async (context) => {
        const password = await readPassword();
        await createUser(context, { email, organizationSlug: organization, password });
        console.log(`Created the user ${email} in ${organization}.`);
      }),
    );

  group
    .command('list')
    .description('List the users')
    .option('--organization <slug>', 'list only the users of this organization')
    .action(({ organization }: { organization?: string }) =>
      runCommand(async (context) => {
        const users = await listUsers(context, organization);
        printTable([
          ['EMAIL', 'ORGANIZATION', 'STATUS'],
          ...users.map((user) => [
            user.email,
            user.organizationSlug,
            user.isActive ? 'active' : 'deactivated',
          ]),
        ]);
      }),
    );

  addAccessCommands(group);
}
