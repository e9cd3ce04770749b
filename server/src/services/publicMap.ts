import { wrapLongitude } from '../../../common/coordinates.ts';
import { calculateBounds, listBoundaryPolygons } from '../../../common/geometry.ts';
import type { Bounds, Position } from '../../../common/types.ts';
import type { ServerContext } from '../context.ts';
import {
  selectClusters,
  selectPlantings,
  selectPublicBoundaries,
  selectSiteBoundaries,
  type MapBoundary,
  type MapCluster,
  type MapPlanting,
} from '../db/reports/map.ts';
import { sumTotals } from '../reports/totals.ts';
import { CELL_SIZE_DEGREES, type ReportRegistration, type ReportScope } from '../reports/types.ts';
import { refreshReportTotals } from './reportTotals.ts';

export interface MapOverview {
  /** Null when there is nothing to draw. */
  bounds: Bounds | null;
  boundaries: MapBoundary[];
  /** Null when there are too many to draw at once. */
  plantings: MapPlanting[] | null;
}

/** One of the two lists is empty. */
interface MapContent {
  plantings: MapPlanting[];
  clusters: MapCluster[];
}

const MAX_SHAPE_COUNT = 300;
/** Along the longer side of the viewport. */
const MAX_CLUSTERS_PER_SIDE = 8;
const MIN_CLUSTER_SIZE_DEGREES = 2 ** -20;
/** At this scale a planting is smaller than a pixel, so even a few are clustered. */
const REGIONAL_CLUSTER_SIZE_DEGREES = 1 / 8;
const WORLD: Bounds = { west: -180, south: -90, east: 180, north: 90 };

function listVertices(boundaries: MapBoundary[]): Position[] {
  return boundaries.flatMap(({ boundary }) => listBoundaryPolygons(boundary).flat(2));
}

/** The clusters are cheap to read, and tell whether the registrations are few enough to draw. */
async function readPlantingsOrClusters(
  context: ServerContext,
  scope: ReportScope,
  viewport: Bounds,
  clusterSize: number,
): Promise<MapContent> {
  await refreshReportTotals(context);
  const clusters = await selectClusters(context.reportPool, scope, viewport, clusterSize);
  const isCrowded = sumTotals(clusters).registrationCount > MAX_SHAPE_COUNT;
  if (isCrowded || clusterSize >= REGIONAL_CLUSTER_SIZE_DEGREES) return { plantings: [], clusters };
  const plantings = await selectPlantings(context.reportPool, scope, viewport, MAX_SHAPE_COUNT);
  return { plantings, clusters: [] };
}

export async function readMapOverview(
  context: ServerContext,
  scope: ReportScope,
): Promise<MapOverview> {
  const boundaries = await selectPublicBoundaries(context.reportPool, scope, MAX_SHAPE_COUNT);
  const content = await readPlantingsOrClusters(context, scope, WORLD, CELL_SIZE_DEGREES);
  const { plantings, clusters: cells } = content;

  const positions = [
    ...listVertices(boundaries),
    ...plantings.flatMap(({ polygon, point }) => polygon ?? [point]),
    ...cells.flatMap(({ point: [longitude, latitude] }) =>
      [-CELL_SIZE_DEGREES / 2, CELL_SIZE_DEGREES / 2].map((offset): Position => [
        longitude + offset,
        latitude + offset,
      ]),
    ),
  ];
  return {
    bounds: positions.length > 0 ? calculateBounds(positions) : null,
    boundaries,
    plantings: cells.length > 0 ? null : plantings,
  };
}

/** The map of every organization. It starts zoomed out, so it has no boundaries or plantings. */
export async function readWorldOverview(context: ServerContext): Promise<MapOverview> {
  const { bounds } = await readMapOverview(context, {});
  return { bounds, boundaries: [], plantings: null };
}

/** The registrations in `viewport`, or clusters of them when there are too many to draw. */
export async function readMapViewport(
  context: ServerContext,
  scope: ReportScope,
  bounds: Bounds,
): Promise<MapContent> {
  // A map that was panned around the world reports longitudes beyond 180.
  const west = wrapLongitude(bounds.west);
  const viewport = { ...bounds, west, east: west + bounds.east - bounds.west };

  const span = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  // A power of two keeps the clusters in place while the map is panned.
  const clusterSize = Math.max(
    MIN_CLUSTER_SIZE_DEGREES,
    2 ** Math.ceil(Math.log2(span / MAX_CLUSTERS_PER_SIDE)),
  );
  const content = await readPlantingsOrClusters(context, scope, viewport, clusterSize);
  return { ...content, clusters: content.clusters.slice(0, MAX_SHAPE_COUNT) };
}

/** A planted area fills the map. A single tree is shown within its site, when it has one. */
export async function readRegistrationMap(
  { reportPool }: ServerContext,
  { siteId, polygon, point }: ReportRegistration,
): Promise<Omit<MapOverview, 'plantings'>> {
  const boundaries = await selectSiteBoundaries(reportPool, siteId);
  return { bounds: calculateBounds(polygon ?? [point!, ...listVertices(boundaries)]), boundaries };
}
