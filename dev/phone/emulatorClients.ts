import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { Platform } from 'react-native';

import {
  createAuthPersistence,
  createFirebaseClients,
  type FirebaseClients,
} from '@/api/firebaseClients';

import { connectEmulators, EMULATOR_SETTINGS, type EmulatorHosts } from '../emulators';

/** The emulator keeps serving the listeners of a page that never disconnected, which slows writes. */
function disconnectOnPageHide(firestore: Firestore): void {
  window.addEventListener('pagehide', () => void disableNetwork(firestore));
  window.addEventListener('pageshow', () => void enableNetwork(firestore));
}

export function createEmulatorClients(appName: string, hosts: EmulatorHosts): FirebaseClients {
  const isBrowser = Platform.OS === 'web';
  const persistence = isBrowser ? browserLocalPersistence : createAuthPersistence(AsyncStorage);
  const firebase = createFirebaseClients({ ...EMULATOR_SETTINGS, appName }, persistence);
  connectEmulators(firebase, hosts);
  if (isBrowser) disconnectOnPageHide(firebase.firestore);
  return firebase;
}
