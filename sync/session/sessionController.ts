import { addAccountListener, getCurrentAccount } from '@/api/auth';
import { reconnectFirestore } from '@/api/firebaseClients';

import type { AppRuntime } from '../appRuntime';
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

/** Starts restoring the stored session at once, since the first screen waits for it. */
export function createSessionController(runtime: AppRuntime): SessionController {
  const { firebase, networkMonitor } = runtime.services;
  let previousOperation = restoreSession(runtime).then(() => resumeSignOut(runtime));

  // Calls run in sequence: two concurrent fetches on a new phone would register two devices.
  function reconcileSession(): Promise<void> {
    const operation = previousOperation.then(() => matchSessionToAccount(runtime));
    // A caller that awaits `operation` reports its failure. Otherwise Sign in stays on screen.
    previousOperation = operation.catch(() => undefined);
    return operation;
  }

  function startSessionSync(): () => void {
    const removeAccountListener = addAccountListener(firebase, () => void reconcileSession());
    const removeNetworkListener = networkMonitor.addListener((isConnected) => {
      if (isConnected) void reconnectFirestore(firebase);
    });
    return () => {
      removeAccountListener();
      removeNetworkListener();
    };
  }

  return { startSessionSync, reconcileSession };
}
