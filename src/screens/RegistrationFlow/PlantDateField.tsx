import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateField';
import { isCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { useDependencies } from '@/hooks/useDependencies';

import type { StepProps } from './flow';

export function PlantDateField({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const { clock } = useDependencies().device;
  const { plantDate } = flow.draft;
  return (
    <DateField
      label={t('tree.plantDate')}
      value={plantDate}
      maximumDate={toCalendarDate(clock.getTimeMs())}
      error={isCalendarDate(plantDate) ? null : t('tree.plantDateInvalid')}
      onChange={(date) => flow.update({ plantDate: date })}
    />
  );
}
