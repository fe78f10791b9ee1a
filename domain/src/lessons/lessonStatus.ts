import type { Centre } from '../accounts/centre';
import type { MemberStatus } from '../accounts/member';
import type { EpochMs } from '../common/fields';
import type { Booking } from './booking';
import {
  findBookingRefusal,
  findCancelRefusal,
  getBookingOpenTime,
  getCancelDeadline,
} from './bookingRules';
import { getLessonInterval, hasOverlap, type Lesson } from './lesson';

/** A lesson as one member sees it. A `kind` that blocks Book or Cancel is the server's refusal reason. */
export type LessonStatus =
  | { kind: 'bookable'; isCancellable: boolean }
  | { kind: 'lessonFull' | 'memberNotActive' }
  | { kind: 'bookingNotOpen'; opensAt: EpochMs }
  | { kind: 'bookingOverlap'; overlappingBookings: Booking[] }
  | { kind: 'booked'; cancelDeadline: EpochMs }
  | { kind: 'cancelWindowClosed'; cancelHours: number }
  | { kind: 'lessonStarted'; isBooked: boolean }
  | { kind: 'lessonEnded' | 'lessonCancelled' | 'attended' | 'noShow' };

interface LessonStatusContext {
  /** The member's bookings of every state, including any for this lesson. */
  bookings: Booking[];
  memberStatus: MemberStatus;
  centre: Pick<Centre, 'bookingCancelHours' | 'bookingOpenDays' | 'timezone'>;
  now: EpochMs;
}

function getBookedStatus(booking: Booking, { centre, now }: LessonStatusContext): LessonStatus {
  const kind = findCancelRefusal(booking, centre, now);
  if (kind === 'lessonStarted') return { kind, isBooked: true };
  if (kind === 'cancelWindowClosed') return { kind, cancelHours: centre.bookingCancelHours };
  return { kind: 'booked', cancelDeadline: getCancelDeadline(booking, centre) };
}

function getUnbookedStatus(lesson: Lesson, context: LessonStatusContext): LessonStatus {
  const overlappingBookings = context.bookings.filter(
    (booking) => booking.state !== 'cancelled' && hasOverlap(booking, getLessonInterval(lesson)),
  );
  const kind = findBookingRefusal({ ...context, lesson, bookedIntervals: overlappingBookings });
  if (kind === 'lessonStarted') return { kind, isBooked: false };
  if (kind === 'bookingOverlap') return { kind, overlappingBookings };
  if (kind === 'bookingNotOpen') {
    return { kind, opensAt: getBookingOpenTime(lesson.startAt, context.centre) };
  }
  if (kind) return { kind };
  const cancelDeadline = getCancelDeadline(
    { startAt: lesson.startAt, notice: null },
    context.centre,
  );
  return { kind: 'bookable', isCancellable: context.now <= cancelDeadline };
}

export function findActiveBooking(bookings: Booking[], lessonId: string): Booking | undefined {
  return bookings.find((booking) => booking.lessonId === lessonId && booking.state !== 'cancelled');
}

export function getLessonStatus(lesson: Lesson, context: LessonStatusContext): LessonStatus {
  if (lesson.state === 'cancelled') return { kind: 'lessonCancelled' };
  const booking = findActiveBooking(context.bookings, lesson.id);
  if (booking?.state === 'attended' || booking?.state === 'noShow') return { kind: booking.state };
  if (context.now >= getLessonInterval(lesson).endAt) return { kind: 'lessonEnded' };
  return booking ? getBookedStatus(booking, context) : getUnbookedStatus(lesson, context);
}
