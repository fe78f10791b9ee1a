import type { CallableInput } from '@varco/domain/callables';
import { getBookingId } from '@varco/domain/lessons/booking';
import { findBookingRefusal } from '@varco/domain/lessons/bookingRules';

import { readCentre } from '../centres/readCentre';
import type { CallableContext } from '../common/context';
import { runTransaction } from '../common/runTransaction';
import { readLesson } from '../lessons/lessonDocuments';
import { readActiveBooking } from './bookingDocuments';
import { buildBooking, createBooking } from './createBooking';

/** Correct without `serializeByLesson`, which only keeps simultaneous calls from timing out. */
export async function handleBookLesson(
  callableContext: CallableContext,
  { lessonId }: CallableInput<'bookLesson'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const { caller, now } = context;
    const [centre, lesson, existingBooking] = await Promise.all([
      readCentre(context, caller.centreId),
      readLesson(context, lessonId),
      readActiveBooking(context, getBookingId(lessonId, caller.userId)),
    ]);
    if (existingBooking) return;
    await createBooking(context, lesson, buildBooking(lesson, caller.userId, now), (request) =>
      findBookingRefusal({ ...request, centre, now }),
    );
  });
  return null;
}
