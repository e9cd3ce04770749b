/** Plain data, so that a draft can store it as JSON. */
export interface UndoHistory<State> {
  /** Oldest first. */
  past: State[];
  present: State;
  /** The next state to redo comes first. */
  future: State[];
}

export const MAX_UNDO_STEPS = 50;

export function createHistory<State>(present: State): UndoHistory<State> {
  return { past: [], present, future: [] };
}

/** Discards the redo steps, and the oldest undo step beyond MAX_UNDO_STEPS. */
export function recordChange<State>(history: UndoHistory<State>, next: State): UndoHistory<State> {
  const past = [...history.past, history.present].slice(-MAX_UNDO_STEPS);
  return { past, present: next, future: [] };
}

export function canUndo(history: UndoHistory<unknown>): boolean {
  return history.past.length > 0;
}

export function canRedo(history: UndoHistory<unknown>): boolean {
  return history.future.length > 0;
}

export function undoChange<State>(history: UndoHistory<State>): UndoHistory<State> {
  const { past, present, future } = history;
  const previous = past[past.length - 1];
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoChange<State>(history: UndoHistory<State>): UndoHistory<State> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
