import { applyOutlineEdit, type Outline, type OutlineEdit, type OutlineProblem } from './outline';
import { recordChange, redoChange, undoChange, type UndoHistory } from './undoHistory';

export interface EditorState {
  history: UndoHistory<Outline>;
  selectedIndex: number | null;
  /** Why the last action was refused. The next change clears it. */
  refusal: OutlineProblem | null;
}

export type EditorAction =
  | OutlineEdit
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'select'; vertexIndex: number | null }
  | { type: 'refuse'; problem: OutlineProblem };

export function createEditorState(history: UndoHistory<Outline>): EditorState {
  return { history, selectedIndex: null, refusal: null };
}

export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'undo':
      return createEditorState(undoChange(state.history));
    case 'redo':
      return createEditorState(redoChange(state.history));
    case 'select':
      return { ...state, selectedIndex: action.vertexIndex };
    case 'refuse':
      return { ...state, refusal: action.problem };
    default: {
      const { outline, problem } = applyOutlineEdit(state.history.present, action);
      if (problem) return { ...state, refusal: problem };
      return createEditorState(recordChange(state.history, outline));
    }
  }
}
