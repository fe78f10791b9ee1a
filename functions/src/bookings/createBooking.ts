import { MINUTE_MS } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';
import { getBookingId, type Booking } from '@varco/domain/lessons/booking';
import type { BookingRefusal, StaffBookingRequest } from '@varco/domain/lessons/bookingRules';
import { getLessonInterval, MAX_DURATION_MIN, type Lesson } from '@varco/domain/lessons/lesson';

import { RefusalError } from '../common/RefusalError';
import type { TransactionContext } from '../common/runTransaction';
import { readMember } from '../members/readMember';
import { resolveAttendance } from './attendance';
import { addBooking } from './bookingDocuments';
import { buildMemberBookingsQuery, queryActiveBookings } from './bookingQueries';
import { runWithMemberLocks } from './runWithMemberLocks';

type BookingRule = (request: StaffBookingRequest) => BookingRefusal | null;

/** Replaces a cancelled booking whole, so its notice and its correction do not carry over. */
export function buildBooking(lesson: Lesson, memberId: string, now: EpochMs): Booking {
  return {
    id: getBookingId(lesson.id, memberId),
    lessonId: lesson.id,
    memberId,
    centreId: lesson.centreId,
    state: 'booked',
    createdAt: now,
    title: lesson.title,
    ...getLessonInterval(lesson),
    notice: null,
    isCorrectedByStaff: false,
  };
}

function assertBookable(
  lessonId: string,
  request: StaffBookingRequest,
  findRefusal: BookingRule,
): void {
  const refusal = findRefusal(request);
  if (!refusal) return;
  const { lesson, memberStatus } = request;
  const messages: Record<BookingRefusal, string> = {
    lessonCancelled: 'state is cancelled, expected scheduled',
    lessonStarted: `startAt=${lesson.startAt} has passed`,
    bookingNotOpen: `startAt=${lesson.startAt} is more than bookingOpenDays ahead`,
    lessonFull: `bookedCount ${lesson.bookedCount} has reached capacity ${lesson.capacity}`,
    memberNotActive: `member status is ${memberStatus}, expected active`,
    bookingOverlap: 'overlaps another booking of the member',
  };
  throw new RefusalError(refusal, `lessonId=${lessonId}: ${messages[refusal]}`);
}

/**
 * Adds `booking` to `lesson` unless `findRefusal` gives a reason. Reads and then writes, so call it
 * after the transaction's other reads.
 */
export async function createBooking(
  context: TransactionContext,
  lesson: Lesson,
  booking: Booking,
  findRefusal: BookingRule,
): Promise<void> {
  // Read in the transaction, so a suspension either refuses this booking or finds it committed.
  const { member } = await readMember(context, booking.memberId);
  const request = { lesson, memberStatus: member.status };
  // Most simultaneous requests are refused here, without the cost of the lock and the query.
  assertBookable(lesson.id, { ...request, bookedIntervals: [] }, findRefusal);

  await runWithMemberLocks(context, [booking.memberId], async () => {
    const query = buildMemberBookingsQuery(context, booking.memberId, {
      minStartAt: booking.startAt - MAX_DURATION_MIN * MINUTE_MS,
      maxStartAt: booking.endAt,
    });
    const bookedIntervals = await queryActiveBookings(query);
    assertBookable(lesson.id, { ...request, bookedIntervals }, findRefusal);
    addBooking(context, await resolveAttendance(context, booking));
  });
}
