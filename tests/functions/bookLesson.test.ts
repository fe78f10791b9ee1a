import { DAY_MS, HOUR_MS, MINUTE_MS } from '@varco/domain/common/calendar';
import { MAX_DURATION_MIN } from '@varco/domain/lessons/lesson';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import { expectRefusal } from './support/callableClient';
import {
  BOOKED_SUMMARY,
  bookLesson,
  CANCELLED_SUMMARY,
  cancelLesson,
  cancelTimetableLesson,
  readBooking,
  readBookingSummary,
  setBookingState,
  updateLesson,
} from './support/lessonClient';

let centre;
let member;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre);
});
afterAll(closeAdminClients);

describe('bookLesson', () => {
  it('stores a booking with the title and times of the lesson', async () => {
    const lesson = await createLessonFixture(centre, { title: 'Yoga', durationMin: 60 });

    await bookLesson(member, lesson);

    expect(await readBooking(lesson, member)).toMatchObject({
      centreId: centre.id,
      title: 'Yoga',
      startAt: lesson.startAt,
      endAt: lesson.startAt + HOUR_MS,
    });
  });

  it('accepts a repeat of the booking that filled the lesson, and counts it once', async () => {
    const lesson = await createLessonFixture(centre, { capacity: 1 });

    await bookLesson(member, lesson);
    await bookLesson(member, lesson);

    expect(await readBookingSummary(lesson, member)).toEqual(BOOKED_SUMMARY);
  });

  it.each([
    ['lessonFull', { capacity: 10, bookedCount: 10 }],
    ['lessonCancelled', { state: 'cancelled' }],
    ['lessonStarted', { startAt: Date.now() - MINUTE_MS }],
    ['bookingNotOpen', { startAt: Date.now() + 8 * DAY_MS }],
  ])('refuses with %s', async (reason, options) => {
    const lesson = await createLessonFixture(centre, options);

    await expectRefusal(bookLesson(member, lesson), reason);
  });

  it('refuses a pending member', async () => {
    const pendingMember = await createMemberFixture(centre, { status: 'pending' });

    await expectRefusal(
      bookLesson(pendingMember, await createLessonFixture(centre)),
      'memberNotActive',
    );
  });

  it('refuses an overlap with the last minute of a lesson of the maximum duration', async () => {
    const longLesson = await createLessonFixture(centre, { durationMin: MAX_DURATION_MIN });
    const { endAt } = await createBookingFixture(longLesson, member);
    const lesson = await createLessonFixture(centre, { startAt: endAt - MINUTE_MS });

    await expectRefusal(bookLesson(member, lesson), 'bookingOverlap');
  });

  it('ignores an overlap with a cancelled booking', async () => {
    await createBookingFixture(await createLessonFixture(centre), member, { state: 'cancelled' });
    const lesson = await createLessonFixture(centre);

    await bookLesson(member, lesson);

    expect(await readBookingSummary(lesson, member)).toEqual(BOOKED_SUMMARY);
  });

  it('books again without the notice and the correction of the cancelled booking', async () => {
    const lesson = await createLessonFixture(centre);
    const notice = { kind: 'moved', previousStartAt: Date.now(), createdAt: Date.now() };
    await createBookingFixture(lesson, member, {
      state: 'cancelled',
      notice,
      isCorrectedByStaff: true,
    });

    await bookLesson(member, lesson);

    expect(await readBooking(lesson, member)).toMatchObject({
      state: 'booked',
      notice: null,
      isCorrectedByStaff: false,
    });
  });
});

describe('cancelLesson', () => {
  it('decrements bookedCount once when it is repeated', async () => {
    const lesson = await createLessonFixture(centre);
    await createBookingFixture(lesson, member);

    await cancelLesson(member, lesson);
    await cancelLesson(member, lesson);

    expect(await readBookingSummary(lesson, member)).toEqual(CANCELLED_SUMMARY);
  });

  it('refuses 1 hour before the start with bookingCancelHours 2', async () => {
    const lesson = await createLessonFixture(centre, { startAt: Date.now() + HOUR_MS });
    await createBookingFixture(lesson, member);

    await expectRefusal(cancelLesson(member, lesson), 'cancelWindowClosed');
  });

  it('cancels a lesson that staff moved to start in 1 hour', async () => {
    const lesson = await createLessonFixture(centre);
    await createBookingFixture(lesson, member);
    await updateLesson(centre.staff, lesson, { startAt: Date.now() + HOUR_MS });

    await cancelLesson(member, lesson);

    expect(await readBooking(lesson, member)).toMatchObject({ state: 'cancelled', notice: null });
  });
});

it.each([
  ['bookLesson', (lesson) => bookLesson(member, lesson)],
  ['cancelLesson', (lesson) => cancelLesson(member, lesson)],
  ['updateLesson', (lesson) => updateLesson(centre.staff, lesson, {})],
  ['cancelTimetableLesson', (lesson) => cancelTimetableLesson(centre.staff, lesson)],
  ['setBookingState', (lesson) => setBookingState(centre.staff, lesson, member, 'booked')],
])('%s refuses a lesson of another centre', async (_name, sendRequest) => {
  const lesson = await createLessonFixture(await createCentreFixture());

  await expectRefusal(sendRequest(lesson), 'notFound');
});
