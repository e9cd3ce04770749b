import { calculateDistanceM } from '@common/geometry.ts';

import type { CameraTarget, MapPress } from '@/components/map/types';
import type { CellGroup } from '@/domain/map/clustering';
import type { MapFeatures } from '@/domain/map/mapFeatures';
import { MAX_ZOOM } from '@/domain/map/mercator';
import type { RegistrationStatus } from '@/domain/registration';
import type { MapLookups } from '@/hooks/useMapQueries';

export type PressOutcome =
  | { type: 'none' }
  | { type: 'open'; id: string; status: RegistrationStatus }
  | { type: 'choose'; registrationIds: string[] }
  | { type: 'zoom'; target: CameraTarget };

/** Registrations within a shorter distance stay one cluster at the highest zoom. */
const MIN_SEPARABLE_DISTANCE_M = 6;

async function resolveClusterPress(
  { readClusterExtent, readClusterMemberIds }: MapLookups,
  cluster: CellGroup,
  zoom: number,
): Promise<PressOutcome> {
  const extent = await readClusterExtent(cluster.bounds);
  if (!extent) return { type: 'none' };

  const { west, south, east, north } = extent;
  const diagonalM = calculateDistanceM([west, south], [east, north]);
  if (zoom > MAX_ZOOM - 0.5 || diagonalM < MIN_SEPARABLE_DISTANCE_M) {
    return { type: 'choose', registrationIds: await readClusterMemberIds(cluster.bounds) };
  }
  // A large polygon that is centered in the cluster would otherwise make the map zoom out.
  const bounds = {
    west: Math.max(west, cluster.bounds.west),
    south: Math.max(south, cluster.bounds.south),
    east: Math.min(east, cluster.bounds.east),
    north: Math.min(north, cluster.bounds.north),
  };
  return { type: 'zoom', target: { bounds } };
}

/** A symbol has priority over the polygons under it. Overlapping polygons open as a list. */
export async function resolvePress(
  lookups: MapLookups,
  { targets }: MapPress,
  { shapes, markers, clusters }: MapFeatures,
  zoom: number,
): Promise<PressOutcome> {
  const ids = targets.flatMap((target) => ('id' in target ? target.id : []));
  const [nearestId] = ids;

  const cluster = clusters.find(({ id }) => id === nearestId);
  if (cluster) return resolveClusterPress(lookups, cluster, zoom);

  const marker = markers.find(({ id }) => id === nearestId);
  if (marker) return { type: 'open', id: marker.id, status: marker.kind };

  if (ids.length > 1) return { type: 'choose', registrationIds: ids };
  const shape = shapes.find(({ id }) => id === nearestId);
  return shape ? { type: 'open', id: shape.id, status: shape.status } : { type: 'none' };
}
