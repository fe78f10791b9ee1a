import { DAY_MS, HOUR_MS, MINUTE_MS } from '@varco/domain/common/calendar';

import { closeAdminClients, createCallerContext } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { handleBookLesson } from '@/functions/src/bookings/bookLesson';
import { handleSetMemberStatus } from '@/functions/src/members/setMemberStatus';

import { collectOutcomes } from './support/callableClient';
import {
  BOOKED_SUMMARY,
  CANCELLED_SUMMARY,
  readBookingSummary,
  readLesson,
  updateLesson,
} from './support/lessonClient';

let centre;
let member;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre);
});
afterAll(closeAdminClients);

function suspendMember() {
  return handleSetMemberStatus(createCallerContext(centre.staff), {
    memberId: member.userId,
    status: 'suspended',
  });
}

it.each([
  ['cancels a booking that starts within bookingCancelHours', HOUR_MS, CANCELLED_SUMMARY],
  ['keeps the booking of a lesson that has started', -MINUTE_MS, BOOKED_SUMMARY],
])('%s', async (_description, startOffsetMs, expectedSummary) => {
  const lesson = await createLessonFixture(centre, { startAt: Date.now() + startOffsetMs });
  await createBookingFixture(lesson, member);

  await suspendMember();

  expect(await readBookingSummary(lesson, member)).toEqual(expectedSummary);
});

it('cancels a remaining future booking when the suspension is repeated', async () => {
  const lesson = await createLessonFixture(centre);
  await suspendMember();
  await createBookingFixture(lesson, member);

  await suspendMember();

  expect(await readBookingSummary(lesson, member)).toEqual(CANCELLED_SUMMARY);
});

it('refuses or cancels a simultaneous booking', async () => {
  const lesson = await createLessonFixture(centre);

  const [[outcome]] = await Promise.all([
    collectOutcomes([handleBookLesson(createCallerContext(member), { lessonId: lesson.id })]),
    suspendMember(),
  ]);

  expect(['success', 'memberNotActive']).toContain(outcome);
  expect((await readLesson(lesson)).bookedCount).toBe(0);
});

it('cancels a past booking whose lesson is then moved to the future', async () => {
  const lesson = await createLessonFixture(centre, { startAt: Date.now() - DAY_MS });
  await createBookingFixture(lesson, member, { state: 'noShow' });
  await suspendMember();

  await updateLesson(centre.staff, lesson, { startAt: Date.now() + DAY_MS });

  expect(await readBookingSummary(lesson, member)).toEqual(CANCELLED_SUMMARY);
});
