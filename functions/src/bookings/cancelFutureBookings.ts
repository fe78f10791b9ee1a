import { Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerTransactionContext } from '../common/runTransaction';
import { cancelBooking } from './bookingDocuments';
import { readMatchingBookings } from './bookingQueries';
import { runWithMemberLocks } from './runWithMemberLocks';

/**
 * Cancels the member's bookings of lessons that have not started. Reads and then writes, so call it
 * after the transaction's other reads and before its writes.
 */
export function cancelFutureBookings(
  context: ServerTransactionContext,
  memberId: string,
): Promise<void> {
  const query = getCollection(context.firestore, 'bookings')
    .where('memberId', '==', memberId)
    .where('startAt', '>', Timestamp.fromMillis(context.now));
  return runWithMemberLocks(context, [memberId], async () => {
    for (const booking of await readMatchingBookings(context, query)) {
      cancelBooking(context, booking);
    }
  });
}
