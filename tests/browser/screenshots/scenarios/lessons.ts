import { DAYS_PER_WEEK } from '@varco/domain/common/calendar';

import { createCallerContext } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { COURSES } from '@/dev/seed/lessonSchedule';
import { TEST_PASSWORD } from '@/dev/seed/testLogins';
import { handleCancelTimetableLesson } from '@/functions/src/lessons/cancelTimetableLesson';

import { getInstantTomorrow, selectTomorrow, selectWeekday } from '../support/lessonSteps';
import { test } from '../support/screenshotTest';
import { LONG_LESSON_TITLE } from '../support/temporaryCentre';

test('booking lessons', async ({ centre, phone, recorder, t }) => {
  function createLesson(time: string, course: typeof COURSES.yoga, bookedCount: number) {
    const { title, durationMin, room, instructor, capacity } = course;
    const details = { title, durationMin, room, instructor, capacity, bookedCount };
    return createLessonFixture(centre, { ...details, startAt: getInstantTomorrow(centre, time) });
  }

  const member = await createMemberFixture(centre, { password: TEST_PASSWORD });
  await createLesson('12:30', COURSES.spinning, 12);
  await createBookingFixture(await createLesson('18:30', COURSES.yoga, 13), member);
  await createLesson('19:45', COURSES.functional, 10);
  await createLesson('21:00', { ...COURSES.mobility, title: LONG_LESSON_TITLE }, 1);
  const cancelledLesson = await createLesson('20:00', COURSES.pilates, 0);
  const { lessonId } = await createBookingFixture(cancelledLesson, member);
  await handleCancelTimetableLesson(createCallerContext(centre.staff), { lessonId });

  await phone.switchAccount(member.email);
  await phone.selectTab(t('navigation.lessons'));
  const weekdayIndex = await selectTomorrow(phone, t, centre);
  await recorder.captureScreen('day', 'Spinning');
  await recorder.captureSection('long-title', LONG_LESSON_TITLE);
  await phone.tapButton(t('lessons.book.accessibilityLabel', { title: 'Spinning', time: '12:30' }));
  await recorder.captureToast('booked', t('lessons.book.success', { title: 'Spinning' }));

  await phone.selectTab(t('lessons.filter.booked'));
  await recorder.captureScreen('my-bookings');
  await phone.tapRow('Vinyasa yoga');
  await recorder.captureScreen('cancel-booking', t('lessons.cancel.dialogTitle'));
  await phone.closeModal();

  await phone.selectTab(t('lessons.filter.all'));
  await phone.tapButton(t('common.close'));
  await selectWeekday(phone, t, (weekdayIndex + 1) % DAYS_PER_WEEK);
  await recorder.captureScreen('empty-day', t('lessons.emptyDay.title'));
  await phone.tapButton(t('lessons.nextWeek'));
  await recorder.captureScreen('empty-week', t('lessons.emptyWeek.title'));
});
