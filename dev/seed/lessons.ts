import { DAY_MS, MINUTE_MS } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';
import type { Booking } from '@varco/domain/lessons/booking';
import { lessonSchema, type Lesson } from '@varco/domain/lessons/lesson';

import { writeBooking } from '@/functions/src/bookings/bookingDocuments';
import type { CallableContext } from '@/functions/src/common/context';
import { runTransaction } from '@/functions/src/common/runTransaction';
import { handleCancelTimetableLesson } from '@/functions/src/lessons/cancelTimetableLesson';
import { writeLesson } from '@/functions/src/lessons/lessonDocuments';
import { handleUpdateLesson } from '@/functions/src/lessons/updateLesson';

import { createCallerContext, getAdminContext } from '../fixtures/adminContext';
import { createLessonBookings, type LessonSeedOptions } from './lessonBookings';
import { COURSES, createLessonSchedule } from './lessonSchedule';

const POSTPONEMENT_MS = 30 * MINUTE_MS;

function findNextLesson(lessons: Lesson[], minStartAt: EpochMs, title?: string): Lesson {
  const match = lessons.find(
    (lesson) => lesson.startAt >= minStartAt && (title === undefined || lesson.title === title),
  );
  if (!match) throw new Error(`minStartAt=${minStartAt}, title=${title}: no scheduled lesson`);
  return match;
}

/** One transaction for each lesson, because a handler call for each booking would slow the start. */
function storeLesson(lesson: Lesson, allBookings: Booking[]): Promise<void> {
  const bookings = allBookings.filter((booking) => booking.lessonId === lesson.id);
  return runTransaction(getAdminContext(), async (context) => {
    writeLesson(context, lessonSchema.parse({ ...lesson, bookedCount: bookings.length }));
    for (const booking of bookings) writeBooking(context, booking);
  });
}

async function postponeLesson(staffContext: CallableContext, lesson: Lesson): Promise<void> {
  const { id: lessonId, title, durationMin, room, instructor, capacity } = lesson;
  const startAt = new Date(lesson.startAt + POSTPONEMENT_MS).toISOString();
  const input = { lessonId, title, startAt, durationMin, room, instructor, capacity };
  await handleUpdateLesson(staffContext, input);
}

/** Seeds a timetable in which the regular member sees every lesson state and both notices. */
export async function seedLessons(options: LessonSeedOptions): Promise<void> {
  const { centre, now } = options;
  const schedule = createLessonSchedule(centre, now);
  const cancelledLesson = findNextLesson(schedule, now + DAY_MS, COURSES.pilates.title);
  const postponedLesson = findNextLesson(schedule, now + DAY_MS, COURSES.aqua.title);
  const oneOffLessons = [findNextLesson(schedule, now), cancelledLesson, postponedLesson];
  const lessons = schedule.map((lesson) =>
    oneOffLessons.includes(lesson) ? { ...lesson, isBookedByRegularMember: true } : lesson,
  );

  const bookings = createLessonBookings(lessons, options);
  for (const lesson of lessons) await storeLesson(lesson, bookings);

  const staffContext = createCallerContext(centre.staff, now);
  await handleCancelTimetableLesson(staffContext, { lessonId: cancelledLesson.id });
  await postponeLesson(staffContext, postponedLesson);
}
