import { getMemberRuntime } from '@/sync/appRuntime';
import type { MemberRuntime } from '@/sync/memberRuntime';

import { useAppContext } from './AppContext';
import { useMemberSession } from './useMemberSession';

export function useMemberRuntime(): MemberRuntime {
  return getMemberRuntime(useAppContext(), useMemberSession().user.id);
}
