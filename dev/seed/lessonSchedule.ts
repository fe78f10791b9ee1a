import type { Centre } from '@varco/domain/accounts/centre';
import {
  addDays,
  DAYS_PER_WEEK,
  getCalendarDate,
  getInstant,
  getWeekStart,
} from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';
import type { Lesson } from '@varco/domain/lessons/lesson';

export interface ScheduledLesson extends Lesson {
  /** The fraction of the capacity that is booked by the time the lesson starts. */
  occupancy: number;
  isBookedByRegularMember: boolean;
}

const WEEK_OFFSETS = [-1, 0, 1, 2];

// prettier-ignore
export const COURSES = {
  aqua: { title: 'Aqua gym', durationMin: 45, room: 'Pool', instructor: 'Chiara', capacity: 16, occupancy: 0.4 },
  boxing: { title: 'Fit boxing', durationMin: 50, room: 'Studio 2', instructor: 'Omar', capacity: 12, occupancy: 0.6 },
  functional: { title: 'Functional', durationMin: 50, room: 'Studio 2', instructor: 'Davide', capacity: 10, occupancy: 1 },
  mobility: { title: 'Stretching and postural mobility', durationMin: 40, room: 'Studio 1', instructor: 'Sara', capacity: 14, occupancy: 0.3 },
  pilates: { title: 'Pilates', durationMin: 55, room: 'Studio 1', instructor: 'Sara', capacity: 12, occupancy: 0.7 },
  spinning: { title: 'Spinning', durationMin: 45, room: 'Cycle room', instructor: 'Marco', capacity: 20, occupancy: 0.6 },
  yoga: { title: 'Vinyasa yoga', durationMin: 60, room: 'Studio 1', instructor: 'Elena', capacity: 16, occupancy: 0.9 },
};

type Slot = [time: string, courseName: keyof typeof COURSES, isBookedByRegularMember?: boolean];

/** Starts on Monday. The regular member has no visit on Wednesday, so that booking is a no-show. */
// prettier-ignore
const SLOTS_BY_WEEKDAY: Slot[][] = [
  [['07:15', 'mobility'], ['12:30', 'spinning'], ['18:30', 'yoga'], ['19:45', 'functional']],
  [['12:30', 'spinning'], ['18:30', 'yoga', true], ['19:45', 'functional']],
  [['07:15', 'mobility'], ['13:00', 'boxing', true], ['18:00', 'aqua'], ['19:30', 'spinning']],
  [['12:30', 'spinning'], ['19:00', 'pilates'], ['20:15', 'functional']],
  [['09:30', 'aqua'], ['13:00', 'pilates'], ['18:30', 'yoga', true], ['19:00', 'boxing']],
  [['09:30', 'functional'], ['11:00', 'aqua'], ['16:00', 'pilates']],
  [['10:00', 'yoga'], ['11:30', 'spinning'], ['17:30', 'mobility']],
];

/** Returns the lessons from last week to two weeks ahead, sorted by start. */
export function createLessonSchedule(
  { id: centreId, timezone }: Centre,
  now: EpochMs,
): ScheduledLesson[] {
  const currentWeekStart = getWeekStart(getCalendarDate(now, timezone));
  return WEEK_OFFSETS.flatMap((weekOffset) =>
    SLOTS_BY_WEEKDAY.flatMap((slots, weekdayIndex) => {
      const date = addDays(currentWeekStart, weekOffset * DAYS_PER_WEEK + weekdayIndex);
      return slots.map(([time, courseName, isBookedByRegularMember = false]) => ({
        ...COURSES[courseName],
        id: `${date}-${courseName}`,
        startAt: getInstant(date, time, timezone),
        centreId,
        bookedCount: 0,
        state: 'scheduled',
        isBookedByRegularMember,
      }));
    }),
  );
}
