import type { CallableInput, CallableOutput } from '@varco/domain/callables';

import type { CallableContext } from '../common/context';
import { ensureStaffAuthAccount, grantStaffRole } from './staffAccounts';

/** The Admin SDK sends no e-mail, so the caller follows this with `sendPasswordResetEmail`. */
export async function handleCreateStaffAccount(
  context: CallableContext,
  { email }: CallableInput<'createStaffAccount'>,
): Promise<CallableOutput<'createStaffAccount'>> {
  const fields = { centreId: context.caller.centreId, email };
  const userId = await ensureStaffAuthAccount(context, fields);
  await grantStaffRole(context, userId, fields);
  return { userId };
}
