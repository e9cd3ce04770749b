import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_VERTEX_COUNT } from '@common/limits.ts';

import type { FixState } from '@/domain/locationFix';
import { shouldRecordFix } from '@/domain/outline/outline';

import type { OutlineEditor } from './useOutlineEditor';

export interface WalkRecording {
  status: 'unused' | 'recording' | 'paused';
  startRecording: () => void;
  pauseRecording: () => void;
}

/** Appends the user's position as they walk. */
export function useWalkRecording(editor: OutlineEditor, fixState: FixState): WalkRecording {
  const [status, setStatus] = useState<WalkRecording['status']>('unused');
  const isRecording = status === 'recording';

  const hasReachedLimit = editor.vertices.length >= MAX_VERTEX_COUNT && editor.problem !== null;
  if (isRecording && (editor.isClosed || hasReachedLimit)) setStatus('paused');

  const recordFix = useEffectEvent(() => {
    if (!fixState.fix || !shouldRecordFix(editor.vertices, fixState)) return;
    editor.dispatch({ type: 'append', point: fixState.fix.point });
  });
  useEffect(() => {
    if (isRecording) recordFix();
  }, [isRecording, fixState]);

  return {
    status,
    startRecording: () => setStatus('recording'),
    pauseRecording: () => setStatus(isRecording ? 'paused' : status),
  };
}
