import type { CallableInput } from '@varco/domain/callables';
import { getBookingId } from '@varco/domain/lessons/booking';
import { findCancelRefusal, getCancelDeadline } from '@varco/domain/lessons/bookingRules';

import { readCentre } from '../centres/readCentre';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction } from '../common/runTransaction';
import { readLesson } from '../lessons/lessonDocuments';
import { cancelBooking, readActiveBooking } from './bookingDocuments';

/** Cancels the caller's own booking. */
export async function handleCancelLesson(
  callableContext: CallableContext,
  { lessonId }: CallableInput<'cancelLesson'>,
): Promise<null> {
  const { caller, now } = callableContext;
  const centre = await readCentre(callableContext, caller.centreId);
  await runTransaction(callableContext, async (context) => {
    const lesson = await readLesson(context, lessonId);
    const booking = await readActiveBooking(context, getBookingId(lesson.id, caller.userId));
    if (!booking) return;
    const refusal = findCancelRefusal(booking, centre, now);
    if (refusal) {
      throw new RefusalError(
        refusal,
        `lessonId=${lessonId}: cancel deadline ${getCancelDeadline(booking, centre)} has passed, now=${now}`,
      );
    }
    cancelBooking(context, booking);
  });
  return null;
}
