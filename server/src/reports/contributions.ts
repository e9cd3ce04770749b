import type { ExportSpecies } from '../../../common/export/types.ts';
import { calculateBounds, getBoundsCenter } from '../../../common/geometry.ts';
import { calculateElapsedDays, DAYS_PER_YEAR, sumGrowthRates } from '../../../common/growth.ts';
import { countSurvivors, sumSurvivalCounts } from '../../../common/survival.ts';
import type { Bounds } from '../../../common/types.ts';
import {
  CELL_SIZE_DEGREES,
  type Contribution,
  type ReportEntry,
  type ReportPhoto,
  type ReportRegistration,
  type ReportTree,
  type Totals,
} from './types.ts';

export function calculateTotals(treeCount: number, trees: ReportTree[]): Partial<Totals> {
  return {
    treeCount,
    ...sumSurvivalCounts([countSurvivors(treeCount, trees)]),
    ...sumGrowthRates(trees),
  };
}

function isSameSpecies(first: ExportSpecies, second: ExportSpecies): boolean {
  return first.speciesName?.toLowerCase() === second.speciesName?.toLowerCase();
}

/** A sample tree of a species that was not planted counts only in the registration's totals. */
export function listSpeciesTotals(
  registration: ReportRegistration,
): { species: ExportSpecies; totals: Partial<Totals> }[] {
  const { type, plantedSpecies, plantLocations } = registration;
  const rows =
    type === 'single' ? plantLocations.map((tree) => ({ ...tree, treeCount: 1 })) : plantedSpecies;
  return rows.flatMap((species, rowIndex) => {
    const sameRows = rows.filter((row) => isSameSpecies(row, species));
    if (sameRows[0] !== rows[rowIndex]) return [];
    const treeCount = sameRows.reduce((sum, row) => sum + row.treeCount, 0);
    const trees = plantLocations.filter((tree) => isSameSpecies(tree, species));
    return { species, totals: calculateTotals(treeCount, trees) };
  });
}

/** The age of the nearest scheduled visit: planting, 6 months, then whole years. */
function roundAgeToMonths(ageDays: number): number {
  const ageYears = ageDays / DAYS_PER_YEAR;
  if (ageYears < 0.25) return 0;
  return ageYears < 0.75 ? 6 : Math.round(ageYears) * 12;
}

/** Each living tree counts once for each age, with its last height at that age. */
export function listAgeTotals(
  registration: ReportRegistration,
): Pick<Contribution & Totals, 'key' | 'treeCount' | 'heightSum'>[] {
  const totalsByAge = new Map<number, { treeCount: number; heightSum: number }>();
  for (const { measurements } of registration.plantLocations) {
    const heightsByAge = new Map(
      measurements.map(({ visitDate, heightM }) => [
        roundAgeToMonths(calculateElapsedDays(registration.plantDate, visitDate)),
        heightM,
      ]),
    );
    for (const [age, heightM] of heightsByAge) {
      if (heightM === null) continue;
      const { treeCount = 0, heightSum = 0 } = totalsByAge.get(age) ?? {};
      totalsByAge.set(age, { treeCount: treeCount + 1, heightSum: heightSum + heightM });
    }
  }
  return [...totalsByAge].map(([age, totals]) => ({ key: String(age), ...totals }));
}

/** Newest first. Among photos of one day, living trees come first. */
export function listPhotos(registration: ReportRegistration): ReportPhoto[] {
  return registration.plantLocations
    .flatMap((tree) => tree.measurements)
    .sort((a, b) => b.visitDate.localeCompare(a.visitDate) || Number(b.alive) - Number(a.alive))
    .flatMap(({ photoKeys, visitDate }) => photoKeys.map((photoId) => ({ photoId, visitDate })));
}

export function calculateRegistrationBounds({ polygon, point }: ReportRegistration): Bounds {
  return calculateBounds(polygon ?? [point!]);
}

export function createReportEntry(registration: ReportRegistration): ReportEntry {
  const { organizationId, projectId, plantDate, treeCount } = registration;
  const bounds = calculateRegistrationBounds(registration);
  const cell = getBoundsCenter(bounds).map((degrees) => Math.floor(degrees / CELL_SIZE_DEGREES));

  const contributions: Contribution[] = [
    {
      dimension: 'site',
      key: registration.siteId ?? '',
      areaM2: registration.areaM2 ?? 0,
      ...calculateTotals(treeCount, registration.plantLocations),
    },
    { dimension: 'cell', key: cell.join(), treeCount },
    { dimension: 'allTimeCell', key: cell.join(), treeCount },
  ];
  for (const { species, totals } of listSpeciesTotals(registration)) {
    const dimension = species.speciesId === null ? 'typedSpecies' : 'species';
    contributions.push({
      dimension,
      key: species.speciesId ?? species.speciesName ?? '',
      ...totals,
    });
  }
  for (const totals of listAgeTotals(registration)) {
    contributions.push({ dimension: 'age', ...totals });
  }

  return {
    registrationId: registration.id,
    organizationId,
    projectId,
    plantDate,
    treeCount,
    bounds,
    latestPhoto: listPhotos(registration)[0],
    contributions: contributions.map((contribution) => ({ ...contribution, registrationCount: 1 })),
  };
}
