import { MS_PER_DAY } from './growth.ts';
import type { CalendarDate } from './types.ts';

/** A visit up to this many days before a due date counts for it. */
const EARLY_VISIT_DAYS = 30;

/** Clamps to the end of a shorter month: 31 August plus 6 months is the last day of February. */
function addMonths(date: CalendarDate, monthCount: number): Date {
  const result = new Date(date);
  const dayOfMonth = result.getUTCDate();
  result.setUTCMonth(result.getUTCMonth() + monthCount + 1, 0);
  result.setUTCDate(Math.min(dayOfMonth, result.getUTCDate()));
  return result;
}

/**
 * Visits are due 6 and 12 months after planting, then yearly. Returns the first due date that
 * `lastVisitDate`, the latest visit date of any measurement, does not cover.
 * Null when `plantDate` is not a date.
 */
export function calculateNextVisitDate(
  plantDate: CalendarDate,
  lastVisitDate: CalendarDate | null,
): CalendarDate | null {
  const coveredUntilMs = Date.parse(lastVisitDate ?? plantDate) + EARLY_VISIT_DAYS * MS_PER_DAY;
  let dueDate = addMonths(plantDate, 6);
  for (let yearCount = 1; dueDate.getTime() <= coveredUntilMs; yearCount += 1) {
    dueDate = addMonths(plantDate, 12 * yearCount);
  }
  return Number.isNaN(dueDate.getTime()) ? null : dueDate.toISOString().slice(0, 10);
}
