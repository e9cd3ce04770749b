import type { ServerContext } from '../context.ts';
import { findOrganization, selectOrganizations, type Organization } from '../db/organizations.ts';
import {
  selectRecentPhotos,
  selectRecentRegistrations,
  type RecentRegistration,
} from '../db/reports/entries.ts';
import { selectReportRegistrations } from '../db/reports/registrations.ts';
import {
  findPublicPhotoFileId,
  findPublicProject,
  findPublicRegistration,
  selectPublicProjects,
  selectSites,
  type NamedRow,
  type PublicProject,
} from '../db/reports/subjects.ts';
import {
  selectPublicPlantMonths,
  selectPublicSpeciesTotals,
  selectPublicTotals,
} from '../db/reports/totals.ts';
import { ApiError } from '../errors.ts';
import { sumTotals } from '../reports/totals.ts';
import type {
  KeyedTotals,
  Month,
  ReportPhoto,
  ReportRegistration,
  ReportScope,
  Totals,
} from '../reports/types.ts';
import { uuidSchema } from '../schemas/primitives.ts';
import { refreshReportTotals } from './reportTotals.ts';

export interface Progress {
  totals: Totals;
  byMonth: KeyedTotals[];
  bySpecies: KeyedTotals[];
  byAge: KeyedTotals[];
}

export interface Activity {
  photos: (ReportPhoto & { platformId: string })[];
  registrations: RecentRegistration[];
  /** Every month with a planting, whatever the scope's period. */
  plantMonths: Month[];
}

export type WithTotals<Row> = Row & { totals: Totals };

const RECENT_ITEM_COUNT = 6;
/** Also matches a tree's ID, which is its registration's with a number appended. */
const PLATFORM_ID_PATTERN = /^(RM-[A-Z0-9]+)(?:-\d+)?$/;

/** A hidden record and a missing one give the same error. */
function requireFound<Row>(row: Row | undefined | false, description: string): Row {
  if (!row) throw new ApiError('not_found', `No public ${description} has that identifier.`);
  return row;
}

export async function getPublicOrganization(
  { reportPool }: ServerContext,
  slug: string,
): Promise<Organization> {
  const isStorable = !slug.includes('\0');
  return requireFound(isStorable && (await findOrganization(reportPool, slug)), 'organization');
}

export async function getPublicProject(
  { reportPool }: ServerContext,
  projectId: string,
): Promise<PublicProject> {
  const isUuid = uuidSchema.safeParse(projectId).success;
  return requireFound(isUuid && (await findPublicProject(reportPool, projectId)), 'project');
}

export async function getPublicRegistration(
  { reportPool }: ServerContext,
  typedId: string,
): Promise<{ registration: ReportRegistration; organization: Organization }> {
  const platformId = PLATFORM_ID_PATTERN.exec(typedId.trim().toUpperCase())?.[1] ?? '';
  const { id, organization } = requireFound(
    await findPublicRegistration(reportPool, platformId),
    'registration',
  );
  const [registration] = await selectReportRegistrations(reportPool, [id], 'public');
  return { registration: requireFound(registration, 'registration'), organization };
}

export async function getPublicPhotoFileId(
  { reportPool }: ServerContext,
  key: string,
): Promise<string> {
  const isUuid = uuidSchema.safeParse(key).success;
  return requireFound(isUuid && (await findPublicPhotoFileId(reportPool, key)), 'photo');
}

/** Call it before the other readers of this module, since it brings the totals up to date. */
export async function readProgress(context: ServerContext, scope: ReportScope): Promise<Progress> {
  await refreshReportTotals(context);
  const byMonth = await selectPublicTotals(context.reportPool, scope, 'month');
  return {
    totals: sumTotals(byMonth),
    byMonth,
    bySpecies: await selectPublicSpeciesTotals(context.reportPool, scope),
    byAge: await selectPublicTotals(context.reportPool, scope, 'age'),
  };
}

export async function readActivity(
  { reportPool }: ServerContext,
  scope: ReportScope,
): Promise<Activity> {
  const { organizationId, projectId } = scope;
  return {
    photos: await selectRecentPhotos(reportPool, scope, RECENT_ITEM_COUNT),
    registrations: await selectRecentRegistrations(reportPool, scope, RECENT_ITEM_COUNT),
    plantMonths: await selectPublicPlantMonths(reportPool, { organizationId, projectId }),
  };
}

/** Most planted first. */
function attachTotals<Row extends NamedRow>(rows: Row[], groups: KeyedTotals[]): WithTotals<Row>[] {
  const totalsById = new Map(groups.map((totals) => [totals.key, totals]));
  return rows
    .map((row) => ({ ...row, totals: totalsById.get(row.id) ?? sumTotals([]) }))
    .sort((first, second) => second.totals.treeCount - first.totals.treeCount);
}

export async function listOrganizationTotals({
  reportPool,
}: ServerContext): Promise<WithTotals<Organization>[]> {
  const groups = await selectPublicTotals(reportPool, {}, 'organization');
  return attachTotals(await selectOrganizations(reportPool), groups);
}

export async function listProjectTotals(
  { reportPool }: ServerContext,
  scope: ReportScope & { organizationId: string },
): Promise<WithTotals<NamedRow>[]> {
  const groups = await selectPublicTotals(reportPool, scope, 'project');
  return attachTotals(await selectPublicProjects(reportPool, scope.organizationId), groups);
}

/** Registrations without a site get a row with an empty `id` and `name`. */
export async function listSiteTotals(
  { reportPool }: ServerContext,
  scope: ReportScope & { projectId: string },
): Promise<WithTotals<NamedRow>[]> {
  const groups = await selectPublicTotals(reportPool, scope, 'site');
  const sites = await selectSites(reportPool, scope.projectId);
  if (groups.some(({ key }) => key === '')) sites.push({ id: '', name: '' });
  return attachTotals(sites, groups);
}
