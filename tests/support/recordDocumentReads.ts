import type { DocumentSnapshot, QuerySnapshot } from 'firebase/firestore';

import { registerCleanup } from './cleanup';

const FETCH_FUNCTION_NAMES = ['getDoc', 'getDocFromServer', 'getDocs', 'getDocsFromServer'];

/** Records the documents that the client SDK delivers to reads and listeners started from now on. */
export function recordDocumentReads() {
  // `firebase/firestore` re-exports this package through getters, which Jest cannot replace.
  const firestoreSdk = jest.requireActual('@firebase/firestore');
  const documents: DocumentSnapshot[] = [];

  function recordSnapshot(snapshot: DocumentSnapshot | QuerySnapshot) {
    documents.push(...('docs' in snapshot ? snapshot.docs : [snapshot]));
    return snapshot;
  }

  function wrapFunction(name: string, createWrapper) {
    const wrapper = createWrapper(firestoreSdk[name]);
    const spy = jest.spyOn(firestoreSdk, name).mockImplementation(wrapper);
    registerCleanup(() => spy.mockRestore());
  }

  for (const name of FETCH_FUNCTION_NAMES) {
    wrapFunction(name, (fetchSnapshot) => (source) => fetchSnapshot(source).then(recordSnapshot));
  }
  wrapFunction('onSnapshot', (onSnapshot) => (source, options, onData, onError) => {
    return onSnapshot(source, options, (snapshot) => onData(recordSnapshot(snapshot)), onError);
  });

  return {
    /** Returns the sorted ids, each once however many snapshots contained the document. */
    listDocumentIds(collectionName: string) {
      const matches = documents.filter(({ ref }) => ref.parent.id === collectionName);
      return [...new Set(matches.map(({ id }) => id))].sort();
    },
  };
}
