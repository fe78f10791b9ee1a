import type { User } from '@varco/domain/accounts/user';
import type { EpochMs } from '@varco/domain/common/fields';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  now: EpochMs;
}

/** A signed-in account, which may not have a user document yet. */
export interface SignedInCaller {
  userId: string;
  /** When the password was last entered. A token refresh does not change it. */
  signedInAt: EpochMs;
}

export type Caller = SignedInCaller & Pick<User, 'role' | 'centreId'>;

export interface CallableContext<CallerType = Caller> extends ServerContext {
  caller: CallerType;
}

export function createServerContext(app: App): ServerContext {
  return { firestore: getFirestore(app), auth: getAuth(app), now: Date.now() };
}
