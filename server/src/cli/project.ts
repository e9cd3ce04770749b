import type { Command } from 'commander';

import { SQUARE_METERS_PER_HECTARE } from '../../../common/geometry.ts';
import { OperatorError } from '../errors.ts';
import { resolveOperatorPath } from '../paths.ts';
import {
  deleteProject,
  listProjectListings,
  renameProject,
  setProjectVisibility,
} from '../services/projectAdministration.ts';
import {
  importProject,
  type ProjectImportOptions,
  type ProjectImportResult,
} from '../services/projectImports.ts';
import { printTable } from './printTable.ts';
import { runCommand } from './runCommand.ts';

const hectareFormat = new Intl.NumberFormat('en', { minimumFractionDigits: 4 });

function formatArea(areaM2: number): string {
  return `${hectareFormat.format(areaM2 / SQUARE_METERS_PER_HECTARE)} ha`;
}

function printImportResult(projectName: string, result: ProjectImportResult): void {
  const { projectId, isHidden, sites, keptNames, deletedNames, skippedNames } = result;
  for (const { name, areaM2, isNew } of sites) {
    console.log(`${isNew ? 'Created' : 'Updated'} ${formatArea(areaM2).padStart(16)}  ${name}`);
  }
  for (const name of keptNames) console.log(`Kept "${name}", which is not in the file.`);
  for (const name of deletedNames) console.log(`Deleted "${name}", which is not in the file.`);
  for (const name of skippedNames) console.log(`Skipped "${name}", which has no polygon.`);

  const totalArea = formatArea(sites.reduce((sum, site) => sum + site.areaM2, 0));
  const siteCount = `${sites.length} ${sites.length === 1 ? 'site' : 'sites'}`;
  console.log(`Imported "${projectName}": ${siteCount}, ${totalArea}.`);
  console.log(isHidden ? 'The project is hidden from the public.' : `Public page: /p/${projectId}`);
}

function runImport(file: string, options: ProjectImportOptions): Promise<void> {
  return runCommand(async (context) => {
    try {
      const result = await importProject(context, resolveOperatorPath(file), options);
      printImportResult(options.name, result);
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      throw new OperatorError(`${error.message}\nNothing was imported.`);
    }
  });
}

interface OrganizationOption {
  organization: string;
}

/** Adds a command that selects a project by its name and its organization. */
function addSelectingCommand(project: Command, verb: string, summary: string): Command {
  return project
    .command(verb)
    .description(summary)
    .argument('<name>', "the project's name")
    .requiredOption('--organization <slug>', 'the organization that owns the project');
}

function addVisibilityCommand(project: Command, verb: 'hide' | 'show', summary: string): void {
  addSelectingCommand(project, verb, summary).action(
    (name: string, { organization }: OrganizationOption) =>
      runCommand(async (context) => {
        await setProjectVisibility(context, organization, name, verb === 'hide');
        console.log(`"${name}" is now ${verb === 'hide' ? 'hidden from the public' : 'public'}.`);
      }),
  );
}

function addCorrectionCommands(project: Command): void {
  addSelectingCommand(project, 'rename', 'Rename a project; its public address stays')
    .argument('<new-name>')
    .action((name: string, newName: string, { organization }: OrganizationOption) =>
      runCommand(async (context) => {
        await renameProject(context, organization, name, newName);
        console.log(`Renamed "${name}" to "${newName}".`);
      }),
    );

  addSelectingCommand(project, 'delete', 'Delete a project that has no registration').action(
    (name: string, { organization }: OrganizationOption) =>
      runCommand(async (context) => {
        await deleteProject(context, organization, name);
        console.log(`Deleted "${name}" and its sites.`);
      }),
  );
}

export function addProjectCommands(program: Command): void {
  const project = program.command('project').description('Manage projects and their sites');

  project
    .command('import')
    .description('Create or update a project, with one site for each polygon feature')
    .argument('<file>', 'a GeoJSON, KML or KMZ file of up to 20 MB')
    .requiredOption('--organization <slug>', 'the organization that owns the project')
    .requiredOption('--name <name>', "the project's name; an existing project is updated")
    .option('--name-property <property>', "the feature property that holds each site's name")
    .option('--outline <name>', "the feature that is the project's boundary rather than a site")
    .option('--prune', 'delete the sites that are not in the file and have no registration')
    .action(runImport);

  project
    .command('list')
    .description('List projects with their public pages')
    .option('--organization <slug>', 'list only this organization')
    .action(({ organization }: Partial<OrganizationOption>) =>
      runCommand(async (context) => {
        const projects = await listProjectListings(context, organization);
        if (projects.length === 0) return console.log('No projects. See "project import".');
        printTable([
          ['ORGANIZATION', 'NAME', 'SITES', 'PUBLIC PAGE'],
          ...projects.map((row) => [
            row.organizationSlug,
            row.name,
            row.siteCount,
            row.isHidden ? 'hidden' : `/p/${row.id}`,
          ]),
        ]);
      }),
    );

  addVisibilityCommand(project, 'hide', 'Remove a project and its records from the public pages');
  addVisibilityCommand(project, 'show', 'Return a hidden project to the public pages');
  addCorrectionCommands(project);
}
