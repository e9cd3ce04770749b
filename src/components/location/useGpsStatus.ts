import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/base';
import type { FixState } from '@/domain/locationFix';
import { useFormatters } from '@/hooks/useFormatters';
import type { Tone } from '@/styles';

/** Describes the fix in the props of a `Note`. */
export function useGpsStatus({ quality, fix }: FixState): {
  icon: IconName;
  tone: Tone;
  text: string;
} {
  const { t } = useTranslation('location');
  const { formatDistance } = useFormatters();

  if (quality === 'searching') {
    return { icon: 'crosshairs', tone: 'muted', text: t('searchingNote') };
  }
  const text = fix.accuracyM
    ? t(quality, { distance: formatDistance(fix.accuracyM) })
    : t('weakUnknown');
  return quality === 'good'
    ? { icon: 'crosshairs-gps', tone: 'success', text }
    : { icon: 'crosshairs-question', tone: 'warning', text };
}
