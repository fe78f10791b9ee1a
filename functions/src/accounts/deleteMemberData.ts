import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

import { deleteBookings } from '../bookings/bookingDocuments';
import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import { runTransaction, type ServerTransactionContext } from '../common/runTransaction';

export const DELETION_PAGE_SIZE = 200;

/** Must delete each document or remove its `memberId`, or the next page would contain it again. */
type PageEraser = (
  context: ServerTransactionContext,
  references: DocumentReference[],
) => void | Promise<void>;

function deleteDocuments(
  { transaction }: ServerTransactionContext,
  references: DocumentReference[],
): void {
  for (const reference of references) transaction.delete(reference);
}

/** Keeps the fields from which a reader learns of the revocation, however late it polls. */
function anonymizeCredentials(
  { transaction }: ServerTransactionContext,
  references: DocumentReference[],
): void {
  for (const reference of references) {
    transaction.update(reference, {
      memberId: FieldValue.delete(),
      secretHash: FieldValue.delete(),
    });
  }
}

/** Devices precede presences, because an upload in progress can commit while its device exists. */
const ERASERS_BY_COLLECTION: Record<string, PageEraser> = {
  credentials: anonymizeCredentials,
  devices: deleteDocuments,
  presences: deleteDocuments,
  bookings: deleteBookings,
  programmes: deleteDocuments,
  diaryEntries: deleteDocuments,
  measurements: deleteDocuments,
};

/** Runs one transaction for each page, so a repeat continues where a failed call stopped. */
export async function deleteMemberData(
  serverContext: ServerContext,
  memberId: string,
): Promise<void> {
  const { firestore } = serverContext;
  for (const [collectionName, erasePage] of Object.entries(ERASERS_BY_COLLECTION)) {
    const pageQuery = firestore
      .collection(collectionName)
      .where('memberId', '==', memberId)
      .select()
      .limit(DELETION_PAGE_SIZE);
    let page = await pageQuery.get();
    while (!page.empty) {
      const references = page.docs.map((document) => document.ref);
      await runTransaction(serverContext, async (context) => erasePage(context, references));
      page = await pageQuery.get();
    }
  }

  // Last, because an edit of a lesson writes the lock of every member who still has a booking.
  await runTransaction(serverContext, async ({ transaction }) => {
    transaction.delete(getCollection(firestore, 'memberLocks').doc(memberId));
    transaction.delete(getCollection(firestore, 'programmeActivations').doc(memberId));
  });
}
