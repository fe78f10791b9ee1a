// When a write commits while a listener attaches, the Firestore emulator can deliver the new
// version of a document before the old one, or corrupt the stream. Importing this module makes the
// two mutually exclusive in a test file: each is delayed, as by latency, until the other has ended.
import { setTimeout as delayExecution } from 'node:timers/promises';

import type { Firestore } from 'firebase/firestore';
import { Firestore as AdminFirestore } from 'firebase-admin/firestore';

import { EMULATOR_SETTINGS } from '@/dev/emulators';

const POLL_INTERVAL_MS = 10;
/** Below the app's timeouts, because a request in `hang` mode never ends. */
const MAX_DELAY_MS = 4_000;

const attachingListeners = new Set<{ firestore: Firestore }>();
const connectedClients = new Set<Firestore>();
let activeWriteCount = 0;

/** Only the listeners of a connected client delay writes, because no other can become current. */
export function setClientConnected(firestore: Firestore, isConnected: boolean) {
  if (isConnected) connectedClients.add(firestore);
  else connectedClients.delete(firestore);
}

function areListenersCurrent() {
  return ![...attachingListeners].some(({ firestore }) => connectedClients.has(firestore));
}

/** Calls `startOperation` in the same tick as the check, so nothing can start between the two. */
async function startWhenReady<Result>(isReady: () => boolean, startOperation: () => Result) {
  const deadline = performance.now() + MAX_DELAY_MS;
  while (!isReady() && performance.now() < deadline) await delayExecution(POLL_INTERVAL_MS);
  return startOperation();
}

function runWrite<Result>(sendWrite: () => Promise<Result>) {
  return startWhenReady(areListenersCurrent, () => {
    activeWriteCount += 1;
    return sendWrite().finally(() => (activeWriteCount -= 1));
  });
}

// `firebase/firestore` re-exports this package through getters, which cannot be replaced.
const firestoreSdk = jest.requireActual('@firebase/firestore');
const { onSnapshot } = firestoreSdk;
firestoreSdk.onSnapshot = (source, options, onData, onError) => {
  const listener = { firestore: source.firestore };
  let isStopped = false;
  let stopListener;

  function handleSnapshot(snapshot) {
    // After a lost connection, a listener attaches again.
    if (snapshot.metadata.fromCache) attachingListeners.add(listener);
    else attachingListeners.delete(listener);
    onData(snapshot);
  }

  function handleError(error) {
    attachingListeners.delete(listener);
    onError(error);
  }

  function startListener() {
    if (isStopped) return;
    attachingListeners.add(listener);
    stopListener = onSnapshot(source, options, handleSnapshot, handleError);
  }

  void startWhenReady(() => activeWriteCount === 0, startListener);
  return () => {
    isStopped = true;
    attachingListeners.delete(listener);
    stopListener?.();
  };
};

// Fixtures, and the handlers that tests call directly, write in transactions.
const { runTransaction } = AdminFirestore.prototype;
AdminFirestore.prototype.runTransaction = function runLockedTransaction(...parameters) {
  return runWrite(() => runTransaction.apply(this, parameters));
};

// Phones and second parties write through callables.
const sendRequest = globalThis.fetch;
globalThis.fetch = (url, options) => {
  const isCall = typeof url === 'string' && url.includes(`/${EMULATOR_SETTINGS.functionsRegion}/`);
  return isCall ? runWrite(() => sendRequest(url, options)) : sendRequest(url, options);
};
