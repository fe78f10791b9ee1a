import { centreSchema, type Centre } from '@varco/domain/accounts/centre';
import { collection } from 'firebase/firestore';

import { fetchDocuments } from './documents';
import type { FirebaseClients } from './firebaseClients';

/** Returns every centre in alphabetical order. Requires no sign-in. */
export async function fetchCentres({ firestore }: FirebaseClients): Promise<Centre[]> {
  const centres = await fetchDocuments(collection(firestore, 'centres'), centreSchema);
  // Firestore orders by UTF-8 bytes, which puts lowercase and accented initials after Z.
  return centres.sort((first, second) => first.name.localeCompare(second.name));
}
