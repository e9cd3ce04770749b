import type { CalendarDate } from '@common/types.ts';

import type { Registration } from './registration';

export interface ListEntry {
  registration: Registration;
  /** The date of the next visit when the list is sorted by it, else null. */
  dueDate: CalendarDate | null;
}
