import { useEffect, useEffectEvent, useMemo, useReducer, useRef, type Dispatch } from 'react';

import { MIN_VERTEX_COUNT } from '@common/limits.ts';
import type { Ring } from '@common/types.ts';

import {
  findOutlineProblem,
  type Outline,
  type OutlineProblem,
  type SampleTreePoint,
} from '@/domain/outline/outline';
import {
  createEditorState,
  reduceEditor,
  type EditorAction,
  type EditorState,
} from '@/domain/outline/outlineEditor';
import { createHistory } from '@/domain/outline/undoHistory';

export interface OutlineEditorOptions {
  /** The vertices to start from. Later values are ignored: the undo history holds the state. */
  vertices: Ring;
  sampleTrees: SampleTreePoint[];
  /** Starts with the outline closed, ready to be reshaped. */
  isEditing: boolean;
  onChange: (vertices: Ring) => void;
}

export interface OutlineEditor extends Outline, Pick<EditorState, 'history' | 'selectedIndex'> {
  problem: OutlineProblem | null;
  dispatch: Dispatch<EditorAction>;
}

function createInitialState({ vertices, isEditing }: OutlineEditorOptions): EditorState {
  const isClosed = isEditing && vertices.length >= MIN_VERTEX_COUNT;
  return createEditorState(createHistory({ vertices, isClosed }));
}

export function useOutlineEditor(options: OutlineEditorOptions): OutlineEditor {
  const { sampleTrees } = options;
  const [state, dispatch] = useReducer(reduceEditor, options, createInitialState);
  const { history, selectedIndex, refusal } = state;
  const { vertices, isClosed } = history.present;

  const reportedVerticesRef = useRef(vertices);
  const reportChange = useEffectEvent(options.onChange);
  useEffect(() => {
    if (reportedVerticesRef.current === vertices) return;
    reportedVerticesRef.current = vertices;
    reportChange(vertices);
  }, [vertices]);

  // An open outline is not checked: its closing edge may cross until the walk is finished.
  const closedProblem = useMemo(
    () => (isClosed ? findOutlineProblem(vertices, sampleTrees) : null),
    [isClosed, vertices, sampleTrees],
  );

  return {
    vertices,
    isClosed,
    history,
    selectedIndex,
    problem: refusal ?? closedProblem,
    dispatch,
  };
}
