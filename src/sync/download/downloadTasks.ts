import { ApiError } from '@/api/apiError';
import type { ServiceContext } from '@/services/context';
import {
  callWithSession,
  getErrorCode,
  NoSessionError,
  type SessionContext,
} from '@/services/session';

import { type BackgroundTask, createBackgroundTask } from '../backgroundTask';
import type { SyncStore } from '../syncState';
import { downloadProjects } from './downloadProjects';
import { downloadRegistrations } from './downloadRegistrations';

const FEED_INTERVAL_MS = 5 * 60_000;
const RETRY_DELAY_MS = 60_000;

export interface DownloadTask extends BackgroundTask {
  /** Tries even when the phone reports no connection. Resolves to whether it succeeded. */
  requestManual(): Promise<boolean>;
}

interface DownloadDefinition {
  downloadChanges(
    context: SessionContext,
    run: { isManual: boolean; isStopped(): boolean },
  ): Promise<void>;
  /** Called after every run; `errorCode` is null unless a download failed. */
  onEnd(errorCode: string | null): void;
  /** The delay between a success and the next run. */
  intervalMs: number;
}

function createDownloadTask(
  context: ServiceContext,
  store: SyncStore,
  { downloadChanges, onEnd, intervalMs }: DownloadDefinition,
): DownloadTask {
  let isManualRequested = false;
  let successCount = 0;

  const task = createBackgroundTask(context.device.clock, async (isStopped) => {
    const isManual = isManualRequested;
    isManualRequested = false;
    let errorCode: string | null = null;
    try {
      if (!isManual && (await context.device.network.getConnectionType()) === 'none') {
        return Infinity;
      }
      await callWithSession(context, (session) =>
        downloadChanges({ ...context, session }, { isManual, isStopped }),
      );
      if (isManual) successCount += 1;
      return intervalMs;
    } catch (error) {
      const kind = error instanceof ApiError ? error.kind : null;
      // A missing session is not a failed download: the account card asks for the sign-in.
      if (error instanceof NoSessionError || kind === 'unauthorized') return Infinity;
      if (kind === 'unreachable') store.setState({ isServerUnreachable: true });
      errorCode = getErrorCode(error);
      return RETRY_DELAY_MS;
    } finally {
      onEnd(errorCode);
    }
  });

  return {
    ...task,
    async requestManual() {
      const previousSuccessCount = successCount;
      isManualRequested = true;
      await task.requestRun();
      return successCount > previousSuccessCount;
    },
  };
}

export function createFeedTask(
  context: ServiceContext,
  store: SyncStore,
  onChangesDownloaded?: () => void,
): DownloadTask {
  return createDownloadTask(context, store, {
    intervalMs: FEED_INTERVAL_MS,
    async downloadChanges(sessionContext, { isStopped }) {
      const changeCount = await downloadRegistrations(sessionContext, {
        isStopped,
        onProgress: (downloadProgress) => store.setState({ downloadProgress }),
      });
      store.setState({ isServerUnreachable: false });
      if (changeCount > 0 && !isStopped()) onChangesDownloaded?.();
    },
    onEnd: (downloadErrorCode) => store.setState({ downloadProgress: null, downloadErrorCode }),
  });
}

/** Boundaries can be megabytes, so projects download once per sign-in and launch, or on request. */
export function createProjectsTask(context: ServiceContext, store: SyncStore): DownloadTask {
  let syncedSessionId: string | null = null;
  return createDownloadTask(context, store, {
    intervalMs: Infinity,
    async downloadChanges(sessionContext, { isManual }) {
      const { sessionId } = sessionContext.session;
      if (!isManual && sessionId === syncedSessionId) return;
      syncedSessionId = null;
      store.setState({ isSyncingProjects: true });
      await downloadProjects(sessionContext);
      syncedSessionId = sessionId;
    },
    onEnd: (projectsErrorCode) => store.setState({ isSyncingProjects: false, projectsErrorCode }),
  });
}
