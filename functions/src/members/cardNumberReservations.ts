import { normalizeCardNumber } from '@varco/domain/accounts/cardNumber';
import type { DocumentReference } from 'firebase-admin/firestore';

import { getCollection, type CardNumberDocument } from '../common/collections';
import { hashText } from '../common/crypto';
import { RefusalError } from '../common/RefusalError';
import type { TransactionContext } from '../common/runTransaction';

function getReservationReference(
  { firestore, caller }: TransactionContext,
  cardNumber: string,
): DocumentReference<CardNumberDocument> {
  // Hashed because a card number may contain `/`, which a document id may not.
  const reservationId = `${caller.centreId}_${hashText(normalizeCardNumber(cardNumber))}`;
  return getCollection(firestore, 'cardNumbers').doc(reservationId);
}

/** Reads and then writes, so call it after the transaction's other reads and before its writes. */
export async function reserveCardNumber(
  context: TransactionContext,
  memberId: string,
  cardNumber: string,
): Promise<void> {
  const { transaction, caller } = context;
  const reference = getReservationReference(context, cardNumber);
  const reservation = (await transaction.get(reference)).data();
  if (reservation) {
    throw new RefusalError(
      'cardNumberInUse',
      `cardNumber: already linked to memberId=${reservation.memberId}`,
    );
  }
  transaction.create(reference, { centreId: caller.centreId, memberId });
}

export function releaseCardNumber(context: TransactionContext, cardNumber: string): void {
  context.transaction.delete(getReservationReference(context, cardNumber));
}
