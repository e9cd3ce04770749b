import turfPointInPolygon from '@turf/boolean-point-in-polygon';

import { isPointInRing } from '../../../common/containment.ts';
import { unwrapPositions } from '../../../common/coordinates.ts';
import { isCounterClockwise } from '../../../common/export/polygonGeometry.ts';
import { closeRing, getVertex, removeDuplicateVertices } from '../../../common/geometry.ts';
import { findRingProblem, type RingProblem } from '../../../common/polygonRules.ts';
import type { Boundary, Position, Ring } from '../../../common/types.ts';
import { OperatorError } from '../errors.ts';

function formatPosition([longitude, latitude]: Position): string {
  return `longitude ${longitude.toFixed(6)}, latitude ${latitude.toFixed(6)}`;
}

function describeRingProblem(problem: RingProblem, ring: Ring): string {
  switch (problem.code) {
    case 'invalid_vertex':
      return (
        `has a vertex out of range (${formatPosition(getVertex(ring, problem.vertexIndex))}). ` +
        'Coordinates must be longitude, then latitude, in degrees, unless a "crs" member says otherwise'
      );
    case 'too_few_vertices':
      return `has fewer than ${problem.minVertexCount} distinct vertices`;
    case 'zero_area':
      return `encloses no area at ${formatPosition(getVertex(ring, 0))}`;
    case 'edges_cross':
      return `crosses itself at ${formatPosition(problem.position)}`;
  }
}

function assertValidRing(ring: Ring, ringName: string): void {
  const problem = findRingProblem(ring);
  if (problem) throw new OperatorError(`${ringName} ${describeRingProblem(problem, ring)}.`);
}

function orientRing(ring: Ring, isHole: boolean): Position[] {
  return closeRing(isCounterClockwise(unwrapPositions(ring)) === isHole ? ring.toReversed() : ring);
}

function normalizePolygon(rings: Position[][], polygonIndex: number): Position[][] {
  const [outerRing = [], ...holes] = rings.map(removeDuplicateVertices);
  assertValidRing(outerRing, `Polygon ${polygonIndex + 1}`);
  holes.forEach((hole, holeIndex) => {
    const holeName = `Hole ${holeIndex + 1} of polygon ${polygonIndex + 1}`;
    assertValidRing(hole, holeName);
    // Exporters that list separate parts as holes would otherwise yield a wrong or negative area.
    if (!hole.some((vertex) => isPointInRing(turfPointInPolygon, vertex, outerRing))) {
      const position = formatPosition(getVertex(hole, 0));
      throw new OperatorError(`${holeName} lies outside that polygon, at ${position}.`);
    }
  });
  return [orientRing(outerRing, false), ...holes.map((hole) => orientRing(hole, true))];
}

/** Validates the rings, and returns them closed, without repeats and wound as in RFC 7946. */
export function createBoundary(polygons: Position[][][]): Boundary {
  const coordinates = polygons.map(normalizePolygon);
  const [firstPolygon] = coordinates;
  return firstPolygon && coordinates.length === 1
    ? { type: 'Polygon', coordinates: firstPolygon }
    : { type: 'MultiPolygon', coordinates };
}
