import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of the HTTP functions. The SDK does not expose the one that it uses. */
  functionsUrl: string;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  functionsRegion: string;
  /** Distinguishes several sets of clients in one process. */
  appName?: string;
}

export function createAuthPersistence(storage: ReactNativeAsyncStorage): Persistence {
  return getReactNativePersistence(storage);
}

export function createFirebaseClients(
  settings: FirebaseSettings,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(settings.options, settings.appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, settings.functionsRegion),
    functionsUrl: `https://${settings.functionsRegion}-${settings.options.projectId}.cloudfunctions.net`,
  };
}

/** Restarts Firestore's connection, which otherwise waits out a backoff of up to 60 s. */
export async function reconnectFirestore({ firestore }: FirebaseClients): Promise<void> {
  // Firestore runs operations in call order, so no read is queued between these two.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
