import dayjs from 'dayjs';

import { calculateElapsedDays } from '@common/growth.ts';
import type { CalendarDate } from '@common/types.ts';

// Calendar dates compare correctly as text, with < and >.

/** The date on the phone's own calendar at `timeMs`. */
export function toCalendarDate(timeMs: number): CalendarDate {
  return dayjs(timeMs).format('YYYY-MM-DD');
}

/** Local noon of `date`, for pickers and formatters: no daylight-saving shift changes its day. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

/** True for `YYYY-MM-DD` text that names an existing day. */
export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toCalendarDate(toLocalNoon(text).getTime()) === text;
}

/** True for an ISO 8601 timestamp that parses. */
export function isInstant(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}T/.test(text) && !Number.isNaN(Date.parse(text));
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  // Date-only text parses as UTC midnight, so the difference is a whole number.
  return calculateElapsedDays(from, to);
}
