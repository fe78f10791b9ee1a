import type { CallableInput } from '@varco/domain/callables';

import { writeBooking } from '../bookings/bookingDocuments';
import { readLessonBookings } from '../bookings/bookingQueries';
import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { runTransaction, type ServerTransactionContext } from '../common/runTransaction';
import { readLesson } from './lessonDocuments';

/** Cancels a lesson that the transaction has read, and leaves a notice on each active booking. */
export async function cancelLessonWithBookings(
  context: ServerTransactionContext,
  lessonId: string,
): Promise<void> {
  const { firestore, transaction, now } = context;
  for (const booking of await readLessonBookings(context, lessonId)) {
    writeBooking(context, {
      ...booking,
      state: 'cancelled',
      notice: { kind: 'cancelled', previousStartAt: booking.startAt, createdAt: now },
    });
  }
  transaction.update(getCollection(firestore, 'lessons').doc(lessonId), {
    state: 'cancelled',
    bookedCount: 0,
  });
}

export async function handleCancelTimetableLesson(
  callableContext: CallableContext,
  { lessonId }: CallableInput<'cancelTimetableLesson'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const lesson = await readLesson(context, lessonId);
    await cancelLessonWithBookings(context, lesson.id);
  });
  return null;
}
