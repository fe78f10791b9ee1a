import type { AccountActions } from '@/sync/session/accountActions';

import { useAppContext } from './AppContext';

export function useAccountActions(): AccountActions {
  return useAppContext().accountActions;
}
