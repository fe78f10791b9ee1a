import { SECOND_MS } from '@varco/domain/common/calendar';
import type { DecodedIdToken, UserRecord } from 'firebase-admin/auth';

import type { ServerContext } from './context';
import { hasErrorCode } from './hasErrorCode';
import { RefusalError } from './RefusalError';

export function findAuthAccount(
  { auth }: ServerContext,
  userId: string,
): Promise<UserRecord | null> {
  return auth.getUser(userId).catch((error: unknown) => {
    if (hasErrorCode(error, 'auth/user-not-found')) return null;
    throw error;
  });
}

function isTokenRevoked(token: DecodedIdToken, account: UserRecord): boolean {
  const validSince = account.tokensValidAfterTime ? Date.parse(account.tokensValidAfterTime) : 0;
  return account.disabled || token.auth_time * SECOND_MS < validSince;
}

/**
 * `onCall` accepts an ID token for up to an hour after a password reset. In that time, a lost staff
 * phone could create a staff account or a reader token that outlasts the reset. A deleted account
 * is left to the authorizers, because it may repeat `deleteAccount`.
 */
export async function assertTokenNotRevoked(
  context: ServerContext,
  token: DecodedIdToken,
): Promise<void> {
  const account = await findAuthAccount(context, token.uid);
  if (account && isTokenRevoked(token, account)) {
    throw new RefusalError(
      'unauthenticated',
      `userId=${token.uid}: the sign-in at auth_time=${token.auth_time} has been revoked`,
    );
  }
}
