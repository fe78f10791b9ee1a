import { normalizeCardNumber } from '@varco/domain/accounts/cardNumber';

import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import { RefusalError } from '../common/RefusalError';
import type { TransactionContext } from '../common/runTransaction';

/** Reads and then writes, so call it after the transaction's other reads and before its writes. */
export async function reserveCardNumber(
  { firestore, transaction, caller }: TransactionContext,
  memberId: string,
  cardNumber: string,
): Promise<void> {
  // Hashed because a card number may contain `/`, which a document id may not.
  const reservationId = `${caller.centreId}_${hashText(normalizeCardNumber(cardNumber))}`;
  const reference = getCollection(firestore, 'cardNumbers').doc(reservationId);
  const reservation = (await transaction.get(reference)).data();
  if (reservation) {
    throw new RefusalError(
      'cardNumberInUse',
      `cardNumber: already linked to memberId=${reservation.memberId}`,
    );
  }
  transaction.create(reference, { centreId: caller.centreId, memberId });
}
