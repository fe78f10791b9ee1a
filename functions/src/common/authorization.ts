import type { User } from '@varco/domain/accounts/user';
import { MINUTE_MS, SECOND_MS } from '@varco/domain/common/calendar';
import type { DecodedIdToken } from 'firebase-admin/auth';

import { isStaffUserId } from '../staff/staffAccounts';
import { getCollection } from './collections';
import type { CallableContext, Caller, ServerContext, SignedInCaller } from './context';
import { RefusalError } from './RefusalError';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Returns the caller that a verified ID token identifies, or refuses the request. */
export type Authorizer<CallerType> = (
  context: ServerContext,
  token: DecodedIdToken,
) => CallerType | Promise<CallerType>;

function getSignedInCaller(token: DecodedIdToken): SignedInCaller {
  return { userId: token.uid, signedInAt: token.auth_time * SECOND_MS };
}

/** Accepts a member, and an account that has no claims or user document. */
export function authorizeNonStaff(_context: ServerContext, token: DecodedIdToken): SignedInCaller {
  if (isStaffUserId(token.uid)) {
    throw new RefusalError('permissionDenied', `userId=${token.uid}: is a staff account`);
  }
  return getSignedInCaller(token);
}

/** Claims stay valid for an hour after an account is deleted, so the user document must agree. */
function createRoleAuthorizer(allowedRoles: User['role'][]): Authorizer<Caller> {
  return async (context, token) => {
    const user = (await getCollection(context.firestore, 'users').doc(token.uid).get()).data();
    if (!user || user.role !== token.role || user.centreId !== token.centreId) {
      throw new RefusalError(
        'permissionDenied',
        `userId=${token.uid}: the role and centreId claims do not match a user document`,
      );
    }
    if (!allowedRoles.includes(user.role)) {
      throw new RefusalError(
        'permissionDenied',
        `role=${user.role}: expected ${allowedRoles.join(' or ')}`,
      );
    }
    return { ...getSignedInCaller(token), role: user.role, centreId: user.centreId };
  };
}

export const authorizeMember = createRoleAuthorizer(['member']);
export const authorizeStaff = createRoleAuthorizer(['staff']);
export const authorizeUser = createRoleAuthorizer(['member', 'staff']);

/** Keeps a lost phone that is still signed in from changing its owner's devices or account. */
export function assertRecentSignIn({ caller, now }: CallableContext): void {
  const signInAgeMs = now - caller.signedInAt;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw new RefusalError(
      'recentSignInRequired',
      `auth_time: age ${signInAgeMs} ms exceeds the limit of ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }
}
