import type { Organization } from '../db/organizations.ts';
import type { NamedRow, PublicProject } from '../db/reports/subjects.ts';
import type { Period } from '../reports/types.ts';
import type { Activity, Progress, Summary, WithTotals } from '../services/publicReports.ts';
import { createGrowthChart, createPlantingChart } from './charts.ts';
import { createFigures, createTableRows } from './figures.ts';
import { formatCount, formatDate, formatMonth, formatPeriod } from './format.ts';
import { createOrganizationLink, createProjectLink, formatQuery } from './links.ts';
import type { PageView } from './renderPage.ts';
import { createRegistrationTile, createSummaryTile, describePhoto } from './tiles.ts';

const MAX_SPECIES_ROW_COUNT = 15;
const MAX_SITE_ROW_COUNT = 100;

function describeProgress({ totals, byMonth, bySpecies, byAge }: Progress): object {
  return {
    hasTrees: totals.treeCount > 0,
    figures: createFigures(totals, bySpecies.length),
    plantingChart: createPlantingChart(byMonth),
    growthChart: createGrowthChart(byAge),
    speciesRows: createTableRows(bySpecies, MAX_SPECIES_ROW_COUNT),
  };
}

function describeActivity(
  path: string,
  period: Period,
  { activity, progress }: { activity: Activity; progress: Progress },
): object {
  const { photos, registrations } = activity;
  const { registrationCount } = progress.totals;
  return {
    path,
    query: formatQuery(period),
    photos: photos.map((photo) => ({ ...describePhoto(photo), href: `/r/${photo.platformId}` })),
    registrationTiles: registrations.map(createRegistrationTile),
    allPlantingsLabel:
      registrationCount > registrations.length &&
      `See all ${formatCount(registrationCount)} plantings`,
  };
}

export function createOverviewView(
  progress: Progress,
  organizations: Summary<Organization>[],
): PageView {
  return {
    template: 'overview',
    heading: 'Restoration progress',
    lead: 'Follow what was planted, where it stands and how much of it is alive.',
    breadcrumbs: [],
    ...describeProgress(progress),
    path: '',
    query: '',
    hasLookup: progress.totals.treeCount > 0,
    summaries: organizations.map((row) => createSummaryTile(createOrganizationLink(row), row)),
  };
}

export function createOrganizationView(
  organization: Organization,
  data: { progress: Progress; activity: Activity; projects: Summary<NamedRow>[] },
): PageView {
  return {
    template: 'organization',
    heading: organization.name,
    lead: 'What this organization has planted, and how it is growing.',
    breadcrumbs: [{ href: '/', name: 'All organizations' }],
    ...describeProgress(data.progress),
    ...describeActivity(createOrganizationLink(organization).href, {}, data),
    summaries: data.projects.map((row) => createSummaryTile(createProjectLink(row), row)),
  };
}

export function createProjectView(
  project: PublicProject,
  period: Period,
  data: { progress: Progress; activity: Activity; sites: WithTotals<NamedRow>[] },
): PageView {
  const months = new Set([...data.activity.plantMonths, period.from ?? [], period.to ?? []].flat());
  const siteGroups = data.sites.map(({ name, totals }) => ({ ...totals, key: name || 'No site' }));
  const today = new Date().toISOString().slice(0, 10);
  return {
    template: 'project',
    heading: project.name,
    lead: `${formatPeriod(period)}. Progress report of ${formatDate(today)}.`,
    breadcrumbs: [createOrganizationLink(project.organization)],
    ...describeProgress(data.progress),
    ...describeActivity(createProjectLink(project).href, period, data),
    period,
    monthOptions: [...months].sort().map((month) => ({ month, label: formatMonth(month) })),
    siteRows: createTableRows(siteGroups, MAX_SITE_ROW_COUNT),
  };
}
