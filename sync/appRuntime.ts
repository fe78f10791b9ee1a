import { QueryClient } from '@tanstack/react-query';

import { createLocalMembers, type LocalMembers } from '@/store/localMembers';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';

import type { AppServices } from './AppServices';
import { createMemberRuntime, type MemberRuntime } from './memberRuntime';
import { createQueryPersistence, type QueryPersistence } from './queryPersistence';

/** The state of one running app. Nothing is module-level, so a test can run several. */
export interface AppRuntime {
  services: AppServices;
  sessionStore: SessionStore;
  localMembers: LocalMembers;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  memberRuntimesByUserId: Map<string, MemberRuntime>;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const queryClient = new QueryClient({
    // A request fails visibly when offline; the default mode would pause it without a message.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return {
    services,
    sessionStore: createSessionStore(services.keyValueStorage),
    localMembers: createLocalMembers(services),
    queryClient,
    queryPersistence: createQueryPersistence(services.keyValueStorage, queryClient),
    memberRuntimesByUserId: new Map(),
  };
}

/** Returns the stores and sync of `userId`, creating them on the first call. */
export function getMemberRuntime(runtime: AppRuntime, userId: string): MemberRuntime {
  const memberRuntime =
    runtime.memberRuntimesByUserId.get(userId) ?? createMemberRuntime(runtime.services, userId);
  runtime.memberRuntimesByUserId.set(userId, memberRuntime);
  return memberRuntime;
}
