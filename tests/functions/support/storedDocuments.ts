import { deviceSchema } from '@varco/domain/access/device';
import { memberSchema } from '@varco/domain/accounts/member';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { readDocument } from '@/dev/fixtures/readDocument';

/** Returns the fields as stored, or undefined for a missing document. */
export async function readFields(path: string) {
  return (await getAdminContext().firestore.doc(path).get()).data();
}

export async function queryFields(collectionName: string, field: string, value: string) {
  const query = getAdminContext().firestore.collection(collectionName).where(field, '==', value);
  return (await query.get()).docs.map((document) => document.data());
}

export function readMember({ userId }: { userId: string }) {
  return readDocument(`members/${userId}`, memberSchema);
}

export async function readClaims({ userId }: { userId: string }) {
  return (await getAdminContext().auth.getUser(userId)).customClaims;
}

/** Returns the state of a device together with `isActive` of its credential. */
export async function readDeviceAccess({ deviceCode }: { deviceCode: string }) {
  const { state } = await readDocument(`devices/${deviceCode}`, deviceSchema);
  const { isActive } = await readFields(`credentials/${deviceCode}`);
  return { state, isActive };
}

export async function listDeviceStates({ userId }: { userId: string }) {
  return (await queryFields('devices', 'memberId', userId)).map(({ state }) => state).sort();
}

export const ACTIVE_ACCESS = { state: 'active', isActive: true };
export const PENDING_ACCESS = { state: 'pending', isActive: false };
export const DISABLED_ACCESS = { state: 'disabled', isActive: false };
