import { DAY_MS, HOUR_MS } from '@varco/domain/common/calendar';
import { MAX_CAPACITY } from '@varco/domain/lessons/lesson';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import { callAsAccount, expectRefusal } from './support/callableClient';
import { createFullLesson } from './support/createFullLesson';
import {
  cancelTimetableLesson,
  readBooking,
  readLesson,
  updateLesson,
} from './support/lessonClient';
import { queryFields } from './support/storedDocuments';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});
afterAll(closeAdminClients);

async function createBookedLesson(bookingOptions = {}) {
  const member = await createMemberFixture(centre);
  const lesson = await createLessonFixture(centre);
  await createBookingFixture(lesson, member, bookingOptions);
  return { lesson, member };
}

describe('createLessons', () => {
  const input = {
    requestId: 'request',
    title: 'Yoga',
    startAt: '2027-03-23T18:00:00+01:00',
    durationMin: 60,
    room: 'Studio 1',
    instructor: 'Sara Conti',
    capacity: 10,
    weekCount: 2,
  };

  async function createLessons(staff) {
    const { lessonIds } = await callAsAccount(staff, 'createLessons', input);
    return Promise.all(lessonIds.map((id) => readLesson({ id })));
  }

  it('repeats at the same local time across a daylight-saving change', async () => {
    const romeCentre = await createCentreFixture({ timezone: 'Europe/Rome' });

    const lessons = await createLessons(romeCentre.staff);

    expect(lessons.map(({ startAt }) => startAt)).toEqual([
      Date.parse('2027-03-23T18:00+01:00'),
      Date.parse('2027-03-30T18:00+02:00'),
    ]);
  });

  it('returns the stored lessons unchanged for a repeated requestId', async () => {
    const [firstLesson, secondLesson] = await createLessons(centre.staff);
    await createBookingFixture(firstLesson, await createMemberFixture(centre));

    expect(await createLessons(centre.staff)).toEqual([
      { ...firstLesson, bookedCount: 1 },
      secondLesson,
    ]);
  });

  it('creates lessons for a requestId that another centre has used', async () => {
    await createLessons((await createCentreFixture()).staff);

    const lessons = await createLessons(centre.staff);

    expect(lessons.map(({ centreId }) => centreId)).toEqual([centre.id, centre.id]);
  });
});

describe('updateLesson', () => {
  it('copies a new title to the booking without a notice', async () => {
    const { lesson, member } = await createBookedLesson();

    await updateLesson(centre.staff, lesson, { title: 'Yoga' });

    expect(await readBooking(lesson, member)).toMatchObject({ title: 'Yoga', notice: null });
  });

  it('moves the booking and leaves a notice that a repeat keeps', async () => {
    const { lesson, member } = await createBookedLesson();
    const startAt = lesson.startAt + DAY_MS;

    await updateLesson(centre.staff, lesson, { startAt });
    await updateLesson(centre.staff, lesson, { startAt });

    expect(await readBooking(lesson, member)).toMatchObject({
      startAt,
      endAt: startAt + HOUR_MS,
      notice: { kind: 'moved', previousStartAt: lesson.startAt },
    });
  });

  it('moves a lesson onto another booking of its member', async () => {
    const { lesson, member } = await createBookedLesson();
    const startAt = lesson.startAt + DAY_MS;
    await createBookingFixture(await createLessonFixture(centre, { startAt }), member);

    await updateLesson(centre.staff, lesson, { startAt });

    expect(await readBooking(lesson, member)).toMatchObject({ state: 'booked', startAt });
  });

  it('accepts a capacity equal to bookedCount', async () => {
    const lesson = await createLessonFixture(centre, { bookedCount: 5 });

    await updateLesson(centre.staff, lesson, { capacity: 5 });

    expect(await readLesson(lesson)).toEqual({ ...lesson, capacity: 5 });
  });

  it.each([
    ['capacityBelowBookedCount', { bookedCount: 6 }],
    ['lessonCancelled', { state: 'cancelled' }],
  ])('refuses with %s', async (reason, options) => {
    const lesson = await createLessonFixture(centre, options);

    await expectRefusal(updateLesson(centre.staff, lesson, { capacity: 5 }), reason);
  });

  it('moves every booking of a lesson at the maximum capacity', async () => {
    const lesson = await createFullLesson(centre, { capacity: MAX_CAPACITY });

    await updateLesson(centre.staff, lesson, { startAt: lesson.startAt + HOUR_MS });

    const bookings = await queryFields('bookings', 'lessonId', lesson.id);
    expect(bookings.filter(({ notice }) => notice?.kind === 'moved')).toHaveLength(MAX_CAPACITY);
  });
});

describe('cancelTimetableLesson', () => {
  it('cancels the lesson and resets bookedCount', async () => {
    const { lesson } = await createBookedLesson();

    await cancelTimetableLesson(centre.staff, lesson);

    expect(await readLesson(lesson)).toMatchObject({ state: 'cancelled', bookedCount: 0 });
  });

  it.each(['booked', 'attended'])('cancels a booking in state %s with a notice', async (state) => {
    const { lesson, member } = await createBookedLesson({ state });

    await cancelTimetableLesson(centre.staff, lesson);

    expect(await readBooking(lesson, member)).toMatchObject({
      state: 'cancelled',
      notice: { kind: 'cancelled' },
    });
  });

  it('leaves no notice for a member who had cancelled', async () => {
    const { lesson, member } = await createBookedLesson({ state: 'cancelled' });

    await cancelTimetableLesson(centre.staff, lesson);

    expect((await readBooking(lesson, member)).notice).toBeNull();
  });
});
