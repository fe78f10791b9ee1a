import { getCurrentAccount } from '@/api/auth';
import { BackendError, getFailureReason } from '@/api/BackendError';
import { callFunction } from '@/api/callFunction';
import { isUserDeleted } from '@/api/sessionDocuments';

import type { AppRuntime } from '../appRuntime';
import { signOut } from './signOut';

function eraseUserData(runtime: AppRuntime, userId: string): Promise<void> {
  runtime.memberRuntimesByUserId.delete(userId);
  return runtime.localMembers.eraseMember(userId);
}

/** Also succeeds when only the reply is lost, since the server completes a deletion that it began. */
async function requestDeletion({ services, sessionStore }: AppRuntime): Promise<void> {
  const { firebase, networkMonitor } = services;
  const { session } = sessionStore.getState();
  try {
    await callFunction(firebase, 'deleteAccount', {});
  } catch (error) {
    const isReplyMissing =
      getFailureReason(error) === 'networkUnavailable' && networkMonitor.isConnected();
    const isDeleted = isReplyMissing && session && (await isUserDeleted(firebase, session.user.id));
    if (!isDeleted) throw error;
  }
}

export async function deleteAccount(
  runtime: AppRuntime,
  reconcileSession: () => Promise<void>,
): Promise<void> {
  const { firebase } = runtime.services;
  const account = getCurrentAccount(firebase);
  if (!account) throw new BackendError('unauthenticated', 'deleteAccount: account is null');

  await requestDeletion(runtime);
  // The user document's listener usually signs out first, and another account may have signed in.
  if (getCurrentAccount(firebase)?.id === account.id) await signOut(runtime);
  // Once the session is cleared, sync has stopped and nothing can write after the erasure.
  await reconcileSession();
  await eraseUserData(runtime, account.id);
}

/**
 * Erases what sign-out kept for members who have since deleted their account. Auth signs a phone out
 * in the same way after a password reset, which must keep pending records, so the server is asked.
 */
export async function eraseDeletedMembers(runtime: AppRuntime): Promise<void> {
  for (const userId of await runtime.localMembers.listMemberIds()) {
    if (userId === runtime.sessionStore.getState().session?.user.id) continue;
    if (await isUserDeleted(runtime.services.firebase, userId))
      await eraseUserData(runtime, userId);
  }
}
