import type { Period } from '../reports/types.ts';
import type { PlantingPage } from '../services/publicReports.ts';
import { formatCount, formatPeriod, formatRegistrationCount } from './format.ts';
import { formatQuery, type PageLink } from './links.ts';
import type { PageView } from './renderPage.ts';
import { createRegistrationTile } from './tiles.ts';

/** The last of `breadcrumbs` is the organization or the project that the plantings belong to. */
export function createPlantingsView(
  breadcrumbs: PageLink[],
  period: Period,
  { registrations, pageNumber, pageCount, totalCount }: PlantingPage,
): PageView {
  const createPageHref = (number: number): string | null =>
    number >= 1 && number <= pageCount ? formatQuery({ ...period, page: String(number) }) : null;
  return {
    template: 'plantings',
    heading: `Plantings: ${breadcrumbs.at(-1)?.name}`,
    lead: `${formatPeriod(period)}. ${formatRegistrationCount(totalCount)}, newest first.`,
    breadcrumbs,
    registrationTiles: registrations.map(createRegistrationTile),
    pageLabel: pageCount > 1 && `Page ${formatCount(pageNumber)} of ${formatCount(pageCount)}`,
    newerHref: createPageHref(pageNumber - 1),
    olderHref: createPageHref(pageNumber + 1),
  };
}
