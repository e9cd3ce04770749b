import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/base';
import { toCalendarDate, toLocalNoon } from '@/domain/calendarDate';
import { useTheme } from '@/styles';

import type { DatePickerProps } from '../types';
import { getDateRange } from './dateRange';

/** iOS has no date dialog. Its calendar also reports each change of month, so a button confirms. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation('common');
  const { colors } = useTheme();
  const [date, setDate] = useState(props.value);

  return (
    <Sheet
      visible
      title={t('chooseDate')}
      onClose={props.onDismiss}
      footer={<Button label={t('actions.done')} onPress={() => props.onSelect(date)} />}
    >
      <DateTimePicker
        {...getDateRange(props)}
        mode="date"
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        value={toLocalNoon(date)}
        onValueChange={(_event, selectedDate) => setDate(toCalendarDate(selectedDate.getTime()))}
      />
    </Sheet>
  );
}
