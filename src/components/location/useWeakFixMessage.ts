import { useTranslation } from 'react-i18next';

import type { LocationFix } from '@/device/types';
import { MAX_GOOD_ACCURACY_M } from '@/domain/locationFix';
import { useFormatters } from '@/hooks/useFormatters';

export function useWeakFixMessage(): (fix: LocationFix) => string {
  const { t } = useTranslation('location');
  const { formatDistance } = useFormatters();
  return ({ accuracyM }) =>
    accuracyM
      ? t('weakFix.message', {
          distance: formatDistance(accuracyM),
          target: formatDistance(MAX_GOOD_ACCURACY_M),
        })
      : t('weakFix.messageUnknown');
}
