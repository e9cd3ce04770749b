import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { CalendarDate } from '@common/types.ts';

import { PickerField, type FieldProps } from '@/components/base';
import { isCalendarDate } from '@/domain/calendarDate';
import { useDependencies } from '@/hooks/useDependencies';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

interface DateFieldProps extends FieldProps {
  /** Null, or text that is not a date, shows the placeholder. */
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDependencies().device;
  const today = useToday();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const date = value !== null && isCalendarDate(value) ? value : null;

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const selectDate = (selectedDate: CalendarDate) => {
    setIsOpen(false);
    onChange(selectedDate);
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={date && formatDate(date)}
        onPress={openPicker}
      />
      {isOpen && (
        <DatePicker
          value={date ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
