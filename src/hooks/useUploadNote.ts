import { useTranslation } from 'react-i18next';

import { findWaitReason, type WaitingItem } from '@/domain/sync/waitReason';

import { useFormatters } from './useFormatters';
import { useUploadConditions } from './useUploadConditions';

/** Returns a function for the short text that says what an item waits for, or null if nothing. */
export function useUploadNote(): (item: WaitingItem) => string | null {
  const { t } = useTranslation('sync');
  const { formatTime } = useFormatters();
  const conditions = useUploadConditions();

  return (item) => {
    const reason = findWaitReason(conditions, item);
    return reason && t(`note.${reason}`, { time: formatTime(item.nextAttemptAt ?? '') });
  };
}
