import type { CallableInput } from '@varco/domain/callables';
import { getBookingId } from '@varco/domain/lessons/booking';
import { findStaffBookingRefusal } from '@varco/domain/lessons/bookingRules';

import type { CallableContext } from '../common/context';
import { runTransaction } from '../common/runTransaction';
import { readLesson } from '../lessons/lessonDocuments';
import { resolveAttendance } from './attendance';
import { cancelBooking, readActiveBooking, writeBooking } from './bookingDocuments';
import { buildBooking, createBooking } from './createBooking';

/** `attended` and `noShow` are corrections. `booked` leaves the attendance to the presences. */
export async function handleSetBookingState(
  callableContext: CallableContext,
  { lessonId, memberId, state }: CallableInput<'setBookingState'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const lesson = await readLesson(context, lessonId);
    const booking = await readActiveBooking(context, getBookingId(lessonId, memberId));
    if (state === 'cancelled') {
      if (booking) cancelBooking(context, booking);
      return;
    }

    const changes = { state, isCorrectedByStaff: state !== 'booked' };
    if (booking) {
      writeBooking(context, await resolveAttendance(context, { ...booking, ...changes }));
    } else {
      const newBooking = { ...buildBooking(lesson, memberId, context.now), ...changes };
      await createBooking(context, lesson, newBooking, findStaffBookingRefusal);
    }
  });
  return null;
}
