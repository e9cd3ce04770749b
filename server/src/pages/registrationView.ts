import { getBoundsCenter } from '../../../common/geometry.ts';
import { findLatestRemeasurement } from '../../../common/treeState.ts';
import type { Organization } from '../db/organizations.ts';
import {
  calculateRegistrationBounds,
  calculateTotals,
  listAgeTotals,
  listPhotos,
  listSpeciesTotals,
} from '../reports/contributions.ts';
import { sumTotals } from '../reports/totals.ts';
import type { ReportRegistration, ReportTree } from '../reports/types.ts';
import { calendarDateSchema } from '../schemas/primitives.ts';
import { createGrowthChart } from './charts.ts';
import { createFigures, createTableRows, createTreeFigures } from './figures.ts';
import {
  formatDate,
  formatDeath,
  formatDiameter,
  formatHeight,
  formatPosition,
  formatTreeCount,
  joinFacts,
} from './format.ts';
import { createOrganizationLink, createProjectLink } from './links.ts';
import type { PageView } from './renderPage.ts';
import { describePhoto } from './tiles.ts';

const MAX_PHOTO_COUNT = 12;

const ANSWER_LABELS = new Map([
  ['yes', 'Yes'],
  ['no', 'No'],
]);

function describeTree(tree: ReportTree): object {
  const latest = findLatestRemeasurement(tree);
  return {
    platformId: tree.platformId,
    label: joinFacts([tree.tag && `Tag ${tree.tag}`, tree.platformId]),
    speciesName: tree.speciesName,
    isAlive: latest?.alive ?? null,
    visits: tree.measurements.map(({ visitDate, alive, heightM, diameterCm, deathCause }) => ({
      date: formatDate(visitDate),
      height: heightM && formatHeight(heightM),
      diameter: diameterCm && formatDiameter(diameterCm),
      death: alive ? null : formatDeath(deathCause),
    })),
  };
}

function formatFieldValue({ type, value }: ReportRegistration['fieldValues'][number]): string {
  if (type === 'date' && calendarDateSchema.safeParse(value).success) return formatDate(value);
  return (type === 'yesno' && ANSWER_LABELS.get(value)) || value;
}

function listDetails(registration: ReportRegistration): { label: string; value: string }[] {
  const center = getBoundsCenter(calculateRegistrationBounds(registration));
  return [
    { label: 'Latitude, longitude', value: formatPosition(center) },
    { label: 'Registered', value: registration.onSite ? 'On site, with GPS' : 'Off site' },
    ...registration.fieldValues.map((field) => ({
      label: field.label,
      value: formatFieldValue(field),
    })),
  ];
}

export function createRegistrationView(
  registration: ReportRegistration,
  organization: Organization,
): PageView {
  const { platformId, projectId, projectName, siteName, treeCount, plantLocations } = registration;
  const totals = sumTotals([
    calculateTotals(treeCount, plantLocations),
    { areaM2: registration.areaM2 ?? 0 },
  ]);
  const bySpecies = listSpeciesTotals(registration)
    .map((row) => ({ ...sumTotals([row.totals]), key: row.species.speciesName ?? '' }))
    .sort((first, second) => second.treeCount - first.treeCount);
  const singleTree = registration.type === 'single' ? plantLocations[0] : undefined;
  const planted = `Planted ${formatDate(registration.plantDate)}`;

  return {
    template: 'registration',
    heading: singleTree
      ? (singleTree.speciesName ?? platformId)
      : joinFacts([formatTreeCount(treeCount), `${bySpecies.length} species`]),
    lead: joinFacts([platformId, siteName, planted]),
    breadcrumbs: [
      createOrganizationLink(organization),
      ...(projectId && projectName
        ? [createProjectLink({ id: projectId, name: projectName })]
        : []),
    ],
    path: `/r/${platformId}`,
    query: '',
    isSingle: singleTree !== undefined,
    hasSite: siteName !== null,
    figures: singleTree
      ? createTreeFigures(singleTree, totals)
      : createFigures(totals, bySpecies.length),
    growthChart: createGrowthChart(listAgeTotals(registration)),
    speciesRows: createTableRows(bySpecies, bySpecies.length),
    photos: listPhotos(registration).slice(0, MAX_PHOTO_COUNT).map(describePhoto),
    trees: plantLocations.map(describeTree),
    details: listDetails(registration),
  };
}
