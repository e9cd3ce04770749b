import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readInterruptedDraftId } from '@/database/registrations/drafts';
import { readRecentTags } from '@/database/registrations/recentTags';
import type { UsedTag } from '@/domain/input/tags';
import { createDraftSession, type DraftSession } from '@/services/drafts/draftSession';
import { openDraft, type DraftRequest, type OpenedDraft } from '@/services/drafts/openDraft';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

export type ActiveDraft = OpenedDraft & { session: DraftSession };

export function useOpenDraft(): UseMutationResult<ActiveDraft, Error, DraftRequest> {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: async (request) => {
      const opened = await openDraft(dependencies, request);
      return { ...opened, session: createDraftSession(dependencies, opened) };
    },
  });
}

/** The draft that was open when the app was killed. It is read once, at launch. */
export function useInterruptedDraftId(): string | null {
  const query = useDatabaseQuery({
    key: ['interruptedDraft'],
    topics: [],
    readData: readInterruptedDraftId,
  });
  return query.data ?? null;
}

export function useRecentTags(excludedRegistrationId: string): UsedTag[] {
  const query = useDatabaseQuery({
    key: ['recentTags', excludedRegistrationId],
    topics: ['registrations'],
    readData: (reader) => readRecentTags(reader, excludedRegistrationId),
  });
  return query.data ?? [];
}
