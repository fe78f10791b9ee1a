import { MINUTE_MS } from '../common/calendar';
import type { EpochMs } from '../common/fields';
import type { Booking, BookingState } from './booking';

/** A granted presence counts from this long before a lesson's start up to the start, inclusive. */
export const ATTENDANCE_WINDOW_MS = 30 * MINUTE_MS;

/**
 * Returns the state that the member's granted presences give `booking`. An earlier automatic state
 * has no effect, so the result is the same in any order of booking, entering and moving the lesson.
 */
export function deriveBookingState(
  booking: Pick<Booking, 'state' | 'startAt' | 'endAt' | 'isCorrectedByStaff'>,
  grantedPresenceTimes: EpochMs[],
  now: EpochMs,
): BookingState {
  const { state, startAt, endAt, isCorrectedByStaff } = booking;
  if (state === 'cancelled' || isCorrectedByStaff) return state;
  const hasAttended = grantedPresenceTimes.some(
    (presenceTime) => presenceTime >= startAt - ATTENDANCE_WINDOW_MS && presenceTime <= startAt,
  );
  if (hasAttended) return 'attended';
  return now >= endAt ? 'noShow' : 'booked';
}
