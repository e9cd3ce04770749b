import { estimateSurvival } from '../../../common/survival.ts';
import type { Organization } from '../db/organizations.ts';
import type { RecentRegistration } from '../db/reports/entries.ts';
import type { NamedRow, PublicProject } from '../db/reports/subjects.ts';
import type { Period, ReportPhoto } from '../reports/types.ts';
import type { Activity, Progress, WithTotals } from '../services/publicReports.ts';
import { createGrowthChart, createPlantingChart } from './charts.ts';
import { createFigures, createTableRows, summarizeTotals } from './figures.ts';
import {
  formatArea,
  formatCount,
  formatDate,
  formatMonth,
  formatPercent,
  formatPeriod,
  formatTreeCount,
} from './format.ts';
import type { PageLink, PageView } from './renderPage.ts';
import { createOutlinePoints } from './shapes.ts';

const MAX_SPECIES_ROW_COUNT = 15;
const MAX_SITE_ROW_COUNT = 100;

export function createOrganizationLink({ slug, name }: Organization): PageLink {
  return { href: `/o/${slug}`, name };
}

export function describePhoto({ photoId, visitDate }: ReportPhoto): { url: string; date: string } {
  return { url: `/public/photos/${photoId}`, date: formatDate(visitDate) };
}

function describeProgress({ totals, byMonth, bySpecies, byAge }: Progress): object {
  return {
    hasTrees: totals.treeCount > 0,
    figures: createFigures(totals, bySpecies.length),
    plantingChart: createPlantingChart(byMonth),
    growthChart: createGrowthChart(byAge),
    speciesRows: createTableRows(bySpecies, MAX_SPECIES_ROW_COUNT),
  };
}

function createTotalsTile(href: string, { name, totals }: WithTotals<NamedRow>): object {
  const survival = estimateSurvival(totals);
  return {
    href,
    title: name,
    notes: [
      summarizeTotals(totals),
      ...(survival
        ? [`${formatPercent(survival.rate)} survival, n = ${formatCount(survival.remeasuredCount)}`]
        : []),
    ],
  };
}

function createRegistrationTile(registration: RecentRegistration): object {
  const { platformId, polygon, areaM2, treeCount, siteName, plantDate } = registration;
  return {
    href: `/r/${platformId}`,
    title: areaM2
      ? `${formatTreeCount(treeCount)} · ${formatArea(areaM2)}`
      : registration.speciesName,
    isSpecies: !polygon,
    outline: polygon && createOutlinePoints(polygon),
    notes: [[siteName, formatDate(plantDate)].filter(Boolean).join(' · '), platformId],
  };
}

function describeActivity(
  path: string,
  { photos, registrations }: Activity,
  period: Period,
): object {
  const query = new URLSearchParams(Object.entries(period).filter(([, month]) => month));
  return {
    path,
    query: query.size > 0 ? `?${query}` : '',
    photos: photos.map((photo) => ({ ...describePhoto(photo), href: `/r/${photo.platformId}` })),
    registrationTiles: registrations.map(createRegistrationTile),
  };
}

export function createOverviewView(
  progress: Progress,
  organizations: WithTotals<Organization>[],
): PageView {
  return {
    template: 'overview',
    heading: 'Restoration progress',
    lead: 'Follow what was planted, where it stands and how much of it is alive.',
    breadcrumbs: [],
    ...describeProgress(progress),
    tiles: organizations.map((row) => createTotalsTile(createOrganizationLink(row).href, row)),
  };
}

export function createOrganizationView(
  organization: Organization,
  data: { progress: Progress; activity: Activity; projects: WithTotals<NamedRow>[] },
): PageView {
  return {
    template: 'organization',
    heading: organization.name,
    lead: 'What this organization has planted, and how it is growing.',
    breadcrumbs: [{ href: '/', name: 'All organizations' }],
    ...describeProgress(data.progress),
    ...describeActivity(createOrganizationLink(organization).href, data.activity, {}),
    tiles: data.projects.map((project) => createTotalsTile(`/p/${project.id}`, project)),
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
    ...describeActivity(`/p/${project.id}`, data.activity, period),
    period,
    monthOptions: [...months].sort().map((month) => ({ month, label: formatMonth(month) })),
    siteRows: createTableRows(siteGroups, MAX_SITE_ROW_COUNT),
  };
}
