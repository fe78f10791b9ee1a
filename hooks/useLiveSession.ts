import type { Session } from '@varco/domain/accounts/session';
import { useEffect, useMemo } from 'react';

import { startSessionListeners } from '@/sync/session/sessionListeners';
import { startTrainingPrefetch } from '@/sync/trainingPrefetch';

import { useAppContext } from './AppContext';
import { useDeviceCredential } from './useDeviceCredential';
import { useSessionStore } from './useSessionStore';

/** Returns the stored session and keeps it current. The navigator passes it to `SessionContext`. */
export function useLiveSession(): Session | null {
  const runtime = useAppContext();
  const session = useSessionStore((state) => state.session);
  const deviceCode = useDeviceCredential()?.deviceCode;
  const user = session?.user;
  const userId = user?.id;
  const isActiveMember = session?.role === 'member' && session.member.status === 'active';

  useEffect(
    () => user && startSessionListeners(runtime, user, deviceCode),
    [runtime, user, deviceCode],
  );

  useEffect(
    () => (userId ? runtime.queryPersistence.startPersistence(userId) : undefined),
    [runtime, userId],
  );

  // Follows the effect above, whose restoration it awaits.
  useEffect(
    () => (user && isActiveMember ? startTrainingPrefetch(runtime, user) : undefined),
    [runtime, user, isActiveMember],
  );

  // A backup restores the session to another phone, but not the credential of its device.
  return useMemo(
    () =>
      session?.role === 'member' && session.device?.deviceCode !== deviceCode
        ? { ...session, device: null }
        : session,
    [session, deviceCode],
  );
}
