import { calculateDistanceM } from '@common/geometry.ts';
import { MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from '@common/limits.ts';
import type { PolygonProblem } from '@common/polygonRules.ts';
import type { Position, Ring } from '@common/types.ts';

import { findPolygonProblem, isPointInRing } from '../geometry';
import type { FixState } from '../locationFix';

export interface Outline {
  vertices: Ring;
  /** An open outline grows at its end; a closed one is reshaped. */
  isClosed: boolean;
}

export type OutlineEdit =
  | { type: 'append'; point: Position }
  | { type: 'insert'; edgeIndex: number; point: Position }
  | { type: 'move'; vertexIndex: number; point: Position }
  | { type: 'delete'; vertexIndex: number }
  | { type: 'close' }
  | { type: 'reopen' };

export interface SampleTreePoint {
  id: string;
  label: string;
  point: Position;
}

export type OutlineProblem =
  | PolygonProblem
  | { code: 'repeated_vertex' }
  | { code: 'trees_outside'; trees: SampleTreePoint[] };

export type EditResult =
  { outline: Outline; problem: null } | { outline: null; problem: OutlineProblem };

const MIN_VERTEX_SPACING_M = 0.3;
const MIN_WALK_SPACING_M = 5;

function isSameVertex(vertex: Position | undefined, point: Position): boolean {
  return vertex !== undefined && calculateDistanceM(vertex, point) < MIN_VERTEX_SPACING_M;
}

function acceptEdit(vertices: Ring, isClosed: boolean): EditResult {
  return { outline: { vertices, isClosed }, problem: null };
}

function refuseEdit(problem: OutlineProblem): EditResult {
  return { outline: null, problem };
}

function insertVertex({ vertices, isClosed }: Outline, index: number, point: Position): EditResult {
  if (vertices.length >= MAX_VERTEX_COUNT) {
    return refuseEdit({ code: 'too_many_vertices', maxVertexCount: MAX_VERTEX_COUNT });
  }
  return acceptEdit([...vertices.slice(0, index), point, ...vertices.slice(index)], isClosed);
}

function closeOutline({ vertices }: Outline): EditResult {
  return vertices.length < MIN_VERTEX_COUNT
    ? refuseEdit({ code: 'too_few_vertices', minVertexCount: MIN_VERTEX_COUNT })
    : acceptEdit(vertices, true);
}

/** Returning to the first vertex closes the outline. */
function appendVertex(outline: Outline, point: Position): EditResult {
  const { vertices } = outline;
  if (isSameVertex(vertices.at(-1), point)) return refuseEdit({ code: 'repeated_vertex' });
  if (isSameVertex(vertices[0], point)) return closeOutline(outline);
  return insertVertex(outline, vertices.length, point);
}

export function applyOutlineEdit(outline: Outline, edit: OutlineEdit): EditResult {
  const { vertices, isClosed } = outline;
  switch (edit.type) {
    case 'append':
      return appendVertex(outline, edit.point);
    case 'insert':
      return insertVertex(outline, edit.edgeIndex + 1, edit.point);
    case 'move':
      return acceptEdit(
        vertices.map((vertex, index) => (index === edit.vertexIndex ? edit.point : vertex)),
        isClosed,
      );
    case 'delete': {
      const remaining = vertices.filter((_, index) => index !== edit.vertexIndex);
      return acceptEdit(remaining, isClosed && remaining.length >= MIN_VERTEX_COUNT);
    }
    case 'close':
      return closeOutline(outline);
    case 'reopen':
      return acceptEdit(vertices, false);
  }
}

/** The first reason why `vertices` cannot be saved, or null. */
export function findOutlineProblem(
  vertices: Ring,
  sampleTrees: SampleTreePoint[],
): OutlineProblem | null {
  const problem = findPolygonProblem(vertices);
  if (problem) return problem;
  const trees = sampleTrees.filter((tree) => !isPointInRing(tree.point, vertices));
  return trees.length > 0 ? { code: 'trees_outside', trees } : null;
}

/** A step shorter than the fix's accuracy may be noise, which would make the edges cross. */
export function shouldRecordFix(vertices: Ring, { quality, fix }: FixState): boolean {
  if (quality !== 'good') return false;
  const lastVertex = vertices.at(-1);
  const minSpacingM = Math.max(MIN_WALK_SPACING_M, fix.accuracyM ?? 0);
  return !lastVertex || calculateDistanceM(lastVertex, fix.point) >= minSpacingM;
}
