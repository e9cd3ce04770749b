import fc from 'fast-check';
import range from 'lodash/range';

import {
  MAX_UNDO_STEPS,
  canRedo,
  canUndo,
  createHistory,
  recordChange,
  redoChange,
  undoChange,
} from './undoHistory';

const buildHistory = (states: number[]) => states.reduce(recordChange<number>, createHistory(0));
const histories = fc.array(fc.nat(), { minLength: 1 }).map(buildHistory);

it('restores the previous state on undo', () => {
  fc.assert(
    fc.property(histories, fc.nat(), (history, state) => {
      expect(undoChange(recordChange(history, state)).present).toBe(history.present);
    }),
    { seed: 1 },
  );
});

it('restores the whole history on redo after undo', () => {
  fc.assert(
    fc.property(histories, (history) => {
      expect(redoChange(undoChange(history))).toEqual(history);
    }),
    { seed: 1 },
  );
});

it('discards the redo steps when a change follows an undo', () => {
  expect(canRedo(recordChange(undoChange(buildHistory([1, 2])), 3))).toBe(false);
});

it('has nothing to undo after returning to the first state', () => {
  expect(canUndo(undoChange(buildHistory([1])))).toBe(false);
});

it.each([undoChange, redoChange])('leaves a new history unchanged on %p', (applyStep) => {
  expect(applyStep(createHistory(0))).toEqual(createHistory(0));
});

it('drops the oldest steps beyond the limit', () => {
  expect(buildHistory(range(1, 200)).past).toEqual(range(199 - MAX_UNDO_STEPS, 199));
});
