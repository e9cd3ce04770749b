import { getVertex } from '@common/geometry.ts';
import type { Position } from '@common/types.ts';

import { getPlaneDistance, getPlaneMidpoint, type PlanePoint } from '@/domain/map/mercator';

import { isNearScreen, unprojectFromScreen, type Projection } from './projection';
import { projectRingToScreen } from './screenRings';
import type { EditableRing } from './types';

export type HandleOptions = Pick<EditableRing, 'vertices' | 'selectedIndex' | 'hasMidpoints'>;

interface Handle {
  /** The vertex index, or for a midpoint the index of its edge's first vertex. */
  index: number;
  point: Position;
}

interface RingHandles {
  vertices: Handle[];
  midpoints: Handle[];
}

export const MAX_VERTEX_HANDLE_COUNT = 80;
const MIN_HANDLE_SPACING = 20;
const MIN_MIDPOINT_EDGE_LENGTH = 72;

/** The indexes of the visible vertices, thinned so that their handles do not cover each other. */
function selectSpacedIndexes(projection: Projection, screenPoints: PlanePoint[]): number[] {
  const indexes: number[] = [];
  let previous: PlanePoint | undefined;
  screenPoints.forEach((screenPoint, index) => {
    if (previous && getPlaneDistance(previous, screenPoint) < MIN_HANDLE_SPACING) return;
    if (!isNearScreen(projection, screenPoint)) return;
    indexes.push(index);
    previous = screenPoint;
  });
  const stride = Math.ceil(indexes.length / MAX_VERTEX_HANDLE_COUNT);
  return indexes.filter((_, position) => position % stride === 0);
}

function createMidpointHandles(projection: Projection, screenPoints: PlanePoint[]): Handle[] {
  const handles: Handle[] = [];
  screenPoints.forEach((start, index) => {
    const end = screenPoints[(index + 1) % screenPoints.length] ?? start;
    if (getPlaneDistance(start, end) < MIN_MIDPOINT_EDGE_LENGTH) return;
    const screenPoint = getPlaneMidpoint(start, end);
    if (!isNearScreen(projection, screenPoint)) return;
    handles.push({ index, point: unprojectFromScreen(projection, screenPoint) });
  });
  return handles.slice(0, MAX_VERTEX_HANDLE_COUNT);
}

/** The handles to draw. Zooming in reveals the vertices that are thinned out. */
export function selectHandles(projection: Projection, ring: HandleOptions): RingHandles {
  const screenPoints = projectRingToScreen(projection, ring.vertices);
  const indexes = new Set(selectSpacedIndexes(projection, screenPoints));
  if (ring.selectedIndex !== null) indexes.add(ring.selectedIndex);

  const vertices = [...indexes].flatMap((index) => {
    const point = ring.vertices[index];
    return point ? [{ index, point }] : [];
  });
  const midpoints = ring.hasMidpoints ? createMidpointHandles(projection, screenPoints) : [];
  return { vertices, midpoints };
}

export interface VertexDrag {
  vertexIndex: number;
  point: Position;
}

/** The line that shows what the ring is about to become; empty when nothing is pending. */
export function getGuide(
  ring: Pick<EditableRing, 'vertices' | 'isClosed'>,
  drag: VertexDrag | null,
  userPoint?: Position,
): Position[] {
  const { vertices, isClosed } = ring;
  if (vertices.length === 0) return [];
  // Only the two edges at the dragged vertex change, so a frame costs the same for any ring size.
  if (drag) {
    const { vertexIndex, point } = drag;
    return [getVertex(vertices, vertexIndex - 1), point, getVertex(vertices, vertexIndex + 1)];
  }
  if (isClosed) return [];
  return [getVertex(vertices, -1), ...(userPoint ? [userPoint] : []), getVertex(vertices, 0)];
}
