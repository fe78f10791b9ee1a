import { getCalendarDate } from '../common/calendar';
import type { CalendarDate } from '../common/fields';
import type { Presence } from './presence';

/** A denied presence is kept for staff, but is not one of the member's visits. */
export function isVisit(presence: Presence): boolean {
  return presence.result === 'granted';
}

/** Returns the distinct days with a visit, so a door and a turnstile on one day count once. */
export function listVisitDates(presences: Presence[], timezone: string): CalendarDate[] {
  return [...new Set(presences.filter(isVisit).map(({ at }) => getCalendarDate(at, timezone)))];
}
