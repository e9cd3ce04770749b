import turfArea from '@turf/area';

import { calculateBoundaryAreaM2 } from '../../../common/area.ts';
import { parseBoundaries } from '../boundaries/parseBoundaries.ts';
import { readBoundaryDocument } from '../boundaries/readBoundaryDocument.ts';
import type { ServerContext } from '../context.ts';
import { runTransaction } from '../db/pool.ts';
import {
  selectProjectListings,
  selectSiteNames,
  updateProjectVisibility,
  upsertProject,
  upsertSites,
  type ProjectListing,
} from '../db/projectImports.ts';
import { OperatorError } from '../errors.ts';
import { labelSchema } from '../schemas/primitives.ts';
import { getOrganization } from './organizations.ts';

export interface ProjectImportOptions {
  /** The organization's slug. */
  organization: string;
  name: string;
  nameProperty?: string;
  /** The name of the feature that is the project's own boundary. */
  outline?: string;
}

export interface ProjectImportResult {
  projectId: string;
  sites: { name: string; areaM2: number; isNew: boolean }[];
  /** Stored sites that the file lacks. They stay, since phones may hold unsent work for them. */
  keptNames: string[];
  skippedNames: string[];
}

function parseProjectName(name: string): string {
  const parsedName = labelSchema.trim().min(1).safeParse(name.normalize());
  if (parsedName.success) return parsedName.data;
  throw new OperatorError(`The project name must be 1 to ${labelSchema.maxLength} characters.`);
}

/** Creates or updates a project and its sites, which are matched by name. */
export async function importProject(
  context: ServerContext,
  filePath: string,
  options: ProjectImportOptions,
): Promise<ProjectImportResult> {
  const organization = await getOrganization(context, options.organization);
  const projectName = parseProjectName(options.name);
  const document = await readBoundaryDocument(filePath);
  const { boundaries, skippedNames } = parseBoundaries(document, options.nameProperty);

  const outline = boundaries.find(({ name }) => name === options.outline);
  if (options.outline !== undefined && !outline) {
    throw new OperatorError(`No polygon feature has the --outline name "${options.outline}".`);
  }
  const sites = boundaries.filter((boundary) => boundary !== outline);

  return runTransaction(context.pool, async (transaction) => {
    const boundary = outline?.boundary ?? null;
    const projectId = await upsertProject(transaction, organization.id, projectName, boundary);
    const storedNames = new Set(await selectSiteNames(transaction, projectId));
    await upsertSites(transaction, projectId, sites);

    const importedNames = new Set(sites.map((site) => site.name));
    return {
      projectId,
      sites: sites.map((site) => ({
        name: site.name,
        areaM2: calculateBoundaryAreaM2(turfArea, site.boundary),
        isNew: !storedNames.has(site.name),
      })),
      keptNames: [...storedNames].filter((name) => !importedNames.has(name)),
      skippedNames,
    };
  });
}

export async function listProjectListings(
  context: ServerContext,
  slug?: string,
): Promise<ProjectListing[]> {
  const organization = slug === undefined ? null : await getOrganization(context, slug);
  return selectProjectListings(context.pool, organization?.id ?? null);
}

export async function setProjectVisibility(
  context: ServerContext,
  slug: string,
  name: string,
  isHidden: boolean,
): Promise<void> {
  const { id } = await getOrganization(context, slug);
  if (!(await updateProjectVisibility(context.pool, id, parseProjectName(name), isHidden))) {
    throw new OperatorError(`"${slug}" has no project named "${name}". See "project list".`);
  }
}
