import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { findVisitEnd, type VisitPeriod } from '@/domain/monitoring/visit';
import type { Registration } from '@/domain/registration';
import { useStartNewVisit } from '@/hooks/useRemeasurements';

/** Returns a function that asks, then makes every tree remaining. Undefined while none is done. */
export function useNewVisitDialog(
  registration: Registration,
  period: VisitPeriod,
  onStarted: () => void,
): (() => void) | undefined {
  const { t } = useTranslation('monitoring');
  const { askConfirmation, showSaveFailure } = useDialogs();
  const startNewVisit = useStartNewVisit(registration.id);
  const { visitDate, previousVisitEnd } = period;
  const visitEnd = useMemo(
    () => findVisitEnd(registration.plantLocations, { visitDate, previousVisitEnd }),
    [registration, visitDate, previousVisitEnd],
  );
  if (!visitEnd) return undefined;

  const askUser = async () => {
    const isConfirmed = await askConfirmation({
      title: t('newVisit.title'),
      message: t('newVisit.message'),
      confirmLabel: t('newVisit.confirm'),
    });
    if (!isConfirmed) return;
    startNewVisit.mutate(visitEnd, {
      onSuccess: onStarted,
      onError: showSaveFailure,
    });
  };
  return () => void askUser();
}
