import { type Device, deviceSchema } from '@varco/domain/access/device';
import { buildDeviceRequests, type DeviceRequest } from '@varco/domain/access/deviceRequests';
import { type Member, memberSchema } from '@varco/domain/accounts/member';
import { collection, query, where } from 'firebase/firestore';

import type { FirebaseClients } from './firebaseClients';
import { combineLists, mapData, switchMap } from './observableOperators';
import { type Observable, observeDocuments } from './observables';
import { splitIntoBatches } from './splitIntoBatches';

/**
 * Observes the phones that staff can activate. The members are observed too, not read once, because
 * their status and registration code change while a device is pending.
 */
export function observeDeviceRequests(
  { firestore }: FirebaseClients,
  centreId: string,
): Observable<DeviceRequest[]> {
  const inCentre = where('centreId', '==', centreId);
  const devicesQuery = query(collection(firestore, 'devices'), inCentre);
  const pendingDevicesQuery = query(
    devicesQuery,
    where('state', '==', 'pending'),
    // The devices of rejected applicants stay pending, and would otherwise be read forever.
    where('isRegisteredAfterLink', '==', true),
  );
  const activeDevicesQuery = query(devicesQuery, where('state', '==', 'active'));
  const activeMembersQuery = query(
    collection(firestore, 'members'),
    inCentre,
    where('status', '==', 'active'),
  );

  function observeActiveOwners(devices: Device[]): Observable<Member[]> {
    return combineLists(
      splitIntoBatches(devices.map(({ memberId }) => memberId)).map((memberIds) =>
        observeDocuments(query(activeMembersQuery, where('userId', 'in', memberIds)), memberSchema),
      ),
    );
  }

  function observeActiveDevices(members: Member[]): Observable<Device[]> {
    return combineLists(
      splitIntoBatches(members.map(({ id }) => id)).map((memberIds) =>
        observeDocuments(
          query(activeDevicesQuery, where('memberId', 'in', memberIds)),
          deviceSchema,
        ),
      ),
    );
  }

  return switchMap(observeDocuments(pendingDevicesQuery, deviceSchema), (pendingDevices) =>
    switchMap(observeActiveOwners(pendingDevices), (members) =>
      mapData(observeActiveDevices(members), (activeDevices) =>
        buildDeviceRequests(pendingDevices, members, activeDevices),
      ),
    ),
  );
}
