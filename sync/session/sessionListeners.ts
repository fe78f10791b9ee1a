import type { User } from '@varco/domain/accounts/user';
import { AppState } from 'react-native';

import { signOutAccount, signOutIfRevoked } from '@/api/auth';
import { getFailureReason } from '@/api/BackendError';
import type { Observable } from '@/api/observables';
import { observeReaders, observeSessionDocument } from '@/api/sessionDocuments';
import { updateSession, type SessionChange } from '@/store/sessionStore';

import type { AppRuntime } from '../appRuntime';

/** The stored session stays valid offline, and a revoked account is handled by the sign-out. */
function logUnexpectedError(error: unknown): void {
  if (getFailureReason(error) === 'unknown') console.warn('session listener failed', error);
}

/** Keeps the stored session of `user` current. Returns the function that stops the listeners. */
export function startSessionListeners(
  { services: { firebase }, sessionStore }: AppRuntime,
  user: User,
  deviceCode: string | undefined,
): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void signOutIfRevoked(firebase);
  });
  const stopFunctions = [() => appStateSubscription.remove()];

  function startListener<Data>(observable: Observable<Data>, onData: (data: Data) => void): void {
    stopFunctions.push(observable({ onData, onError: logUnexpectedError }));
  }

  function applyChange(change: SessionChange): void {
    updateSession(sessionStore, user.id, change);
  }

  startListener(observeSessionDocument(firebase, 'users', user.id), (currentUser) => {
    if (!currentUser) void signOutAccount(firebase);
  });
  startListener(observeSessionDocument(firebase, 'centres', user.centreId), (centre) => {
    if (centre) applyChange({ centre });
  });
  startListener(observeReaders(firebase, user.centreId), (readers) => applyChange({ readers }));
  if (user.role === 'member') {
    startListener(observeSessionDocument(firebase, 'members', user.id), (member) => {
      if (member) applyChange({ member });
    });
  }
  if (user.role === 'member' && deviceCode) {
    startListener(observeSessionDocument(firebase, 'devices', deviceCode), (device) =>
      applyChange({ device }),
    );
  }

  return () => stopFunctions.forEach((stopListener) => stopListener());
}
