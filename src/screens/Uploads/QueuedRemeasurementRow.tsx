import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { useDialogs } from '@/components/base';
import type { QueueItem } from '@/database/uploadQueue';
import { toCalendarDate } from '@/domain/calendarDate';
import { useDependencies } from '@/hooks/useDependencies';
import { useFormatters } from '@/hooks/useFormatters';
import { useMeasurementActions } from '@/components/monitoring/useMeasurementActions';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useDropUnsentPhotos, useQueuedRemeasurement } from '@/hooks/useUploadQueue';

import { QueueRow } from './QueueRow';

const PHOTO_ERROR_CODES = ['photo_missing', 'invalid_photo', 'payload_too_large'];

export function QueuedRemeasurementRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { clock, DatePicker } = useDependencies().device;
  const { choose, showToast } = useDialogs();
  const { formatDate } = useFormatters();
  const getErrorText = useSyncErrorText();
  const { correctDate, confirmDelete } = useMeasurementActions();
  const dropPhotos = useDropUnsentPhotos();
  const remeasurement = useQueuedRemeasurement(item.id).data;
  const [isPickingDate, setIsPickingDate] = useState(false);
  const title = remeasurement?.treeLabel ?? t('queue.unnamedTree');
  const visitDate = remeasurement?.visitDate ?? toCalendarDate(clock.getTimeMs());

  async function showActions(): Promise<void> {
    const repair = PHOTO_ERROR_CODES.includes(item.errorCode ?? '') ? 'dropPhoto' : 'correctDate';
    const isRepairable = item.errorCode !== 'registration_withdrawn';
    const choice = await choose({
      title,
      message: item.errorCode ? getErrorText(item.errorCode) : undefined,
      choices: [
        ...(isRepairable ? [{ value: repair, label: t(`queue.${repair}`) }] : []),
        { value: 'delete', label: t('common:actions.delete'), variant: 'danger' },
      ],
    });
    if (choice === 'correctDate') setIsPickingDate(true);
    if (choice === 'delete') await confirmDelete(item.id);
    if (choice === 'dropPhoto') {
      dropPhotos.mutate(item.id, { onError: () => showToast(t('common:saveFailed'), 'danger') });
    }
  }

  function selectDate(date: CalendarDate): void {
    setIsPickingDate(false);
    void correctDate(item.id, date);
  }

  return (
    <>
      <QueueRow
        item={item}
        icon="ruler"
        title={title}
        subtitle={t('queue.remeasurement', { date: formatDate(visitDate) })}
        onPress={() => void showActions()}
      />
      {isPickingDate && (
        <DatePicker
          value={visitDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
