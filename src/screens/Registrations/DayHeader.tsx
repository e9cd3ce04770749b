import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base';
import { countDaysBetween } from '@/domain/calendarDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { createStyles } from '@/styles';

import type { DayItem } from './listItems';

export function DayHeader({ day: { date, isDueDate } }: { day: DayItem }): ReactElement {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatters();

  function getLabel(): string {
    const ageDays = countDaysBetween(date, today);
    if (isDueDate)
      return ageDays === 0 ? t('days.dueToday') : t('days.dueSince', { date: formatDate(date) });
    if (ageDays === 0) return t('days.today');
    return ageDays === 1 ? t('days.yesterday') : formatDate(date);
  }

  return (
    <Text role="heading" variant="captionStrong" tone="muted" style={styles.header}>
      {getLabel()}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.lg + spacing.xs, paddingVertical: spacing.sm },
}));
