import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { DateField } from '@/components/DateField';
import { useFormatters } from '@/hooks/useFormatters';

interface VisitDateFieldProps {
  value: CalendarDate;
  plantDate: CalendarDate;
  /** Undefined when the phone's clock cannot be trusted. */
  maximumDate: CalendarDate | undefined;
  onChange: (date: CalendarDate) => void;
}

export function VisitDateField({ plantDate, ...fieldProps }: VisitDateFieldProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const { formatDate } = useFormatters();
  const isBeforePlanting = fieldProps.value < plantDate;

  return (
    <DateField
      {...fieldProps}
      label={t('visitDate.label')}
      minimumDate={plantDate}
      error={
        isBeforePlanting ? t('visitDate.beforePlanting', { date: formatDate(plantDate) }) : null
      }
    />
  );
}
