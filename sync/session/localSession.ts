import { readCredential } from '@/store/credentialStorage';
import { readSession } from '@/store/sessionStore';

import { getMemberRuntime, type AppRuntime } from '../appRuntime';

function logReadFailure(error: unknown): null {
  console.warn('restoreSession: storage read failed', error);
  return null;
}

/** Fills the session store from the phone's storage alone, so a cold start awaits no request. */
export async function restoreSession({ services, sessionStore }: AppRuntime): Promise<void> {
  const session = await readSession(services.keyValueStorage).catch(logReadFailure);
  const credential =
    session?.role === 'member'
      ? await readCredential(services.secureStorage, session.user.id).catch(logReadFailure)
      : null;
  sessionStore.setState({ isRestored: true, session, credential });
}

async function clearMemberData(runtime: AppRuntime, userId: string): Promise<void> {
  const memberRuntime = getMemberRuntime(runtime, userId);
  runtime.memberRuntimesByUserId.delete(userId);
  await Promise.all([memberRuntime.clearSyncedData(), runtime.services.fileExporter.removeFiles()]);
}

/** Removes the session and its cached data. Pending records and the stored credential remain. */
export async function clearSession(runtime: AppRuntime): Promise<void> {
  const { session } = runtime.sessionStore.getState();
  runtime.sessionStore.setState({ session: null, credential: null, unregisteredAccount: null });
  runtime.queryClient.clear();
  if (!session) return;

  await Promise.all([
    runtime.queryPersistence.removeStoredQueries(session.user.id),
    session.role === 'member' && clearMemberData(runtime, session.user.id),
  ]);
}
