import type { Centre } from '../accounts/centre';
import type { MemberStatus } from '../accounts/member';
import { addLocalDays, HOUR_MS } from '../common/calendar';
import type { EpochMs } from '../common/fields';
import type { Booking } from './booking';
import { getLessonInterval, hasOverlap, type Lesson, type TimeInterval } from './lesson';

export type BookingRefusal =
  | 'lessonCancelled'
  | 'lessonStarted'
  | 'bookingNotOpen'
  | 'lessonFull'
  | 'memberNotActive'
  | 'bookingOverlap';

export interface StaffBookingRequest {
  lesson: Pick<Lesson, 'state' | 'startAt' | 'durationMin' | 'capacity' | 'bookedCount'>;
  memberStatus: MemberStatus;
  /** The member's other bookings that are not cancelled. */
  bookedIntervals: TimeInterval[];
}

interface BookingRequest extends StaffBookingRequest {
  centre: Pick<Centre, 'bookingOpenDays' | 'timezone'>;
  now: EpochMs;
}

/** Returns the first instant at which a member can book a lesson that starts at `startAt`. */
export function getBookingOpenTime(startAt: EpochMs, centre: BookingRequest['centre']): EpochMs {
  return addLocalDays(startAt, -centre.bookingOpenDays, centre.timezone);
}

/** Returns why staff cannot book the member in, or null. The booking window does not bind staff. */
export function findStaffBookingRefusal({
  lesson,
  memberStatus,
  bookedIntervals,
}: StaffBookingRequest): BookingRefusal | null {
  if (lesson.state === 'cancelled') return 'lessonCancelled';
  if (lesson.bookedCount >= lesson.capacity) return 'lessonFull';
  if (memberStatus !== 'active') return 'memberNotActive';
  const lessonInterval = getLessonInterval(lesson);
  return bookedIntervals.some((interval) => hasOverlap(interval, lessonInterval))
    ? 'bookingOverlap'
    : null;
}

/** Returns why the member cannot book the lesson, or null. */
export function findBookingRefusal(request: BookingRequest): BookingRefusal | null {
  const { lesson, centre, now } = request;
  if (lesson.state === 'scheduled') {
    if (now >= lesson.startAt) return 'lessonStarted';
    if (now < getBookingOpenTime(lesson.startAt, centre)) return 'bookingNotOpen';
  }
  return findStaffBookingRefusal(request);
}

type CancellableBooking = Pick<Booking, 'startAt' | 'notice'>;
type CancelPolicy = Pick<Centre, 'bookingCancelHours'>;

/** Returns the last instant to cancel. A lesson that staff moved can be cancelled until it starts. */
export function getCancelDeadline(booking: CancellableBooking, centre: CancelPolicy): EpochMs {
  if (booking.notice?.kind === 'moved') return booking.startAt;
  return booking.startAt - centre.bookingCancelHours * HOUR_MS;
}

/** Returns why the member cannot cancel `booking`, or null. */
export function findCancelRefusal(
  booking: CancellableBooking,
  centre: CancelPolicy,
  now: EpochMs,
): 'lessonStarted' | 'cancelWindowClosed' | null {
  if (now >= booking.startAt) return 'lessonStarted';
  return now > getCancelDeadline(booking, centre) ? 'cancelWindowClosed' : null;
}
