import type { Position } from '@common/types.ts';

import {
  getWorldSize,
  projectToWorld,
  unprojectFromWorld,
  unwrapWorldX,
  type PlanePoint,
} from '@/domain/map/mercator';

import type { MapCamera, MapSize } from './types';

/** Converts between positions and screen points for a camera centered on the whole map. */
export interface Projection {
  camera: MapCamera;
  size: MapSize;
  worldSize: number;
  worldCenter: PlanePoint;
}

export function createProjection(camera: MapCamera, size: MapSize): Projection {
  return {
    camera,
    size,
    worldSize: getWorldSize(camera.zoom),
    worldCenter: projectToWorld(camera.center),
  };
}

export function convertWorldToScreen(projection: Projection, x: number, y: number): PlanePoint {
  const { size, worldSize, worldCenter } = projection;
  return {
    x: (x - worldCenter.x) * worldSize + size.width / 2,
    y: (y - worldCenter.y) * worldSize + size.height / 2,
  };
}

export function projectToScreen(projection: Projection, position: Position): PlanePoint {
  const { x, y } = projectToWorld(position);
  return convertWorldToScreen(projection, unwrapWorldX(x, projection.worldCenter.x), y);
}

export function unprojectFromScreen(projection: Projection, { x, y }: PlanePoint): Position {
  const { size, worldSize, worldCenter } = projection;
  return unprojectFromWorld({
    x: worldCenter.x + (x - size.width / 2) / worldSize,
    y: worldCenter.y + (y - size.height / 2) / worldSize,
  });
}

/** How far content is drawn beyond each edge, so that a pan uncovers no blank strip at once. */
export const OVERSCAN = 96;

export function isNearScreen({ size }: Projection, { x, y }: PlanePoint): boolean {
  return (
    x >= -OVERSCAN && x <= size.width + OVERSCAN && y >= -OVERSCAN && y <= size.height + OVERSCAN
  );
}
