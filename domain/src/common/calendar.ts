import { DateTime } from 'luxon';

import type { CalendarDate, EpochMs } from './fields';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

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

/** Keeps the local time in `timezone`, so across a daylight-saving change a day is 23 or 25 hours. */
export function addLocalDays(instant: EpochMs, dayCount: number, timezone: string): EpochMs {
  return DateTime.fromMillis(instant, { zone: timezone }).plus({ days: dayCount }).toMillis();
}

/** Returns the instant at which the clocks of `timezone` show `time` (`HH:mm`) on `date`. */
export function getInstant(date: CalendarDate, time: string, timezone: string): EpochMs {
  return DateTime.fromISO(`${date}T${time}`, { zone: timezone }).toMillis();
}

export function getDayStart(date: CalendarDate, timezone: string): EpochMs {
  return getInstant(date, '00:00', timezone);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - DateTime.fromISO(date, { zone: 'utc' }).weekday);
}

/** Returns the first and the last instant, in `timezone`, of the day or month that contains `isoDate`. */
export function getPeriodBounds(
  isoDate: string,
  unit: 'day' | 'month',
  timezone: string,
): { start: EpochMs; end: EpochMs } {
  const date = DateTime.fromISO(isoDate, { zone: timezone });
  return { start: date.startOf(unit).toMillis(), end: date.endOf(unit).toMillis() };
}
