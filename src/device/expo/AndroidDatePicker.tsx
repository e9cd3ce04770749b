import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate, toLocalNoon } from '@/domain/calendarDate';

import type { DatePickerProps } from '../types';
import { getDateRange } from './dateRange';

/** The library's component resets its dialog whenever a callback changes, so this opens it once. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const handleSelect = useEffectEvent((date: Date) =>
    props.onSelect(toCalendarDate(date.getTime())),
  );
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const getDates = useEffectEvent(() => ({
    value: toLocalNoon(props.value),
    ...getDateRange(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
      // Otherwise the owner would count the dialog as open, and never open it again.
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
