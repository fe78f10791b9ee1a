import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients, FirebaseSettings } from '@/api/firebaseClients';

import { emulators } from '../firebase.json';

/** The `demo-` prefix makes the Firebase CLI and SDKs refuse to reach a real project. */
export const PROJECT_ID = 'demo-varco';

export const EMULATOR_SETTINGS: FirebaseSettings = {
  options: { projectId: PROJECT_ID, apiKey: 'emulator' },
  functionsRegion: 'us-central1',
};

export type EmulatorName = 'auth' | 'firestore' | 'functions';

/** Each value has the form `hostname:port`. */
export type EmulatorHosts = Record<EmulatorName, string>;

function getDefaultHost(name: EmulatorName): string {
  return `${emulators[name].host}:${emulators[name].port}`;
}

/** Returns the emulators that this process runs under, or else those of `npm run dev`. */
export function getEmulatorHosts(): EmulatorHosts {
  return {
    auth: process.env.FIREBASE_AUTH_EMULATOR_HOST ?? getDefaultHost('auth'),
    firestore: process.env.FIRESTORE_EMULATOR_HOST ?? getDefaultHost('firestore'),
    functions: process.env.FUNCTIONS_EMULATOR_HOST ?? getDefaultHost('functions'),
  };
}

export function parseHost(host: string): { hostname: string; port: number } {
  const separatorIndex = host.lastIndexOf(':');
  return { hostname: host.slice(0, separatorIndex), port: Number(host.slice(separatorIndex + 1)) };
}

function getFunctionsBaseUrl(hosts: EmulatorHosts): string {
  return `http://${hosts.functions}/${PROJECT_ID}/${EMULATOR_SETTINGS.functionsRegion}`;
}

export function getFunctionUrl(functionName: string, hosts = getEmulatorHosts()): string {
  return `${getFunctionsBaseUrl(hosts)}/${functionName}`;
}

export function connectEmulators(clients: FirebaseClients, hosts: EmulatorHosts): void {
  const firestore = parseHost(hosts.firestore);
  const functions = parseHost(hosts.functions);
  connectAuthEmulator(clients.auth, `http://${hosts.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, firestore.hostname, firestore.port);
  connectFunctionsEmulator(clients.functions, functions.hostname, functions.port);
  clients.functionsUrl = getFunctionsBaseUrl(hosts);
}
