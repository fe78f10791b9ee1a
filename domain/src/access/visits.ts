import { DateTime } from 'luxon';

import { getCalendarDate } from '../common/calendar';
import type { CalendarDate, EpochMs } from '../common/fields';
import type { Presence } from './presence';

/** A denied presence is kept for staff, but is not one of the member's visits. */
export function isVisit(presence: Presence): boolean {
  return presence.result === 'granted';
}

/** Returns the distinct days with a visit, so a door and a turnstile on one day count once. */
export function listVisitDates(presences: Presence[], timezone: string): CalendarDate[] {
  return [...new Set(presences.filter(isVisit).map(({ at }) => getCalendarDate(at, timezone)))];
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
