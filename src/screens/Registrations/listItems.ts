import type { CalendarDate } from '@common/types.ts';

import { toCalendarDate } from '@/domain/calendarDate';
import type { ListEntry } from '@/domain/listEntry';
import type { Registration } from '@/domain/registration';

export interface DayItem {
  kind: 'day';
  key: string;
  date: CalendarDate;
  isDueDate: boolean;
}

export type ListItem = DayItem | { kind: 'registration'; key: string; registration: Registration };

/** Puts a header before the first entry of each day. */
export function buildListItems(entries: ListEntry[]): ListItem[] {
  const items: ListItem[] = [];
  let previousDate: CalendarDate | null = null;
  for (const { dueDate, registration } of entries) {
    const date = dueDate ?? toCalendarDate(Date.parse(registration.createdAt));
    if (date !== previousDate) {
      items.push({ kind: 'day', key: `day-${registration.id}`, date, isDueDate: dueDate !== null });
    }
    items.push({ kind: 'registration', key: registration.id, registration });
    previousDate = date;
  }
  return items;
}
