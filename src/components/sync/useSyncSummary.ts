import min from 'lodash/min';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/base';
import { findMainWaitReason, type WaitReason } from '@/domain/sync/waitReason';
import { useFormatters } from '@/hooks/useFormatters';
import { useProjects } from '@/hooks/useProjects';
import { useSyncState } from '@/hooks/useSyncState';
import { useUploadConditions } from '@/hooks/useUploadConditions';
import { useUploadQueue } from '@/hooks/useUploadQueue';
import type { Tone } from '@/styles';

type SyncActivity = WaitReason | 'uploading' | 'downloading' | 'expired' | 'noProjects' | 'idle';

export const ACTIVITY_STYLES: Record<SyncActivity, { icon: IconName; tone: Tone }> = {
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  downloading: { icon: 'cloud-download-outline', tone: 'info' },
  storage: { icon: 'database-alert-outline', tone: 'danger' },
  signIn: { icon: 'account-outline', tone: 'warning' },
  expired: { icon: 'account-alert-outline', tone: 'warning' },
  confirmation: { icon: 'account-question-outline', tone: 'warning' },
  manual: { icon: 'alert-circle-outline', tone: 'danger' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  wifi: { icon: 'wifi', tone: 'warning' },
  server: { icon: 'cloud-alert-outline', tone: 'warning' },
  retryAt: { icon: 'clock-alert-outline', tone: 'danger' },
  queued: { icon: 'clock-outline', tone: 'warning' },
  noProjects: { icon: 'map-marker-alert-outline', tone: 'warning' },
  idle: { icon: 'cloud-check-outline', tone: 'success' },
};

export interface SyncSummary {
  activity: SyncActivity;
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Set while a transfer is running. */
  progressFraction?: number;
}

/** The current sync activity with the highest priority. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const { formatTime } = useFormatters();
  const conditions = useUploadConditions();
  const upload = useSyncState('uploadProgress');
  const download = useSyncState('downloadProgress');
  const projectsErrorCode = useSyncState('projectsErrorCode');
  const hasProjects = useProjects().length > 0;
  const queue = useUploadQueue().data ?? [];

  function createSummary(
    activity: SyncActivity,
    title: string,
    progressFraction?: number,
  ): SyncSummary {
    const time = formatTime(min(queue.flatMap((item) => item.nextAttemptAt ?? [])) ?? '');
    const message = t(`reason.${activity}`, { time });
    return { activity, ...ACTIVITY_STYLES[activity], title, message, progressFraction };
  }

  if (upload) {
    const { doneCount, totalCount } = upload;
    const counts = { position: doneCount + 1, total: totalCount };
    // Half of the item in flight counts as done, so the bar is never empty.
    return createSummary(
      'uploading',
      t('status.uploading', counts),
      (doneCount + 0.5) / totalCount,
    );
  }
  if (download) {
    const { doneCount, totalCount } = download;
    const counts = { done: doneCount, total: totalCount };
    return createSummary('downloading', t('status.downloading', counts), doneCount / totalCount);
  }
  const waiting = findMainWaitReason(conditions, queue);
  if (waiting) {
    const { reason, itemCount: count } = waiting;
    if (reason === 'manual' || reason === 'retryAt') {
      return createSummary(reason, t('status.failed', { count }));
    }
    return createSummary(
      reason,
      t(reason === 'offline' ? 'status.offline' : 'status.waiting', { count }),
    );
  }
  if (conditions.account?.hasToken === false) return createSummary('expired', t('status.expired'));
  // With cached projects, a failed sync is reported only beside "Sync projects".
  if (projectsErrorCode && !hasProjects) return createSummary('noProjects', t('status.noProjects'));
  return createSummary('idle', t('status.idle'));
}
