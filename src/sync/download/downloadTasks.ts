import { ApiError } from '@/api/apiError';
import type { ServiceContext } from '@/services/context';
import { callWithSession, getErrorCode, NoSessionError } from '@/services/session';

import { type BackgroundTask, createBackgroundTask } from '../backgroundTask';
import type { SyncStore } from '../syncState';
import { downloadProjects } from './downloadProjects';
import { downloadRegistrations } from './downloadRegistrations';

const FEED_INTERVAL_MS = 5 * 60_000;
const RETRY_DELAY_MS = 60_000;

export interface ProjectsTask extends BackgroundTask {
  /** Downloads although this session has its projects, and reports being offline as a failure. */
  requestManual(): Promise<void>;
}

/** A missing session is not a failed download: the account card asks for the sign-in. */
function getReportedErrorCode(error: unknown): string | null {
  const isSignInNeeded =
    error instanceof NoSessionError || (error instanceof ApiError && error.kind === 'unauthorized');
  return isSignInNeeded ? null : getErrorCode(error);
}

async function isOffline({ device }: ServiceContext): Promise<boolean> {
  return (await device.network.getConnectionType()) === 'none';
}

export function createFeedTask(context: ServiceContext, store: SyncStore): BackgroundTask {
  return createBackgroundTask(context.device.clock, async (isStopped) => {
    let downloadErrorCode: string | null = null;
    try {
      if (await isOffline(context)) return Infinity;
      await callWithSession(context, (session) =>
        downloadRegistrations(
          { ...context, session },
          { isStopped, onProgress: (downloadProgress) => store.setState({ downloadProgress }) },
        ),
      );
      return FEED_INTERVAL_MS;
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'unreachable') {
        store.setState({ isServerUnreachable: true });
      }
      downloadErrorCode = getReportedErrorCode(error);
      return downloadErrorCode ? RETRY_DELAY_MS : Infinity;
    } finally {
      store.setState({ downloadProgress: null, downloadErrorCode });
    }
  });
}

/** Downloads the projects once per sign-in and launch, and when the user asks. */
export function createProjectsTask(context: ServiceContext, store: SyncStore): ProjectsTask {
  let syncedSessionId: string | null = null;
  let isManualRequested = false;

  const task = createBackgroundTask(context.device.clock, async () => {
    const isManual = isManualRequested;
    isManualRequested = false;
    let projectsErrorCode: string | null = null;
    try {
      if (!isManual && (await isOffline(context))) return Infinity;
      await callWithSession(context, async (session) => {
        if (!isManual && session.sessionId === syncedSessionId) return;
        syncedSessionId = null;
        store.setState({ isSyncingProjects: true });
        await downloadProjects({ ...context, session });
        syncedSessionId = session.sessionId;
      });
      return Infinity;
    } catch (error) {
      projectsErrorCode = getReportedErrorCode(error);
      return projectsErrorCode ? RETRY_DELAY_MS : Infinity;
    } finally {
      store.setState({ isSyncingProjects: false, projectsErrorCode });
    }
  });

  return {
    ...task,
    requestManual() {
      isManualRequested = true;
      return task.request();
    },
  };
}
