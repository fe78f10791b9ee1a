import { normalizeCardNumber } from '@varco/domain/accounts/cardNumber';
import { buildSearchFields } from '@varco/domain/accounts/memberSearch';
import type { CallableInput } from '@varco/domain/callables';

import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction } from '../common/runTransaction';
import { releaseCardNumber, reserveCardNumber } from './cardNumberReservations';
import { readMember } from './readMember';

export async function handleUpdateCardNumber(
  callableContext: CallableContext,
  { memberId, cardNumber }: CallableInput<'updateCardNumber'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const { memberReference, member } = await readMember(context, memberId);
    if (member.cardNumber === null) {
      throw new RefusalError(
        'memberNotActive',
        `memberId=${memberId}: status is ${member.status}, expected active or suspended`,
      );
    }

    if (normalizeCardNumber(cardNumber) !== normalizeCardNumber(member.cardNumber)) {
      await reserveCardNumber(context, memberId, cardNumber);
      releaseCardNumber(context, member.cardNumber);
    }
    context.transaction.update(memberReference, {
      cardNumber,
      ...buildSearchFields(member.name, cardNumber),
    });
  });
  return null;
}
