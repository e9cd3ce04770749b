import fc from 'fast-check';

import { SQUARE } from '../../../test/builders';
import type { OutlineEdit } from './outline';
import { createEditorState, reduceEditor } from './outlineEditor';
import { createHistory } from './undoHistory';

const INITIAL_STATE = createEditorState(createHistory({ vertices: SQUARE, isClosed: true }));
const point = fc.tuple(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 0, max: 3 }));
const edits = fc.oneof<fc.Arbitrary<OutlineEdit>[]>(
  fc.record({ type: fc.constant('append'), point }),
  fc.record({ type: fc.constant('insert'), edgeIndex: fc.nat(3), point }),
  fc.record({ type: fc.constant('move'), vertexIndex: fc.nat(3), point }),
  fc.record({ type: fc.constant('delete'), vertexIndex: fc.nat(3) }),
  fc.constant({ type: 'close' }),
  fc.constant({ type: 'reopen' }),
);

it('returns to the first outline when every edit is undone', () => {
  fc.assert(
    fc.property(fc.array(edits), (actions) => {
      const edited = actions.reduce(reduceEditor, INITIAL_STATE);

      const undone = actions.reduce((state) => reduceEditor(state, { type: 'undo' }), edited);

      expect(undone.history.present).toBe(INITIAL_STATE.history.present);
    }),
    { seed: 1 },
  );
});

it('adds no undo step for a refused edit', () => {
  const { history } = reduceEditor(INITIAL_STATE, { type: 'append', point: [36.8, -1.299] });

  expect(history).toBe(INITIAL_STATE.history);
});

it('clears the selection on undo, because the selected vertex may disappear', () => {
  const selected = reduceEditor(INITIAL_STATE, { type: 'select', vertexIndex: 3 });

  expect(reduceEditor(selected, { type: 'undo' }).selectedIndex).toBeNull();
});
