import { useStore } from 'zustand';

import type { SessionState } from '@/store/sessionStore';

import { useAppContext } from './AppContext';

export function useSessionStore<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useAppContext().sessionStore, selectValue);
}
