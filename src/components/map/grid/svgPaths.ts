import type { Position } from '@common/types.ts';

import type { PlanePoint } from '@/domain/map/mercator';

import { OVERSCAN, type Projection } from '../projection';
import { getRingScreenBox, isRingVisible, projectRingToScreen } from '../screenRings';

/** The clip edges lie outside the drawn area, so the stroke along them is never seen. */
const CLIP_MARGIN = OVERSCAN + 8;
const MIN_SEGMENT_LENGTH = 1.5;

/** One Sutherland-Hodgman pass. It keeps the side where `sign * (point[axis] - limit) >= 0`. */
function clipAtLimit(
  points: PlanePoint[],
  axis: 'x' | 'y',
  limit: number,
  sign: 1 | -1,
): PlanePoint[] {
  const clipped: PlanePoint[] = [];
  let previous = points.at(-1);
  for (const point of points) {
    const isInside = sign * (point[axis] - limit) >= 0;
    if (previous && isInside !== sign * (previous[axis] - limit) >= 0) {
      const fraction = (limit - previous[axis]) / (point[axis] - previous[axis]);
      clipped.push({
        x: previous.x + (point.x - previous.x) * fraction,
        y: previous.y + (point.y - previous.y) * fraction,
      });
    }
    if (isInside) clipped.push(point);
    previous = point;
  }
  return clipped;
}

/** Unclipped, a boundary at zoom 20 is millions of points long, and dashing it stalls the phone. */
function projectClippedRing(projection: Projection, ring: Position[]): PlanePoint[] {
  const [min, max] = getRingScreenBox(projection, ring);
  const right = projection.size.width + CLIP_MARGIN;
  const bottom = projection.size.height + CLIP_MARGIN;
  let points = projectRingToScreen(projection, ring);
  if (min.x < -CLIP_MARGIN) points = clipAtLimit(points, 'x', -CLIP_MARGIN, 1);
  if (min.y < -CLIP_MARGIN) points = clipAtLimit(points, 'y', -CLIP_MARGIN, 1);
  if (max.x > right) points = clipAtLimit(points, 'x', right, -1);
  if (max.y > bottom) points = clipAtLimit(points, 'y', bottom, -1);
  return points;
}

/** Path data through `points`, without the segments that are too short to see. */
function formatPath(points: PlanePoint[]): string {
  let path = '';
  let previous: PlanePoint | undefined;
  for (const point of points) {
    const length = previous && Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y);
    if (length !== undefined && length < MIN_SEGMENT_LENGTH) continue;
    path += `${previous ? 'L' : 'M'}${Math.round(point.x * 10) / 10} ${Math.round(point.y * 10) / 10}`;
    previous = point;
  }
  return path;
}

export function createLinePath(projection: Projection, positions: Position[]): string {
  return formatPath(projectRingToScreen(projection, positions));
}

/** One closed subpath per visible ring. With the even-odd rule, inner rings become holes. */
export function createAreaPath(projection: Projection, rings: Position[][]): string {
  return rings
    .filter((ring) => isRingVisible(projection, ring))
    .map((ring) => formatPath(projectClippedRing(projection, ring)))
    .filter((path) => path !== '')
    .map((path) => `${path}Z`)
    .join('');
}

/** Lines that are fixed to the ground, 48 to 96 points apart. */
export function createGridPath({ camera, size, worldSize, worldCenter }: Projection): string {
  const spacing = 48 * 2 ** (camera.zoom % 1);
  const getLinePositions = (center: number, length: number): number[] => {
    const first = -OVERSCAN - ((center * worldSize - length / 2 - OVERSCAN) % spacing);
    const lineCount = Math.ceil((length + 2 * OVERSCAN) / spacing) + 1;
    return Array.from({ length: lineCount }, (_, index) => Math.round(first + index * spacing));
  };
  const columns = getLinePositions(worldCenter.x, size.width);
  const rows = getLinePositions(worldCenter.y, size.height);
  return [
    ...columns.map((x) => `M${x} ${-OVERSCAN}V${size.height + OVERSCAN}`),
    ...rows.map((y) => `M${-OVERSCAN} ${y}H${size.width + OVERSCAN}`),
  ].join('');
}
