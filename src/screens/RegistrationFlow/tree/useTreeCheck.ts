import { useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useSizeConfirmation } from '@/components/useSizeConfirmation';
import { parseTreeValues, setMeasurementTime, type TreeDraft } from '@/domain/draft/treeDraft';
import { useDependencies } from '@/hooks/useDependencies';

interface TreeCheck {
  showsErrors: boolean;
  scrollRef: RefObject<ScrollView | null>;
  /** Resolves to the finished tree, or to null after showing what must change. */
  checkTree: (tree: TreeDraft) => Promise<TreeDraft | null>;
}

export function useTreeCheck(): TreeCheck {
  const { clock } = useDependencies().device;
  const confirmSizes = useSizeConfirmation();
  const scrollRef = useRef<ScrollView>(null);
  const [showsErrors, setShowsErrors] = useState(false);

  async function checkTree(tree: TreeDraft): Promise<TreeDraft | null> {
    const values = parseTreeValues(tree);
    if (!values) {
      setShowsErrors(true);
      scrollRef.current?.scrollTo({ y: 0 });
      return null;
    }
    if (!(await confirmSizes(values.heightM, values.diameterCm))) return null;
    return setMeasurementTime(tree, clock.getTimeMs());
  }

  return { showsErrors, scrollRef, checkTree };
}
