import { createContext, use } from 'react';

import type { AppRuntime } from '@/sync/appRuntime';
import type { AccountActions } from '@/sync/session/accountActions';

export interface AppContextValue extends AppRuntime {
  accountActions: AccountActions;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext: no AppContext provider above this component');
  return value;
}
