import type { EpochMs } from '@varco/domain/common/fields';
import type { Booking } from '@varco/domain/lessons/booking';
import { Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import type { ServerTransactionContext } from '../common/runTransaction';
import { parseActiveBookings, readActiveBookings } from './bookingDocuments';

/** Returns the member's active bookings that start in the inclusive range. Takes no lock. */
export async function queryMemberBookings(
  { firestore }: ServerContext,
  memberId: string,
  range: { minStartAt: EpochMs; maxStartAt: EpochMs },
): Promise<Booking[]> {
  const snapshot = await getCollection(firestore, 'bookings')
    .where('memberId', '==', memberId)
    .where('startAt', '>=', Timestamp.fromMillis(range.minStartAt))
    .where('startAt', '<=', Timestamp.fromMillis(range.maxStartAt))
    .get();
  return parseActiveBookings(snapshot.docs);
}

/**
 * Locks and returns the active bookings of a lesson that the transaction has read and will write.
 * Every new booking writes that lesson too, so the query misses none although it takes no lock.
 */
export async function readLessonBookings(
  context: ServerTransactionContext,
  lessonId: string,
): Promise<Booking[]> {
  const snapshot = await getCollection(context.firestore, 'bookings')
    .where('lessonId', '==', lessonId)
    .get();
  const bookingIds = parseActiveBookings(snapshot.docs).map((booking) => booking.id);
  return readActiveBookings(context, bookingIds);
}
