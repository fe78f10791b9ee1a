import { Timestamp, type Query } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import { runTransaction, type ServerTransactionContext } from '../common/runTransaction';
import { cancelLessonWithBookings } from '../lessons/cancelTimetableLesson';
import { resolveAttendance } from './attendance';
import { readActiveBooking, writeBooking } from './bookingDocuments';

export const FINALIZE_PAGE_SIZE = 50;

/** Runs a transaction for each match. Returns the errors, so that one failure blocks no other match. */
async function processMatches(
  serverContext: ServerContext,
  query: Query,
  applyChanges: (context: ServerTransactionContext, documentId: string) => Promise<void>,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const pageQuery = query.limit(FINALIZE_PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const results = await Promise.allSettled(
      page.docs.map(({ id }) =>
        runTransaction(serverContext, (context) => applyChanges(context, id)),
      ),
    );
    for (const result of results) {
      if (result.status === 'rejected') errors.push(result.reason);
    }
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
  return errors;
}

async function cancelRemainingBookings(
  context: ServerTransactionContext,
  lessonId: string,
): Promise<void> {
  const reference = getCollection(context.firestore, 'lessons').doc(lessonId);
  const lesson = (await context.transaction.get(reference)).data();
  if (lesson?.state === 'cancelled') await cancelLessonWithBookings(context, lessonId);
}

async function finalizeAttendance(
  context: ServerTransactionContext,
  bookingId: string,
): Promise<void> {
  const booking = await readActiveBooking(context, bookingId);
  if (booking?.state === 'booked') writeBooking(context, await resolveAttendance(context, booking));
}

/** Both queries match only unfinished work, so a run's reads do not grow with the history. */
export async function handleFinalizeBookings(context: ServerContext): Promise<void> {
  const cancelledLessons = getCollection(context.firestore, 'lessons')
    .where('state', '==', 'cancelled')
    .where('bookedCount', '>', 0)
    .orderBy('bookedCount');
  const endedBookings = getCollection(context.firestore, 'bookings')
    .where('state', '==', 'booked')
    .where('endAt', '<=', Timestamp.fromMillis(context.now))
    .orderBy('endAt');

  // Cancellations run first, so that a booking of a cancelled lesson does not become `noShow`.
  const errors = [
    ...(await processMatches(context, cancelledLessons, cancelRemainingBookings)),
    ...(await processMatches(context, endedBookings, finalizeAttendance)),
  ];
  if (errors.length > 0) {
    throw new AggregateError(errors, `finalizeBookings: ${errors.length} transactions failed`);
  }
}
