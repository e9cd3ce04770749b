import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { useDialogs } from '@/components/base';
import {
  MeasurementLockedError,
  correctMeasurementDate,
  deleteUnsentMeasurement,
} from '@/services/remeasurements';

import { useDependencies } from '@/hooks/useDependencies';

interface MeasurementActions {
  correctDate: (id: string, visitDate: CalendarDate) => Promise<void>;
  confirmDelete: (id: string) => Promise<void>;
}

/** Actions on an unsent remeasurement. They show their own failures and never reject. */
export function useMeasurementActions(): MeasurementActions {
  const { t } = useTranslation(['monitoring', 'common']);
  const dependencies = useDependencies();
  const { confirm, showMessage, showToast } = useDialogs();

  async function showFailure(error: unknown): Promise<void> {
    if (error instanceof MeasurementLockedError) {
      await showMessage({ title: t('locked.title'), message: t('locked.message') });
    } else {
      showToast(t('common:saveFailed'), 'danger');
    }
  }

  return {
    correctDate: (id, visitDate) =>
      correctMeasurementDate(dependencies, id, visitDate).catch(showFailure),
    async confirmDelete(id) {
      const isConfirmed = await confirm({
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('common:actions.delete'),
        destructive: true,
      });
      if (isConfirmed) await deleteUnsentMeasurement(dependencies, id).catch(showFailure);
    },
  };
}
