import type { CalendarDate } from '@common/types.ts';

import { toCalendarDate } from '@/domain/calendarDate';

import { useDependencies } from './useDependencies';

/** The phone's date at the time of rendering. */
export function useToday(): CalendarDate {
  return toCalendarDate(useDependencies().device.clock.getTimeMs());
}
