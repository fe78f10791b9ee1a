import { SECOND_MS } from '@varco/domain/common/calendar';
import type { DecodedIdToken, UserRecord } from 'firebase-admin/auth';

import type { ServerContext } from './context';
import { hasErrorCode } from './hasErrorCode';
import { RefusalError } from './RefusalError';

/** Refuses with `unauthenticated` if the account is deleted or disabled. */
export async function fetchEnabledAccount(
  { auth }: ServerContext,
  userId: string,
): Promise<UserRecord> {
  const account = await auth.getUser(userId).catch((error: unknown) => {
    if (hasErrorCode(error, 'auth/user-not-found')) return null;
    throw error;
  });
  if (!account || account.disabled) {
    throw new RefusalError('unauthenticated', `userId=${userId}: no enabled account`);
  }
  return account;
}

/**
 * `onCall` accepts an ID token for up to an hour after a password reset. In that time, a lost staff
 * phone could create a staff account or a reader token that outlasts the reset.
 */
export async function assertTokenNotRevoked(
  context: ServerContext,
  token: DecodedIdToken,
): Promise<void> {
  const { tokensValidAfterTime } = await fetchEnabledAccount(context, token.uid);
  if (tokensValidAfterTime && token.auth_time * SECOND_MS < Date.parse(tokensValidAfterTime)) {
    throw new RefusalError(
      'unauthenticated',
      `auth_time=${token.auth_time}: before tokensValidAfterTime=${tokensValidAfterTime}`,
    );
  }
}
