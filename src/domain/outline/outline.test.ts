import type { Position } from '@common/types.ts';

import { buildCircle, POINT_INSIDE_SQUARE, SQUARE } from '../../../test/builders';
import { getFixState, type FixState } from '../locationFix';
import { applyOutlineEdit, findOutlineProblem, shouldRecordFix } from './outline';

const OPEN_SQUARE = { vertices: SQUARE, isClosed: false };
const CLOSED_SQUARE = { vertices: SQUARE, isClosed: true };
const FIRST_VERTEX: Position = [36.8, -1.3];
const LAST_VERTEX: Position = [36.8, -1.299];

function buildFixState(northM: number, accuracyM: number | null): FixState {
  const point: Position = [LAST_VERTEX[0], LAST_VERTEX[1] + northM / 111_195];
  return getFixState({ point, accuracyM, timestampMs: 0 });
}

describe('applyOutlineEdit', () => {
  it('refuses the same fix twice', () => {
    const { problem } = applyOutlineEdit(OPEN_SQUARE, { type: 'append', point: LAST_VERTEX });

    expect(problem).toEqual({ code: 'repeated_vertex' });
  });

  it('closes the outline when the first vertex is appended again', () => {
    const { outline } = applyOutlineEdit(OPEN_SQUARE, { type: 'append', point: FIRST_VERTEX });

    expect(outline).toEqual(CLOSED_SQUARE);
  });

  it('refuses a vertex beyond 2,000', () => {
    const full = { vertices: buildCircle(2000), isClosed: false };

    const { problem } = applyOutlineEdit(full, { type: 'append', point: POINT_INSIDE_SQUARE });

    expect(problem).toEqual({ code: 'too_many_vertices', maxVertexCount: 2000 });
  });

  it('inserts a vertex on the closing edge at the end', () => {
    const point: Position = [36.7999, -1.2995];

    const { outline } = applyOutlineEdit(CLOSED_SQUARE, { type: 'insert', edgeIndex: 3, point });

    expect(outline?.vertices).toEqual([...SQUARE, point]);
  });

  it('reopens a triangle when a vertex is deleted', () => {
    const triangle = { vertices: SQUARE.slice(0, 3), isClosed: true };

    const { outline } = applyOutlineEdit(triangle, { type: 'delete', vertexIndex: 2 });

    expect(outline).toEqual({ vertices: SQUARE.slice(0, 2), isClosed: false });
  });

  it('refuses to close two vertices', () => {
    const line = { vertices: SQUARE.slice(0, 2), isClosed: false };

    expect(applyOutlineEdit(line, { type: 'close' }).problem?.code).toBe('too_few_vertices');
  });
});

describe('findOutlineProblem', () => {
  it('lists only the sample trees that are outside', () => {
    const inside = { id: '1', label: 'A-101', point: POINT_INSIDE_SQUARE };
    const outside = { id: '2', label: 'A-102', point: [36.9, -1.3] as Position };

    expect(findOutlineProblem(SQUARE, [inside, outside])).toEqual({
      code: 'trees_outside',
      trees: [outside],
    });
  });
});

describe('shouldRecordFix', () => {
  it.each([
    ['records a good fix 6 m on', 6, 4, true],
    ['drops a good fix 3 m on', 3, 2, false],
    ['drops a step that is shorter than the accuracy', 12, 20, false],
    ['drops a weak fix', 100, 31, false],
    ['drops a fix without an accuracy', 100, null, false],
  ])('%s', (_, northM, accuracyM, expected) => {
    expect(shouldRecordFix(SQUARE, buildFixState(northM, accuracyM))).toBe(expected);
  });
});
