import { signOutAccount } from '@/api/auth';

import type { AppRuntime } from '../appRuntime';
import { clearSession } from './localSession';

/**
 * Auth defers a sign-out until it has initialised, which awaits the network. This key marks that
 * interval, so an app that is killed during it does not start signed in again.
 */
const PENDING_SIGN_OUT_KEY = 'varco.pendingSignOut';

async function completeSignOut({ services }: AppRuntime): Promise<void> {
  await signOutAccount(services.firebase);
  await services.keyValueStorage.removeItem(PENDING_SIGN_OUT_KEY);
}

export async function signOut(runtime: AppRuntime): Promise<void> {
  await runtime.services.keyValueStorage.setItem(PENDING_SIGN_OUT_KEY, 'true');
  await Promise.all([clearSession(runtime), completeSignOut(runtime)]);
}

/** Completes a sign-out that the previous run of the app started. */
export async function resumeSignOut(runtime: AppRuntime): Promise<void> {
  const isPending = (await runtime.services.keyValueStorage.getItem(PENDING_SIGN_OUT_KEY)) !== null;
  if (isPending) await completeSignOut(runtime);
}
