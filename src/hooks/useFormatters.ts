import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildLocale, createFormatters, type Formatters } from '@/i18n/formatters';

import { useDependencies } from './useDependencies';
import { useSettings } from './useSettings';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation('common');
  const { device } = useDependencies();
  const { units } = useSettings();

  return useMemo(() => {
    const locale = buildLocale(i18n.language, device.system.getLanguageTags());
    return createFormatters(locale, units, (symbol) => t(`units.${symbol}`));
  }, [device, i18n.language, t, units]);
}
