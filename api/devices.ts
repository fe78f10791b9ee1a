import { deviceSchema, type Device } from '@varco/domain/access/device';
import { collection, orderBy, query, where } from 'firebase/firestore';

import type { FirebaseClients } from './firebaseClients';
import { observeDocuments, type Observable } from './observables';

/** Observes every device of the member, newest first. */
export function observeMemberDevices(
  { firestore }: FirebaseClients,
  centreId: string,
  memberId: string,
): Observable<Device[]> {
  const devicesQuery = query(
    collection(firestore, 'devices'),
    where('centreId', '==', centreId),
    where('memberId', '==', memberId),
    orderBy('createdAt', 'desc'),
  );
  return observeDocuments(devicesQuery, deviceSchema);
}
