import { estimateSurvival } from '../../../common/survival.ts';
import type { RecentRegistration } from '../db/reports/entries.ts';
import type { NamedRow } from '../db/reports/subjects.ts';
import type { ReportPhoto } from '../reports/types.ts';
import type { Summary } from '../services/publicReports.ts';
import {
  formatArea,
  formatCount,
  formatDate,
  formatPercent,
  formatTreeCount,
  joinFacts,
} from './format.ts';
import { createPhotoUrl, type PageLink } from './links.ts';
import { createOutlinePoints } from './shapes.ts';

export function describePhoto({ photoId, visitDate }: ReportPhoto): { url: string; date: string } {
  return { url: createPhotoUrl(photoId), date: formatDate(visitDate) };
}

/** The link to an organization or a project. */
export function createSummaryTile(link: PageLink, { totals, photoId }: Summary<NamedRow>): object {
  const survival = estimateSurvival(totals);
  const figures = [
    totals.treeCount > 0 && { label: 'Trees', value: formatCount(totals.treeCount) },
    totals.areaM2 > 0 && { label: 'Area', value: formatArea(totals.areaM2) },
    survival && {
      label: `Survival, n = ${formatCount(survival.remeasuredCount)}`,
      value: formatPercent(survival.rate),
    },
  ];
  return {
    ...link,
    photoUrl: photoId && createPhotoUrl(photoId),
    figures: figures.filter(Boolean),
  };
}

export function createRegistrationTile(registration: RecentRegistration): object {
  const { platformId, polygon, areaM2, treeCount, siteName, plantDate } = registration;
  return {
    href: `/r/${platformId}`,
    title: areaM2
      ? joinFacts([formatTreeCount(treeCount), formatArea(areaM2)])
      : registration.speciesName,
    isSpecies: !polygon,
    outline: polygon && createOutlinePoints(polygon),
    notes: [joinFacts([siteName, formatDate(plantDate)]), platformId],
  };
}
