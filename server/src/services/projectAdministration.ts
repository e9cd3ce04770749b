import type { ServerContext } from '../context.ts';
import { getViolatedConstraint } from '../db/failures.ts';
import {
  deleteProjectWithSites,
  findProjectId,
  selectProjectListings,
  updateProjectName,
  updateProjectVisibility,
  type ProjectListing,
} from '../db/projectAdministration.ts';
import { OperatorError } from '../errors.ts';
import { parseDisplayName } from './displayNames.ts';
import { getOrganization } from './organizations.ts';

async function getProjectId(context: ServerContext, slug: string, name: string): Promise<string> {
  const organization = await getOrganization(context, slug);
  const projectId = await findProjectId(
    context.pool,
    organization.id,
    parseDisplayName('project', name),
  );
  if (projectId) return projectId;
  throw new OperatorError(`"${slug}" has no project named "${name}". See "project list".`);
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
  await updateProjectVisibility(context.pool, await getProjectId(context, slug, name), isHidden);
}

export async function renameProject(
  context: ServerContext,
  slug: string,
  name: string,
  newName: string,
): Promise<void> {
  const projectId = await getProjectId(context, slug, name);
  try {
    await updateProjectName(context.pool, projectId, parseDisplayName('project', newName));
  } catch (error) {
    if (getViolatedConstraint(error) !== 'projects_organization_id_name_key') throw error;
    throw new OperatorError(`"${slug}" already has a project named "${newName}".`);
  }
}

/** Refuses a project that has a registration, even a withdrawn one. */
export async function deleteProject(
  context: ServerContext,
  slug: string,
  name: string,
): Promise<void> {
  const projectId = await getProjectId(context, slug, name);
  try {
    await deleteProjectWithSites(context.pool, projectId);
  } catch (error) {
    if (!getViolatedConstraint(error)?.startsWith('registrations_')) throw error;
    throw new OperatorError(`"${name}" has registrations, so it stays. See "project hide".`);
  }
}
