import { getCalendarDate } from '../common/calendar';
import type { EpochMs } from '../common/fields';
import type { Booking } from './booking';
import { filterByStartDate } from './lessonWeek';

/**
 * Returns today's first booking that has not ended, from `bookings` in start order. `attended`
 * counts, because entering the centre sets that state before the lesson starts.
 */
export function findNextBooking(
  bookings: Booking[],
  now: EpochMs,
  timezone: string,
): Booking | undefined {
  return filterByStartDate(bookings, getCalendarDate(now, timezone), timezone).find(
    ({ state, endAt }) => now < endAt && (state === 'booked' || state === 'attended'),
  );
}
