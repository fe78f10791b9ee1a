import { getAdminContext } from '@/dev/fixtures/adminContext';

/** Returns the stored state of each device of the member, oldest first. */
export async function readDeviceStates(memberId: string) {
  const devices = getAdminContext().firestore.collection('devices');
  const { docs } = await devices.where('memberId', '==', memberId).orderBy('createdAt').get();
  return docs.map((snapshot) => snapshot.get('state'));
}
