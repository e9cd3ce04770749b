import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateNextVisitDate } from '@common/visitSchedule.ts';

import { Note } from '@/components/base';
import { findLatestKnownDate } from '@/domain/monitoring/visit';
import type { Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

export function NextVisitNote({
  registration,
}: {
  registration: Registration;
}): ReactElement | null {
  const { t } = useTranslation('detail');
  const { formatDate } = useFormatters();
  const today = useToday();
  const dueDate = calculateNextVisitDate(registration.plantDate, findLatestKnownDate(registration));
  if (!dueDate) return null;

  const date = formatDate(dueDate);
  return dueDate <= today ? (
    <Note icon="calendar-alert" tone="warning" text={t('visitDue', { date })} />
  ) : (
    <Note icon="calendar-outline" text={t('nextVisit', { date })} />
  );
}
