import { DAY_MS } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';
import { deriveBookingState } from '@varco/domain/lessons/attendance';
import type { Booking } from '@varco/domain/lessons/booking';
import { getBookingOpenTime } from '@varco/domain/lessons/bookingRules';
import { getLessonInterval, hasOverlap } from '@varco/domain/lessons/lesson';

import { buildBooking } from '@/functions/src/bookings/createBooking';

import type { CentreFixture } from '../fixtures/centreFixture';
import type { ScheduledLesson } from './lessonSchedule';

export interface LessonSeedOptions {
  centre: CentreFixture;
  regularMemberId: string;
  regularMemberVisitTimes: EpochMs[];
  /** The active members who take the remaining bookings. */
  otherMemberIds: string[];
  now: EpochMs;
}

/** A lesson that starts later than this has half of its final occupancy. */
const FULL_OCCUPANCY_LEAD_MS = 4 * DAY_MS;
const MEMBER_ROTATION_STEP = 11;
const NO_SHOW_INTERVAL = 6;

function getBookingCount(lesson: ScheduledLesson, { centre, now }: LessonSeedOptions): number {
  if (now < getBookingOpenTime(lesson.startAt, centre)) return 0;
  const progress = lesson.startAt - now > FULL_OCCUPANCY_LEAD_MS ? 0.5 : 1;
  return Math.floor(lesson.capacity * lesson.occupancy * progress);
}

/** Returns the members who can book `lesson`, in an order that differs with `lessonIndex`. */
function listCandidateIds(
  lesson: ScheduledLesson,
  lessonIndex: number,
  bookings: Booking[],
  { regularMemberId, otherMemberIds }: LessonSeedOptions,
): string[] {
  const overlappingMemberIds = bookings
    .filter((booking) => hasOverlap(booking, getLessonInterval(lesson)))
    .map((booking) => booking.memberId);
  const offset = (lessonIndex * MEMBER_ROTATION_STEP) % otherMemberIds.length;
  return [
    ...(lesson.isBookedByRegularMember ? [regularMemberId] : []),
    ...otherMemberIds.slice(offset),
    ...otherMemberIds.slice(0, offset),
  ].filter((memberId) => !overlappingMemberIds.includes(memberId));
}

function applyAttendance(booking: Booking, index: number, options: LessonSeedOptions): Booking {
  const { regularMemberId, regularMemberVisitTimes, now } = options;
  if (booking.memberId === regularMemberId) {
    return { ...booking, state: deriveBookingState(booking, regularMemberVisitTimes, now) };
  }
  if (booking.endAt > now) return booking;
  // The other members have no presences, so only a staff correction can make them `attended`.
  return (index + 1) % NO_SHOW_INTERVAL === 0
    ? { ...booking, state: 'noShow' }
    : { ...booking, state: 'attended', isCorrectedByStaff: true };
}

/** Returns the bookings of `lessons` as they stand at `options.now`. */
export function createLessonBookings(
  lessons: ScheduledLesson[],
  options: LessonSeedOptions,
): Booking[] {
  const bookings: Booking[] = [];
  for (const [lessonIndex, lesson] of lessons.entries()) {
    const createdAt = getBookingOpenTime(lesson.startAt, options.centre);
    const lessonBookings = listCandidateIds(lesson, lessonIndex, bookings, options)
      .slice(0, getBookingCount(lesson, options))
      .map((memberId) => buildBooking(lesson, memberId, createdAt))
      .map((booking, index) => applyAttendance(booking, index, options));
    bookings.push(...lessonBookings);
  }
  return bookings;
}
