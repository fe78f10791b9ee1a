import { DAY_MS, MINUTE_MS } from '@varco/domain/common/calendar';

import { closeAdminClients, getAdminContext } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import {
  FINALIZE_PAGE_SIZE,
  handleFinalizeBookings,
} from '@/functions/src/bookings/finalizeBookings';

import { createFullLesson } from './support/createFullLesson';
import { CANCELLED_SUMMARY, readBooking, readBookingSummary } from './support/lessonClient';
import { queryFields } from './support/storedDocuments';

let centre;
let member;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre);
});
afterAll(closeAdminClients);

it.each([
  ['has ended', 'noShow', -61],
  ['is in progress', 'booked', -30],
])('leaves the booking of a lesson that %s as %s', async (_description, state, startOffsetMin) => {
  const lesson = await createLessonFixture(centre, {
    startAt: Date.now() + startOffsetMin * MINUTE_MS,
  });
  await createBookingFixture(lesson, member);

  await handleFinalizeBookings(getAdminContext());

  expect(await readBookingSummary(lesson, member)).toEqual({ state, bookedCount: 1 });
});

it.each(['attended', 'cancelled'])('keeps the state %s after the end', async (state) => {
  const lesson = await createLessonFixture(centre, { startAt: Date.now() - DAY_MS });
  await createBookingFixture(lesson, member, { state });

  await handleFinalizeBookings(getAdminContext());

  expect((await readBooking(lesson, member)).state).toBe(state);
});

it('cancels a booking that is left on a cancelled lesson', async () => {
  const lesson = await createLessonFixture(centre, {
    startAt: Date.now() - DAY_MS,
    state: 'cancelled',
  });
  await createBookingFixture(lesson, member);

  await handleFinalizeBookings(getAdminContext());

  expect(await readBookingSummary(lesson, member)).toEqual(CANCELLED_SUMMARY);
});

it('finalizes more bookings than one page holds', async () => {
  const capacity = FINALIZE_PAGE_SIZE + 1;
  const lesson = await createFullLesson(centre, { startAt: Date.now() - DAY_MS, capacity });

  await handleFinalizeBookings(getAdminContext());

  const bookings = await queryFields('bookings', 'lessonId', lesson.id);
  expect(bookings.filter(({ state }) => state === 'noShow')).toHaveLength(capacity);
});
