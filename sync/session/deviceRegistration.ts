import {
  createDeviceCredential,
  hashSecret,
  SECRET_BYTE_COUNT,
  type DeviceCredential,
} from '@varco/domain/access/deviceCredential';

import { callFunction } from '@/api/callFunction';
import { fetchSessionDocument } from '@/api/sessionDocuments';
import { generateRandomBytes, generateUuid } from '@/services/random';
import { readCredential, writeCredential } from '@/store/credentialStorage';
import type { SessionChange } from '@/store/sessionStore';

import type { AppRuntime } from '../appRuntime';

async function uploadCredential(
  { services }: AppRuntime,
  userId: string,
  credential: DeviceCredential,
): Promise<SessionChange> {
  await callFunction(services.firebase, 'registerDevice', {
    deviceCode: credential.deviceCode,
    secretHash: hashSecret(credential.secret),
    platform: services.deviceInfo.platform,
    modelName: services.deviceInfo.modelName,
  });
  // Registering a device renews `member.registrationCode`. The member listener answers the second
  // read, and is known to be current only once the first has returned.
  const device = await fetchSessionDocument(services.firebase, 'devices', credential.deviceCode);
  const member = await fetchSessionDocument(services.firebase, 'members', userId);
  return member ? { device, member } : { device };
}

/** Replaces this phone's credential. It is stored before it is sent, so a failed call can be repeated. */
export async function registerNewDevice(
  runtime: AppRuntime,
  userId: string,
): Promise<SessionChange> {
  const credential = createDeviceCredential(generateUuid(), generateRandomBytes(SECRET_BYTE_COUNT));
  await writeCredential(runtime.services.secureStorage, userId, credential);
  try {
    return await uploadCredential(runtime, userId, credential);
  } finally {
    // This starts the device listener. Started before the upload, it would answer reads as missing.
    runtime.sessionStore.setState({ credential });
  }
}

/**
 * Returns this phone's device in any state, registering it if the server does not have it. A
 * secure-storage failure rejects, because only an absent credential means a new phone.
 */
export async function ensureDevice(runtime: AppRuntime, userId: string): Promise<SessionChange> {
  const { secureStorage, firebase } = runtime.services;
  const credential = await readCredential(secureStorage, userId);
  if (!credential) return registerNewDevice(runtime, userId);

  runtime.sessionStore.setState({ credential });
  const device = await fetchSessionDocument(firebase, 'devices', credential.deviceCode);
  return device ? { device } : uploadCredential(runtime, userId, credential);
}
