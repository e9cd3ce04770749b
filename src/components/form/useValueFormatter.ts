import { useTranslation } from 'react-i18next';

import type { FormFieldType } from '@/domain/form/formField';
import { useFormatters } from '@/hooks/useFormatters';

export function useValueFormatter(): (type: FormFieldType, value: string) => string {
  const { t } = useTranslation('forms');
  const { formatDate } = useFormatters();
  return (type, value) => {
    if (type === 'date') return formatDate(value);
    if (type === 'yesno' && (value === 'yes' || value === 'no')) return t(`answer.${value}`);
    return value;
  };
}
