import type { EpochMs } from '@varco/domain/common/fields';
import type { Booking } from '@varco/domain/lessons/booking';
import { Timestamp, type Query } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import type { ServerTransactionContext } from '../common/runTransaction';
import { parseActiveBookings, readActiveBookings } from './bookingDocuments';

/** Matches the member's bookings that start in the inclusive range. */
export function buildMemberBookingsQuery(
  { firestore }: ServerContext,
  memberId: string,
  range: { minStartAt: EpochMs; maxStartAt: EpochMs },
): Query {
  return getCollection(firestore, 'bookings')
    .where('memberId', '==', memberId)
    .where('startAt', '>=', Timestamp.fromMillis(range.minStartAt))
    .where('startAt', '<=', Timestamp.fromMillis(range.maxStartAt));
}

/** Runs outside any transaction, so it takes no lock. */
export async function queryActiveBookings(query: Query): Promise<Booking[]> {
  return parseActiveBookings((await query.get()).docs);
}

/** Returns the active bookings that match `query`, and locks only those by reading them by id. */
export async function readMatchingBookings(
  context: ServerTransactionContext,
  query: Query,
): Promise<Booking[]> {
  const bookingIds = (await queryActiveBookings(query)).map((booking) => booking.id);
  return readActiveBookings(context, bookingIds);
}

/**
 * Locks and returns the active bookings of a lesson that the transaction has read and will write.
 * Every new booking writes that lesson too, so the query misses none although it takes no lock.
 */
export function readLessonBookings(
  context: ServerTransactionContext,
  lessonId: string,
): Promise<Booking[]> {
  const query = getCollection(context.firestore, 'bookings').where('lessonId', '==', lessonId);
  return readMatchingBookings(context, query);
}
