import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { MS_PER_DAY } from '@common/growth.ts';

import { readInterruptedDraftId } from '@/database/registrations/drafts';
import { readLastOwnTree } from '@/database/registrations/lastOwnTree';
import { readRecentTags } from '@/database/registrations/recentTags';
import type { UsedTag } from '@/domain/input/tags';
import type { PlantLocation } from '@/domain/registration';
import { createDraftSession, type DraftSession } from '@/services/drafts/draftSession';
import { openDraft, type DraftRequest, type OpenedDraft } from '@/services/drafts/openDraft';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

/** Spans a weekend. An older tree belongs to other work. */
const MAX_LAST_TREE_AGE_MS = 3 * MS_PER_DAY;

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

/** The single tree that the user registered last, if that was recent. */
export function useLastOwnTree(): PlantLocation | null {
  const { clock } = useDependencies().device;
  const query = useDatabaseQuery({
    key: ['lastOwnTree'],
    topics: ['registrations'],
    readData: (reader) =>
      readLastOwnTree(reader, new Date(clock.getTimeMs() - MAX_LAST_TREE_AGE_MS).toISOString()),
  });
  return query.data ?? null;
}
