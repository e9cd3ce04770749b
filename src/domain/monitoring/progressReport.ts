import groupBy from 'lodash/groupBy';

import { sumProperties, ZERO_REPORT_TOTALS, type ReportTotals } from '@common/totals.ts';

/** Sums, so that the totals of chunks, sites and projects add up property by property. */
export interface ProgressTotals extends ReportTotals {
  plantedCount: number;
}

/** The totals of one site, or of one species in it. */
export interface ProgressGroup extends ProgressTotals {
  projectId: string | null;
  siteId: string | null;
  /** Null in the group that covers all species of the site. */
  speciesKey: string | null;
  scientificName: string | null;
  typedName: string | null;
}

/** An absent property selects every project or site; null selects the records without one. */
export interface ReportScope {
  projectId?: string | null;
  siteId?: string | null;
}

const ZERO_TOTALS: ProgressTotals = { ...ZERO_REPORT_TOTALS, plantedCount: 0 };

export function sumTotals(items: readonly ProgressTotals[]): ProgressTotals {
  return sumProperties(ZERO_TOTALS, items);
}

/** Merges the groups that share `property`, most planted trees first. */
function mergeGroups(
  groups: ProgressGroup[],
  property: 'projectId' | 'siteId' | 'speciesKey',
): ProgressGroup[] {
  return Object.values(groupBy(groups, property))
    .flatMap((members) => members.slice(0, 1).map((first) => ({ ...first, ...sumTotals(members) })))
    .sort((first, second) => second.plantedCount - first.plantedCount);
}

export interface ProgressSummary {
  totals: ProgressTotals;
  projects: ProgressGroup[];
  sites: ProgressGroup[];
  species: ProgressGroup[];
}

export function summarizeProgress(groups: ProgressGroup[], scope: ReportScope): ProgressSummary {
  const scopeGroups = groups.filter(
    (group) =>
      (scope.projectId === undefined || group.projectId === scope.projectId) &&
      (scope.siteId === undefined || group.siteId === scope.siteId),
  );
  const siteGroups = scopeGroups.filter((group) => group.speciesKey === null);
  const speciesGroups = scopeGroups.filter((group) => group.speciesKey !== null);
  return {
    totals: sumTotals(siteGroups),
    projects: mergeGroups(siteGroups, 'projectId'),
    sites: mergeGroups(siteGroups, 'siteId'),
    species: mergeGroups(speciesGroups, 'speciesKey'),
  };
}
