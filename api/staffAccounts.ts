import { userSchema, type User } from '@varco/domain/accounts/user';
import { collection, query, where } from 'firebase/firestore';

import type { FirebaseClients } from './firebaseClients';
import { observeDocuments, type Observable } from './observables';

/** For staff: the centre's staff accounts, in no particular order. */
export function observeStaffAccounts(
  { firestore }: FirebaseClients,
  centreId: string,
): Observable<User[]> {
  const staffQuery = query(
    collection(firestore, 'users'),
    where('centreId', '==', centreId),
    where('role', '==', 'staff'),
  );
  return observeDocuments(staffQuery, userSchema);
}
