import { useTranslation } from 'react-i18next';

import type { FormFieldType } from '@/domain/form/formField';
import { useFormatters } from '@/hooks/useFormatters';

export function useValueFormatter(): (type: FormFieldType, value: string) => string {
  const { t } = useTranslation('forms');
  const { formatDate, formatNumber } = useFormatters();
  return (type, value) => {
    if (type === 'date') return formatDate(value);
    // Only the separator changes, so that the number keeps the digits that were typed.
    if (type === 'number') return value.replace(/[.,]/, formatNumber(0, 1).charAt(1));
    if (type === 'yesno' && (value === 'yes' || value === 'no')) return t(`answer.${value}`);
    return value;
  };
}
