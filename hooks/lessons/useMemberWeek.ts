import { getCalendarDate, MINUTE_MS } from '@varco/domain/common/calendar';
import type { CalendarDate } from '@varco/domain/common/fields';
import type { Booking } from '@varco/domain/lessons/booking';
import type { Lesson } from '@varco/domain/lessons/lesson';
import {
  findActiveBooking,
  getLessonStatus,
  type LessonStatus,
} from '@varco/domain/lessons/lessonStatus';
import { getWeekInterval } from '@varco/domain/lessons/lessonWeek';

import { combineQueryStates } from '../combineQueryStates';
import { useMemberSession } from '../useMemberSession';
import { useNow } from '../useNow';
import { useCurrentBookings } from './useCurrentBookings';
import { useMemberBookings } from './useMemberBookings';
import { useWeekLessons } from './useWeekLessons';

export interface LessonEntry {
  lesson: Lesson;
  date: CalendarDate;
  status: LessonStatus;
  hasBooking: boolean;
}

interface MemberWeek {
  /** Undefined until both the lessons and the bookings of the week have loaded. */
  entries: LessonEntry[] | undefined;
  currentBookings: Booking[];
  /** The day of the member's first upcoming booking after this week. */
  laterBookingDate: CalendarDate | undefined;
  error: unknown;
  retryQuery: () => void;
}

export function useMemberWeek(weekStart: CalendarDate): MemberWeek {
  const { centre, member } = useMemberSession();
  const week = getWeekInterval(weekStart, centre.timezone);
  const lessonsQuery = useWeekLessons(weekStart);
  const weekBookingsQuery = useMemberBookings(week);
  const currentBookingsQuery = useCurrentBookings();
  // `useNow` rounds down, which alone would keep an inclusive deadline open for one more minute.
  const now = useNow(MINUTE_MS) + 1;

  const currentBookings = currentBookingsQuery.data ?? [];
  const earlierBookings = currentBookings.filter(({ startAt }) => startAt < week.startAt);
  const laterBookings = currentBookings.filter(({ startAt }) => startAt >= week.endAt);
  const laterBooking = laterBookings.find(({ state, endAt }) => state === 'booked' && endAt > now);
  const { error, retryQuery } = combineQueryStates([
    lessonsQuery,
    weekBookingsQuery,
    currentBookingsQuery,
  ]);

  function buildEntries(lessons: Lesson[], weekBookings: Booking[]): LessonEntry[] {
    // A lesson around Sunday midnight can overlap a booking of the adjacent week.
    const bookings = [...weekBookings, ...earlierBookings, ...laterBookings];
    return lessons.map((lesson) => ({
      lesson,
      date: getCalendarDate(lesson.startAt, centre.timezone),
      status: getLessonStatus(lesson, { bookings, memberStatus: member.status, centre, now }),
      hasBooking: findActiveBooking(weekBookings, lesson.id) !== undefined,
    }));
  }

  return {
    entries:
      lessonsQuery.data &&
      weekBookingsQuery.data &&
      buildEntries(lessonsQuery.data, weekBookingsQuery.data),
    currentBookings,
    laterBookingDate: laterBooking && getCalendarDate(laterBooking.startAt, centre.timezone),
    error,
    retryQuery,
  };
}
