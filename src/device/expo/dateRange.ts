import dayjs from 'dayjs';

import type { DatePickerProps } from '../types';

/** The native pickers compare instants, so the range covers both of its end days in full. */
export function getDateRange({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}
