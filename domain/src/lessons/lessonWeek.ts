import { addDays, DAYS_PER_WEEK, getCalendarDate, getDayStart } from '../common/calendar';
import type { CalendarDate, EpochMs } from '../common/fields';
import type { TimeInterval } from './lesson';

export function getWeekInterval(weekStart: CalendarDate, timezone: string): TimeInterval {
  return {
    startAt: getDayStart(weekStart, timezone),
    endAt: getDayStart(addDays(weekStart, DAYS_PER_WEEK), timezone),
  };
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(weekStart, dayIndex));
}

/** Returns the lessons or bookings that start on `date` in `timezone`. */
export function filterByStartDate<Item extends { startAt: EpochMs }>(
  items: Item[],
  date: CalendarDate,
  timezone: string,
): Item[] {
  return items.filter(({ startAt }) => getCalendarDate(startAt, timezone) === date);
}
