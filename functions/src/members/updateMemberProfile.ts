import { buildSearchFields } from '@varco/domain/accounts/memberSearch';
import type { CallableInput } from '@varco/domain/callables';

import type { CallableContext } from '../common/context';
import { runTransaction } from '../common/runTransaction';
import { readMember } from './readMember';

export async function handleUpdateMemberProfile(
  callableContext: CallableContext,
  input: CallableInput<'updateMemberProfile'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const { memberReference, member } = await readMember(context, context.caller.userId);
    const { name = member.name, photoUrl = member.photoUrl } = input;
    context.transaction.update(memberReference, {
      name,
      photoUrl,
      ...buildSearchFields(name, member.cardNumber),
    });
  });
  return null;
}
