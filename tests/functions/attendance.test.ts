import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@varco/domain/common/calendar';

import { closeAdminClients, createCallerContext } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { handleBookLesson } from '@/functions/src/bookings/bookLesson';
import { handleUpdateLesson } from '@/functions/src/lessons/updateLesson';

import {
  bookLesson,
  buildUpdateInput,
  readBooking,
  setBookingState,
  updateLesson,
} from './support/lessonClient';

let centre;
let member;
let reader;
let lesson;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre);
  reader = await createReaderFixture(centre);
  // A whole second, which is the resolution of a packet's timestamp.
  const now = Math.floor(Date.now() / SECOND_MS) * SECOND_MS;
  lesson = await createLessonFixture(centre, { startAt: now + 4 * MINUTE_MS });
});
afterAll(closeAdminClients);

async function expectBookingState(expectedState) {
  expect((await readBooking(lesson, member)).state).toBe(expectedState);
}

describe('uploadPresence', () => {
  it.each([
    [-1801, 'booked'],
    [-1800, 'attended'],
    [0, 'attended'],
    [1, 'booked'],
  ])('at %i s from the start leaves the booking %s', async (offsetSeconds, expectedState) => {
    await createBookingFixture(lesson, member);

    await createPresenceFixture(member, reader, { at: lesson.startAt + offsetSeconds * SECOND_MS });

    await expectBookingState(expectedState);
  });

  it('ignores a denied presence', async () => {
    await createBookingFixture(lesson, member);

    await createPresenceFixture(member, reader, { result: 'denied' });

    await expectBookingState('booked');
  });

  it('keeps a cancelled booking cancelled', async () => {
    await createBookingFixture(lesson, member, { state: 'cancelled' });

    await createPresenceFixture(member, reader);

    await expectBookingState('cancelled');
  });

  it('changes noShow to attended a day later', async () => {
    lesson = await createLessonFixture(centre, { startAt: Date.now() - DAY_MS });
    await createBookingFixture(lesson, member, { state: 'noShow' });

    await createPresenceFixture(member, reader, { at: lesson.startAt - MINUTE_MS });

    await expectBookingState('attended');
  });
});

describe('a new booking', () => {
  it.each([
    ['granted', 'attended'],
    ['denied', 'booked'],
  ])('after a %s presence is %s', async (result, expectedState) => {
    await createPresenceFixture(member, reader, { result });

    await bookLesson(member, lesson);

    await expectBookingState(expectedState);
  });

  it('is attended with a simultaneous presence', async () => {
    await Promise.all([
      createPresenceFixture(member, reader),
      handleBookLesson(createCallerContext(member), { lessonId: lesson.id }),
    ]);

    await expectBookingState('attended');
  });
});

describe('a staff correction', () => {
  beforeEach(() => setBookingState(centre.staff, lesson, member, 'noShow'));

  it('stands after a presence', async () => {
    await createPresenceFixture(member, reader);

    await expectBookingState('noShow');
  });

  it('stands after a move', async () => {
    await updateLesson(centre.staff, lesson, { startAt: lesson.startAt + MINUTE_MS });

    await expectBookingState('noShow');
  });

  it('gives way to the presences once staff set booked', async () => {
    await createPresenceFixture(member, reader);

    await setBookingState(centre.staff, lesson, member, 'booked');

    await expectBookingState('attended');
  });
});

describe('moving a lesson', () => {
  it('away from the presence changes attended to booked', async () => {
    await createBookingFixture(lesson, member);
    await createPresenceFixture(member, reader);

    await updateLesson(centre.staff, lesson, { startAt: lesson.startAt + DAY_MS });

    await expectBookingState('booked');
  });

  it('from the past to the future changes noShow to booked', async () => {
    lesson = await createLessonFixture(centre, { startAt: Date.now() - DAY_MS });
    await createBookingFixture(lesson, member, { state: 'noShow' });

    await updateLesson(centre.staff, lesson, { startAt: Date.now() + DAY_MS });

    await expectBookingState('booked');
  });

  it('to just after a presence changes booked to attended', async () => {
    await createBookingFixture(lesson, member);
    const presence = await createPresenceFixture(member, reader, { at: Date.now() - HOUR_MS });

    await updateLesson(centre.staff, lesson, { startAt: presence.at + MINUTE_MS });

    await expectBookingState('attended');
  });

  it('counts a presence that is uploaded simultaneously', async () => {
    await createBookingFixture(lesson, member);
    const startAt = lesson.startAt - HOUR_MS;

    await Promise.all([
      createPresenceFixture(member, reader, { at: startAt }),
      handleUpdateLesson(
        createCallerContext(centre.staff),
        buildUpdateInput({ ...lesson, startAt }),
      ),
    ]);

    await expectBookingState('attended');
  });
});
