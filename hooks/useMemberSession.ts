import type { MemberSession } from '@varco/domain/accounts/session';

import { useSession } from './useSession';

export function useMemberSession(): MemberSession {
  const session = useSession();
  if (session.role !== 'member')
    throw new Error(`useMemberSession: role=${session.role}, expected member`);
  return session;
}
