import type { Position } from '@common/types.ts';

import { projectToWorld, unwrapWorldX, type PlanePoint } from '@/domain/map/mercator';

import { convertWorldToScreen, OVERSCAN, type Projection } from './projection';

interface WorldRing {
  points: PlanePoint[];
  min: PlanePoint;
  max: PlanePoint;
}

/** Rings are immutable, so the trigonometry runs once per ring and not once per camera move. */
const worldRings = new WeakMap<Position[], WorldRing>();

/** Unwraps each vertex against the previous one, so that a ring can cross the antimeridian. */
function getWorldRing(ring: Position[]): WorldRing {
  const cached = worldRings.get(ring);
  if (cached) return cached;

  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  let previousX: number | undefined;
  const points = ring.map((position) => {
    const point = projectToWorld(position);
    point.x = unwrapWorldX(point.x, previousX ?? point.x);
    previousX = point.x;
    min.x = Math.min(min.x, point.x);
    min.y = Math.min(min.y, point.y);
    max.x = Math.max(max.x, point.x);
    max.y = Math.max(max.y, point.y);
    return point;
  });
  const worldRing = { points, min, max };
  worldRings.set(ring, worldRing);
  return worldRing;
}

/** The whole number of worlds that moves the ring nearest to the camera. */
function getWorldOffset(projection: Projection, { min, max }: WorldRing): number {
  return Math.round(projection.worldCenter.x - (min.x + max.x) / 2);
}

export function projectRingToScreen(projection: Projection, ring: Position[]): PlanePoint[] {
  const worldRing = getWorldRing(ring);
  const offset = getWorldOffset(projection, worldRing);
  return worldRing.points.map(({ x, y }) => convertWorldToScreen(projection, x + offset, y));
}

/** The north-west and south-east corners of the ring's bounding box, in screen points. */
export function getRingScreenBox(
  projection: Projection,
  ring: Position[],
): [PlanePoint, PlanePoint] {
  const worldRing = getWorldRing(ring);
  const offset = getWorldOffset(projection, worldRing);
  return [
    convertWorldToScreen(projection, worldRing.min.x + offset, worldRing.min.y),
    convertWorldToScreen(projection, worldRing.max.x + offset, worldRing.max.y),
  ];
}

const MIN_VISIBLE_LENGTH = 2;

export function isRingVisible(projection: Projection, ring: Position[]): boolean {
  const [min, max] = getRingScreenBox(projection, ring);
  const { width, height } = projection.size;
  return (
    Math.max(max.x - min.x, max.y - min.y) >= MIN_VISIBLE_LENGTH &&
    max.x >= -OVERSCAN &&
    max.y >= -OVERSCAN &&
    min.x <= width + OVERSCAN &&
    min.y <= height + OVERSCAN
  );
}
