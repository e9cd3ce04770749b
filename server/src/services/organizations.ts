import type { ServerContext } from '../context.ts';
import {
  findOrganization,
  insertOrganization,
  selectOrganizations,
  updateOrganizationName,
  type Organization,
  type OrganizationSummary,
} from '../db/organizations.ts';
import { OperatorError } from '../errors.ts';
import { parseDisplayName } from './displayNames.ts';

const SLUG_PATTERN = /^[a-z0-9][a-z0-9-]{0,59}$/;

export async function createOrganization(
  { pool }: ServerContext,
  slug: string,
  name: string,
): Promise<Organization> {
  if (!SLUG_PATTERN.test(slug)) {
    throw new OperatorError(
      `The slug "${slug}" must be 1 to 60 lower-case letters, digits and hyphens.`,
    );
  }
  const organization = await insertOrganization(pool, slug, parseDisplayName('organization', name));
  if (!organization) throw new OperatorError(`The organization "${slug}" already exists.`);
  return organization;
}

/** Throws an OperatorError when no organization has the slug. */
export async function getOrganization(
  { pool }: ServerContext,
  slug: string,
): Promise<Organization> {
  const organization = await findOrganization(pool, slug);
  if (!organization) {
    throw new OperatorError(`No organization has the slug "${slug}". See "organization list".`);
  }
  return organization;
}

export async function renameOrganization(
  context: ServerContext,
  slug: string,
  name: string,
): Promise<void> {
  const { id } = await getOrganization(context, slug);
  await updateOrganizationName(context.pool, id, parseDisplayName('organization', name));
}

export function listOrganizations({ pool }: ServerContext): Promise<OrganizationSummary[]> {
  return selectOrganizations(pool);
}
