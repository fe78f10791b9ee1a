import { DateTime } from 'luxon';

import type { CalendarDate, EpochMs } from './fields';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the day on which `instant` falls in `timezone`. */
export function getCalendarDate(instant: EpochMs, timezone: string): CalendarDate {
  const date = DateTime.fromMillis(instant, { zone: timezone }).toISODate();
  if (date === null) {
    throw new RangeError(`instant=${instant}, timezone=${timezone}: not a valid date`);
  }
  return date;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(Date.parse(date) + dayCount * DAY_MS, 'utc');
}
