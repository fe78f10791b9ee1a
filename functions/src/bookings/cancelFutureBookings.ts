import { Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import { runTransaction } from '../common/runTransaction';
import { cancelBooking, parseActiveBookings, readActiveBooking } from './bookingDocuments';

/**
 * Cancels the member's bookings of lessons that have not started. Call it after committing a status
 * other than `active`, so that no booking can follow the query. A repeat cancels any that are left.
 */
export async function cancelFutureBookings(
  serverContext: ServerContext,
  memberId: string,
): Promise<void> {
  const { firestore, now } = serverContext;
  const snapshot = await getCollection(firestore, 'bookings')
    .where('memberId', '==', memberId)
    .where('startAt', '>', Timestamp.fromMillis(now))
    .get();
  for (const { id } of parseActiveBookings(snapshot.docs)) {
    await runTransaction(serverContext, async (context) => {
      const booking = await readActiveBooking(context, id);
      if (booking && booking.startAt > now) cancelBooking(context, booking);
    });
  }
}
