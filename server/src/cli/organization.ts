import type { Command } from 'commander';

import {
  createOrganization,
  listOrganizations,
  renameOrganization,
} from '../services/organizations.ts';
import { printTable } from './printTable.ts';
import { runCommand } from './runCommand.ts';

export function addOrganizationCommands(program: Command): void {
  const group = program.command('organization').description('Manage organizations');

  group
    .command('create')
    .description('Create an organization')
    .argument('<slug>', 'the name in its public address, such as green-belt')
    .requiredOption('--name <name>', 'the display name')
    .action((slug: string, options: { name: string }) =>
      runCommand(async (context) => {
        const { name } = await createOrganization(context, slug, options.name);
        console.log(`Created the organization ${name} (${slug}). Public page: /o/${slug}`);
      }),
    );

  group
    .command('rename')
    .description("Change an organization's display name; its public address stays")
    .argument('<slug>')
    .argument('<new-name>')
    .action((slug: string, newName: string) =>
      runCommand(async (context) => {
        await renameOrganization(context, slug, newName);
        console.log(`Renamed ${slug} to "${newName}".`);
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
