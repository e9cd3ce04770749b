import { ApiError } from '@/api/apiError';
import { fetchFeedPage } from '@/api/registrations';
import type { Schemas } from '@/api/types';
import type { Topic } from '@/database/database';
import { readFeedCursor, writeFeedCursor } from '@/database/session';
import { applyFeedItems } from '@/database/sync/feedChanges';
import { deletePhotoFiles } from '@/services/photos';
import { type SessionContext, writeInSession } from '@/services/session';

import type { TransferProgress } from '../syncState';
import { checkUploads } from './checkUploads';

interface DownloadOptions {
  onProgress: (progress: TransferProgress) => void;
  isStopped: () => boolean;
}

/** The feed starts again when the server refuses `cursor`, as it does a damaged one. */
function fetchPage(
  { api, session }: SessionContext,
  cursor?: string,
): Promise<Schemas['FeedPage']> {
  return fetchFeedPage(api, session.token, cursor).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'invalid_cursor')) throw error;
    return fetchFeedPage(api, session.token);
  });
}

/** A page and its cursor commit together, so an interrupted download resumes at the next page. */
async function storePage(
  context: SessionContext,
  page: Schemas['FeedPage'],
  previousCursor: string | undefined,
): Promise<void> {
  const topics: Topic[] = page.items.length > 0 ? ['registrations', 'photos'] : [];
  const fileNames = await writeInSession(context, topics, async (transaction) => {
    // The user can reset the cursor meanwhile, to download a discarded registration again.
    const isCursorUnchanged = (await readFeedCursor(transaction)) === previousCursor;
    if (isCursorUnchanged) await writeFeedCursor(transaction, page.resumeCursor);
    return applyFeedItems(transaction, context.session.userId, page.items);
  });
  await deletePhotoFiles(context, fileNames);
}

/** Stores the organization's changes since the last download, and returns their number. */
export async function downloadRegistrations(
  context: SessionContext,
  { onProgress, isStopped }: DownloadOptions,
): Promise<number> {
  let cursor = await readFeedCursor(context.database);
  let doneCount = 0;

  while (!isStopped()) {
    const page = await fetchPage(context, cursor);
    if (page.items.length > 0 || page.resumeCursor !== cursor) {
      await storePage(context, page, cursor);
    }
    doneCount += page.items.length;
    if (page.nextCursor === null) {
      await checkUploads(context, page.databaseEpoch);
      break;
    }
    onProgress({ doneCount, totalCount: doneCount + page.remainingCount });
    cursor = page.resumeCursor;
  }
  return doneCount;
}
