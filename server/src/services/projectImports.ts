import turfArea from '@turf/area';

import { calculateBoundaryAreaM2 } from '../../../common/area.ts';
import { parseBoundaries } from '../boundaries/parseBoundaries.ts';
import { readBoundaryDocument } from '../boundaries/readBoundaryDocument.ts';
import { simplifyBoundary } from '../boundaries/simplification.ts';
import type { ServerContext } from '../context.ts';
import { runTransaction } from '../db/pool.ts';
import {
  deleteUnusedSites,
  selectSiteNames,
  upsertProject,
  upsertSites,
} from '../db/projectImports.ts';
import { OperatorError } from '../errors.ts';
import { parseDisplayName } from './displayNames.ts';
import { getOrganization } from './organizations.ts';

export interface ProjectImportOptions {
  /** The organization's slug. */
  organization: string;
  name: string;
  nameProperty?: string;
  /** The name of the feature that is the project's own boundary. */
  outline?: string;
  /** Deletes the stored sites that the file lacks and no registration refers to. */
  prune?: boolean;
}

export interface ProjectImportResult {
  projectId: string;
  isHidden: boolean;
  sites: { name: string; areaM2: number; isNew: boolean }[];
  /** Stored sites that the file lacks. They stay, since phones may hold unsent work for them. */
  keptNames: string[];
  deletedNames: string[];
  skippedNames: string[];
}

/** Creates or updates a project and its sites, which are matched by name. */
export async function importProject(
  context: ServerContext,
  filePath: string,
  options: ProjectImportOptions,
): Promise<ProjectImportResult> {
  const organization = await getOrganization(context, options.organization);
  const projectName = parseDisplayName('project', options.name);
  const document = await readBoundaryDocument(filePath);
  const parsed = parseBoundaries(document, options.nameProperty);
  const boundaries = parsed.boundaries.map((item) => ({
    ...item,
    simplifiedBoundary: simplifyBoundary(item.boundary),
  }));

  const outline = boundaries.find(({ name }) => name === options.outline);
  if (options.outline !== undefined && !outline) {
    throw new OperatorError(`No polygon feature has the --outline name "${options.outline}".`);
  }
  const sites = boundaries.filter((boundary) => boundary !== outline);
  const importedNames = sites.map((site) => site.name);

  return runTransaction(context.pool, async (transaction) => {
    const { id, isHidden } = await upsertProject(
      transaction,
      organization.id,
      projectName,
      outline,
    );
    const deletedNames = options.prune
      ? await deleteUnusedSites(transaction, id, importedNames)
      : [];
    const storedNames = await selectSiteNames(transaction, id);
    await upsertSites(transaction, id, sites);

    return {
      projectId: id,
      isHidden,
      sites: sites.map((site) => ({
        name: site.name,
        areaM2: calculateBoundaryAreaM2(turfArea, site.boundary),
        isNew: !storedNames.includes(site.name),
      })),
      keptNames: storedNames.filter((name) => !importedNames.includes(name)),
      deletedNames,
      skippedNames: parsed.skippedNames,
    };
  });
}
