import { addAccountListener, getCurrentAccount } from '@/api/auth';
import { reconnectFirestore } from '@/api/firebaseClients';
import { createSerialQueue } from '@/store/serialQueue';

import type { AppRuntime } from '../appRuntime';
import { createRetryingTask } from '../retryingTask';
import { eraseDeletedMembers } from './accountDeletion';
import { fetchSession } from './fetchSession';
import { clearSession, restoreSession } from './localSession';
import { resumeSignOut } from './signOut';

export interface SessionController {
  /** Makes the session follow the Auth account. Returns the function that stops it. */
  startSessionSync: () => () => void;
  /** Clears a session that belongs to another account, and fetches one that is missing. */
  reconcileSession: () => Promise<void>;
}

async function matchSessionToAccount(runtime: AppRuntime): Promise<void> {
  const { sessionStore, services } = runtime;
  const account = getCurrentAccount(services.firebase);
  const currentUserId = sessionStore.getState().session?.user.id;
  if (account && account.id === currentUserId) return;
  if (!account || currentUserId) await clearSession(runtime);
  if (!account) return;

  const session = await fetchSession(runtime, account.id);
  const isStillSignedIn = getCurrentAccount(services.firebase)?.id === account.id;
  if (isStillSignedIn)
    sessionStore.setState({ session, unregisteredAccount: session ? null : account });
}

/** True when the account is signed in, but the download of its session has not succeeded. */
function isSessionMissing({ services, sessionStore }: AppRuntime): boolean {
  const { session, unregisteredAccount } = sessionStore.getState();
  return getCurrentAccount(services.firebase) !== null && !session && !unregisteredAccount;
}

/** Starts restoring the stored session at once, since the first screen waits for it. */
export function createSessionController(runtime: AppRuntime): SessionController {
  const { firebase, networkMonitor } = runtime.services;
  // Two concurrent fetches on a new phone would register two devices.
  const enqueueOperation = createSerialQueue();
  const restoration = restoreSession(runtime).then(() => resumeSignOut(runtime));
  enqueueOperation(() => restoration).catch((error: unknown) => {
    console.warn('resumeSignOut failed', error);
  });

  function reconcileSession(): Promise<void> {
    return enqueueOperation(() => matchSessionToAccount(runtime));
  }

  function startSessionSync(): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    const erasureTask = createRetryingTask(() => eraseDeletedMembers(runtime), signal);
    const sessionTask = createRetryingTask(async () => {
      await reconcileSession();
      void erasureTask.requestRun();
    }, signal);

    const removeAccountListener = addAccountListener(firebase, () => void sessionTask.requestRun());
    const removeNetworkListener = networkMonitor.addListener((isConnected) => {
      if (!isConnected) return;
      void reconnectFirestore(firebase);
      if (isSessionMissing(runtime)) void sessionTask.requestRun();
    });
    return () => {
      abortController.abort();
      removeAccountListener();
      removeNetworkListener();
    };
  }

  return { startSessionSync, reconcileSession };
}
