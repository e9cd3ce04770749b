import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { useDialogs } from '@/components/base';
import { useDependencies } from '@/hooks/useDependencies';
import {
  MeasurementLockedError,
  correctMeasurementDate,
  deleteUnsentMeasurement,
} from '@/services/remeasurements';

interface MeasurementActions {
  correctDate: (ids: string[], visitDate: CalendarDate) => Promise<void>;
  confirmDelete: (ids: string[]) => Promise<void>;
}

/** Actions on unsent remeasurements. They show their own failures and never reject. */
export function useMeasurementActions(): MeasurementActions {
  const { t } = useTranslation(['monitoring', 'common']);
  const dependencies = useDependencies();
  const { askConfirmation, showMessage, showSaveFailure } = useDialogs();

  async function applyToEach(ids: string[], action: (id: string) => Promise<void>): Promise<void> {
    try {
      for (const id of ids) await action(id);
    } catch (error) {
      if (!(error instanceof MeasurementLockedError)) return showSaveFailure();
      await showMessage({ title: t('locked.title'), message: t('locked.message') });
    }
  }

  return {
    correctDate: (ids, visitDate) =>
      applyToEach(ids, (id) => correctMeasurementDate(dependencies, id, visitDate)),
    async confirmDelete(ids) {
      const isConfirmed = await askConfirmation({
        title: t('delete.title', { count: ids.length }),
        message: t('delete.message', { count: ids.length }),
        confirmLabel: t('common:actions.delete'),
        destructive: true,
      });
      if (isConfirmed) await applyToEach(ids, (id) => deleteUnsentMeasurement(dependencies, id));
    },
  };
}
