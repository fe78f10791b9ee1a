import { bookingSchema, type Booking } from '@varco/domain/lessons/booking';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerTransactionContext } from '../common/runTransaction';

/** An active booking is one that exists and is not cancelled, so it counts in `bookedCount`. */
export function parseActiveBookings(snapshots: DocumentSnapshot[]): Booking[] {
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => bookingSchema.parse({ ...snapshot.data(), id: snapshot.id }))
    .filter((booking) => booking.state !== 'cancelled');
}

/** Locks the bookings, and returns the active ones. */
export async function readActiveBookings(
  { firestore, transaction }: ServerTransactionContext,
  bookingIds: string[],
): Promise<Booking[]> {
  if (bookingIds.length === 0) return [];
  const references = bookingIds.map((id) => getCollection(firestore, 'bookings').doc(id));
  return parseActiveBookings(await transaction.getAll(...references));
}

export async function readActiveBooking(
  context: ServerTransactionContext,
  bookingId: string,
): Promise<Booking | null> {
  const [booking] = await readActiveBookings(context, [bookingId]);
  return booking ?? null;
}

/** Leaves the lesson's `bookedCount` to the caller. */
export function writeBooking(
  { firestore, transaction }: ServerTransactionContext,
  { id, createdAt, startAt, endAt, notice, ...fields }: Booking,
): void {
  transaction.set(getCollection(firestore, 'bookings').doc(id), {
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    startAt: Timestamp.fromMillis(startAt),
    endAt: Timestamp.fromMillis(endAt),
    notice: notice && {
      kind: notice.kind,
      previousStartAt: Timestamp.fromMillis(notice.previousStartAt),
      createdAt: Timestamp.fromMillis(notice.createdAt),
    },
  });
}

function incrementBookedCount(
  { firestore, transaction }: ServerTransactionContext,
  lessonId: string,
  increment: number,
): void {
  transaction.update(getCollection(firestore, 'lessons').doc(lessonId), {
    bookedCount: FieldValue.increment(increment),
  });
}

/** Writes and counts `booking`, which the transaction has found to be missing or cancelled. */
export function addBooking(context: ServerTransactionContext, booking: Booking): void {
  writeBooking(context, booking);
  incrementBookedCount(context, booking.lessonId, 1);
}

/** Cancels `booking`, which the transaction has found to be active. */
export function cancelBooking(context: ServerTransactionContext, booking: Booking): void {
  writeBooking(context, { ...booking, state: 'cancelled', notice: null });
  incrementBookedCount(context, booking.lessonId, -1);
}

/** Deletes the bookings, and subtracts the active ones from the `bookedCount` of their lessons. */
export async function deleteBookings(
  context: ServerTransactionContext,
  references: DocumentReference[],
): Promise<void> {
  const bookingIds = references.map((reference) => reference.id);
  for (const { lessonId } of await readActiveBookings(context, bookingIds)) {
    incrementBookedCount(context, lessonId, -1);
  }
  for (const reference of references) context.transaction.delete(reference);
}
