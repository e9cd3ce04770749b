import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { useDialogs } from '@/components/base';
import { useMeasurementActions } from '@/components/monitoring/useMeasurementActions';
import type { QueueItem } from '@/database/sync/uploadQueue';
import { useDependencies } from '@/hooks/useDependencies';
import { useFormatters } from '@/hooks/useFormatters';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useToday } from '@/hooks/useToday';
import { useDropUnsentPhotos, useQueuedRemeasurement } from '@/hooks/useUploadQueue';

import { QueueRow } from './QueueRow';

type Repair = 'correctDate' | 'correctAllDates' | 'dropPhoto' | 'deleteAll';

const PHOTO_ERROR_CODES = ['photo_missing', 'invalid_photo', 'payload_too_large'];

/** A wrong clock or a withdrawal affects a whole day's work, so one action repairs all of it. */
function findRepair(errorCode: string | null, isSharedRefusal: boolean): Repair | null {
  if (errorCode === null) return 'correctDate';
  if (errorCode === 'taken_at_in_future')
    return isSharedRefusal ? 'correctAllDates' : 'correctDate';
  if (errorCode === 'registration_withdrawn') return isSharedRefusal ? 'deleteAll' : null;
  return PHOTO_ERROR_CODES.includes(errorCode) ? 'dropPhoto' : null;
}

export function QueuedRemeasurementRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { DatePicker } = useDependencies().device;
  const { askChoice, showSaveFailure } = useDialogs();
  const { formatCount, formatDate } = useFormatters();
  const today = useToday();
  const getErrorText = useSyncErrorText();
  const { correctDate, confirmDelete } = useMeasurementActions();
  const dropPhotos = useDropUnsentPhotos();
  const {
    treeLabel,
    visitDate = today,
    sameRefusalIds = [],
  } = useQueuedRemeasurement(item.id).data ?? {};
  // The date picker is open while this is set.
  const [redatedIds, setRedatedIds] = useState<string[] | null>(null);
  const title = treeLabel || t('queue.unnamedTree');

  async function showActions(): Promise<void> {
    const repair = findRepair(item.errorCode, sameRefusalIds.length > 1);
    const total = formatCount(sameRefusalIds.length);
    const variant = repair === 'deleteAll' ? 'danger' : undefined;
    const choice = await askChoice<Repair | 'delete'>({
      title,
      message: item.errorCode ? getErrorText(item.errorCode) : undefined,
      choices: [
        ...(repair
          ? [{ value: repair, label: t(`queue.${repair}`, { total }), variant } as const]
          : []),
        { value: 'delete', label: t('common:actions.delete'), variant: 'danger' },
      ],
    });
    if (choice === 'correctDate') setRedatedIds([item.id]);
    if (choice === 'correctAllDates') setRedatedIds(sameRefusalIds);
    if (choice === 'delete') await confirmDelete([item.id]);
    if (choice === 'deleteAll') await confirmDelete(sameRefusalIds);
    if (choice === 'dropPhoto') {
      dropPhotos.mutate(item.id, { onError: showSaveFailure });
    }
  }

  function selectDate(date: CalendarDate): void {
    setRedatedIds(null);
    void correctDate(redatedIds ?? [], date);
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
      {redatedIds && (
        <DatePicker
          // A refused date can be centuries away from the real one.
          value={item.errorCode === 'taken_at_in_future' ? today : visitDate}
          onSelect={selectDate}
          onDismiss={() => setRedatedIds(null)}
        />
      )}
    </>
  );
}
