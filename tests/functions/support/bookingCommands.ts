import { DAY_MS, MINUTE_MS } from '@varco/domain/common/calendar';
import fc from 'fast-check';
import { GrpcStatus } from 'firebase-admin/firestore';

import { createCallerContext } from '@/dev/fixtures/adminContext';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { handleBookLesson } from '@/functions/src/bookings/bookLesson';
import { handleCancelLesson } from '@/functions/src/bookings/cancelLesson';
import { handleSetBookingState } from '@/functions/src/bookings/setBookingState';
import { RefusalError } from '@/functions/src/common/RefusalError';
import { handleCancelTimetableLesson } from '@/functions/src/lessons/cancelTimetableLesson';
import { handleUpdateLesson } from '@/functions/src/lessons/updateLesson';
import { handleSetMemberStatus } from '@/functions/src/members/setMemberStatus';

// Few members and lessons, so that most simultaneous commands conflict.
const MEMBER_COUNT = 2;
/** Each lesson lasts 60 minutes, so the two overlap. */
const LESSON_OFFSETS_MIN = [0, 30];

export async function createBookingScenario(centre, capacity: number) {
  const firstStartAt = Date.now() + DAY_MS;
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () => createMemberFixture(centre)),
  );
  const lessons = await Promise.all(
    LESSON_OFFSETS_MIN.map((offsetMin) =>
      createLessonFixture(centre, { startAt: firstStartAt + offsetMin * MINUTE_MS, capacity }),
    ),
  );
  return { centre, members, lessons };
}

export const capacityArbitrary = fc.integer({ min: 1, max: MEMBER_COUNT });

const WEIGHTS_BY_COMMAND_NAME = {
  book: 6,
  staffBook: 3,
  cancel: 2,
  staffRemove: 2,
  editCapacity: 2,
  cancelTimetableLesson: 1,
  suspend: 1,
};

export const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS_BY_COMMAND_NAME).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  lessonIndex: fc.nat(LESSON_OFFSETS_MIN.length - 1),
  capacity: capacityArbitrary,
  callCount: fc.constantFrom(1, 1, 2),
});

/** Bypasses the in-process lock, as calls that reach different instances do. */
function callHandler({ centre, members, lessons }, { name, memberIndex, lessonIndex, capacity }) {
  const { id: lessonId, title, startAt, durationMin, room, instructor } = lessons[lessonIndex];
  const fields = { title, startAt: new Date(startAt).toISOString(), durationMin, room, instructor };
  const memberId = members[memberIndex].userId;
  const memberContext = createCallerContext(members[memberIndex]);
  const staffContext = createCallerContext(centre.staff);
  switch (name) {
    case 'book':
      return handleBookLesson(memberContext, { lessonId });
    case 'cancel':
      return handleCancelLesson(memberContext, { lessonId });
    case 'staffBook':
      return handleSetBookingState(staffContext, { lessonId, memberId, state: 'booked' });
    case 'staffRemove':
      return handleSetBookingState(staffContext, { lessonId, memberId, state: 'cancelled' });
    case 'editCapacity':
      return handleUpdateLesson(staffContext, { lessonId, ...fields, capacity });
    case 'cancelTimetableLesson':
      return handleCancelTimetableLesson(staffContext, { lessonId });
    case 'suspend':
      return handleSetMemberStatus(staffContext, { memberId, status: 'suspended' });
    default:
      throw new Error(`name=${name}: unknown command`);
  }
}

/** The invariants must hold after a refused or aborted call too. */
function rethrowUnexpectedError(error) {
  if (!(error instanceof RefusalError) && error.code !== GrpcStatus.ABORTED) throw error;
}

/** Makes `command.callCount` identical calls at once. */
export async function runCommand(scenario, command) {
  const calls = Array.from({ length: command.callCount }, () => callHandler(scenario, command));
  await Promise.all(calls.map((call) => call.catch(rethrowUnexpectedError)));
}
