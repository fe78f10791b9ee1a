import type { DocumentReference } from 'firebase-admin/firestore';

/** Uses a transaction, because the SDK does not retry a plain write whose outcome is unknown. */
export function setDocument<Data>(
  reference: DocumentReference<Data>,
  data: NoInfer<Data>,
): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    transaction.set(reference, data);
  });
}
