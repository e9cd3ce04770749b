import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { useDialogs } from '@/components/base';
import { listPlausibilityWarnings } from '@/domain/monitoring/plausibility';
import type { RemeasurementValues } from '@/domain/monitoring/remeasurementInput';
import type { Measurement } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';

/** The returned function asks once about all warnings, and resolves to whether to save. */
export function usePlausibilityConfirmation(
  previous: Measurement | undefined,
): (values: RemeasurementValues, visitDate: CalendarDate) => Promise<boolean> {
  const { t } = useTranslation('monitoring');
  const { askConfirmation } = useDialogs();
  const { formatDate, formatDiameter, formatHeight } = useFormatters();

  return async (values, visitDate) => {
    const warnings = listPlausibilityWarnings(previous, values, visitDate);
    if (warnings.length === 0) return true;

    // Each warning names only values that exist, so no default below is ever shown.
    const parameters = {
      date: formatDate(previous?.visitDate ?? visitDate),
      height: formatHeight(values.heightM ?? 0),
      diameter: formatDiameter(values.diameterCm ?? 0),
      previousHeight: formatHeight(previous?.heightM ?? 0),
      previousDiameter: formatDiameter(previous?.diameterCm ?? 0),
    };
    return askConfirmation({
      title: t('warnings.title'),
      message: warnings.map((warning) => t(`warnings.${warning}`, parameters)).join('\n\n'),
      confirmLabel: t('warnings.confirm'),
      cancelLabel: t('warnings.cancel'),
    });
  };
}
