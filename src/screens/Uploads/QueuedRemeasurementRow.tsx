import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { useDialogs } from '@/components/base';
import { useMeasurementActions } from '@/components/monitoring/useMeasurementActions';
import type { QueueItem } from '@/domain/sync/queueItem';
import { listRemeasurementActions } from '@/domain/sync/remeasurementActions';
import { useDependencies } from '@/hooks/useDependencies';
import { useFormatters } from '@/hooks/useFormatters';
import { useUploadRegistration } from '@/hooks/useRegistrationMutations';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useToday } from '@/hooks/useToday';
import { useDropUnsentPhotos, useQueuedRemeasurement } from '@/hooks/useUploadQueue';

import { QueueRow } from './QueueRow';

const LABEL_KEYS = {
  retry: 'retryNow',
  correctDate: 'queue.correctDate',
  correctAllDates: 'queue.correctAllDates',
  dropPhoto: 'queue.dropPhoto',
  delete: 'common:actions.delete',
  deleteAll: 'queue.deleteAll',
} as const;

export function QueuedRemeasurementRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { DatePicker } = useDependencies().device;
  const { askChoice, showSaveFailure } = useDialogs();
  const { formatDate } = useFormatters();
  const today = useToday();
  const getErrorText = useSyncErrorText();
  const { correctDate, confirmDelete } = useMeasurementActions();
  const upload = useUploadRegistration();
  const dropPhotos = useDropUnsentPhotos();
  const {
    treeLabel,
    visitDate = today,
    sameRefusalIds = [],
  } = useQueuedRemeasurement(item.id).data ?? {};
  // The date picker is open while this is set.
  const [redatedIds, setRedatedIds] = useState<string[] | null>(null);
  const title = treeLabel || t('queue.unnamedTree');
  const subtitle = t('queue.remeasurement', { date: formatDate(visitDate) });

  async function showActions(): Promise<void> {
    const actions = listRemeasurementActions(item.errorCode, sameRefusalIds.length > 1);
    const choice = await askChoice({
      title,
      message: item.errorCode ? getErrorText(item.errorCode) : subtitle,
      choices: actions.map((action) => ({
        value: action,
        label: t(LABEL_KEYS[action], { total: sameRefusalIds.length }),
        variant: action === 'delete' || action === 'deleteAll' ? 'danger' : undefined,
      })),
    });
    if (choice === 'correctDate') setRedatedIds([item.id]);
    if (choice === 'correctAllDates') setRedatedIds(sameRefusalIds);
    if (choice === 'delete') await confirmDelete([item.id]);
    if (choice === 'deleteAll') await confirmDelete(sameRefusalIds);
    if (choice === 'dropPhoto') dropPhotos.mutate(item.id, { onError: showSaveFailure });
    if (choice === 'retry') upload.mutate(item.registrationId, { onError: showSaveFailure });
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
        subtitle={subtitle}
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
