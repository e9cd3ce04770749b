import { useRef, useState } from 'react';

interface DragReset {
  /** Belongs in every row's key. */
  resetCount: number;
  resetDrag: () => void;
  onDragBegin: () => void;
  onRelease: () => void;
  onHandleTap: () => void;
}

/**
 * react-native-draggable-flatlist clears its active index only when the row keys change. After a
 * drag that moves nothing, the next scroll would continue that drag; and a tap that ends within
 * one frame is never released, which leaves scrolling disabled.
 */
export function useDragReset(): DragReset {
  const [resetCount, setResetCount] = useState(0);
  const isHeld = useRef(false);
  const resetDrag = () => setResetCount((count) => count + 1);

  return {
    resetCount,
    resetDrag,
    onDragBegin() {
      isHeld.current = true;
    },
    onRelease() {
      isHeld.current = false;
    },
    onHandleTap() {
      if (isHeld.current) resetDrag();
    },
  };
}
