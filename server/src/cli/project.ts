import type { Command } from 'commander';

import { SQUARE_METERS_PER_HECTARE } from '../../../common/geometry.ts';
import { OperatorError } from '../errors.ts';
import { resolveOperatorPath } from '../paths.ts';
import {
  importProject,
  listProjectListings,
  setProjectVisibility,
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
  const { projectId, sites, keptNames, skippedNames } = result;
  for (const { name, areaM2, isNew } of sites) {
    console.log(`${isNew ? 'Created' : 'Updated'} ${formatArea(areaM2).padStart(16)}  ${name}`);
  }
  for (const name of keptNames) console.log(`Kept "${name}", which is not in the file.`);
  for (const name of skippedNames) console.log(`Skipped "${name}", which has no polygon.`);

  const totalArea = formatArea(sites.reduce((sum, site) => sum + site.areaM2, 0));
  const siteCount = `${sites.length} ${sites.length === 1 ? 'site' : 'sites'}`;
  console.log(`Imported "${projectName}": ${siteCount}, ${totalArea}.`);
  console.log(`Public page: /p/${projectId}`);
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

function addVisibilityCommand(project: Command, verb: 'hide' | 'show', summary: string): void {
  project
    .command(verb)
    .description(summary)
    .argument('<name>', "the project's name")
    .requiredOption('--organization <slug>', 'the organization that owns the project')
    .action((name: string, { organization }: { organization: string }) =>
      runCommand(async (context) => {
        await setProjectVisibility(context, organization, name, verb === 'hide');
        console.log(`"${name}" is now ${verb === 'hide' ? 'hidden from the public' : 'public'}.`);
      }),
    );
}

export function addProjectCommands(program: Command): void {
  const project = program.command('project').description('Import, list and hide projects');

  project
    .command('import')
    .description('Create or update a project, with one site for each polygon feature')
    .argument('<file>', 'a GeoJSON, KML or KMZ file of up to 20 MB')
    .requiredOption('--organization <slug>', 'the organization that owns the project')
    .requiredOption('--name <name>', "the project's name; an existing project is updated")
    .option('--name-property <property>', "the feature property that holds each site's name")
    .option('--outline <name>', "the feature that is the project's boundary rather than a site")
    .action(runImport);

  project
    .command('list')
    .description('List projects with their public pages')
    .option('--organization <slug>', 'list only this organization')
    .action(({ organization }: { organization?: string }) =>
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
}
