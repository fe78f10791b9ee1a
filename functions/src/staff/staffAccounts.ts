import { randomUUID } from 'node:crypto';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import { generateToken, hashText } from '../common/crypto';
import { hasErrorCode } from '../common/hasErrorCode';
import { RefusalError } from '../common/RefusalError';
import { setDocument } from '../common/setDocument';

const STAFF_USER_ID_PREFIX = 'staff-';
const CENTRE_HASH_LENGTH = 16;
/** Auth throws for a longer id, instead of reporting that it has no such account. */
const MAX_USER_ID_LENGTH = 128;
/** Adds one character of each class that a project's password policy can require. */
const PASSWORD_SUFFIX = 'aA1!';

interface StaffAccountFields {
  centreId: string;
  email: string;
}

/**
 * Only the Admin SDK can choose a user id. The prefix therefore proves that the server created the
 * account for this centre, even if the call stopped before it wrote the claims or the user document.
 */
function getUserIdPrefix(centreId: string): string {
  return `${STAFF_USER_ID_PREFIX}${hashText(centreId).slice(0, CENTRE_HASH_LENGTH)}-`;
}

export function isStaffUserId(userId: string): boolean {
  return userId.startsWith(STAFF_USER_ID_PREFIX);
}

export function isCentreStaffUserId(userId: string, centreId: string): boolean {
  return userId.length <= MAX_USER_ID_LENGTH && userId.startsWith(getUserIdPrefix(centreId));
}

/**
 * Returns the user id of the centre's Auth account for `email`, creating it if necessary. Nobody
 * knows its password, so only the owner of the mailbox can sign in, after a password reset.
 */
export async function ensureStaffAuthAccount(
  { auth }: ServerContext,
  { centreId, email }: StaffAccountFields,
): Promise<string> {
  const password = `${generateToken()}${PASSWORD_SUFFIX}`;
  const account = await auth
    .createUser({ uid: `${getUserIdPrefix(centreId)}${randomUUID()}`, email, password })
    .catch((error: unknown) => {
      if (hasErrorCode(error, 'auth/email-already-exists')) return auth.getUserByEmail(email);
      throw error;
    });
  if (!isCentreStaffUserId(account.uid, centreId)) {
    throw new RefusalError('emailInUse', `email=${email}: belongs to another account`);
  }
  return account.uid;
}

export async function grantStaffRole(
  { firestore, auth }: ServerContext,
  userId: string,
  { centreId, email }: StaffAccountFields,
): Promise<void> {
  await auth.setCustomUserClaims(userId, { role: 'staff', centreId });
  const userReference = getCollection(firestore, 'users').doc(userId);
  await setDocument(userReference, { email, role: 'staff', centreId });
}
