import { fitRingToSquare } from '../../../common/outlineThumbnail.ts';
import { findLatestMeasurement } from '../../../common/treeState.ts';
import type { Position, Ring } from '../../../common/types.ts';
import { simplifyRing } from '../boundaries/simplification.ts';
import type { MapCluster, MapPlanting } from '../db/reports/map.ts';
import type { ReportRegistration } from '../reports/types.ts';
import { formatCompactCount, formatTreeCount } from './format.ts';

/** What public/map.js draws. A shape with an `href` opens a popup with that link. */
export type MapShape = { label?: string; href?: string } & (
  | { kind: 'area'; ring: Ring }
  | { kind: 'tree' | 'dead'; point: Position }
  | { kind: 'cluster'; point: Position; countLabel: string; spanDegrees: number }
);

export function createPlantingShape(planting: MapPlanting): MapShape {
  const { platformId, point, polygon, treeCount, isDead } = planting;
  const link = { label: `${formatTreeCount(treeCount)} · ${platformId}`, href: `/r/${platformId}` };
  if (polygon) return { kind: 'area', ring: simplifyRing(polygon), ...link };
  return { kind: isDead ? 'dead' : 'tree', point, ...link };
}

export function createClusterShape({ point, treeCount, spanDegrees }: MapCluster): MapShape {
  const label = formatTreeCount(treeCount);
  return { kind: 'cluster', point, label, countLabel: formatCompactCount(treeCount), spanDegrees };
}

export function createRegistrationShapes(registration: ReportRegistration): MapShape[] {
  const { polygon, plantLocations } = registration;
  const trees = plantLocations.map((tree): MapShape => ({
    kind: findLatestMeasurement(tree)?.alive ? 'tree' : 'dead',
    point: tree.point!,
    label: tree.tag ?? tree.platformId!,
    href: `#${tree.platformId}`,
  }));
  return polygon ? [{ kind: 'area', ring: polygon }, ...trees] : trees;
}

/** The `points` of an SVG polygon that fits a square from -1 to 1. */
export function createOutlinePoints(ring: Ring): string {
  return fitRingToSquare(simplifyRing(ring))
    .flat()
    .map((offset) => offset.toFixed(2))
    .join(' ');
}
