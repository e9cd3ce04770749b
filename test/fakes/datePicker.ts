import { type ComponentType, useEffect } from 'react';

import type { DatePickerProps } from '@/device/types';

export interface FakeDatePicker {
  DatePicker: ComponentType<DatePickerProps>;
  /** Returns the props of the open calendar, so a test can call `onSelect` or `onDismiss`. */
  getOpenDatePicker(): DatePickerProps;
}

export function createFakeDatePicker(): FakeDatePicker {
  let openProps: DatePickerProps | null = null;

  function DatePicker(props: DatePickerProps): null {
    useEffect(() => {
      openProps = props;
      return () => {
        openProps = null;
      };
    }, [props]);
    return null;
  }

  return {
    DatePicker,
    getOpenDatePicker() {
      if (!openProps) throw new Error('No DatePicker is mounted');
      return openProps;
    },
  };
}
