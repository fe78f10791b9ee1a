import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';

import { signInAccount, type PasswordLogin } from '@/api/auth';
import {
  createAuthPersistence,
  createFirebaseClients,
  type FirebaseClients,
} from '@/api/firebaseClients';
import { connectEmulators, EMULATOR_SETTINGS, getEmulatorHosts } from '@/dev/emulators';
import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { registerCleanup } from './cleanup';
import { startGrpcProxy } from './grpcProxy';

/** Auth restores the account that earlier clients with the same `appName` left in `storage`. */
export function createEmulatorClients(
  appName: string,
  storage: KeyValueStorage,
  hosts = getEmulatorHosts(),
) {
  const firebase = createFirebaseClients(
    { ...EMULATOR_SETTINGS, appName },
    createAuthPersistence(storage),
  );
  connectEmulators(firebase, hosts);
  return firebase;
}

export function deleteClients(firebase: FirebaseClients) {
  return deleteApp(firebase.auth.app);
}

/** Returns clients that are signed in as `account`, for a second party that needs no screens. */
export async function signInClient(account: PasswordLogin) {
  const hosts = getEmulatorHosts();
  const grpcProxy = await startGrpcProxy(hosts.firestore);
  const firebase = createEmulatorClients(randomUUID(), new MemoryKeyValueStorage(), {
    ...hosts,
    firestore: grpcProxy.host,
  });
  registerCleanup(() => deleteClients(firebase).finally(grpcProxy.stopProxy));
  await signInAccount(firebase, account);
  return firebase;
}
