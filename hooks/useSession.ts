import type { Session } from '@varco/domain/accounts/session';
import { createContext, use } from 'react';

export const SessionContext = createContext<Session | null>(null);

/** Returns the session, in a screen that only a signed-in user can reach. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession: session is null');
  return session;
}
