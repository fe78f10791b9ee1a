import type { Account } from '@varco/domain/accounts/session';
import type { User } from '@varco/domain/accounts/user';
import type { EpochMs } from '@varco/domain/common/fields';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type User as AuthUser,
} from 'firebase/auth';

import { awaitResponse } from './awaitResponse';
import { BackendError, getFailureReason } from './BackendError';
import type { FirebaseClients } from './firebaseClients';

export interface PasswordLogin {
  email: string;
  password: string;
}

function toAccount(authUser: AuthUser): Account {
  return { id: authUser.uid, email: authUser.email ?? '' };
}

function requireAuthUser({ auth }: FirebaseClients): AuthUser {
  if (!auth.currentUser) throw new BackendError('unauthenticated', 'auth.currentUser is null');
  return auth.currentUser;
}

export function getCurrentAccount({ auth }: FirebaseClients): Account | null {
  return auth.currentUser && toAccount(auth.currentUser);
}

/** Calls `listener` once Auth has initialised, and after each sign-in and sign-out. */
export function addAccountListener(
  { auth }: FirebaseClients,
  listener: (account: Account | null) => void,
): () => void {
  return onAuthStateChanged(auth, (authUser) => listener(authUser && toAccount(authUser)));
}

export async function signInAccount(
  { auth }: FirebaseClients,
  login: PasswordLogin,
): Promise<void> {
  await awaitResponse(signInWithEmailAndPassword(auth, login.email, login.password));
}

export async function createAccount(
  { auth }: FirebaseClients,
  login: PasswordLogin,
): Promise<Account> {
  const { user } = await awaitResponse(
    createUserWithEmailAndPassword(auth, login.email, login.password),
  );
  return toAccount(user);
}

export function signOutAccount({ auth }: FirebaseClients): Promise<void> {
  return auth.signOut();
}

/**
 * Makes the SDK sign out if the account was disabled or its password was reset. Otherwise it finds
 * that out only when the ID token expires, up to an hour later.
 */
export async function signOutIfRevoked({ auth }: FirebaseClients): Promise<void> {
  // The account listeners report a sign-out, and a network failure must change nothing.
  await auth.currentUser?.reload().catch(() => undefined);
}

/** Renews the sign-in time, for a function that refused with `recentSignInRequired`. */
export async function reauthenticateAccount(
  firebase: FirebaseClients,
  password: string,
): Promise<void> {
  const authUser = requireAuthUser(firebase);
  const credential = EmailAuthProvider.credential(toAccount(authUser).email, password);
  await awaitResponse(reauthenticateWithCredential(authUser, credential));
}

/** Resolves for an unknown `email` too, so the result does not reveal who has an account. */
export async function sendPasswordReset({ auth }: FirebaseClients, email: string): Promise<void> {
  try {
    await awaitResponse(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (getFailureReason(error) !== 'invalidCredentials') throw error;
  }
}

/** Sets the language of the e-mails that Auth sends. */
export function setEmailLocale({ auth }: FirebaseClients, locale: string): void {
  auth.languageCode = locale;
}

export async function hasUserClaims(firebase: FirebaseClients, user: User): Promise<boolean> {
  const { claims } = await awaitResponse(requireAuthUser(firebase).getIdTokenResult());
  return claims.role === user.role && claims.centreId === user.centreId;
}

/** Custom claims reach the phone only with a new ID token. */
export async function refreshClaims(firebase: FirebaseClients): Promise<void> {
  await awaitResponse(requireAuthUser(firebase).getIdToken(true));
}

/** A lower bound of the server's time: the SDK exposes no read time, and a phone's clock can be wrong. */
export async function fetchTokenIssueTime(firebase: FirebaseClients): Promise<EpochMs> {
  await firebase.auth.authStateReady();
  const { issuedAtTime } = await requireAuthUser(firebase).getIdTokenResult();
  return Date.parse(issuedAtTime);
}
