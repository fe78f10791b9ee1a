import { normalizeCardNumber } from '@varco/domain/accounts/cardNumber';
import { buildSearchFields } from '@varco/domain/accounts/memberSearch';
import type { CallableInput } from '@varco/domain/callables';

import type { MemberDocument } from '../common/collections';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction } from '../common/runTransaction';
import { activatePendingDevice } from '../devices/deviceWrites';
import { reserveCardNumber } from './cardNumberReservations';
import { readMemberWithDevices } from './readMemberWithDevices';

function isLinkedToCard(member: MemberDocument, cardNumber: string): boolean {
  return (
    member.status === 'active' &&
    member.cardNumber !== null &&
    normalizeCardNumber(member.cardNumber) === normalizeCardNumber(cardNumber)
  );
}

export async function handleLinkMember(
  callableContext: CallableContext,
  { memberId, cardNumber, registrationCode }: CallableInput<'linkMember'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const { memberReference, member, devices } = await readMemberWithDevices(context, memberId);
    // A repeat must not activate a device that was registered after the first call.
    if (isLinkedToCard(member, cardNumber)) return;
    if (member.status !== 'pending') {
      throw new RefusalError(
        'invalidStatusTransition',
        `memberId=${memberId}: status is ${member.status}, expected pending`,
      );
    }
    if (registrationCode && registrationCode !== member.registrationCode) {
      throw new RefusalError(
        'registrationCodeChanged',
        `registrationCode=${registrationCode}: not the current code of memberId=${memberId}`,
      );
    }

    await reserveCardNumber(context, memberId, cardNumber);
    context.transaction.update(memberReference, {
      status: 'active',
      cardNumber,
      ...buildSearchFields(member.name, cardNumber),
    });
    activatePendingDevice(context, devices);
  });
  return null;
}
