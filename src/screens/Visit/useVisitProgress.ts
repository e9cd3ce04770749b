import { useMemo, useState } from 'react';

import type { Position } from '@common/types.ts';

import { isRemeasuredInVisit, sortByDistance, type VisitPeriod } from '@/domain/monitoring/visit';
import type { PlantLocation } from '@/domain/registration';

export type TreeOutcome = 'remaining' | 'skipped' | 'done';

export interface VisitProgress {
  /** Undefined once no tree remains. */
  currentTree: PlantLocation | undefined;
  treesByOutcome: Record<TreeOutcome, PlantLocation[]>;
  selectTree: (id: string) => void;
  /** Moves on to the nearest remaining tree. */
  finishTree: (tree: PlantLocation, outcome: 'skipped' | 'done') => void;
  resumeSkippedTrees: () => void;
  /** Clears the trees that were selected, saved or skipped on this screen. */
  resetOutcomes: () => void;
}

interface VisitProgressOptions extends VisitPeriod {
  trees: PlantLocation[];
  userPosition: Position | null;
  initialTreeId: string | undefined;
}

export function useVisitProgress({
  trees,
  visitDate,
  previousVisitEnd,
  userPosition,
  initialTreeId,
}: VisitProgressOptions): VisitProgress {
  const [selectedId, setSelectedId] = useState(initialTreeId);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  // `trees` shows a save only after its query has been read again.
  const [savedIds, setSavedIds] = useState<string[]>([]);

  const treesByOutcome = useMemo(() => {
    const groups: VisitProgress['treesByOutcome'] = { remaining: [], skipped: [], done: [] };
    const saved = new Set(savedIds);
    const period = { visitDate, previousVisitEnd };
    for (const tree of trees) {
      if (saved.has(tree.id) || isRemeasuredInVisit(tree, period)) groups.done.push(tree);
      else groups[skippedIds.includes(tree.id) ? 'skipped' : 'remaining'].push(tree);
    }
    return groups;
  }, [trees, visitDate, previousVisitEnd, savedIds, skippedIds]);

  const currentTree =
    trees.find((tree) => tree.id === selectedId) ??
    sortByDistance(treesByOutcome.remaining, userPosition)[0];
  // The first fix selects the tree, so that GPS noise cannot switch it while the user measures.
  if (userPosition && currentTree && currentTree.id !== selectedId) setSelectedId(currentTree.id);

  return {
    currentTree,
    treesByOutcome,
    selectTree: setSelectedId,
    finishTree(tree, outcome) {
      (outcome === 'done' ? setSavedIds : setSkippedIds)((ids) => [...ids, tree.id]);
      const otherTrees = treesByOutcome.remaining.filter(({ id }) => id !== tree.id);
      setSelectedId(sortByDistance(otherTrees, userPosition ?? tree.point)[0]?.id);
    },
    resumeSkippedTrees: () => setSkippedIds([]),
    resetOutcomes() {
      setSelectedId(undefined);
      setSkippedIds([]);
      setSavedIds([]);
    },
  };
}
