import type { CalendarDate } from '@common/types.ts';

import type { ListEntry } from '@/database/registrations/registrationList';
import { toCalendarDate } from '@/domain/calendarDate';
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
  for (const { sortKey, registration } of entries) {
    const isDueDate = sortKey !== registration.createdAt;
    const date = isDueDate ? sortKey : toCalendarDate(Date.parse(sortKey));
    if (date !== previousDate)
      items.push({ kind: 'day', key: `day-${registration.id}`, date, isDueDate });
    items.push({ kind: 'registration', key: registration.id, registration });
    previousDate = date;
  }
  return items;
}
