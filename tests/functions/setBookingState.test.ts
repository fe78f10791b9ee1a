import { DAY_MS, MINUTE_MS } from '@varco/domain/common/calendar';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import { expectRefusal } from './support/callableClient';
import { BOOKED_SUMMARY, readBookingSummary, setBookingState } from './support/lessonClient';

let centre;
let member;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre);
});
afterAll(closeAdminClients);

it.each([
  ['before booking opens', 30 * DAY_MS],
  ['after the start', -MINUTE_MS],
])('books a member in %s', async (_description, startOffsetMs) => {
  const lesson = await createLessonFixture(centre, { startAt: Date.now() + startOffsetMs });

  await setBookingState(centre.staff, lesson, member, 'booked');

  expect(await readBookingSummary(lesson, member)).toEqual(BOOKED_SUMMARY);
});

it.each([
  ['booked', 'booked', 1],
  ['booked', 'cancelled', 0],
  ['booked', 'attended', 1],
  ['attended', 'noShow', 1],
  ['noShow', 'cancelled', 0],
  ['cancelled', 'cancelled', 0],
  ['cancelled', 'attended', 1],
])('from %s to %s leaves bookedCount %i', async (initialState, state, bookedCount) => {
  const lesson = await createLessonFixture(centre, { startAt: Date.now() });
  await createBookingFixture(lesson, member, { state: initialState });

  await setBookingState(centre.staff, lesson, member, state);

  expect(await readBookingSummary(lesson, member)).toEqual({ state, bookedCount });
});

it.each(['booked', 'attended'])('refuses a new %s booking of a full lesson', async (state) => {
  const lesson = await createLessonFixture(centre, { capacity: 1, bookedCount: 1 });

  await expectRefusal(setBookingState(centre.staff, lesson, member, state), 'lessonFull');
});

it('refuses an overlapping booking', async () => {
  await createBookingFixture(await createLessonFixture(centre), member);
  const lesson = await createLessonFixture(centre);

  await expectRefusal(setBookingState(centre.staff, lesson, member, 'booked'), 'bookingOverlap');
});

it('refuses a member of another centre', async () => {
  const otherCentre = await createCentreFixture();
  const lesson = await createLessonFixture(otherCentre);

  await expectRefusal(setBookingState(otherCentre.staff, lesson, member, 'booked'), 'notFound');
});
