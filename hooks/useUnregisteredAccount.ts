import type { Account } from '@varco/domain/accounts/session';

import { useSessionStore } from './useSessionStore';

/** Returns the signed-in account while its registration is incomplete. */
export function useUnregisteredAccount(): Account | null {
  return useSessionStore((state) => state.unregisteredAccount);
}
