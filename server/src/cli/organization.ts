import type { Command } from 'commander';

import { createOrganization, listOrganizations } from '../services/organizations.ts';
import { printTable } from './printTable.ts';
import { runCommand } from './runCommand.ts';

export function addOrganizationCommands(program: Command): void {
  const group = program.command('organization').description('Create and list organizations');

  group
    .command('create')
    .description('Create an organization')
    .argument('<slug>', 'the name in its public address, such as green-belt')
    .requiredOption('--name <name>', 'the display name')
    .action((slug: string, options: { name: string }) =>
      runCommand(async (context) => {
        const { name } = await createOrganization(context, slug, options.name);
        console.log(`Created the organization ${name} (${slug}).`);
      }),
    );

  group
    .command('list')
    .description('List the organizations')
    .action(() =>
      runCommand(async (context) => {
        const organizations = await listOrganizations(context);
        printTable([
          ['SLUG', 'NAME', 'USERS', 'PROJECTS'],
          ...organizations.map((row) => [row.slug, row.name, row.userCount, row.projectCount]),
        ]);
      }),
    );
}
