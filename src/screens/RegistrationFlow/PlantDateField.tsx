import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateField';
import { isCalendarDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useToday';

import type { StepProps } from './flow';

export function PlantDateField({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const today = useToday();
  const { plantDate } = flow.draft;
  return (
    <DateField
      label={t('tree.plantDate')}
      value={plantDate}
      maximumDate={today}
      error={isCalendarDate(plantDate) ? null : t('tree.plantDateInvalid')}
      onChange={(date) => flow.updateDraft({ plantDate: date })}
    />
  );
}
