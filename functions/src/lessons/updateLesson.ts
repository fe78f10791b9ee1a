import type { CallableInput } from '@varco/domain/callables';
import type { Booking } from '@varco/domain/lessons/booking';
import { getLessonInterval, type Lesson } from '@varco/domain/lessons/lesson';

import { resolveAttendance } from '../bookings/attendance';
import { writeBooking } from '../bookings/bookingDocuments';
import { readLessonBookings } from '../bookings/bookingQueries';
import { runWithMemberLocks } from '../bookings/runWithMemberLocks';
import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction, type TransactionContext } from '../common/runTransaction';
import { readLesson, writeLesson } from './lessonDocuments';

function assertValidEdit({ id, state, capacity, bookedCount }: Lesson): void {
  if (state === 'cancelled') {
    throw new RefusalError(
      'lessonCancelled',
      `lessonId=${id}: state is cancelled, expected scheduled`,
    );
  }
  if (capacity < bookedCount) {
    throw new RefusalError(
      'capacityBelowBookedCount',
      `lessonId=${id}: capacity ${capacity} is below bookedCount ${bookedCount}`,
    );
  }
}

async function isMemberActive(
  { firestore, transaction }: TransactionContext,
  memberId: string,
): Promise<boolean> {
  const snapshot = await transaction.get(getCollection(firestore, 'members').doc(memberId));
  return snapshot.data()?.status === 'active';
}

/** Returns `booking` as it must be after the edit that produced `lesson`. */
async function resolveEditedBooking(
  context: TransactionContext,
  booking: Booking,
  lesson: Lesson,
): Promise<Booking> {
  const { now } = context;
  const editedBooking = { ...booking, title: lesson.title, ...getLessonInterval(lesson) };
  // A suspension keeps past bookings, which must not become future ones.
  const isReopened = booking.startAt <= now && lesson.startAt > now;
  if (isReopened && !(await isMemberActive(context, booking.memberId))) {
    return { ...editedBooking, state: 'cancelled', notice: null };
  }
  if (lesson.startAt !== booking.startAt) {
    editedBooking.notice = { kind: 'moved', previousStartAt: booking.startAt, createdAt: now };
  }
  return resolveAttendance(context, editedBooking);
}

export async function handleUpdateLesson(
  callableContext: CallableContext,
  { lessonId, ...fields }: CallableInput<'updateLesson'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const storedLesson = await readLesson(context, lessonId);
    const lesson = { ...storedLesson, ...fields, startAt: Date.parse(fields.startAt) };
    assertValidEdit(lesson);

    const bookings = await readLessonBookings(context, lessonId);
    const memberIds = bookings.map((booking) => booking.memberId);
    await runWithMemberLocks(context, memberIds, async () => {
      const editedBookings = await Promise.all(
        bookings.map((booking) => resolveEditedBooking(context, booking, lesson)),
      );
      for (const booking of editedBookings) writeBooking(context, booking);
      const cancelledCount = editedBookings.filter(({ state }) => state === 'cancelled').length;
      writeLesson(context, { ...lesson, bookedCount: lesson.bookedCount - cancelledCount });
    });
  });
  return null;
}
