import { DateTime } from 'luxon';

import { getCalendarDate } from '../common/calendar';
import type { CalendarDate } from '../common/fields';

export const RANGE_MONTH_COUNTS = [3, 6, 12] as const;
export type RangeMonthCount = (typeof RANGE_MONTH_COUNTS)[number];

/** Returns the first day, inclusive, of the `monthCount` months that end on `today`. */
export function getRangeStart(today: CalendarDate, monthCount: RangeMonthCount): CalendarDate {
  const start = DateTime.fromISO(today, { zone: 'utc' }).minus({ months: monthCount });
  return getCalendarDate(start.toMillis(), 'utc');
}
