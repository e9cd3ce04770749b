import { arePositionsEqual, unwrapLongitude, wrapLongitude } from './coordinates.ts';
import { getVertex } from './geometry.ts';
import type { Bounds, Position, Ring } from './types.ts';

export interface EdgeCrossing {
  position: Position;
  /** Edge `i` runs from vertex `i` to the next one. The lower index comes first. */
  edgeIndexes: [number, number];
}

interface Edge extends Bounds {
  /** The index of `start` in the ring. */
  index: number;
  /** The index among the edges that have a length; neighbors differ by 1. */
  ordinal: number;
  start: Position;
  end: Position;
}

/** Skips edges without length, so that a repeated vertex is not reported as a crossing. */
function listEdges(ring: Ring): Edge[] {
  const edges: Edge[] = [];
  const referenceLongitude = ring[0]?.[0] ?? 0;
  const unwrapVertex = (vertex: Position): Position => [
    unwrapLongitude(vertex[0], referenceLongitude),
    vertex[1],
  ];
  ring.map(unwrapVertex).forEach((start, index, vertices) => {
    const end = getVertex(vertices, index + 1);
    if (arePositionsEqual(start, end)) return;
    edges.push({
      index,
      ordinal: edges.length,
      start,
      end,
      west: Math.min(start[0], end[0]),
      east: Math.max(start[0], end[0]),
      south: Math.min(start[1], end[1]),
      north: Math.max(start[1], end[1]),
    });
  });
  return edges;
}

/** Positive when `point` is left of the edge, negative when right, and 0 on its line. */
function calculateSide({ start, end }: Edge, point: Position): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

function isWithinBounds(edge: Edge, [longitude, latitude]: Position): boolean {
  return (
    longitude >= edge.west &&
    longitude <= edge.east &&
    latitude >= edge.south &&
    latitude <= edge.north
  );
}

function findIntersection(first: Edge, second: Edge): Position | undefined {
  const startSide = calculateSide(first, second.start);
  const endSide = calculateSide(first, second.end);
  if (startSide * endSide > 0) return undefined;
  if (calculateSide(second, first.start) * calculateSide(second, first.end) > 0) return undefined;
  if (startSide === endSide) {
    // The edges are collinear, and their boxes overlap.
    return [second.start, second.end].find((point) => isWithinBounds(first, point)) ?? first.start;
  }
  const fraction = startSide / (startSide - endSide);
  return [
    second.start[0] + fraction * (second.end[0] - second.start[0]),
    second.start[1] + fraction * (second.end[1] - second.start[1]),
  ];
}

function findPairCrossing(first: Edge, second: Edge, edgeCount: number): EdgeCrossing | null {
  if (first.north < second.south || second.north < first.south) return null;
  if (first.east < second.west || second.east < first.west) return null;
  const ordinalGap = Math.abs(first.ordinal - second.ordinal);
  if (ordinalGap <= 1 || ordinalGap === edgeCount - 1) return null;

  const intersection = findIntersection(first, second);
  if (!intersection) return null;
  return {
    position: [wrapLongitude(intersection[0]), intersection[1]],
    edgeIndexes: [Math.min(first.index, second.index), Math.max(first.index, second.index)],
  };
}

/**
 * Finds two edges that cross or touch without being neighbors. It sweeps from west to east and
 * compares only edges whose longitudes overlap. `ring` may be open or closed.
 */
export function findEdgeCrossing(ring: Ring): EdgeCrossing | null {
  const edges = listEdges(ring).sort((first, second) => first.west - second.west);
  for (const [sortedIndex, edge] of edges.entries()) {
    for (let otherIndex = sortedIndex + 1; ; otherIndex += 1) {
      const other = edges[otherIndex];
      if (!other || other.west > edge.east) break;
      const crossing = findPairCrossing(edge, other, edges.length);
      if (crossing) return crossing;
    }
  }
  return null;
}

/** Checks only the two edges that meet at `vertexIndex`, in linear time, for use during a drag. */
export function findEdgeCrossingAtVertex(ring: Ring, vertexIndex: number): EdgeCrossing | null {
  const edges = listEdges(ring);
  const changedEdges = edges.filter(
    ({ index }) => index === vertexIndex || (index + 1) % ring.length === vertexIndex,
  );
  for (const changedEdge of changedEdges) {
    for (const other of edges) {
      const crossing = findPairCrossing(changedEdge, other, edges.length);
      if (crossing) return crossing;
    }
  }
  return null;
}
