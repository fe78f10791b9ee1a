import { getBookingId } from '@varco/domain/lessons/booking';
import { getLessonInterval } from '@varco/domain/lessons/lesson';

export const CENTRE = { timezone: 'Europe/Rome', bookingCancelHours: 2, bookingOpenDays: 7 };
export const START_AT = Date.parse('2027-01-12T18:30:00+01:00');

export function buildLesson(overrides = {}) {
  return {
    id: 'pilates',
    title: 'Pilates',
    startAt: START_AT,
    durationMin: 60,
    room: 'Studio 1',
    instructor: 'Sara',
    capacity: 10,
    bookedCount: 2,
    state: 'scheduled',
    ...overrides,
  };
}

export function buildBooking(lesson, overrides = {}) {
  return {
    id: getBookingId(lesson.id, 'member'),
    lessonId: lesson.id,
    title: lesson.title,
    ...getLessonInterval(lesson),
    state: 'booked',
    notice: null,
    ...overrides,
  };
}
