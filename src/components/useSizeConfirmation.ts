import { useTranslation } from 'react-i18next';

import { isTallAndThin } from '@common/measurementRules.ts';

import { useDialogs } from '@/components/base';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that resolves to true for ordinary sizes, and asks about tall, thin ones. */
export function useSizeConfirmation(): (heightM: number, diameterCm: number) => Promise<boolean> {
  const { t } = useTranslation('register');
  const { askConfirmation } = useDialogs();
  const { formatHeight, formatDiameter } = useFormatters();

  return async (heightM, diameterCm) =>
    !isTallAndThin(heightM, diameterCm) ||
    askConfirmation({
      title: t('size.tallAndThin.title'),
      message: t('size.tallAndThin.message', {
        height: formatHeight(heightM),
        diameter: formatDiameter(diameterCm),
      }),
      confirmLabel: t('size.tallAndThin.confirm'),
      cancelLabel: t('size.tallAndThin.cancel'),
    });
}
