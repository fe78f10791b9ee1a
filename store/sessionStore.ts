import type { DeviceCredential } from '@varco/domain/access/deviceCredential';
import {
  sessionSchema,
  type Account,
  type MemberSession,
  type Session,
} from '@varco/domain/accounts/session';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { parseVersioned, serializeVersioned, type StorageFormat } from './versionedStorage';

const SESSION_KEY = 'varco.session';
const SESSION_FORMAT: StorageFormat<Session> = { version: 1, schema: sessionSchema };

export interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  session: Session | null;
  /** A copy of the secure-storage item, so that opening the door reads no storage. */
  credential: DeviceCredential | null;
  /** Set while the signed-in account has no user document. */
  unregisteredAccount: Account | null;
}

export type SessionStore = StoreApi<SessionState>;

/** Creates a store that persists `session`, and no other field, on every change. */
export function createSessionStore(storage: KeyValueStorage): SessionStore {
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    credential: null,
    unregisteredAccount: null,
  }));
  store.subscribe(({ session }, previousState) => {
    if (!previousState.isRestored || session === previousState.session) return;
    writeSession(storage, session).catch((error: unknown) => {
      console.warn(`key=${SESSION_KEY}: write failed`, error);
    });
  });
  return store;
}

function writeSession(storage: KeyValueStorage, session: Session | null): Promise<void> {
  return session === null
    ? storage.removeItem(SESSION_KEY)
    : storage.setItem(SESSION_KEY, serializeVersioned(SESSION_FORMAT, session));
}

export async function readSession(storage: KeyValueStorage): Promise<Session | null> {
  return parseVersioned(SESSION_FORMAT, await storage.getItem(SESSION_KEY));
}

export type SessionChange = Partial<
  Pick<MemberSession, 'centre' | 'readers' | 'member' | 'device'>
>;

/** Ignores `change` when `userId` has signed out since it was requested. */
export function updateSession(store: SessionStore, userId: string, change: SessionChange): void {
  const { session } = store.getState();
  if (session?.user.id === userId) store.setState({ session: { ...session, ...change } });
}
