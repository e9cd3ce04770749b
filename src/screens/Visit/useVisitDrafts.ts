import omit from 'lodash/omit';
import { useState } from 'react';

import type { CalendarDate } from '@common/types.ts';

import type {
  RemeasurementDraft,
  RemeasurementDrafts,
} from '@/domain/monitoring/remeasurementInput';
import { useDependencies } from '@/hooks/useDependencies';

interface VisitDrafts {
  getDraft: (treeId: string) => RemeasurementDraft;
  setDraft: (treeId: string, draft: RemeasurementDraft) => void;
  /** Call it once the tree's draft is saved or discarded. */
  removeDraft: (treeId: string) => void;
}

/** Holds the input while the screen is open. `storedDrafts` is only the initial value. */
export function useVisitDrafts(
  storedDrafts: RemeasurementDrafts,
  visitDate: CalendarDate,
): VisitDrafts {
  const { system } = useDependencies().device;
  const [drafts, setDrafts] = useState(storedDrafts);
  // The ID of the next tree's draft. The first change to that tree consumes it.
  const [unusedId, setUnusedId] = useState(() => system.createUuid());

  return {
    getDraft: (treeId) => drafts[treeId] ?? { id: unusedId, startDate: visitDate, input: null },
    setDraft(treeId, draft) {
      setDrafts((current) => ({ ...current, [treeId]: draft }));
      if (draft.id === unusedId) setUnusedId(system.createUuid());
    },
    removeDraft: (treeId) => setDrafts((current) => omit(current, treeId)),
  };
}
