import type { ServerContext } from '../context.ts';
import { findOrganization, selectOrganizations, type Organization } from '../db/organizations.ts';
import {
  selectCoverPhotoIds,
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
import { parsePlatformId } from './platformIds.ts';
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

export interface PlantingPage {
  registrations: RecentRegistration[];
  pageNumber: number;
  pageCount: number;
  totalCount: number;
}

export type WithTotals<Row> = Row & { totals: Totals };
/** An organization or a project, with its most recent photo. */
export type Summary<Row> = WithTotals<Row> & { photoId: string | undefined };

const RECENT_ITEM_COUNT = 6;
const PLANTINGS_PER_PAGE = 48;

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
  const platformId = parsePlatformId(typedId)?.platformId ?? '';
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
    registrations: await selectRecentRegistrations(reportPool, scope, RECENT_ITEM_COUNT, 0),
    plantMonths: await selectPublicPlantMonths(reportPool, { organizationId, projectId }),
  };
}

/** Latest plant date first. A `requestedPageNumber` beyond the end gives the last page. */
export async function readPlantingPage(
  context: ServerContext,
  scope: ReportScope,
  requestedPageNumber: number,
): Promise<PlantingPage> {
  const { reportPool } = context;
  await refreshReportTotals(context);
  const totalCount = sumTotals(
    await selectPublicTotals(reportPool, scope, 'month'),
  ).registrationCount;
  const pageCount = Math.max(1, Math.ceil(totalCount / PLANTINGS_PER_PAGE));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  const offset = (pageNumber - 1) * PLANTINGS_PER_PAGE;
  const registrations = await selectRecentRegistrations(
    reportPool,
    scope,
    PLANTINGS_PER_PAGE,
    offset,
  );
  return { registrations, pageNumber, pageCount, totalCount };
}

/** Most planted first. */
function attachTotals<Row extends NamedRow>(rows: Row[], groups: KeyedTotals[]): WithTotals<Row>[] {
  const totalsById = new Map(groups.map((totals) => [totals.key, totals]));
  return rows
    .map((row) => ({ ...row, totals: totalsById.get(row.id) ?? sumTotals([]) }))
    .sort((first, second) => second.totals.treeCount - first.totals.treeCount);
}

async function summarizeRows<Row extends NamedRow>(
  { reportPool }: ServerContext,
  scope: ReportScope,
  subject: 'organization' | 'project',
  rows: Row[],
): Promise<Summary<Row>[]> {
  const groups = await selectPublicTotals(reportPool, scope, subject);
  const photoIds = await selectCoverPhotoIds(
    reportPool,
    subject,
    rows.map((row) => row.id),
  );
  return attachTotals(rows, groups).map((row) => ({ ...row, photoId: photoIds.get(row.id) }));
}

export async function listOrganizationSummaries(
  context: ServerContext,
): Promise<Summary<Organization>[]> {
  return summarizeRows(context, {}, 'organization', await selectOrganizations(context.reportPool));
}

export async function listProjectSummaries(
  context: ServerContext,
  organizationId: string,
): Promise<Summary<NamedRow>[]> {
  const projects = await selectPublicProjects(context.reportPool, organizationId);
  return summarizeRows(context, { organizationId }, 'project', projects);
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
